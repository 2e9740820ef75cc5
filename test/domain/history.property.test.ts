import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';
import type { Application } from '../../src/domain/application';
import { getDayNumber, getDayStart } from '../../src/domain/day';
import { HistoryIndex } from '../../src/domain/HistoryIndex';
import { getCurrentStreak, getLongestStreak } from '../../src/domain/streak';
import { buildApplication } from '../builders/records';
import { formatDay, parseDay } from './days';
import { createZoneFormatter, TIME_ZONE_CASES } from './timeZoneCases';

const PROPERTY_TEST_PARAMETERS = { seed: 20270328, numRuns: 100 };

/** Reads after each write, so that a stale cache would show. */
function buildIndexIncrementally(writes: Application[]) {
  const history = new HistoryIndex();
  for (const record of writes) {
    history.putRecord(record);
    history.getLoggedDays().forEach(day => history.getApplications(day));
  }
  return history;
}

function getLiveRecords(writes: Application[]) {
  const latestVersions = new Map(writes.map(record => [record.id, record]));
  return [...latestVersions.values()].filter(record => !record.deleted);
}

function countConsecutiveDays(days: number[], lastDay: number): number {
  return days.includes(lastDay) ? 1 + countConsecutiveDays(days, lastDay - 1) : 0;
}

describe.each(TIME_ZONE_CASES)('in $timeZone around $date', ({ timeZone, date }) => {
  const { formatDate } = createZoneFormatter(timeZone);
  const getReferenceDay = (time: string) => parseDay(formatDate(new Date(time)));
  const getReferenceDays = (writes: Application[]) =>
    getLiveRecords(writes).map(record => getReferenceDay(record.appliedAt));

  // Quarter hours within four days of `date`, which include each local midnight.
  const timeArbitrary = fc
    .integer({ min: -384, max: 384 })
    .map(quarterHours => addMinutes(new Date(date), quarterHours * 15).toISOString());
  // There are few ids, so many writes are edits or deletions.
  const writesArbitrary = fc.array(
    fc
      .record({
        id: fc.nat(15).map(String),
        appliedAt: timeArbitrary,
        deleted: fc.constantFrom(false, false, false, true),
      })
      .map(buildApplication),
    { maxLength: 30, size: 'max' },
  );

  beforeEach(() => setTimeZone(timeZone));

  it('lists the same applications by day as a naive reference', () => {
    const property = fc.property(writesArbitrary, writes => {
      const expectedRows = getLiveRecords(writes)
        .map(({ appliedAt }) => ({ day: getReferenceDay(appliedAt), appliedAt }))
        .sort((first, second) => Date.parse(second.appliedAt) - Date.parse(first.appliedAt));

      const history = buildIndexIncrementally(writes);

      const rows = [...history.getLoggedDays()]
        .reverse()
        .flatMap(day => history.getApplications(day).map(({ appliedAt }) => ({ day, appliedAt })));
      expect(rows).toEqual(expectedRows);
      expect(history.getApplicationCount()).toBe(expectedRows.length);
    });

    fc.assert(property, PROPERTY_TEST_PARAMETERS);
  });

  it('computes the same current streak as a naive reference', () => {
    const property = fc.property(writesArbitrary, timeArbitrary, (writes, now) => {
      const days = getReferenceDays(writes);
      const today = getReferenceDay(now);

      const streak = getCurrentStreak(buildIndexIncrementally(writes), getDayNumber(new Date(now)));

      expect(streak).toBe(
        countConsecutiveDays(days, today) || countConsecutiveDays(days, today - 1),
      );
    });

    fc.assert(property, PROPERTY_TEST_PARAMETERS);
  });

  it('computes the same longest streak as a naive reference', () => {
    const property = fc.property(writesArbitrary, writes => {
      const days = getReferenceDays(writes);

      const streak = getLongestStreak(buildIndexIncrementally(writes));

      expect(streak).toBe(Math.max(0, ...days.map(day => countConsecutiveDays(days, day))));
    });

    fc.assert(property, PROPERTY_TEST_PARAMETERS);
  });

  it('starts the day at its first instant', () => {
    const timestamp = getDayStart(parseDay(date)).getTime();

    expect(formatDate(timestamp)).toBe(date);
    expect(formatDate(timestamp - 1)).toBe(formatDay(parseDay(date) - 1));
  });
});
