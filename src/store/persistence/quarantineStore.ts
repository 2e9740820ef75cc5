import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { KEY_PREFIXES, STORAGE_KEYS } from './storageKeys';

/** Keeps values that fail to parse, and counts them until the user has seen the report. */
export interface QuarantineStore {
  state: StoreApi<{ unreportedCount: number }>;
  /** Stores `value` under `corrupt:<key>`. */
  quarantineValue(key: string, value: string): void;
  /** Returns the parsed value of `key`. A value for which `parse` throws moves to the quarantine. */
  readOrQuarantine<T>(key: string, parse: (value: string) => T): T | undefined;
  dismissReport(): void;
}

export function createQuarantineStore(storage: KeyValueStorage): QuarantineStore {
  const state = createStore(() => ({
    unreportedCount: Number(storage.getString(STORAGE_KEYS.unreportedCorruptCount)) || 0,
  }));

  function quarantineValue(key: string, value: string): void {
    const corruptKey = KEY_PREFIXES.corrupt + key;
    if (storage.getString(corruptKey) === value) {
      return;
    }
    const unreportedCount = state.getState().unreportedCount + 1;
    storage.set(corruptKey, value);
    storage.set(STORAGE_KEYS.unreportedCorruptCount, `${unreportedCount}`);
    state.setState({ unreportedCount });
  }

  function moveToQuarantine(key: string, value: string): void {
    try {
      quarantineValue(key, value);
      storage.remove(key);
    } catch {
      // A full disk must not prevent the launch. The value stays under `key` until the next one.
      state.setState(({ unreportedCount }) => ({ unreportedCount: unreportedCount + 1 }));
    }
  }

  return {
    state,
    quarantineValue,
    readOrQuarantine(key, parse) {
      const value = storage.getString(key);
      if (value === undefined) {
        return undefined;
      }
      try {
        return parse(value);
      } catch {
        moveToQuarantine(key, value);
        return undefined;
      }
    },
    dismissReport() {
      storage.remove(STORAGE_KEYS.unreportedCorruptCount);
      state.setState({ unreportedCount: 0 });
    },
  };
}
