import { millisecondsInMinute } from 'date-fns/constants';

/** A time of day as zero-padded 24-hour "HH:MM", so that string order is time order. */
export type ClockTime = string;

/**
 * Returns `clockTime` on the local day of `date`. A time that a daylight saving transition skips
 * moves forward by the length of the gap.
 */
export function setClockTime(date: Date, clockTime: ClockTime): Date {
  const result = new Date(date.getTime());
  result.setHours(Number(clockTime.slice(0, 2)), Number(clockTime.slice(3)), 0, 0);
  return result;
}

/** Returns the local time of day of `date`. */
export function getClockTime(date: Date): ClockTime {
  return [date.getHours(), date.getMinutes()].map(part => `${part}`.padStart(2, '0')).join(':');
}

/**
 * Rounds `date` down to the minute. date-fns `startOfMinute` sets local fields, which moves an
 * instant in the repeated hour of a daylight saving transition back by one hour.
 */
export function floorToMinute(date: Date): Date {
  return new Date(Math.floor(date.getTime() / millisecondsInMinute) * millisecondsInMinute);
}

/** Returns `clockTime` on a day that has no daylight saving transition in any time zone. */
export function getClockTimeDate(clockTime: ClockTime): Date {
  return setClockTime(new Date(2024, 0, 10), clockTime);
}
