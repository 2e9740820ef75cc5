import { startOfMonth } from 'date-fns/startOfMonth';
import type { Application, BodyArea } from './application';
import { type DayNumber, getDayStart, getWeekday } from './day';
import type { HistoryIndex } from './HistoryIndex';
import { getLastCountedDay } from './streak';

export const INSIGHTS_DAY_COUNT = 365;
export const MIN_LOGGED_DAYS_FOR_INSIGHTS = 3;
const RATE_PERIOD_DAYS = [7, 30, INSIGHTS_DAY_COUNT];

export interface LoggingRate {
  periodDays: number;
  loggedDayCount: number;
  /** The days of the period since the first log. */
  eligibleDayCount: number;
}

export interface UsageCount<T> {
  value: T;
  count: number;
}

/** Figures for the last `INSIGHTS_DAY_COUNT` days. */
export interface Insights {
  loggedDayCount: number;
  applicationCount: number;
  rates: LoggingRate[];
  /** Each value is the timestamp of the start of a month. Newest first. */
  loggedDaysByMonth: UsageCount<number>[];
  /** Indexed by weekday; 0 is Sunday. */
  countsByWeekday: number[];
  /** Indexed by local hour. */
  countsByHour: number[];
  /** Most used first. */
  productIdCounts: UsageCount<string>[];
  /** Most used first. */
  areaCounts: UsageCount<BodyArea>[];
}

function getDayRange(lastDay: DayNumber, dayCount: number): DayNumber[] {
  return Array.from({ length: dayCount }, (_, offset) => lastDay - offset);
}

function getLoggingRate(history: HistoryIndex, today: DayNumber, periodDays: number): LoggingRate {
  const firstLoggedDay = history.getLoggedDays()[0] ?? Infinity;
  const lastDay = getLastCountedDay(history, today);
  const eligibleDays = getDayRange(lastDay, periodDays).filter(day => day >= firstLoggedDay);
  return {
    periodDays,
    loggedDayCount: eligibleDays.filter(day => history.isDayLogged(day)).length,
    eligibleDayCount: eligibleDays.length,
  };
}

function countValues<T>(values: T[]): Map<T, number> {
  const counts = new Map<T, number>();
  values.forEach(value => counts.set(value, (counts.get(value) ?? 0) + 1));
  return counts;
}

function buildHistogram(values: number[], bucketCount: number): number[] {
  const counts = countValues(values);
  return Array.from({ length: bucketCount }, (_, bucket) => counts.get(bucket) ?? 0);
}

function rankValues<T>(values: T[]): UsageCount<T>[] {
  return [...countValues(values)]
    .map(([value, count]) => ({ value, count }))
    .sort((first, second) => second.count - first.count);
}

export function buildInsights(history: HistoryIndex, today: DayNumber): Insights {
  const loggedDays = getDayRange(today, INSIGHTS_DAY_COUNT).filter(day => history.isDayLogged(day));
  const applications: Application[] = loggedDays.flatMap(day => history.getApplications(day));
  const weekdays = loggedDays.flatMap(day =>
    history.getApplications(day).map(() => getWeekday(day)),
  );
  const months = loggedDays.map(day => startOfMonth(getDayStart(day)).getTime());
  const hours = applications.map(({ appliedAt }) => new Date(appliedAt).getHours());
  return {
    loggedDayCount: loggedDays.length,
    applicationCount: applications.length,
    rates: RATE_PERIOD_DAYS.map(periodDays => getLoggingRate(history, today, periodDays)),
    loggedDaysByMonth: [...countValues(months)].map(([value, count]) => ({ value, count })),
    countsByWeekday: buildHistogram(weekdays, 7),
    countsByHour: buildHistogram(hours, 24),
    productIdCounts: rankValues(applications.flatMap(({ productId }) => productId ?? [])),
    areaCounts: rankValues(applications.flatMap(({ areas }) => areas)),
  };
}
