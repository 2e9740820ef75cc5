import { isWeekend } from 'date-fns/isWeekend';
import { setClockTime } from '../clockTime';
import { getDayNumber, getDayStart } from '../day';
import { getReapplyStatus, hasReapplyTime } from './reapplyStatus';
import { getReapplyTimes } from './reapplyTimes';
import type { ReminderState } from './reminderState';
import { getActiveSnooze } from './snooze';

/** iOS keeps 64 pending notification requests and discards the rest. */
const MAX_REMINDER_COUNT = 60;
const DAILY_HORIZON_DAYS = 45;
const RESERVED_DAILY_COUNT = 14;

/** Selects the text and the actions of a notification. */
export type ReminderCategory = 'daily' | 'reapply' | 'waterResistance' | 'test';
export type ReminderKind = ReminderCategory | 'snooze';

export interface PlannedReminder {
  /** Contains the UTC offset, because iOS stores a trigger as a local clock time. */
  id: string;
  kind: ReminderKind;
  /** Equals `kind`, except that a snooze has the category of the reminder that it postpones. */
  category: ReminderCategory;
  fireAt: Date;
}

function createReminder(
  category: ReminderCategory,
  fireAt: Date,
  kind: ReminderKind = category,
): PlannedReminder {
  const id = `${kind}:${fireAt.getTime()}:${-fireAt.getTimezoneOffset()}`;
  return { id, kind, category, fireAt };
}

function compareByFireTime(first: PlannedReminder, second: PlannedReminder): number {
  return first.fireAt.getTime() - second.fireAt.getTime();
}

function planDailyReminders(state: ReminderState, now: Date): PlannedReminder[] {
  const { dailyEnabled, dailyTime, weekendDailyTime } = state.settings;
  if (!dailyEnabled) {
    return [];
  }
  const today = getDayNumber(now);
  return Array.from({ length: DAILY_HORIZON_DAYS }, (_, offset) => today + offset)
    .filter(day => !(day === today && state.latestApplication))
    .filter(day => !(day === today + 1 && state.isTomorrowLogged))
    .map(getDayStart)
    .map(date => setClockTime(date, isWeekend(date) ? (weekendDailyTime ?? dailyTime) : dailyTime))
    .filter(fireAt => fireAt > now)
    .map(fireAt => createReminder('daily', fireAt));
}

/** A snooze replaces the reapply reminders up to its own time. */
function planReapplyAndSnoozeReminders(state: ReminderState, now: Date): PlannedReminder[] {
  const status = getReapplyStatus(state, now);
  const snooze = getActiveSnooze(state, now);
  const startTime = snooze ? new Date(snooze.fireAt) : now;
  const reapplyTimes =
    hasReapplyTime(status) || status.kind === 'outsideWindow'
      ? getReapplyTimes(new Date(status.application.appliedAt), state.settings)
      : [];
  const reminders = reapplyTimes
    .filter(fireAt => fireAt > startTime)
    .map(fireAt => createReminder('reapply', fireAt));
  return snooze ? [createReminder(snooze.kind, startTime, 'snooze'), ...reminders] : reminders;
}

function planSingleReminder(
  category: ReminderCategory,
  fireAt: string | null,
  now: Date,
): PlannedReminder[] {
  return fireAt && new Date(fireAt) > now ? [createReminder(category, new Date(fireAt))] : [];
}

/**
 * Returns every reminder that should be pending at `now`, nearest first. The first
 * `RESERVED_DAILY_COUNT` daily reminders are always included; the others fill the remaining slots.
 */
export function planReminders(state: ReminderState, now: Date): PlannedReminder[] {
  const dailyReminders = planDailyReminders(state, now);
  const reservedReminders = dailyReminders.slice(0, RESERVED_DAILY_COUNT);
  const otherReminders = [
    ...planReapplyAndSnoozeReminders(state, now),
    ...planSingleReminder('waterResistance', state.overrides.waterResistanceExpiresAt, now),
    ...planSingleReminder('test', state.overrides.testReminderAt, now),
    ...dailyReminders.slice(RESERVED_DAILY_COUNT),
  ].sort(compareByFireTime);
  return [...reservedReminders, ...otherReminders]
    .slice(0, MAX_REMINDER_COUNT)
    .sort(compareByFireTime);
}
