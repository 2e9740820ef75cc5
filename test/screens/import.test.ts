import { screen } from '@testing-library/react-native';
import { times } from 'lodash';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { buildApplication, buildProduct } from '../builders/records';
import { advanceTimers, launchApp, openTab, pressButton, pressControl } from '../harness/app';
import { buildBackupText } from '../harness/backup';
import type { LaunchOptions } from '../harness/store';

async function openImportScreen(options?: LaunchOptions) {
  const app = await launchApp(options);
  await openTab('Settings');
  await pressButton('Import backup');
  return app;
}

async function chooseFile(text: string, options?: LaunchOptions) {
  const app = await openImportScreen(options);
  app.services.fileTransfer.setPickedText(text);
  await pressButton('Choose a file');
  return app;
}

describe('a valid file', () => {
  it('first shows what will be added, updated and removed', async () => {
    const [edited, deleted] = [buildApplication(), buildApplication()];
    const updatedAt = '2027-06-15T09:30:00.000Z';
    const applications = [
      buildApplication(),
      buildApplication(),
      { ...edited, spf: 30, updatedAt },
      { ...deleted, deleted: true, updatedAt },
    ];

    await chooseFile(buildBackupText({ applications, products: [buildProduct()] }), {
      applications: [edited, deleted],
    });

    expect(screen.getByText('2 added · 1 updated · 1 removed')).toBeOnTheScreen();
    expect(screen.getByText('1 added')).toBeOnTheScreen();
  });

  it.each([
    [true, 2],
    [false, 1],
  ])(
    'starts "Also restore settings" at %s for %i entries in the file and 1 on the phone',
    async (checked, count) => {
      const text = buildBackupText({ applications: times(count, () => buildApplication()) });

      await chooseFile(text, { applications: [buildApplication()] });

      expect(
        screen.getByRole('switch', { name: /^Also restore settings/, checked }),
      ).toBeOnTheScreen();
    },
  );

  it('restores the settings when the switch is turned on, and reports it', async () => {
    const { store } = await chooseFile(
      buildBackupText({ settings: { ...DEFAULT_SETTINGS, snoozeMin: 45 } }),
    );

    await pressControl('switch', /^Also restore settings/);
    await pressButton('Import');

    expect(screen.getByText('Your settings were restored too.')).toBeOnTheScreen();
    expect(store.settings.state.getState().snoozeMin).toBe(45);
  });

  it('shows the progress of a long import, then its report', async () => {
    const applications = times(2000, () => buildApplication({ appliedAt: '2026-01-10T09:00' }));

    await chooseFile(buildBackupText({ applications }));
    expect(screen.getByLabelText('Checking the file…, 50%')).toBeOnTheScreen();

    await advanceTimers(10);
    await pressButton('Import');
    expect(screen.getByLabelText('Importing…, 50%')).toBeOnTheScreen();

    await advanceTimers(10);
    expect(screen.getByText('Backup imported')).toBeOnTheScreen();
    expect(screen.getByText('2,000 added')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  it.each([
    ['random JSON', '[1, 2]', "It wasn't exported by Daycoat."],
    ['a truncated file', buildBackupText().slice(0, 50), /^It is cut short/],
    [
      'one invalid record',
      buildBackupText({ applications: [buildApplication(), buildApplication({ spf: 0 })] }),
      'In application 2, "spf" is missing or invalid.',
    ],
    ['version 2', buildBackupText({ version: 2 }), /^It is a version 2 backup/],
  ])('rejects %s with a second line that names the cause', async (_name, text, cause) => {
    const { store } = await chooseFile(text);

    expect(screen.getByText("This file isn't a valid backup")).toBeOnTheScreen();
    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(store.records.history.getRecords()).toEqual([]);
  });

  it('rejects a file over 100 MB with a second line that names the limit', async () => {
    const { services } = await openImportScreen();
    services.fileTransfer.pickedFile = { byteCount: 100_000_001, readText: async () => '' };

    await pressButton('Choose a file');

    expect(screen.getByText('It is larger than 100 MB.')).toBeOnTheScreen();
  });

  it('shows no error when the picker is cancelled', async () => {
    await openImportScreen();

    await pressButton('Choose a file');

    expect(screen.getByText('Bring in a backup')).toBeOnTheScreen();
  });

  it('says when the file cannot be read', async () => {
    const { services } = await openImportScreen();
    const readText = () => Promise.reject(new Error('ENOENT'));
    services.fileTransfer.pickedFile = { byteCount: 10, readText };

    await pressButton('Choose a file');

    expect(screen.getByText("The file couldn't be opened")).toBeOnTheScreen();
  });

  it('says that the import did not finish when storage rejects a write', async () => {
    const { services } = await chooseFile(buildBackupText({ applications: [buildApplication()] }));
    services.storage.remainingWriteCount = 0;

    await pressButton('Import');

    expect(screen.getByText("The import didn't finish")).toBeOnTheScreen();
  });
});
