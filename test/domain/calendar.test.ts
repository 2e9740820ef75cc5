import { getMonthWeeks, getOrderedWeekdays } from '../../src/domain/calendar';
import { formatDay } from './days';

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

/** Returns the day of the month in each cell. */
function getMonthGrid(time: string, firstWeekday: number) {
  return getMonthWeeks(new Date(time), firstWeekday).map(week =>
    week.map(day => (day === null ? null : Number(formatDay(day).slice(-2)))),
  );
}

it('pads the first and the last week of a month', () => {
  expect(getMonthGrid('2027-06-15T10:00', MONDAY)).toEqual([
    [null, 1, 2, 3, 4, 5, 6],
    [7, 8, 9, 10, 11, 12, 13],
    [14, 15, 16, 17, 18, 19, 20],
    [21, 22, 23, 24, 25, 26, 27],
    [28, 29, 30, null, null, null, null],
  ]);
});

it('starts each week on Sunday when the device does', () => {
  expect(getMonthGrid('2027-06-15T10:00', SUNDAY)[0]).toEqual([null, null, 1, 2, 3, 4, 5]);
});

it.each([
  ['2027-02-10T10:00', 4],
  ['2027-05-10T10:00', 6],
])('arranges the month of %s in %i weeks', (time, expectedWeekCount) => {
  expect(getMonthGrid(time, MONDAY)).toHaveLength(expectedWeekCount);
});

it('includes a leap day', () => {
  expect(getMonthGrid('2028-02-10T10:00', MONDAY)[4]).toEqual([
    28,
    29,
    null,
    null,
    null,
    null,
    null,
  ]);
});

it('includes a day whose midnight is skipped', () => {
  setTimeZone('America/Santiago');

  expect(getMonthGrid('2027-09-05T10:00', SUNDAY)[1]).toEqual([5, 6, 7, 8, 9, 10, 11]);
});

it('orders the weekdays from the first day of the week', () => {
  expect(getOrderedWeekdays(SATURDAY)).toEqual([6, 0, 1, 2, 3, 4, 5]);
});
