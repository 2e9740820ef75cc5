import { screen } from '@testing-library/react-native';
import {
  getApplicationRowLabels,
  getStatusText,
  launchApp,
  openTab,
  pressButton,
  setWheelValue,
  simulateEvent,
} from '../harness/app';
import { getPendingTimes, launchStore, restartStore } from '../harness/store';

/** Starts from other values, so that the test depends on the Settings screen. */
async function launchAndSetReapplySchedule(now: string) {
  const { services } = await launchApp({
    now,
    settings: { reapplyIntervalMin: 45, windowStart: '13:00', windowEnd: '22:00' },
  });
  await openTab('Settings');
  await pressButton(/^Every/);
  await setWheelValue('Every', 120);
  await pressButton(/^Reminder hours start/);
  await setWheelValue('Reminder hours start', new Date('2027-06-15T09:00'));
  await pressButton(/^Reminder hours end/);
  await setWheelValue('Reminder hours end', new Date('2027-06-15T18:00'));
  await openTab('Today');
  return services;
}

it('check 4, reapply schedule: a log at 10:00 schedules 12:00 and shows it', async () => {
  const services = await launchAndSetReapplySchedule('2027-06-15T10:00');

  await pressButton('Log sunscreen');

  expect(getPendingTimes(services, 'reapply')).toEqual(['12:00']);
  expect(getStatusText()).toBe('Reapply by 12:00, 2 hours left, Last applied 10:00');
});

it('check 5, window limit: a log at 17:00 schedules no reapply reminder', async () => {
  const services = await launchAndSetReapplySchedule('2027-06-15T17:00');

  await pressButton('Log sunscreen');

  expect(getPendingTimes(services, 'reapply')).toEqual([]);
  expect(screen.getByText(/falls outside your reminder hours/)).toBeOnTheScreen();
});

it('check 6, snooze: schedules a notification 15 minutes later', async () => {
  const { services } = await launchApp({ now: '2027-06-15T10:00', settings: { snoozeMin: 15 } });
  const scheduler = services.reminderScheduler;
  await pressButton('Log sunscreen');
  const notification = await simulateEvent(() => scheduler.fireNextReminder('reapply'));

  await simulateEvent(() => scheduler.pressAction(notification, 'snooze'));

  expect(getPendingTimes(services, 'snooze')).toEqual(['12:15']);
});

it('check 7, log from notification: creates an entry while no screen is mounted', async () => {
  const { services } = await launchStore({ now: '2027-06-15T07:00' });
  const notification = services.reminderScheduler.fireNextReminder('daily');
  services.lifecycle.enterBackground();
  await restartStore(services);

  await services.reminderScheduler.pressAction(notification, 'log');

  await launchApp({ services });
  expect(getApplicationRowLabels()).toEqual(['08:00, Quick log, Reminder']);
});
