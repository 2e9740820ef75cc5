import { formatISO } from 'date-fns/formatISO';
import type { Application } from '../application';
import type { DayNumber } from '../day';
import type { ReminderSettings } from '../settings';

export interface Snooze {
  /** The kind of the reminder that was snoozed. */
  kind: 'daily' | 'reapply';
  fireAt: string;
  /** Today's latest application at the time of the snooze, which ends when either value changes. */
  applicationId: string | null;
  appliedAt: string | null;
}

/** When an override was set, and which application was the latest then. */
export interface OverrideOrigin {
  createdAt: string;
  applicationId: string | null;
}

/** Temporary user choices that change the reminder plan. Times are ISO 8601. */
export interface ReminderOverrides {
  snooze: Snooze | null;
  /** The day on which the user chose "Done for today". */
  reapplySuppressedDay: DayNumber | null;
  suppressionOrigin: OverrideOrigin | null;
  /** The end of the swimming or sweating timer. */
  waterResistanceExpiresAt: string | null;
  waterTimerOrigin: OverrideOrigin | null;
  testReminderAt: string | null;
}

export const NO_OVERRIDES: ReminderOverrides = {
  snooze: null,
  reapplySuppressedDay: null,
  suppressionOrigin: null,
  waterResistanceExpiresAt: null,
  waterTimerOrigin: null,
  testReminderAt: null,
};

export function createOverrideOrigin(latest: Application | undefined, now: Date): OverrideOrigin {
  // Like `appliedAt`, to which it is compared, it has no milliseconds.
  return { createdAt: formatISO(now), applicationId: latest?.id ?? null };
}

function isLoggedSince(origin: OverrideOrigin | null, latest: Application | undefined): boolean {
  if (!origin || !latest || latest.id === origin.applicationId) {
    return false;
  }
  return Date.parse(latest.appliedAt) >= Date.parse(origin.createdAt);
}

/**
 * Returns `overrides` without those that a later log has ended. This is derived and not stored, so
 * a log writes only its record, and undoing the log restores them.
 */
export function getEffectiveOverrides(
  overrides: ReminderOverrides,
  latest: Application | undefined,
): ReminderOverrides {
  return {
    ...overrides,
    ...(isLoggedSince(overrides.suppressionOrigin, latest) && { reapplySuppressedDay: null }),
    ...(isLoggedSince(overrides.waterTimerOrigin, latest) && { waterResistanceExpiresAt: null }),
  };
}

/** Returns whether the reminder that `snooze` postpones is turned on in `settings`. */
export function isSnoozedReminderEnabled(snooze: Snooze, settings: ReminderSettings): boolean {
  return snooze.kind === 'daily' ? settings.dailyEnabled : settings.reapplyEnabled;
}
