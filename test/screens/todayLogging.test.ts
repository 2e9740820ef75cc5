import { screen } from '@testing-library/react-native';
import { buildApplication, buildProduct } from '../builders/records';
import {
  advanceTimers,
  getApplicationRowLabels,
  getStatusText,
  launchApp,
  pressButton,
  pressControl,
  simulateEvent,
} from '../harness/app';
import { getPendingTimes } from '../harness/store';
import { getButton } from './queries';

async function launchAndLog() {
  const { services } = await launchApp({ now: '2027-06-15T10:00' });
  await pressButton('Log sunscreen');
  return services;
}

describe('quick log', () => {
  it('confirms with a toast and one haptic', async () => {
    const services = await launchAndLog();

    expect(screen.getByRole('alert', { name: /Logged at 10:00/ })).toBeOnTheScreen();
    expect(services.systemUi.hapticCount).toBe(1);
  });

  it('uses the time of the tap, not that of the last clock tick', async () => {
    const { services } = await launchApp({ now: '2027-06-15T10:00' });
    services.clock.setNowSilently('2027-06-15T10:42');

    await pressButton('Log sunscreen');

    expect(getApplicationRowLabels()).toEqual(['10:42, Quick log']);
  });

  it('edits the new entry from the toast', async () => {
    await launchAndLog();

    await pressButton('Edit');
    await pressControl('radio', 'SPF 30');
    await pressButton('Save');

    expect(getApplicationRowLabels()).toEqual(['10:00, SPF 30']);
  });

  it('removes the new entry with Undo, and announces it', async () => {
    const services = await launchAndLog();

    await pressButton('Undo');

    expect(getApplicationRowLabels()).toEqual([]);
    expect(services.accessibility.announcements).toEqual(['Log removed']);
  });

  it('shows an error and no confirmation when storage rejects the write', async () => {
    const { services } = await launchApp();
    services.storage.remainingWriteCount = 0;

    await pressButton('Log sunscreen');

    expect(screen.getByRole('alert', { name: /That couldn't be saved/ })).toBeOnTheScreen();
    expect(screen.queryByText(/^Logged/)).toBeNull();
    expect(services.systemUi.hapticCount).toBe(0);
    expect(getApplicationRowLabels()).toEqual([]);
  });
});

describe('second quick log', () => {
  async function logTwice(firstTime: string, secondTime: string) {
    const { services } = await launchApp({ now: firstTime });
    await pressButton('Log sunscreen');
    await advanceTimers(3000);
    services.clock.setNowSilently(secondTime);
    await pressButton('Log sunscreen');
  }

  it('shows "Logged again?" for 5 seconds, then keeps both entries', async () => {
    await logTwice('2027-06-15T10:00:30', '2027-06-15T10:01:29');

    await advanceTimers(4999);
    expect(screen.getByText('Logged again?')).toBeOnTheScreen();
    await advanceTimers(1);

    expect(screen.queryByText('Logged again?')).toBeNull();
    expect(getApplicationRowLabels()).toEqual(['10:01, Quick log', '10:00, Quick log']);
  });

  it('removes only the second entry with Undo', async () => {
    await logTwice('2027-06-15T10:00:30', '2027-06-15T10:01:29');

    await pressButton('Undo');

    expect(getApplicationRowLabels()).toEqual(['10:00, Quick log']);
  });

  it('shows the ordinary toast after more than 60 seconds', async () => {
    await logTwice('2027-06-15T10:00:30', '2027-06-15T10:01:31');

    expect(screen.getByText('Logged at 10:01')).toBeOnTheScreen();
  });

  it('shows "Logged again?" when midnight is between the two taps', async () => {
    await logTwice('2027-06-15T23:59:58', '2027-06-16T00:00:01');

    expect(screen.getByText('Logged again?')).toBeOnTheScreen();
  });
});

describe('with a screen reader', () => {
  async function logWithScreenReader() {
    const { accessibility } = (await launchApp({ now: '2027-06-15T10:00' })).services;
    await simulateEvent(() => accessibility.setPreferences({ isScreenReaderEnabled: true }));
    await pressButton('Log sunscreen');
    return accessibility;
  }

  it('moves the focus to the toast', async () => {
    const { focusedElements } = await logWithScreenReader();

    expect(focusedElements.map(element => element.props.role)).toEqual(['alert']);
  });

  it('keeps Undo available for longer', async () => {
    await logWithScreenReader();

    await advanceTimers(30_000);

    expect(getButton('Undo')).toBeOnTheScreen();
  });

  it('hides the toast with Dismiss, and keeps the entry', async () => {
    await logWithScreenReader();

    await pressButton('Dismiss');

    expect(screen.queryByText('Logged at 10:00')).toBeNull();
    expect(getApplicationRowLabels()).toEqual(['10:00, Quick log']);
  });
});

describe('water timer', () => {
  const EXPIRED_ADVICE = 'Reapply now, Your usual reminder is still set for 12:00.';

  async function openWaterTimer(waterResistantMinutes: 0 | 40 | 80 = 80) {
    const product = buildProduct({ waterResistantMinutes });
    const { services } = await launchApp({
      now: '2027-06-15T10:10',
      products: [product],
      applications: [buildApplication({ appliedAt: '2027-06-15T10:00', productId: product.id })],
    });
    await pressButton('Swimming or sweating');
    return services;
  }

  it('is not offered before a log', async () => {
    await launchApp();

    expect(screen.queryByRole('button', { name: 'Swimming or sweating' })).toBeNull();
  });

  it("starts with the product's duration and leaves the reapply time unchanged", async () => {
    await openWaterTimer(80);

    await pressButton('Going in');

    expect(screen.getByText('Water timer ends at 11:30')).toBeOnTheScreen();
    expect(getStatusText()).toMatch(/^Reapply by 12:00/);
  });

  it('schedules a reminder for the duration that the user selects', async () => {
    const services = await openWaterTimer(80);

    await pressControl('radio', '40 minutes');
    await pressButton('Going in');

    expect(getPendingTimes(services, 'waterResistance')).toEqual(['10:50']);
  });

  it('says when the product is not water resistant', async () => {
    await openWaterTimer(0);

    expect(screen.getByText(/isn't saved as water resistant/)).toBeOnTheScreen();
  });

  it('advises reapplying when it expires', async () => {
    const services = await openWaterTimer(40);
    await pressButton('Going in');

    await simulateEvent(() => services.clock.advanceMinutes(40));

    expect(getStatusText()).toBe(EXPIRED_ADVICE);
  });

  it('advises reapplying after "Just got out"', async () => {
    await openWaterTimer();

    await pressButton('Just got out');

    expect(getStatusText()).toBe(EXPIRED_ADVICE);
  });

  it('asks for a reapplication before another timer after "Just got out"', async () => {
    await openWaterTimer();
    await pressButton('Just got out');

    await pressButton('Swimming or sweating');

    expect(screen.getByText('Reapply and log it before you go in again.')).toBeOnTheScreen();
  });

  it.each(['Cancel water timer', 'Log sunscreen'])('is cleared by "%s"', async buttonName => {
    const services = await openWaterTimer();
    await pressButton('Going in');

    await pressButton(buttonName);

    expect(screen.queryByText(/^Water timer ends/)).toBeNull();
    expect(getPendingTimes(services, 'waterResistance')).toEqual([]);
  });
});
