import type { ApplicationDetails } from './application';
import type { ClockTime } from './clockTime';

export const REAPPLY_INTERVAL_RANGE = { min: 30, max: 480 };
export const SNOOZE_RANGE = { min: 5, max: 60 };

export interface ReminderSettings {
  dailyEnabled: boolean;
  dailyTime: ClockTime;
  /** Replaces `dailyTime` on Saturdays and Sundays when it is not null. */
  weekendDailyTime: ClockTime | null;
  reapplyEnabled: boolean;
  reapplyIntervalMin: number;
  /** Repeats an ignored reapply reminder every interval until `windowEnd`. */
  reapplyRepeatEnabled: boolean;
  windowStart: ClockTime;
  windowEnd: ClockTime;
  snoozeMin: number;
  liveActivityEnabled: boolean;
}

/** The settings that a backup contains. They do not sync. */
export interface Settings extends ReminderSettings {
  quickLogDefaults: ApplicationDetails;
}

export const DEFAULT_SETTINGS: Settings = {
  dailyEnabled: true,
  dailyTime: '08:00',
  weekendDailyTime: null,
  reapplyEnabled: true,
  reapplyIntervalMin: 120,
  reapplyRepeatEnabled: false,
  windowStart: '09:00',
  windowEnd: '18:00',
  snoozeMin: 15,
  liveActivityEnabled: true,
  quickLogDefaults: { spf: null, areas: [], productId: null },
};

export type ReminderWindow = Pick<ReminderSettings, 'windowStart' | 'windowEnd'>;

export function isValidWindow({ windowStart, windowEnd }: ReminderWindow): boolean {
  return windowStart < windowEnd;
}
