import {
  formatDate,
  formatDayAndTime,
  formatFullDate,
  formatHour,
  formatRelativeDay,
  formatTime,
  formatWeekday,
} from '../../src/i18n/formatDates';
import type { DeviceLocale } from '../../src/services/LocaleProvider';
import { parseDay } from '../domain/days';

const UK: DeviceLocale = {
  uses24HourClock: true,
  isMonthFirst: false,
  firstWeekday: 1,
  temperatureUnit: 'celsius',
};
const US: DeviceLocale = {
  uses24HourClock: false,
  isMonthFirst: true,
  firstWeekday: 0,
  temperatureUnit: 'fahrenheit',
};
const TODAY = parseDay('2027-06-15');

it.each([
  ['00:05', '12:05\u00A0AM'],
  ['09:00', '9:00\u00A0AM'],
  ['12:00', '12:00\u00A0PM'],
  ['14:30', '2:30\u00A0PM'],
])("formats a time as %s or %s, following the device's clock", (time, expected12HourTime) => {
  const date = new Date(`2027-06-15T${time}`);

  expect([formatTime(date, UK), formatTime(date, US)]).toEqual([time, expected12HourTime]);
});

it('omits the minutes of an hour on a 12-hour clock', () => {
  const date = new Date('2027-06-15T14:00');

  expect([formatHour(date, UK), formatHour(date, US)]).toEqual(['14:00', '2 PM']);
});

it("orders the day and the month as the device's region does", () => {
  expect(formatFullDate(TODAY, TODAY, UK)).toBe('Tuesday 15 June');
  expect(formatFullDate(TODAY, TODAY, US)).toBe('Tuesday, June 15');
});

it('adds the year to a date in another year', () => {
  expect(formatDate(parseDay('2026-12-31'), TODAY, UK)).toBe('31 Dec 2026');
  expect(formatDate(parseDay('2026-12-31'), TODAY, US)).toBe('Dec 31, 2026');
});

it.each([
  ['2027-06-13', 'Sun 13 June'],
  ['2027-06-14', 'Yesterday'],
  ['2027-06-15', 'Today'],
  ['2027-06-16', 'Tomorrow'],
  ['2027-06-17', 'Thu 17 June'],
])('on 2027-06-15, names %s "%s"', (date, expected) => {
  expect(formatRelativeDay(parseDay(date), TODAY, UK)).toBe(expected);
});

it("formats an instant in the device's time zone", () => {
  setTimeZone('America/Los_Angeles');

  expect(formatDayAndTime(new Date('2027-06-15T03:30Z'), TODAY, US)).toBe(
    'Yesterday, 8:30\u00A0PM',
  );
});

it.each(['Pacific/Honolulu', 'Pacific/Auckland'])('names weekday 0 Sunday in %s', timeZone => {
  setTimeZone(timeZone);

  expect(formatWeekday(0, 'long')).toBe('Sunday');
});
