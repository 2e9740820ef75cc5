import { screen } from '@testing-library/react-native';
import {
  completeOnboarding,
  getApplicationRowLabels,
  launchApp,
  pressButton,
  pressControl,
  restartApp,
  setWheelValue,
} from '../harness/app';
import { getPendingTimes } from '../harness/store';
import { getButton, getHeading } from './queries';

async function launchAtPermissionStep() {
  const app = await launchApp({ isFreshInstall: true, now: '2027-06-15T10:00' });
  await pressButton('Skip');
  return app;
}

describe('cards', () => {
  it('announces each of the five steps in order', async () => {
    const { services } = await launchApp({ isFreshInstall: true });

    await completeOnboarding();

    expect(services.accessibility.announcements).toEqual([
      'One tap, logged',
      "A nudge when it's time",
      'Yours alone',
      'Turn on reminders',
      'Pick a daily time',
    ]);
  });

  it('returns to the previous card with Back', async () => {
    await launchApp({ isFreshInstall: true });
    await pressButton('Continue');

    await pressButton('Back');

    expect(getHeading('One tap, logged')).toBeOnTheScreen();
    expect(screen.getByLabelText('Step 1 of 5')).toBeOnTheScreen();
  });

  it.each([1, 2, 3])('skips from card %i to the permission step', async cardNumber => {
    await launchApp({ isFreshInstall: true });
    for (let number = 1; number < cardNumber; number += 1) {
      await pressButton('Continue');
    }

    await pressButton('Skip');

    expect(getHeading('Turn on reminders')).toBeOnTheScreen();
  });
});

describe('permission step', () => {
  it('requests the permission when the user allows notifications', async () => {
    const { services } = await launchAtPermissionStep();

    await pressButton('Allow notifications');

    expect(services.reminderScheduler.permission).toBe('granted');
  });

  it('continues without the system prompt when skipped', async () => {
    const { services } = await launchAtPermissionStep();

    await pressButton('Skip');

    expect(getHeading('Pick a daily time')).toBeOnTheScreen();
    expect(services.reminderScheduler.permission).toBe('undetermined');
  });

  it('continues when the user refuses the system prompt', async () => {
    const { services } = await launchAtPermissionStep();
    services.reminderScheduler.promptResult = 'denied';

    await pressButton('Allow notifications');

    expect(getHeading('Pick a daily time')).toBeOnTheScreen();
  });

  it('offers "Keep reminding me", turned off', async () => {
    await launchAtPermissionStep();

    expect(screen.getByRole('switch', { name: /^Keep reminding me/ })).not.toBeChecked();
  });

  it('repeats the reapply reminder after "Keep reminding me" is turned on', async () => {
    const { services } = await launchAtPermissionStep();
    await pressControl('switch', /^Keep reminding me/);
    await pressButton('Allow notifications');
    await pressButton('Skip');

    await pressButton('Log sunscreen');

    expect(getPendingTimes(services, 'reapply')).toEqual(['12:00', '14:00', '16:00', '18:00']);
  });
});

describe('daily time step', () => {
  async function launchAtDailyTimeStep() {
    const app = await launchAtPermissionStep();
    await pressButton('Allow notifications');
    return app;
  }

  it('schedules the daily reminder at the chosen time', async () => {
    const { services } = await launchAtDailyTimeStep();
    await setWheelValue('Daily reminder time', new Date('2027-06-15T07:30'));

    await pressButton('Remind me at 07:30');

    expect(getPendingTimes(services, 'daily')[0]).toBe('07:30');
  });

  it('sets dailyEnabled to false when skipped', async () => {
    const { store } = await launchAtDailyTimeStep();

    await pressButton('Skip');

    expect(store.settings.state.getState().dailyEnabled).toBe(false);
  });

  it('leads to an empty Today', async () => {
    await launchAtDailyTimeStep();

    await pressButton('Remind me at 08:00');

    expect(screen.getByText('No sunscreen logged yet today')).toBeOnTheScreen();
    expect(getApplicationRowLabels()).toEqual([]);
  });

  it('does not return after a restart', async () => {
    const { services } = await launchAtDailyTimeStep();
    await pressButton('Skip');

    await restartApp(services);

    expect(getButton('Log sunscreen')).toBeOnTheScreen();
  });
});
