import { getReapplyStatus, hasReapplyTime } from '../reminders/reapplyStatus';
import { getWindowExpiry } from '../reminders/reapplyTimes';
import type { ReminderState } from '../reminders/reminderState';

/** Timestamps are milliseconds since the Unix epoch. */
export interface ActivityContent {
  appliedTimestamp: number;
  reapplyTimestamp: number;
  /** The end of the window, which is never after midnight. */
  endTimestamp: number;
}

/** Returns what the Live Activity should show at `now`, or null when none should run. */
export function planActivity(state: ReminderState, now: Date): ActivityContent | null {
  const status = getReapplyStatus(state, now);
  if (!state.settings.liveActivityEnabled || !hasReapplyTime(status)) {
    return null;
  }
  return {
    appliedTimestamp: Date.parse(status.application.appliedAt),
    reapplyTimestamp: status.reapplyTime.getTime(),
    endTimestamp: getWindowExpiry(state.settings, now).getTime(),
  };
}
