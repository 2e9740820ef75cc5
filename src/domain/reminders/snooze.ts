import { setClockTime } from '../clockTime';
import { getDayNumber } from '../day';
import { isSnoozedReminderEnabled, type Snooze } from './overrides';
import { getReapplyStatus } from './reapplyStatus';
import { getSnoozeTime } from './reapplyTimes';
import type { ReminderState } from './reminderState';

/** Returns a snooze of `reminder`, or null when it fired on another day or the window ends first. */
export function createSnooze(
  state: ReminderState,
  reminder: { kind: Snooze['kind']; fireAt: Date },
  now: Date,
): Snooze | null {
  const snoozeTime = getSnoozeTime(state.settings, now);
  if (!snoozeTime || getDayNumber(reminder.fireAt) !== getDayNumber(now)) {
    return null;
  }
  return {
    kind: reminder.kind,
    fireAt: snoozeTime.toISOString(),
    applicationId: state.latestApplication?.id ?? null,
    appliedAt: state.latestApplication?.appliedAt ?? null,
  };
}

/** Returns the stored snooze while it is ahead of `now` and its reminder still applies. */
export function getActiveSnooze(state: ReminderState, now: Date): Snooze | null {
  const { snooze } = state.overrides;
  if (!snooze || !isSnoozedReminderEnabled(snooze, state.settings)) {
    return null;
  }
  const fireAt = new Date(snooze.fireAt);
  const requiredStatus = snooze.kind === 'daily' ? 'notLogged' : 'due';
  const isActive =
    fireAt > now &&
    fireAt <= setClockTime(now, state.settings.windowEnd) &&
    snooze.applicationId === (state.latestApplication?.id ?? null) &&
    snooze.appliedAt === (state.latestApplication?.appliedAt ?? null) &&
    getReapplyStatus(state, now).kind === requiredStatus;
  return isActive ? snooze : null;
}
