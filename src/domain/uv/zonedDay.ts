import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { getClockTime } from '../clockTime';
import { type DayNumber, formatIsoDate, getDayNumber } from '../day';

/** `start` is inclusive and `end` is exclusive. */
export interface TimeRange {
  start: Date;
  end: Date;
}

function getZonedDayStart(day: DayNumber, timeZone: string): Date {
  // A string, unlike a local Date, can express a midnight that the device's own zone skips.
  return fromZonedTime(`${formatIsoDate(day)}T00:00`, timeZone);
}

/** Returns the calendar day in `timeZone` that contains `date`. */
export function getZonedDayRange(date: Date, timeZone: string): TimeRange {
  const day = getDayNumber(toZonedTime(date, timeZone));
  return { start: getZonedDayStart(day, timeZone), end: getZonedDayStart(day + 1, timeZone) };
}

export function isInRange(date: Date, { start, end }: TimeRange): boolean {
  return date >= start && date < end;
}

/** Returns whether clocks in `timeZone` differ from the device's at `date`. */
export function isOtherTimeZone(timeZone: string, date: Date): boolean {
  return getClockTime(toZonedTime(date, timeZone)) !== getClockTime(date);
}
