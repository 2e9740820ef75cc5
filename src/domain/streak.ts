import type { DayNumber } from './day';
import type { HistoryIndex } from './HistoryIndex';

/** Counts consecutive logged days that end on `today`, or on the day before while it has no log. */
export function getCurrentStreak(history: HistoryIndex, today: DayNumber): number {
  const lastDay = history.isDayLogged(today) ? today : today - 1;
  let streak = 0;
  while (history.isDayLogged(lastDay - streak)) {
    streak += 1;
  }
  return streak;
}

/** Returns the length of the longest run of consecutive logged days. */
export function getLongestStreak(history: HistoryIndex): number {
  let longestStreak = 0;
  let streak = 0;
  let previousDay = -Infinity;
  for (const day of history.getLoggedDays()) {
    streak = day === previousDay + 1 ? streak + 1 : 1;
    previousDay = day;
    if (streak > longestStreak) {
      longestStreak = streak;
    }
  }
  return longestStreak;
}
