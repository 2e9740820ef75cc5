import { screen } from '@testing-library/react-native';
import { buildApplication } from '../builders/records';
import { createFakeServices } from '../fakes/createFakeServices';
import { launchApp, openTab, pressButton, pressControl } from '../harness/app';
import { buildBackupText } from '../harness/backup';
import { launchSyncedStore } from '../harness/sync';

it("restores from iCloud on onboarding's privacy card", async () => {
  const { cloud } = await launchSyncedStore({
    applications: [buildApplication(), buildApplication()],
  });
  await launchApp({ isFreshInstall: true, services: createFakeServices({ cloud }) });
  await pressButton('Continue');
  await pressButton('Continue');

  await pressButton('Restore from iCloud or a backup');
  await pressControl('switch', /^iCloud sync/);

  expect(screen.getByText('2 applications are on this iPhone.')).toBeOnTheScreen();
});

it('restores from a backup in the empty History', async () => {
  const { services } = await launchApp();
  services.fileTransfer.setPickedText(buildBackupText({ applications: [buildApplication()] }));
  await openTab('History');

  await pressButton('Restore from iCloud or a backup');
  await pressButton(/^Import backup/);
  await pressButton('Choose a file');
  await pressButton('Import');
  await pressButton('Done');

  expect(screen.getByText('1 application is on this iPhone.')).toBeOnTheScreen();
});
