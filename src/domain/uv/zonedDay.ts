import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { getDayNumber, getDayStart } from '../day';

/** `start` is inclusive and `end` is exclusive. */
export interface TimeRange {
  start: Date;
  end: Date;
}

/** Returns the calendar day in `timeZone` that contains `date`. */
export function getZonedDayRange(date: Date, timeZone: string): TimeRange {
  const day = getDayNumber(toZonedTime(date, timeZone));
  return {
    start: fromZonedTime(getDayStart(day), timeZone),
    end: fromZonedTime(getDayStart(day + 1), timeZone),
  };
}

export function isInRange(date: Date, { start, end }: TimeRange): boolean {
  return date >= start && date < end;
}
