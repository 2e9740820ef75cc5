import type { Application } from '../application';
import { setClockTime } from '../clockTime';
import { getDayNumber } from '../day';
import { getIntervalEnd, getReapplyTimes, getWindowExpiry } from './reapplyTimes';
import type { ReminderState } from './reminderState';

/** A reapply time exists: it is ahead (`counting`) or has passed (`due`). */
export interface CountdownStatus {
  kind: 'counting' | 'due';
  application: Application;
  reapplyTime: Date;
}

/**
 * Today has a log and no countdown runs.
 * - `disabled`: reapply reminders are off.
 * - `suppressed`: the user chose "Done for today".
 * - `outsideWindow`: the reapply time would be outside the window.
 * - `windowEnded`: the window ended after the log.
 */
export interface IdleStatus {
  kind: 'disabled' | 'suppressed' | 'outsideWindow' | 'windowEnded';
  application: Application;
}

export type ReapplyStatus = { kind: 'notLogged' } | CountdownStatus | IdleStatus;

/** Returns the status at `now`, which may be later than the time at which `state` was read. */
export function getReapplyStatus(state: ReminderState, now: Date): ReapplyStatus {
  const { settings, overrides, latestApplication: application } = state;
  const today = getDayNumber(now);
  if (!application || getDayNumber(new Date(application.appliedAt)) !== today) {
    return { kind: 'notLogged' };
  }
  if (!settings.reapplyEnabled) {
    return { kind: 'disabled', application };
  }
  const appliedAt = new Date(application.appliedAt);
  const windowExpiry = getWindowExpiry(settings, now);
  if (appliedAt < windowExpiry && now >= windowExpiry) {
    return { kind: 'windowEnded', application };
  }
  if (overrides.reapplySuppressedDay === today) {
    return { kind: 'suppressed', application };
  }
  const reapplyTime = getIntervalEnd(appliedAt, settings);
  const windowStart = setClockTime(now, settings.windowStart);
  // With repeats, a reapply time before the window still has reminders, and is due once it opens.
  const isBeforeWindow = reapplyTime < windowStart && now < windowStart;
  if (isBeforeWindow || getReapplyTimes(appliedAt, settings).length === 0) {
    return { kind: 'outsideWindow', application };
  }
  return { kind: now < reapplyTime ? 'counting' : 'due', application, reapplyTime };
}

export function hasReapplyTime(status: ReapplyStatus): status is CountdownStatus {
  return status.kind === 'counting' || status.kind === 'due';
}

/** Returns the part of the countdown that remains at `now`, from 1 down to 0. */
export function getRemainingFraction(status: CountdownStatus, now: Date): number {
  const endTimestamp = status.reapplyTime.getTime();
  const duration = endTimestamp - Date.parse(status.application.appliedAt);
  return Math.min(1, Math.max(0, (endTimestamp - now.getTime()) / duration));
}
