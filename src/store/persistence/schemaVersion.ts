import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { SCHEMA_VERSION, STORAGE_KEYS } from './storageKeys';

/** Marks a new store with the version of its format. */
export function initializeSchemaVersion(storage: KeyValueStorage): void {
  if (storage.getString(STORAGE_KEYS.schemaVersion) === undefined) {
    storage.set(STORAGE_KEYS.schemaVersion, SCHEMA_VERSION);
  }
}
