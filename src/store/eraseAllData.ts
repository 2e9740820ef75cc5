import type { Services } from '../services/Services';
import type { AppStore } from './appStore';
import { initializeSchemaVersion } from './persistence/schemaVersion';

/** Returns this device to the state of a fresh install. The iCloud copy is not touched. */
export async function eraseAllData(store: AppStore, { storage }: Services): Promise<void> {
  // The queue is cleared first, so that no later refresh restores a log from it.
  await store.surfaces.clearPendingLogs();
  await store.surfaces.refreshSurfaces();

  storage.clearAll();
  // The saved cities go before `locationMode` changes, which would fetch the selected one's weather.
  store.weather.reset();
  store.preferences.reset();
  store.sync.disableSync();
  store.settings.reset();
  store.reminders.overrides.reset();
  store.records.reset();
  store.quarantine.dismissReport();
  store.responses.dismissFailure();
  initializeSchemaVersion(storage);

  await Promise.all([store.reminders.removeDeliveredReminders(), store.surfaces.refreshSurfaces()]);
}
