import { millisecondsInMinute } from 'date-fns/constants';
import type { StoreApi } from 'zustand/vanilla';
import type { Forecast } from '../../domain/uv/forecast';
import type { UvSnapshot } from '../../domain/uv/uvSnapshot';
import { createPersistedStore, type Persistence } from '../persistence/persistedStore';
import { STORAGE_KEYS } from '../persistence/storageKeys';

const MAX_AGE_MS = 60 * millisecondsInMinute;

interface CacheEntry {
  snapshot?: UvSnapshot;
  forecast?: Forecast;
}

interface CacheState {
  entriesByLocationKey: Partial<Record<string, CacheEntry>>;
}

/** The last weather that was fetched for each location. An expired entry is still shown offline. */
export interface WeatherCache {
  state: StoreApi<CacheState>;
  getEntry(locationKey: string): CacheEntry;
  updateEntry(locationKey: string, changes: CacheEntry): void;
  /** Removes the entries of all locations other than `locationKeys`. */
  retainEntries(locationKeys: string[]): void;
  reset(): void;
}

/** A `fetchedAt` in the future means that the clock was set back, and counts as expired. */
export function isExpired(value: { fetchedAt: string } | undefined, now: Date): boolean {
  const ageMs = value ? now.getTime() - Date.parse(value.fetchedAt) : Infinity;
  return ageMs < 0 || ageMs >= MAX_AGE_MS;
}

export function createWeatherCache(persistence: Persistence): WeatherCache {
  const { state, update, reset } = createPersistedStore<CacheState>(
    persistence,
    STORAGE_KEYS.weatherCache,
    { entriesByLocationKey: {} },
  );

  return {
    state,
    reset,
    getEntry: locationKey => state.getState().entriesByLocationKey[locationKey] ?? {},
    updateEntry(locationKey, changes) {
      const entries = state.getState().entriesByLocationKey;
      const entry = { ...entries[locationKey], ...changes };
      update({ entriesByLocationKey: { ...entries, [locationKey]: entry } });
    },
    retainEntries(locationKeys) {
      const entries = Object.entries(state.getState().entriesByLocationKey);
      const retainedEntries = entries.filter(([key]) => locationKeys.includes(key));
      if (retainedEntries.length < entries.length) {
        update({ entriesByLocationKey: Object.fromEntries(retainedEntries) });
      }
    },
  };
}
