import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { Services } from '../services/Services';
import { createDeviceStore, type DeviceStore } from './deviceStore';
import { createPersistedStore, type PersistedStore } from './persistence/persistedStore';
import { createQuarantineStore, type QuarantineStore } from './persistence/quarantineStore';
import { initializeSchemaVersion } from './persistence/schemaVersion';
import { STORAGE_KEYS } from './persistence/storageKeys';
import { createRecordStore, type RecordStore } from './records/recordStore';

/** The stores that every feature builds on. */
export interface CoreStores {
  device: DeviceStore;
  quarantine: QuarantineStore;
  preferences: PersistedStore<Preferences>;
  settings: PersistedStore<Settings>;
  records: RecordStore;
}

export function createCoreStores(services: Services): CoreStores {
  const { storage } = services;
  initializeSchemaVersion(storage);
  const device = createDeviceStore(services);
  const quarantine = createQuarantineStore(storage);
  const persistence = { storage, quarantine };
  const preferences = createPersistedStore(
    persistence,
    STORAGE_KEYS.preferences,
    DEFAULT_PREFERENCES,
  );
  const settings = createPersistedStore(persistence, STORAGE_KEYS.settings, DEFAULT_SETTINGS);
  const records = createRecordStore(persistence, device, preferences);
  return { device, quarantine, preferences, settings, records };
}
