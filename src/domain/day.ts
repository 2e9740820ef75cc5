import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** A calendar date in the device's current time zone, as the count of days since 1970-01-01. */
export type DayNumber = number;

/** Returns the day that contains `date` in the device's current time zone. */
export function getDayNumber(date: Date): DayNumber {
  const localTimestamp = date.getTime() - date.getTimezoneOffset() * millisecondsInMinute;
  return Math.floor(localTimestamp / millisecondsInDay);
}

/** Returns the first instant of `day` in the device's current time zone. */
export function getDayStart(day: DayNumber): Date {
  return new Date(1970, 0, 1 + day);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(day: DayNumber): number {
  return new Date(day * millisecondsInDay).getUTCDay();
}

/** Returns `day` as "YYYY-MM-DD". */
export function formatIsoDate(day: DayNumber): string {
  return new Date(day * millisecondsInDay).toISOString().slice(0, 10);
}
