import { getCurrentStreak, getLongestStreak } from '../../src/domain/streak';
import { buildApplication, buildHistory } from '../builders/records';
import { buildHistoryFromTimes, parseDay } from './days';

describe('getCurrentStreak', () => {
  it('is 0 for an empty history', () => {
    expect(getCurrentStreak(buildHistory([]), parseDay('2027-06-15'))).toBe(0);
  });

  it('counts a day with several applications once', () => {
    const history = buildHistoryFromTimes(['2027-06-15T09:00', '2027-06-15T12:00']);

    expect(getCurrentStreak(history, parseDay('2027-06-15'))).toBe(1);
  });

  it('counts from yesterday while today has no log', () => {
    const history = buildHistoryFromTimes(['2027-06-13T09:00', '2027-06-14T09:00']);

    expect(getCurrentStreak(history, parseDay('2027-06-15'))).toBe(2);
  });

  it('is 0 after a whole day without a log', () => {
    const history = buildHistoryFromTimes(['2027-06-12T09:00', '2027-06-13T09:00']);

    expect(getCurrentStreak(history, parseDay('2027-06-15'))).toBe(0);
  });

  it('stops at a day whose only application is deleted', () => {
    const history = buildHistory([
      buildApplication({ appliedAt: '2027-06-13T09:00' }),
      buildApplication({ appliedAt: '2027-06-14T09:00', deleted: true }),
      buildApplication({ appliedAt: '2027-06-15T09:00' }),
    ]);

    expect(getCurrentStreak(history, parseDay('2027-06-15'))).toBe(1);
  });

  it('continues over a 23-hour day in Berlin', () => {
    setTimeZone('Europe/Berlin');
    const history = buildHistoryFromTimes([
      '2027-03-27T09:00',
      '2027-03-28T09:00',
      '2027-03-29T00:30',
    ]);

    expect(getCurrentStreak(history, parseDay('2027-03-29'))).toBe(3);
  });
});

describe('getLongestStreak', () => {
  it('is 0 for an empty history', () => {
    expect(getLongestStreak(buildHistory([]))).toBe(0);
  });

  it('finds an earlier run that spans the end of a year', () => {
    const history = buildHistoryFromTimes([
      '2026-12-30T09:00',
      '2026-12-31T09:00',
      '2027-01-01T09:00',
      '2027-06-15T09:00',
    ]);

    expect(getLongestStreak(history)).toBe(3);
  });
});
