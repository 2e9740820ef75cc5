import type { PlannedReminder } from '../domain/reminders/planReminders';
import type { ReminderAction } from '../domain/reminders/reminderActions';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The fields that `reconcileReminders` compares. */
export interface PendingReminder {
  id: string;
  title: string;
  body: string;
}

export interface ReminderRequest extends PlannedReminder, PendingReminder {
  /** The id of the entry that "Log now" creates, so that a repeated event adds nothing. */
  applicationId: string;
}

export interface ReminderResponse extends Pick<
  ReminderRequest,
  'category' | 'fireAt' | 'applicationId'
> {
  /** `open` is a tap on the notification itself. */
  action: ReminderAction | 'open';
}

export type ReminderResponseHandler = (response: ReminderResponse) => Promise<void>;

export interface ReminderScheduler {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt when the permission is `undetermined`. */
  requestPermission(): Promise<void>;
  /** Schedules `request`, replacing a pending reminder with the same id. */
  scheduleReminder(request: ReminderRequest): Promise<'scheduled' | 'denied'>;
  cancelReminder(id: string): Promise<void>;
  getPendingReminders(): Promise<PendingReminder[]>;
  /** Removes Daycoat's notifications from Notification Center. */
  removeDeliveredReminders(): Promise<void>;
  /** Must be called at launch: the system may have started the app only to deliver a response. */
  setResponseHandler(handler: ReminderResponseHandler): void;
}
