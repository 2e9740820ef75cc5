import type { Application } from './application';
import type { DayNumber } from './day';
import type { HistoryIndex } from './HistoryIndex';

export const HISTORY_PAGE_DAY_COUNT = 30;

export type HistoryItem =
  | { kind: 'day'; day: DayNumber; applicationCount: number }
  | { kind: 'application'; application: Application; isLastOfDay: boolean };

/** Returns the latest `dayCount` logged days, newest first, each followed by its applications. */
export function getHistoryItems(history: HistoryIndex, dayCount: number): HistoryItem[] {
  const days = history.getLoggedDays().slice(-dayCount).reverse();
  return days.flatMap((day): HistoryItem[] => {
    const applications = history.getApplications(day);
    return [
      { kind: 'day', day, applicationCount: applications.length },
      ...applications.map((application, index) => ({
        kind: 'application' as const,
        application,
        isLastOfDay: index === applications.length - 1,
      })),
    ];
  });
}
