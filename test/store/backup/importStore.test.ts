import { times } from 'lodash';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { buildApplication } from '../../builders/records';
import {
  buildBackupText,
  exportBackupText,
  importBackupText,
  pickBackupText,
} from '../../harness/backup';
import { getPendingTimes, launchStore, restartStore } from '../../harness/store';
import { launchSyncedStore, listServerRecords } from '../../harness/sync';

function buildApplications(count: number) {
  return times(count, () => buildApplication());
}

describe('validation', () => {
  it('writes nothing before the user confirms', async () => {
    const device = await launchStore();
    const { writeCount } = device.services.storage;

    const state = await pickBackupText(
      device,
      buildBackupText({ applications: buildApplications(1) }),
    );

    expect(state.phase).toBe('review');
    expect(device.services.storage.writeCount).toBe(writeCount);
  });

  it('rejects a file over 100 MB without reading it', async () => {
    const { store, services } = await launchStore();
    const readText = jest.fn();
    services.fileTransfer.pickedFile = { byteCount: 100_000_001, readText };

    await store.importer.pickBackup();

    expect(store.importer.state.getState()).toMatchObject({ reason: { code: 'tooLarge' } });
    expect(readText).not.toHaveBeenCalled();
  });

  it('imports nothing when the last of 1,201 applications is invalid', async () => {
    const device = await launchStore();
    const applications = [...buildApplications(1200), buildApplication({ spf: 0 })];

    const state = await importBackupText(device, buildBackupText({ applications }));

    expect(state).toMatchObject({ reason: { recordNumber: 1201, field: 'spf' } });
    expect(device.store.records.history.getRecords()).toEqual([]);
  });
});

describe('merging', () => {
  it('restores entries that are 1, 200 and 400 days old', async () => {
    const device = await launchStore({ now: '2027-06-15T10:00' });
    const applications = ['2027-06-14T10:00', '2026-11-27T10:00', '2026-05-11T10:00'].map(
      appliedAt => buildApplication({ appliedAt }),
    );

    await importBackupText(device, buildBackupText({ applications }));

    expect(device.store.records.history.getRecords()).toEqual(applications);
  });

  it('keeps an entry that was added after the export', async () => {
    const exported = buildApplication();
    const device = await launchStore({ applications: [exported] });
    const text = await exportBackupText(device);
    const added = device.store.applications.logNow().application;

    await importBackupText(device, text);

    expect(device.store.records.history.getRecords()).toEqual([exported, added]);
  });

  it('changes nothing when the same file is imported again', async () => {
    const device = await launchStore();
    const text = buildBackupText({ applications: buildApplications(2) });
    await importBackupText(device, text);
    const { writeCount } = device.services.storage;

    await importBackupText(device, text, { shouldRestoreSettings: false });

    expect(device.services.storage.writeCount).toBe(writeCount);
  });

  it('reports no change for an export whose Z timestamps were rewritten with +02:00', async () => {
    const applications = [buildApplication({ appliedAt: '2027-06-15T08:00:00Z' })];
    const device = await launchStore({ applications });
    const text = (await exportBackupText(device)).replaceAll('08:00:00.000Z', '10:00:00+02:00');

    const state = await pickBackupText(device, text);

    expect(state).toMatchObject({
      changes: { applications: { added: 0, updated: 0, removed: 0 } },
    });
  });

  it('keeps a deletion that followed the review', async () => {
    const application = buildApplication({ appliedAt: '2027-06-15T08:00' });
    const edit = { ...application, spf: 30, updatedAt: '2027-06-15T08:30:00+01:00' };
    const device = await launchStore({ now: '2027-06-15T10:00', applications: [application] });
    await pickBackupText(device, buildBackupText({ applications: [edit] }));
    device.store.applications.deleteApplication(application.id);

    await device.store.importer.confirmImport({ shouldRestoreSettings: false });

    expect(device.store.records.history.getApplicationCount()).toBe(0);
  });

  it('schedules the reapply reminder of an imported entry', async () => {
    const device = await launchStore({ now: '2027-06-15T10:00' });
    const applications = [buildApplication({ appliedAt: '2027-06-15T09:30' })];

    await importBackupText(device, buildBackupText({ applications }));

    expect(getPendingTimes(device.services, 'reapply')).toEqual(['11:30']);
  });

  it('uploads the imported records when sync is on', async () => {
    const device = await launchSyncedStore();
    const applications = buildApplications(2);

    await importBackupText(device, buildBackupText({ applications }));

    expect(listServerRecords(device.services)).toEqual(applications);
  });
});

describe('settings', () => {
  it('keeps the settings unless the user restores them', async () => {
    const device = await launchStore({ settings: { snoozeMin: 30 } });

    await importBackupText(device, buildBackupText(), { shouldRestoreSettings: false });

    expect(device.store.settings.state.getState().snoozeMin).toBe(30);
  });

  it('never turns sync on from a file', async () => {
    const device = await launchStore();
    const text = buildBackupText({
      settings: { ...DEFAULT_SETTINGS, syncEnabled: true },
      preferences: { syncEnabled: true },
    });

    const state = await importBackupText(device, text);

    expect(state.phase).toBe('completed');
    expect(device.store.preferences.state.getState().syncEnabled).toBe(false);
  });
});

describe('when the app is killed during an import', () => {
  const earlierApplication = buildApplication();
  const text = buildBackupText({ applications: buildApplications(5) });

  async function restartAfterTwoWrites() {
    const { store, services } = await launchStore({ applications: [earlierApplication] });
    services.storage.remainingWriteCount = 2;
    await importBackupText({ store, services }, text);
    services.storage.remainingWriteCount = Infinity;
    return { store: await restartStore(services), services };
  }

  it('loses no earlier data', async () => {
    const { store } = await restartAfterTwoWrites();

    expect(store.records.history.getRecord(earlierApplication.id)).toEqual(earlierApplication);
    expect(store.records.history.getApplicationCount()).toBe(3);
  });

  it('completes when the file is imported again', async () => {
    const device = await restartAfterTwoWrites();

    await importBackupText(device, text);

    expect(device.store.records.history.getApplicationCount()).toBe(6);
  });
});
