import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import type { AppStore } from '../../src/store/appStore';
import type { FakeServices } from '../fakes/createFakeServices';
import { flushAsyncWork } from './store';

interface Device {
  store: AppStore;
  services: FakeServices;
}

/** Returns the JSON of an empty backup, with `fields` replaced by values that may be invalid. */
export function buildBackupText(fields: Record<string, unknown> = {}) {
  return JSON.stringify({
    version: 1,
    exportedAt: '2027-06-10T09:00:00.000Z',
    applications: [],
    products: [],
    settings: DEFAULT_SETTINGS,
    ...fields,
  });
}

export async function exportBackupText({ store, services }: Device) {
  await store.exporter.exportBackup();
  return services.fileTransfer.lastSharedFile!.contents;
}

/** Picks a file that contains `text`, and returns the import state after validation. */
export async function pickBackupText({ store, services }: Device, text: string) {
  services.fileTransfer.setPickedText(text);
  await Promise.all([store.importer.pickBackup(), flushAsyncWork(100)]);
  return store.importer.state.getState();
}

/** Picks and confirms a file that contains `text`, and returns the final import state. */
export async function importBackupText(
  device: Device,
  text: string,
  options = { shouldRestoreSettings: true },
) {
  const { importer } = device.store;
  await pickBackupText(device, text);
  await Promise.all([importer.confirmImport(options), flushAsyncWork(100)]);
  return importer.state.getState();
}
