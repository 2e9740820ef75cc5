import type { StoreApi } from 'zustand/vanilla';
import { type City, isSameCity, type SavedCity } from '../../domain/cities/city';
import { getUvLocation, type UvLocation } from '../../domain/uv/uvLocation';
import type { Services } from '../../services/Services';
import type { CoreStores } from '../coreStores';
import { createPersistedStore } from '../persistence/persistedStore';
import { STORAGE_KEYS } from '../persistence/storageKeys';

interface LocationState {
  cities: SavedCity[];
}

/** The saved cities and the choice between them and the current location. */
export interface LocationStore {
  state: StoreApi<LocationState>;
  getSelectedLocation(): UvLocation | null;
  selectCurrentLocation(): void;
  /** Saves `city`, unless it is saved already, and selects it. */
  selectCity(city: City): void;
  /** Removes a saved city. When it was selected, the first remaining one is selected. */
  removeCity(id: string): void;
  reset(): void;
}

export function createLocationStore(
  { createId, storage }: Services,
  { preferences, quarantine }: CoreStores,
): LocationStore {
  const { state, update, reset } = createPersistedStore<LocationState>(
    { storage, quarantine },
    STORAGE_KEYS.savedCities,
    { cities: [] },
  );

  function saveCities(cities: SavedCity[], selectedId: string | undefined): void {
    update({ cities: cities.map(city => ({ ...city, selected: city.id === selectedId })) });
  }

  return {
    state,
    reset,
    getSelectedLocation: () =>
      getUvLocation(preferences.state.getState().locationMode, state.getState().cities),
    selectCurrentLocation: () => preferences.update({ locationMode: 'current' }),
    selectCity(city) {
      const { cities } = state.getState();
      const existingCity = cities.find(savedCity => isSameCity(savedCity, city));
      const selectedCity = existingCity ?? { ...city, id: createId(), selected: true };
      saveCities(existingCity ? cities : [...cities, selectedCity], selectedCity.id);
      preferences.update({ locationMode: 'city' });
    },
    removeCity(id) {
      const cities = state.getState().cities.filter(city => city.id !== id);
      saveCities(cities, (cities.find(city => city.selected) ?? cities[0])?.id);
    },
  };
}
