import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { type DayNumber, getDayNumber, getWeekday } from './day';

/** Seven cells; null marks a cell outside the requested range. */
export type CalendarWeek = (DayNumber | null)[];

/** Returns the weekdays (0 is Sunday) in the order of a week that starts on `firstWeekday`. */
export function getOrderedWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, offset) => (firstWeekday + offset) % 7);
}

/** Arranges the days from `firstDay` to `lastDay` in weeks that start on `firstWeekday`. */
export function getWeeks(
  firstDay: DayNumber,
  lastDay: DayNumber,
  firstWeekday: number,
): CalendarWeek[] {
  const gridStart = firstDay - getOrderedWeekdays(firstWeekday).indexOf(getWeekday(firstDay));
  const weekCount = Math.ceil((lastDay - gridStart + 1) / 7);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_cell, columnIndex) => {
      const day = gridStart + weekIndex * 7 + columnIndex;
      return day >= firstDay && day <= lastDay ? day : null;
    }),
  );
}

/** Returns the weeks of the month that contains `date`. */
export function getMonthWeeks(date: Date, firstWeekday: number): CalendarWeek[] {
  const firstDay = getDayNumber(startOfMonth(date));
  return getWeeks(firstDay, firstDay + getDaysInMonth(date) - 1, firstWeekday);
}
