import { act, screen } from '@testing-library/react-native';
import { SyncError } from '../../src/services/SyncStore';
import { buildApplication } from '../builders/records';
import {
  completeOnboarding,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  simulateEvent,
} from '../harness/app';
import { failRequests, holdResponses } from '../harness/sync';

async function openSettings() {
  const app = await launchApp({ now: '2027-06-15T10:00', applications: [buildApplication()] });
  await openTab('Settings');
  return app;
}

async function toggleSync() {
  await pressControl('switch', /^iCloud sync/);
}

function getSyncSwitch(status: string) {
  return screen.getByRole('switch', { name: `iCloud sync, ${status}` });
}

describe('sync', () => {
  it('goes from off through syncing to last synced', async () => {
    const { services } = await openSettings();
    const releaseResponses = holdResponses(services, 'pushRecords');
    expect(getSyncSwitch('Off')).not.toBeChecked();

    await toggleSync();
    expect(getSyncSwitch('Syncing…')).toBeChecked();

    await act(releaseResponses);
    expect(getSyncSwitch('Last synced: Today, 10:00')).toBeChecked();
  });

  it.each([
    ['noAccount', /^Sign in to iCloud/],
    ['quotaExceeded', /^Your iCloud storage is full/],
    ['network', /^There's no connection/],
    ['serviceUnavailable', /^iCloud isn't available right now/],
  ] as const)('shows "Sync paused" with the reason for %s', async (code, reason) => {
    const { services } = await openSettings();
    failRequests(services, new SyncError(code, 'Failed'));

    await toggleSync();

    expect(screen.getByText('Sync paused')).toBeOnTheScreen();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  it('resumes with Retry', async () => {
    const { services } = await openSettings();
    const endFailure = failRequests(services, new SyncError('noAccount', 'Signed out'));
    await toggleSync();
    endFailure();

    await pressButton('Retry sync');

    expect(screen.queryByText('Sync paused')).not.toBeOnTheScreen();
    expect(getSyncSwitch('Last synced: Today, 10:00')).toBeChecked();
  });

  it.each([
    ['accountChanged', /^A different iCloud account signed in/],
    ['zoneDeleted', /^Daycoat's data was deleted from iCloud/],
  ] as const)('turns off and says why after %s', async (code, reason) => {
    const { services } = await openSettings();
    await toggleSync();
    failRequests(services, new SyncError(code, 'Failed'));

    await simulateEvent(() => services.lifecycle.enterForeground());

    expect(getSyncSwitch('Off')).not.toBeChecked();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('shows the date of the last backup', async () => {
    await openSettings();

    await pressButton(/^Export backup/);

    expect(screen.getByText(/^Last exported .*15 Jun/)).toBeOnTheScreen();
  });

  it('shows neither a date nor an error after a cancelled share', async () => {
    const { services } = await openSettings();
    services.fileTransfer.shareResult = 'cancelled';

    await pressButton(/^Export backup/);

    expect(screen.getByText('Not exported yet')).toBeOnTheScreen();
    expect(screen.queryByText(/couldn't be exported/)).not.toBeOnTheScreen();
  });

  it('shows an error when the file cannot be written', async () => {
    const { services } = await openSettings();
    jest.spyOn(services.fileTransfer, 'shareFile').mockRejectedValue(new Error('ENOSPC'));

    await pressButton(/^Export backup/);

    expect(screen.getByText(/couldn't be exported/)).toBeOnTheScreen();
  });

  it('shares a dated CSV file', async () => {
    const { services } = await openSettings();

    await pressButton(/^Export as CSV/);

    expect(services.fileTransfer.lastSharedFile).toEqual({
      fileName: 'daycoat-history-2027-06-15.csv',
      mimeType: 'text/csv',
      contents: expect.stringContaining('2027-06-15,10:00'),
    });
  });
});

describe('erase', () => {
  it('says in its confirmation that the iCloud copy stays', async () => {
    const { services } = await openSettings();

    await pressButton('Erase all data on this iPhone');

    expect(services.dialogs.confirmations[0].message).toContain('Any copy in iCloud stays.');
  });

  it('keeps the data when the user cancels', async () => {
    const { store, services } = await openSettings();
    services.dialogs.shouldConfirm = false;

    await pressButton('Erase all data on this iPhone');

    expect(store.records.history.getApplicationCount()).toBe(1);
  });

  it('leads through onboarding to an empty Today', async () => {
    await openSettings();

    await pressButton('Erase all data on this iPhone');
    await completeOnboarding();

    expect(screen.getByText('No sunscreen logged yet today')).toBeOnTheScreen();
  });

  it('shows an error when storage cannot be cleared', async () => {
    const { services } = await openSettings();
    services.storage.remainingWriteCount = 0;

    await pressButton('Erase all data on this iPhone');

    expect(screen.getByText("Your data couldn't be erased. Try again.")).toBeOnTheScreen();
  });
});

it('shows an error, never "Logged", when the write after the dirty mark fails', async () => {
  const { store, services } = await launchApp();
  await simulateEvent(store.sync.enableSync);
  services.storage.remainingWriteCount = 1;

  await pressButton('Log sunscreen');

  expect(screen.getByText(/^That couldn't be saved/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Logged/)).not.toBeOnTheScreen();
});

describe('Today, after sync has turned itself off', () => {
  async function switchAccountAndOpenToday() {
    const { services } = await openSettings();
    await toggleSync();
    await openTab('Today');
    services.syncStore.accountId = 'account-2';
    await simulateEvent(() => services.lifecycle.enterForeground());
  }

  it('gives the reason', async () => {
    await switchAccountAndOpenToday();

    expect(screen.getByText(/^A different iCloud account signed in/)).toBeOnTheScreen();
  });

  it('lets the user dismiss the report', async () => {
    await switchAccountAndOpenToday();

    await pressButton('Dismiss');

    expect(screen.queryByText('Sync was turned off')).toBeNull();
  });
});

it('opens one share sheet for a double tap on an export', async () => {
  const { services } = await openSettings();
  const shareFile = jest
    .spyOn(services.fileTransfer, 'shareFile')
    .mockReturnValue(new Promise(() => {}));

  await pressButton(/^Export backup/);
  await pressButton(/^Export backup/);

  expect(shareFile).toHaveBeenCalledTimes(1);
});
