import { getZonedDayRange } from '../../../src/domain/uv/zonedDay';

it.each([
  ['Australia/Sydney', '2027-06-15T20:00Z', '2027-06-15T14:00Z', '2027-06-16T14:00Z'],
  ['Asia/Kolkata', '2027-06-15T10:00Z', '2027-06-14T18:30Z', '2027-06-15T18:30Z'],
  ['Pacific/Honolulu', '2027-06-15T05:00Z', '2027-06-14T10:00Z', '2027-06-15T10:00Z'],
  ['Europe/Berlin', '2027-03-28T10:00Z', '2027-03-27T23:00Z', '2027-03-28T22:00Z'],
  ['Europe/Berlin', '2027-10-31T10:00Z', '2027-10-30T22:00Z', '2027-10-31T23:00Z'],
])('returns the day in %s that contains %s', (timeZone, date, start, end) => {
  expect(getZonedDayRange(new Date(date), timeZone)).toEqual({
    start: new Date(start),
    end: new Date(end),
  });
});

it("starts at the city's midnight on a date on which the device's zone skips 00:00", () => {
  setTimeZone('America/Santiago');

  const { start } = getZonedDayRange(new Date('2027-09-05T12:00Z'), 'Europe/London');

  expect(start).toEqual(new Date('2027-09-04T23:00Z'));
});
