import type { DayNumber } from './day';
import type { HistoryIndex } from './HistoryIndex';

/** Returns the last day that streaks and rates count: `today`, or the day before until it has a log. */
export function getLastCountedDay(history: HistoryIndex, today: DayNumber): DayNumber {
  return history.isDayLogged(today) ? today : today - 1;
}

/** Counts the consecutive logged days that end on the last counted day. */
export function getCurrentStreak(history: HistoryIndex, today: DayNumber): number {
  const lastDay = getLastCountedDay(history, today);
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
