import { screen } from '@testing-library/react-native';
import { createTestId } from '../builders/records';
import { createFakeServices } from '../fakes/createFakeServices';
import {
  enterText,
  getApplicationRowLabels,
  launchApp,
  openTab,
  pressButton,
  restartApp,
  simulateEvent,
} from '../harness/app';
import { getPendingTimes } from '../harness/store';
import { buildApplications } from './applications';
import { getButton } from './queries';

describe('permission banner', () => {
  const DENIED_TITLE = 'Notifications are off in system settings';
  const UNDETERMINED_TITLE = 'Reminders are off until you allow notifications';

  async function launchWithDeniedPermission(settings = {}) {
    const services = createFakeServices();
    services.reminderScheduler.permission = 'denied';
    await launchApp({ services, settings, now: '2027-06-15T10:00' });
    return services;
  }

  async function restoreToNewDevice() {
    const { storage } = (await launchApp()).services;
    const services = { ...createFakeServices(), storage };
    await restartApp(services);
    return services;
  }

  it('says that reminders are off after data is restored to a new phone', async () => {
    await restoreToNewDevice();

    expect(screen.getByText(UNDETERMINED_TITLE)).toBeOnTheScreen();
  });

  it('turns the reminders on again on the new phone', async () => {
    const services = await restoreToNewDevice();

    await pressButton('Turn on notifications');

    expect(screen.queryByText(UNDETERMINED_TITLE)).toBeNull();
    expect(getPendingTimes(services, 'daily')[0]).toBe('08:00');
  });

  it('says that the reapply time will not notify when onboarding was skipped', async () => {
    await launchApp({ isFreshInstall: true, now: '2027-06-15T10:00' });
    await pressButton('Skip');
    await pressButton('Skip');
    await pressButton('Skip');

    await pressButton('Log sunscreen');

    expect(screen.getByText("You won't be notified at 12:00.")).toBeOnTheScreen();
  });

  it('still logs while the permission is denied', async () => {
    await launchWithDeniedPermission();

    await pressButton('Log sunscreen');

    expect(screen.getByText(DENIED_TITLE)).toBeOnTheScreen();
    expect(getApplicationRowLabels()).toEqual(['10:00, Quick log']);
  });

  it('disappears on return after the permission is granted in system settings', async () => {
    const services = await launchWithDeniedPermission();
    await pressButton('Open system settings');
    services.reminderScheduler.permission = 'granted';

    await simulateEvent(() => services.lifecycle.enterForeground());

    expect(screen.queryByText(DENIED_TITLE)).toBeNull();
  });

  it('is absent when both reminders are turned off', async () => {
    await launchWithDeniedPermission({ dailyEnabled: false, reapplyEnabled: false });

    expect(screen.queryByText(DENIED_TITLE)).toBeNull();
  });
});

describe('problem banners', () => {
  it('reports a scheduling failure until a retry succeeds', async () => {
    const { services } = await launchApp({ now: '2027-06-15T10:00' });
    const scheduleReminder = jest
      .spyOn(services.reminderScheduler, 'scheduleReminder')
      .mockRejectedValue(new Error('scheduleReminder failed'));
    await pressButton('Log sunscreen');
    expect(screen.getByText("Your reminders couldn't be updated.")).toBeOnTheScreen();

    scheduleReminder.mockRestore();
    await pressButton('Try again');

    expect(screen.queryByText("Your reminders couldn't be updated.")).toBeNull();
    expect(getPendingTimes(services, 'reapply')).toEqual(['12:00']);
  });

  it('reports a widget failure until a retry succeeds', async () => {
    const { services } = await launchApp();
    const publishSnapshot = jest
      .spyOn(services.widgetPublisher, 'publishSnapshot')
      .mockRejectedValue(new Error('publishSnapshot failed'));
    await pressButton('Log sunscreen');
    expect(screen.getByText(/^Your widgets and watch couldn't be updated/)).toBeOnTheScreen();

    publishSnapshot.mockRestore();
    await pressButton('Try again');

    expect(screen.queryByText(/^Your widgets and watch/)).toBeNull();
  });

  it('reports a notification action that was not saved, until it is dismissed', async () => {
    const { reminderScheduler, storage } = (await launchApp({ now: '2027-06-15T07:00' })).services;
    const notification = await simulateEvent(() => reminderScheduler.fireNextReminder('daily'));
    storage.remainingWriteCount = 0;
    await simulateEvent(() => reminderScheduler.pressAction(notification, 'log'));
    expect(screen.getByText(/^Your last tap on a reminder couldn't be saved/)).toBeOnTheScreen();

    await pressButton('Dismiss');

    expect(screen.queryByText(/^Your last tap on a reminder/)).toBeNull();
  });

  it('reports a corrupt record and shows the remaining ones', async () => {
    const { services } = await launchApp({ applications: buildApplications('2027-06-15T09:00') });
    services.storage.set(`application:${createTestId()}`, '{"id":');

    await restartApp(services);

    expect(screen.getByText(/^1 saved item couldn't be read/)).toBeOnTheScreen();
    expect(getApplicationRowLabels()).toEqual(['09:00, Quick log']);
  });
});

describe('tap on a notification', () => {
  async function tapNextNotification({ reminderScheduler }) {
    const notification = await simulateEvent(() => reminderScheduler.fireNextReminder());
    await simulateEvent(() => reminderScheduler.pressAction(notification, 'open'));
  }

  it('opens Today from a screen above another tab, and logs nothing', async () => {
    const { services, store } = await launchApp();
    await openTab('History');
    await pressButton('Insights');

    await tapNextNotification(services);

    expect(getButton('Log sunscreen')).toBeOnTheScreen();
    expect(store.records.history.getApplicationCount()).toBe(0);
  });

  it('keeps a form with unsaved edits when the user declines to discard them', async () => {
    const { services } = await launchApp();
    services.dialogs.shouldConfirm = false;
    await pressButton('Log with details');
    await enterText('Note', 'Beach');

    await tapNextNotification(services);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Beach');
  });
});
