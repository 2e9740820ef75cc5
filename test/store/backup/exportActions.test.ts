import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { buildApplication, buildProduct } from '../../builders/records';
import { exportBackupText } from '../../harness/backup';
import { launchStore } from '../../harness/store';

it('exports the version, the time, the records and the settings, and nothing else', async () => {
  const applications = [buildApplication()];
  const products = [buildProduct()];
  const device = await launchStore({ now: '2027-06-15T10:00', applications, products });

  expect(JSON.parse(await exportBackupText(device))).toEqual({
    version: 1,
    exportedAt: '2027-06-15T09:00:00.000Z',
    applications,
    products,
    settings: DEFAULT_SETTINGS,
  });
});

it('names the backup after the local date', async () => {
  const { store, services } = await launchStore({ now: '2027-06-15T00:30' });

  await store.exporter.exportBackup();

  expect(services.fileTransfer.lastSharedFile).toMatchObject({
    fileName: 'daycoat-backup-2027-06-15.json',
    mimeType: 'application/json',
  });
});

it('exports the tombstone of a deleted entry without its note', async () => {
  const application = buildApplication({ note: 'Private' });
  const device = await launchStore({ applications: [application] });
  device.store.applications.deleteApplication(application.id);

  const { applications } = JSON.parse(await exportBackupText(device));

  expect(applications).toMatchObject([{ id: application.id, deleted: true, note: '' }]);
});

it('does not set lastExportAt when the share is cancelled', async () => {
  const { store, services } = await launchStore();
  services.fileTransfer.shareResult = 'cancelled';

  await store.exporter.exportBackup();

  expect(store.preferences.state.getState().lastExportAt).toBeNull();
});

it('does not set lastExportAt for a CSV file, which cannot be imported', async () => {
  const { store } = await launchStore();

  await store.exporter.exportCsv();

  expect(store.preferences.state.getState().lastExportAt).toBeNull();
});
