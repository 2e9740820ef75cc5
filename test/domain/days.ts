import { millisecondsInDay } from 'date-fns/constants';
import { buildApplication, buildHistory } from '../builders/records';

/** Converts "YYYY-MM-DD" to a day number. */
export function parseDay(isoDate: string) {
  return Date.parse(isoDate) / millisecondsInDay;
}

/** Converts a day number to "YYYY-MM-DD". */
export function formatDay(day: number) {
  return new Date(day * millisecondsInDay).toISOString().slice(0, 10);
}

/** Builds a history with one application at each of the local `times`. */
export function buildHistoryFromTimes(times: string[]) {
  return buildHistory(times.map(appliedAt => buildApplication({ appliedAt })));
}
