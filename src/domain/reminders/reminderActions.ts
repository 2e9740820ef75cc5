import type { ReminderCategory } from './planReminders';

export type ReminderAction = 'log' | 'snooze' | 'suppress';

/** The buttons on a notification of each category. All of them run in the background. */
export const REMINDER_ACTIONS: Record<ReminderCategory, readonly ReminderAction[]> = {
  daily: ['log', 'snooze'],
  reapply: ['log', 'snooze', 'suppress'],
  waterResistance: ['log'],
  test: [],
};
