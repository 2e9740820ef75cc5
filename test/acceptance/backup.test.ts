import { screen } from '@testing-library/react-native';
import { buildApplication } from '../builders/records';
import {
  completeOnboarding,
  getApplicationRowLabels,
  launchApp,
  openTab,
  pressButton,
} from '../harness/app';

describe('check 11, backup round trip', () => {
  const applications = [
    buildApplication({ appliedAt: '2027-06-15T08:00', spf: 50 }),
    buildApplication({ appliedAt: '2027-06-14T09:30', spf: 30 }),
    buildApplication({ appliedAt: '2027-06-13T12:15' }),
  ];

  it('restores 3 exported entries after the app data is deleted', async () => {
    const { fileTransfer } = (await launchApp({ applications })).services;
    await openTab('Settings');
    await pressButton(/^Export backup/);
    await pressButton('Erase all data on this iPhone');
    await completeOnboarding();
    fileTransfer.setPickedText(fileTransfer.lastSharedFile!.contents);

    await openTab('Settings');
    await pressButton('Import backup');
    await pressButton('Choose a file');
    expect(screen.getByText('3 added')).toBeOnTheScreen();
    await pressButton('Import');
    await pressButton('Done');
    await openTab('History');

    expect(getApplicationRowLabels()).toEqual([
      '08:00, SPF 50',
      '09:30, SPF 30',
      '12:15, Quick log',
    ]);
  });

  it('shows the error and changes nothing for a random JSON file', async () => {
    const { services } = await launchApp({ applications });
    const previousValues = new Map(services.storage.values);
    services.fileTransfer.setPickedText('{"name":"shopping","items":["milk"]}');

    await openTab('Settings');
    await pressButton('Import backup');
    await pressButton('Choose a file');

    expect(screen.getByText("This file isn't a valid backup")).toBeOnTheScreen();
    expect(services.storage.values).toEqual(previousValues);
  });
});
