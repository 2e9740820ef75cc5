import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { floorToMinute } from '../../domain/clockTime';
import { getDayNumber } from '../../domain/day';
import {
  createOverrideOrigin,
  isSnoozedReminderEnabled,
  type OverrideOrigin,
  type Snooze,
} from '../../domain/reminders/overrides';
import { createSnooze } from '../../domain/reminders/snooze';
import type { WaterTimerMinutes } from '../../domain/reminders/waterTimer';
import type { CoreStores } from '../coreStores';
import type { ReminderStore } from './reminderStore';

export const TEST_REMINDER_DELAY_SECONDS = 5;

/** Actions that change an input of the reminder plan. Each throws when storage fails. */
export interface OverrideActions {
  snoozeReminder(reminder: { kind: Snooze['kind']; fireAt: Date }): void;
  /** Drops the snooze when its reminder is off, so that it does not return with the reminder. */
  clearDisabledSnooze(): void;
  suppressReapplyToday(): void;
  resumeReapply(): void;
  startWaterTimer(minutes: WaterTimerMinutes): void;
  expireWaterTimer(): void;
  cancelWaterTimer(): void;
  requestTestReminder(): void;
}

export function createOverrideActions(
  { device, records, settings }: CoreStores,
  { overrides, getReminderState }: ReminderStore,
): OverrideActions {
  function createOrigin(now: Date): OverrideOrigin {
    return createOverrideOrigin(records.history.getRecentApplication(getDayNumber(now)), now);
  }

  function saveWaterTimer({ remainingMinutes }: { remainingMinutes: number }): void {
    const now = device.refreshClock();
    overrides.update({
      waterResistanceExpiresAt: floorToMinute(addMinutes(now, remainingMinutes)).toISOString(),
      waterTimerOrigin: createOrigin(now),
    });
  }

  return {
    snoozeReminder(reminder) {
      const now = device.refreshClock();
      const snooze = createSnooze(getReminderState(now), reminder, now);
      if (snooze) {
        overrides.update({ snooze });
      }
    },
    clearDisabledSnooze() {
      const { snooze } = overrides.state.getState();
      if (snooze && !isSnoozedReminderEnabled(snooze, settings.state.getState())) {
        overrides.update({ snooze: null });
      }
    },
    suppressReapplyToday() {
      const now = device.refreshClock();
      overrides.update({
        reapplySuppressedDay: getDayNumber(now),
        suppressionOrigin: createOrigin(now),
        snooze: null,
      });
    },
    resumeReapply: () => overrides.update({ reapplySuppressedDay: null }),
    startWaterTimer: minutes => saveWaterTimer({ remainingMinutes: minutes }),
    expireWaterTimer: () => saveWaterTimer({ remainingMinutes: 0 }),
    cancelWaterTimer: () => overrides.update({ waterResistanceExpiresAt: null }),
    requestTestReminder() {
      const fireAt = addSeconds(device.refreshClock(), TEST_REMINDER_DELAY_SECONDS);
      overrides.update({ testReminderAt: fireAt.toISOString() });
    },
  };
}
