import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import {
  launchApp,
  openTab,
  pressButton,
  pressControl,
  setWheelValue,
  simulateEvent,
} from '../harness/app';
import { getPendingTimes } from '../harness/store';
import { buildApplications } from './applications';
import { getButton, getLabels } from './queries';

/** Opens Settings on a Tuesday at 10:00, with one application at that time. */
async function openSettings(services = createFakeServices()) {
  const now = '2027-06-15T10:00';
  const app = await launchApp({ now, services, applications: buildApplications(now) });
  await openTab('Settings');
  return app;
}

async function setClockTime(name: string, clockTime: string) {
  await pressButton(new RegExp(`^${name}, `));
  await setWheelValue(name, new Date(`2027-06-15T${clockTime}`));
}

describe('daily reminder', () => {
  it('turns off', async () => {
    const { services } = await openSettings();

    await pressControl('switch', 'Daily reminder');

    expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
    expect(getPendingTimes(services, 'daily')).toEqual([]);
  });

  it('changes its time', async () => {
    const { services } = await openSettings();

    await setClockTime('Time', '07:15');

    expect(getButton('Time, 07:15')).toBeOnTheScreen();
    expect(getPendingTimes(services, 'daily')[0]).toBe('07:15');
  });

  it('takes a separate time for weekends', async () => {
    const { services } = await openSettings();

    await pressControl('switch', 'Different on weekends');
    await setClockTime('Weekend time', '10:30');

    const fridayToMonday = getPendingTimes(services, 'daily').slice(2, 6);
    expect(fridayToMonday).toEqual(['08:00', '10:30', '10:30', '08:00']);
  });
});

describe('reapply reminder', () => {
  it('turns off', async () => {
    const { services } = await openSettings();

    await pressControl('switch', 'Reapply reminder');

    expect(getPendingTimes(services, 'reapply')).toEqual([]);
  });

  it('changes its interval', async () => {
    const { services } = await openSettings();

    await pressButton('Every, 2 hours');
    await setWheelValue('Every', 90);

    expect(getButton('Every, 1 hour 30 min')).toBeOnTheScreen();
    expect(getPendingTimes(services, 'reapply')).toEqual(['11:30']);
  });

  it('shows the label guidance', async () => {
    await openSettings();

    expect(screen.getByText(/^Follow your product's label for when/)).toBeOnTheScreen();
  });

  it('repeats with "Keep reminding me"', async () => {
    const { services } = await openSettings();

    await pressControl('switch', /^Keep reminding me/);

    expect(getPendingTimes(services, 'reapply')).toEqual(['12:00', '14:00', '16:00', '18:00']);
  });

  it('shows and announces an error for an invalid window, and does not save it', async () => {
    const { services, store } = await openSettings();

    await setClockTime('Reminder hours start', '18:00');

    const message = "The start must be earlier than the end. These hours haven't been saved.";
    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
    expect(services.accessibility.announcements).toEqual([message]);
    expect(store.settings.state.getState().windowStart).toBe('09:00');
  });

  it('saves both ends of the window once the second one makes it valid', async () => {
    const { store } = await openSettings();

    await setClockTime('Reminder hours start', '19:00');
    await setClockTime('Reminder hours end', '22:00');

    const { windowStart, windowEnd } = store.settings.state.getState();
    expect([windowStart, windowEnd]).toEqual(['19:00', '22:00']);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows its times on the 12-hour clock', async () => {
    const services = createFakeServices();
    services.localeProvider.locale.uses24HourClock = false;

    await openSettings(services);

    expect(getLabels(/^Reminder hours/)).toEqual([
      'Reminder hours start, 9:00\u00A0AM',
      'Reminder hours end, 6:00\u00A0PM',
    ]);
  });
});

describe('notifications', () => {
  async function openSettingsWithDeniedPermission() {
    const services = createFakeServices();
    services.reminderScheduler.permission = 'denied';
    return openSettings(services);
  }

  it('changes the snooze length', async () => {
    const { services } = await openSettings();
    const scheduler = services.reminderScheduler;

    await pressButton('Snooze for, 15 min');
    await setWheelValue('Snooze for', 30);
    await simulateEvent(() => scheduler.pressAction(scheduler.fireNextReminder(), 'snooze'));

    expect(getPendingTimes(services, 'snooze')).toEqual(['12:30']);
  });

  it('ends the Live Activity when it is turned off', async () => {
    const { services } = await openSettings();
    expect(services.liveActivity.content).not.toBeNull();

    await pressControl('switch', /^Live Activity/);

    expect(services.liveActivity.content).toBeNull();
  });

  it('schedules a test reminder', async () => {
    const { services } = await openSettings();

    await pressButton('Send a test reminder');

    expect(screen.getByText('A test reminder will arrive in 5 seconds.')).toBeOnTheScreen();
    expect(services.reminderScheduler.listPending('test')).toMatchObject([
      { fireAt: new Date('2027-06-15T10:00:05') },
    ]);
  });

  it('links to system settings while the permission is denied', async () => {
    const { services } = await openSettingsWithDeniedPermission();

    await pressButton('Open system settings');

    expect(screen.getByText('Notifications are off in system settings')).toBeOnTheScreen();
    expect(services.systemUi.appSettingsOpenCount).toBe(1);
  });

  it('shows an error for a test reminder while the permission is denied', async () => {
    await openSettingsWithDeniedPermission();

    await pressButton('Send a test reminder');

    expect(screen.getByRole('alert', { name: /Notifications are off/ })).toBeOnTheScreen();
  });

  it('requests a permission that onboarding skipped when a reminder is turned on', async () => {
    const { services } = await launchApp({ isFreshInstall: true });
    await pressButton('Skip');
    await pressButton('Skip');
    await pressButton('Skip');
    await openTab('Settings');

    await pressControl('switch', 'Daily reminder');

    expect(getPendingTimes(services, 'daily')[0]).toBe('08:00');
  });
});
