import type { ReminderKind } from '../../src/domain/reminders/planReminders';
import { REMINDER_ACTIONS } from '../../src/domain/reminders/reminderActions';
import type {
  NotificationPermission,
  ReminderRequest,
  ReminderResponse,
  ReminderResponseHandler,
  ReminderScheduler,
} from '../../src/services/ReminderScheduler';
import type { FakeClock } from './FakeClock';

export class FakeReminderScheduler implements ReminderScheduler {
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the permission prompt. */
  promptResult: NotificationPermission = 'granted';
  private readonly requestsById = new Map<string, ReminderRequest>();
  private handler?: ReminderResponseHandler;

  constructor(private readonly clock: FakeClock) {}

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResult;
    }
  }

  async scheduleReminder(request: ReminderRequest) {
    if (this.permission !== 'granted') {
      return 'denied' as const;
    }
    if (request.fireAt <= this.clock.getNow()) {
      throw new Error(`fireAt ${request.fireAt.toISOString()} is not in the future`);
    }
    this.requestsById.set(request.id, request);
    return 'scheduled' as const;
  }

  async cancelReminder(id: string) {
    this.requestsById.delete(id);
  }

  async getPendingReminders() {
    return this.listPending();
  }

  async removeDeliveredReminders() {
    this.listDelivered().forEach(({ id }) => this.requestsById.delete(id));
  }

  setResponseHandler(handler: ReminderResponseHandler) {
    this.handler = handler;
  }

  /** Returns the requests that have not fired, nearest first. */
  listPending(kind?: ReminderKind) {
    const timestamp = this.clock.getNow().getTime();
    return this.listRequests().filter(
      request => request.fireAt.getTime() > timestamp && (!kind || request.kind === kind),
    );
  }

  /** Returns the notifications in Notification Center, oldest first. */
  listDelivered() {
    const timestamp = this.clock.getNow().getTime();
    return this.listRequests().filter(request => request.fireAt.getTime() <= timestamp);
  }

  /** Moves the clock to the next pending reminder, and returns that reminder. */
  fireNextReminder(kind?: ReminderKind) {
    const [request] = this.listPending(kind);
    if (!request) {
      throw new Error(`No reminder of kind ${kind ?? 'any'} is pending`);
    }
    this.clock.setNow(request.fireAt);
    return request;
  }

  async pressAction(request: ReminderRequest, action: ReminderResponse['action']) {
    const { id, category, fireAt, applicationId } = request;
    if (action !== 'open' && !REMINDER_ACTIONS[category].includes(action)) {
      throw new Error(`A ${category} notification has no ${action} action`);
    }
    this.requestsById.delete(id);
    await this.handler?.({ action, category, fireAt, applicationId });
  }

  private listRequests() {
    return Array.from(this.requestsById.values()).sort(
      (first, second) => first.fireAt.getTime() - second.fireAt.getTime(),
    );
  }
}
