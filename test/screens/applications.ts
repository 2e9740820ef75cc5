import { buildApplication } from '../builders/records';

/** Builds one application for each local time in `times`. */
export function buildApplications(...times: string[]) {
  return times.map(appliedAt => buildApplication({ appliedAt }));
}

/** Builds one application at 09:00 on each of `dates` in June 2027; 0 is 31 May. */
export function buildJuneApplications(...dates: number[]) {
  return buildApplications(...dates.map(date => new Date(2027, 5, date, 9).toISOString()));
}
