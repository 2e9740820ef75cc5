import type { PlannedReminder } from '../../domain/reminders/planReminders';
import type { PendingReminder } from '../../services/ReminderScheduler';
import type { Services } from '../../services/Services';

/** Cancels and schedules reminders until the pending ones equal `expectedReminders`. */
export async function reconcileReminders(
  { reminderScheduler, clock, createId }: Services,
  expectedReminders: (PlannedReminder & PendingReminder)[],
): Promise<void> {
  const pendingReminders = await reminderScheduler.getPendingReminders();
  const pendingById = new Map(pendingReminders.map(reminder => [reminder.id, reminder]));
  const expectedIds = new Set(expectedReminders.map(reminder => reminder.id));

  for (const { id } of pendingReminders) {
    if (!expectedIds.has(id)) {
      await reminderScheduler.cancelReminder(id);
    }
  }
  for (const reminder of expectedReminders) {
    const pending = pendingById.get(reminder.id);
    const isPending = pending?.title === reminder.title && pending.body === reminder.body;
    // The scheduler rejects a time that has passed since the plan was made.
    if (!isPending && reminder.fireAt > clock.getNow()) {
      const result = await reminderScheduler.scheduleReminder({
        ...reminder,
        applicationId: createId(),
      });
      if (result === 'denied') {
        return;
      }
    }
  }
}
