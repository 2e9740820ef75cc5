import { getHistoryItems } from '../../src/domain/historyList';
import { buildApplication, buildHistory } from '../builders/records';
import { buildHistoryFromTimes, formatDay, parseDay } from './days';

it('lists each day before its applications, newest first', () => {
  const earlier = buildApplication({ appliedAt: '2027-06-13T09:00' });
  const morning = buildApplication({ appliedAt: '2027-06-15T08:00' });
  const noon = buildApplication({ appliedAt: '2027-06-15T12:00' });

  const items = getHistoryItems(buildHistory([morning, earlier, noon]), 30);

  expect(items).toEqual([
    { kind: 'day', day: parseDay('2027-06-15'), applicationCount: 2 },
    { kind: 'application', application: noon, isLastOfDay: false },
    { kind: 'application', application: morning, isLastOfDay: true },
    { kind: 'day', day: parseDay('2027-06-13'), applicationCount: 1 },
    { kind: 'application', application: earlier, isLastOfDay: true },
  ]);
});

it.each([
  [1, ['2027-06-15']],
  [2, ['2027-06-15', '2027-01-10']],
  [30, ['2027-06-15', '2027-01-10', '2025-08-01']],
])('limits the list to the latest %i logged days', (dayCount, expectedDates) => {
  const history = buildHistoryFromTimes([
    '2025-08-01T09:00',
    '2027-06-15T09:00',
    '2027-01-10T09:00',
  ]);

  const dayItems = getHistoryItems(history, dayCount).filter(item => item.kind === 'day');

  expect(dayItems.map(({ day }) => formatDay(day))).toEqual(expectedDates);
});

it('omits a day whose only application is deleted', () => {
  expect(getHistoryItems(buildHistory([buildApplication({ deleted: true })]), 30)).toEqual([]);
});
