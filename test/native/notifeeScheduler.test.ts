import { AuthorizationStatus, EventType, RepeatFrequency } from '@notifee/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createNotifeeScheduler } from '../../src/native/notifeeScheduler';

// Only the native module is replaced, so Notifee's validation and event routing run.
jest.mock('@notifee/react-native', () => {
  require('react-native').NativeModules.NotifeeApiModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelDisplayedNotifications: jest.fn(),
    cancelTriggerNotification: jest.fn(),
    createTriggerNotification: jest.fn().mockResolvedValue(undefined),
    getNotificationSettings: jest.fn(),
    getTriggerNotifications: jest.fn(),
    requestPermission: jest.fn().mockResolvedValue({}),
    setNotificationCategories: jest.fn(),
  };
  return jest.requireActual('@notifee/react-native');
});

const FOREGROUND_EVENT_NAME = 'app.notifee.notification-event';
const BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background';

const REQUEST = {
  id: 'reminder-1',
  kind: 'reapply',
  category: 'reapply',
  title: 'Time to reapply',
  body: 'You last applied at 10:00.',
  fireAt: new Date('2027-06-15T11:00:00Z'),
  applicationId: 'application-1',
};
const PAYLOAD = {
  category: 'reapply',
  fireAt: '2027-06-15T11:00:00.000Z',
  applicationId: 'application-1',
};

const nativeModule = NativeModules.NotifeeApiModule;

function setAuthorizationStatus(authorizationStatus) {
  nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.setSystemTime(new Date('2027-06-15T09:00:00Z'));
  setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);
});

describe('permission', () => {
  it.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('maps %s to %s', async (statusName, expected) => {
    setAuthorizationStatus(AuthorizationStatus[statusName]);

    expect(await createNotifeeScheduler().getPermission()).toBe(expected);
  });

  it('requests alerts and sounds without a badge', async () => {
    await createNotifeeScheduler().requestPermission();

    expect(nativeModule.requestPermission).toHaveBeenCalledWith(
      expect.objectContaining({ alert: true, sound: true, badge: false }),
    );
  });
});

describe('scheduleReminder', () => {
  it('creates a notification with the text, category and payload', async () => {
    await createNotifeeScheduler().scheduleReminder(REQUEST);

    const [notification] = nativeModule.createTriggerNotification.mock.lastCall;
    expect(notification).toMatchObject({
      id: 'reminder-1',
      title: 'Time to reapply',
      body: 'You last applied at 10:00.',
      data: PAYLOAD,
      ios: { categoryId: 'reapply', sound: 'default' },
    });
  });

  it('creates a trigger that fires once at fireAt', async () => {
    await createNotifeeScheduler().scheduleReminder(REQUEST);

    const [, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
    expect(trigger).toMatchObject({
      timestamp: Date.parse('2027-06-15T11:00:00Z'),
      repeatFrequency: RepeatFrequency.NONE,
    });
  });

  it('registers actions without the foreground option', async () => {
    await createNotifeeScheduler().scheduleReminder(REQUEST);

    const [categories] = nativeModule.setNotificationCategories.mock.lastCall;
    expect(categories.find(({ id }) => id === 'reapply').actions).toEqual([
      { id: 'log', title: 'Log now' },
      { id: 'snooze', title: 'Snooze' },
      { id: 'suppress', title: 'Done for today' },
    ]);
  });

  it('returns denied and creates nothing without permission', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);

    const result = await createNotifeeScheduler().scheduleReminder(REQUEST);

    expect(result).toBe('denied');
    expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
  });
});

it('reads back the id, title and body of a scheduled reminder', async () => {
  const scheduler = createNotifeeScheduler();
  await scheduler.scheduleReminder(REQUEST);
  const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  nativeModule.getTriggerNotifications.mockResolvedValue([{ notification, trigger }]);

  expect(await scheduler.getPendingReminders()).toEqual([
    { id: 'reminder-1', title: 'Time to reapply', body: 'You last applied at 10:00.' },
  ]);
});

it('cancels a pending reminder by id', async () => {
  await createNotifeeScheduler().cancelReminder('reminder-1');

  expect(nativeModule.cancelTriggerNotification).toHaveBeenCalledWith('reminder-1');
});

it('removes the delivered reminders', async () => {
  await createNotifeeScheduler().removeDeliveredReminders();

  expect(nativeModule.cancelDisplayedNotifications).toHaveBeenCalledTimes(1);
});

describe('the response handler', () => {
  const handler = jest.fn();

  function emitEvent(eventName, type, actionId) {
    const detail = { notification: { data: PAYLOAD }, pressAction: actionId && { id: actionId } };
    DeviceEventEmitter.emit(eventName, { type, detail });
  }

  beforeAll(() => createNotifeeScheduler().setResponseHandler(handler));

  it.each([
    ['foreground', FOREGROUND_EVENT_NAME],
    ['background', BACKGROUND_EVENT_NAME],
  ])('receives an action once in the %s', (_, eventName) => {
    emitEvent(eventName, EventType.ACTION_PRESS, 'log');

    expect(handler).toHaveBeenCalledTimes(1);
    expect(handler).toHaveBeenCalledWith({
      action: 'log',
      category: 'reapply',
      fireAt: new Date('2027-06-15T11:00:00Z'),
      applicationId: 'application-1',
    });
  });

  it('receives a tap on the notification as open', () => {
    emitEvent(FOREGROUND_EVENT_NAME, EventType.PRESS, 'default');

    expect(handler).toHaveBeenCalledWith(expect.objectContaining({ action: 'open' }));
  });

  it.each(['DELIVERED', 'DISMISSED', 'TRIGGER_NOTIFICATION_CREATED'])(
    'is not called for %s',
    typeName => {
      emitEvent(BACKGROUND_EVENT_NAME, EventType[typeName]);

      expect(handler).not.toHaveBeenCalled();
    },
  );
});
