import type { SavedCity } from '../cities/city';
import type { Preferences } from '../preferences';

/** A constant, so that the coordinates of the current location are never stored. */
export const CURRENT_LOCATION_KEY = 'current';

export interface UvLocation {
  /** The key of the location's cached weather. */
  key: string;
  /** Null for the current location. */
  city: SavedCity | null;
}

/** Returns the location to show UV for, or null when the user has not chosen one. */
export function getUvLocation(
  locationMode: Preferences['locationMode'],
  cities: readonly SavedCity[],
): UvLocation | null {
  if (locationMode === 'current') {
    return { key: CURRENT_LOCATION_KEY, city: null };
  }
  const city = cities.find(({ selected }) => selected);
  return city ? { key: city.id, city } : null;
}
