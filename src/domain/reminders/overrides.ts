import type { Application } from '../application';
import type { DayNumber } from '../day';
import type { ReminderSettings } from '../settings';

export interface Snooze {
  /** The kind of the reminder that was snoozed. */
  kind: 'daily' | 'reapply';
  fireAt: string;
  /** Today's latest application at the time of the snooze. */
  applicationId: string | null;
}

/** Temporary user choices that change the reminder plan. Times are ISO 8601. */
export interface ReminderOverrides {
  snooze: Snooze | null;
  /** The day on which the user chose "Done for today". */
  reapplySuppressedDay: DayNumber | null;
  /** The end of the swimming or sweating timer. */
  waterResistanceExpiresAt: string | null;
  testReminderAt: string | null;
}

export const NO_OVERRIDES: ReminderOverrides = {
  snooze: null,
  reapplySuppressedDay: null,
  waterResistanceExpiresAt: null,
  testReminderAt: null,
};

/** Returns the overrides to clear when today's latest application changes from `previous`. */
export function getClearedOverrides(
  previous: Application | undefined,
  latest: Application | undefined,
): Partial<ReminderOverrides> {
  if (latest?.id === previous?.id) {
    return latest?.appliedAt === previous?.appliedAt ? {} : { snooze: null };
  }
  const isEarlierEntry =
    latest && previous && Date.parse(latest.appliedAt) < Date.parse(previous.appliedAt);
  return isEarlierEntry
    ? { snooze: null }
    : { snooze: null, reapplySuppressedDay: null, waterResistanceExpiresAt: null };
}

/** Returns whether the reminder that `snooze` postpones is turned on in `settings`. */
export function isSnoozedReminderEnabled(snooze: Snooze, settings: ReminderSettings): boolean {
  return snooze.kind === 'daily' ? settings.dailyEnabled : settings.reapplyEnabled;
}
