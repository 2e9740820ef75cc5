import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import type { QuarantineStore } from './quarantineStore';

export interface Persistence {
  storage: KeyValueStorage;
  quarantine: QuarantineStore;
}

/**
 * A small object under one storage key. zustand's `persist` middleware writes after the state
 * changes; this writes first, so a failed write throws and the UI never shows an unsaved value.
 */
export interface PersistedStore<T> {
  state: StoreApi<T>;
  update(changes: Partial<T>): void;
  reset(): void;
}

function parseObject(json: string): object {
  const value: unknown = JSON.parse(json);
  if (typeof value !== 'object' || value === null) {
    throw new TypeError(`Expected a JSON object, received ${typeof value}`);
  }
  return value;
}

/** Fields that the stored object lacks take their value from `defaults`. */
export function createPersistedStore<T extends object>(
  { storage, quarantine }: Persistence,
  key: string,
  defaults: T,
): PersistedStore<T> {
  const state = createStore<T>(() => ({
    ...defaults,
    ...quarantine.readOrQuarantine(key, parseObject),
  }));

  return {
    state,
    update(changes) {
      const nextState = { ...state.getState(), ...changes };
      if (!shallow(nextState, state.getState())) {
        storage.set(key, JSON.stringify(nextState));
        state.setState(nextState);
      }
    },
    reset() {
      storage.remove(key);
      state.setState(defaults, true);
    },
  };
}
