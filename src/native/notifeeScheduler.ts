import notifee, {
  AuthorizationStatus,
  type Event,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import once from 'lodash/once';
import type { ReminderCategory } from '../domain/reminders/planReminders';
import { REMINDER_ACTIONS, type ReminderAction } from '../domain/reminders/reminderActions';
import { i18n } from '../i18n';
import type {
  NotificationPermission,
  ReminderResponse,
  ReminderScheduler,
} from '../services/ReminderScheduler';

/** The `data` of a notification. */
type ReminderPayload = {
  category: ReminderCategory;
  fireAt: string;
  applicationId: string;
};

async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

function registerCategories(): Promise<void> {
  return notifee.setNotificationCategories(
    Object.entries(REMINDER_ACTIONS).map(([category, actions]) => ({
      id: category,
      actions: actions.map(action => ({
        id: action,
        title: i18n.t(`reminders.actions.${action}`),
      })),
    })),
  );
}

/** Returns null for the events that are not a tap, such as delivery and dismissal. */
function parseResponse({ type, detail }: Event): ReminderResponse | null {
  if (type !== EventType.PRESS && type !== EventType.ACTION_PRESS) {
    return null;
  }
  const { category, fireAt, applicationId } = detail.notification?.data as ReminderPayload;
  const action = type === EventType.PRESS ? 'open' : (detail.pressAction?.id as ReminderAction);
  return { action, category, fireAt: new Date(fireAt), applicationId };
}

export function createNotifeeScheduler(): ReminderScheduler {
  const registerCategoriesOnce = once(registerCategories);

  return {
    getPermission,
    async requestPermission() {
      await notifee.requestPermission({ alert: true, sound: true, badge: false });
    },
    async scheduleReminder({ id, title, body, category, fireAt, applicationId }) {
      if ((await getPermission()) !== 'granted') {
        return 'denied';
      }
      await registerCategoriesOnce();
      const data: ReminderPayload = { category, fireAt: fireAt.toISOString(), applicationId };
      // A repeating trigger cannot skip a day that is already logged, so each reminder is dated.
      await notifee.createTriggerNotification(
        { id, title, body, data, ios: { categoryId: category, sound: 'default' } },
        { type: TriggerType.TIMESTAMP, timestamp: fireAt.getTime() },
      );
      return 'scheduled';
    },
    cancelReminder: id => notifee.cancelTriggerNotification(id),
    async getPendingReminders() {
      const triggers = await notifee.getTriggerNotifications();
      return triggers.map(({ notification: { id = '', title = '', body = '' } }) => ({
        id,
        title,
        body,
      }));
    },
    removeDeliveredReminders: () => notifee.cancelDisplayedNotifications(),
    setResponseHandler(handler) {
      async function handleEvent(event: Event): Promise<void> {
        const response = parseResponse(event);
        if (response) {
          await handler(response);
        }
      }
      notifee.onBackgroundEvent(handleEvent);
      notifee.onForegroundEvent(handleEvent);
    },
  };
}
