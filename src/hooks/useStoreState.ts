import { useStore } from 'zustand';
import type { Preferences } from '../domain/preferences';
import type { Settings } from '../domain/settings';
import type { DeviceState } from '../store/deviceStore';
import type { RecordState } from '../store/records/recordStore';
import { useAppStore } from './useAppContext';

/** `now` changes every minute, so only the components that show the time should read it. */
export function useDevice<K extends keyof DeviceState>(key: K): DeviceState[K] {
  return useStore(useAppStore().device.state, state => state[key]);
}

export function useRecords<K extends keyof RecordState>(key: K): RecordState[K] {
  return useStore(useAppStore().records.state, state => state[key]);
}

export function usePreference<K extends keyof Preferences>(key: K): Preferences[K] {
  return useStore(useAppStore().preferences.state, state => state[key]);
}

export function useSettings(): Settings {
  return useStore(useAppStore().settings.state);
}
