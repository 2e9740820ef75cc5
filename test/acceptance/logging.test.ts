import { screen } from '@testing-library/react-native';
import { buildApplication } from '../builders/records';
import {
  completeOnboarding,
  getApplicationRowLabels,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  restartApp,
  setWheelValue,
} from '../harness/app';

it('check 1, first log: shows one entry at the current time and a streak of 1', async () => {
  await launchApp({ isFreshInstall: true, now: '2027-06-15T10:07' });
  await completeOnboarding();

  await pressButton('Log sunscreen');

  expect(getApplicationRowLabels()).toEqual(['10:07, Quick log']);
  expect(screen.getByRole('button', { name: '1-day streak' })).toBeOnTheScreen();
});

it('check 2, earlier entry: lists yesterday with one entry and a streak of 1', async () => {
  await launchApp({ now: '2027-06-15T10:00' });
  await openTab('History');

  await pressButton('Add earlier application');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  expect(getApplicationRowLabels()).toEqual(['09:00, Quick log']);
  expect(screen.getByLabelText('Current streak, 1 day')).toBeOnTheScreen();
});

it('check 3, future time: blocks Save with an inline message', async () => {
  const { store } = await launchApp({ now: '2027-06-15T10:00' });
  await pressButton('Log with details');
  await pressButton('Time, Today, 10:00');

  await setWheelValue('Time', new Date('2027-06-16T10:00'));
  await pressButton('Save');

  expect(screen.getByRole('alert', { name: "The time can't be in the future." })).toBeOnTheScreen();
  expect(store.records.history.getApplicationCount()).toBe(0);
});

describe('check 8, edit and delete', () => {
  async function editOneEntryAndDeleteAnother() {
    const { services } = await launchApp({
      applications: [
        buildApplication({ appliedAt: '2027-06-15T08:00' }),
        buildApplication({ appliedAt: '2027-06-14T09:30' }),
      ],
    });
    await openTab('History');
    await pressButton(/^08:00/);
    await pressControl('radio', 'SPF 50');
    await pressButton('Save');
    await pressButton(/^09:30/);
    await pressButton('Delete application');
    return services;
  }

  it('updates the list and the streak', async () => {
    await editOneEntryAndDeleteAnother();

    expect(getApplicationRowLabels()).toEqual(['08:00, SPF 50']);
    expect(screen.getByLabelText('Current streak, 1 day')).toBeOnTheScreen();
  });

  it('does not restore the deleted entry after a restart', async () => {
    const services = await editOneEntryAndDeleteAnother();

    await restartApp(services);
    await openTab('History');

    expect(getApplicationRowLabels()).toEqual(['08:00, SPF 50']);
  });
});
