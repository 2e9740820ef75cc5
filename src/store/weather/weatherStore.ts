import { createStore, type StoreApi } from 'zustand/vanilla';
import { roundCoordinates } from '../../domain/cities/city';
import { CURRENT_LOCATION_KEY, type UvLocation } from '../../domain/uv/uvLocation';
import type { UvSnapshot } from '../../domain/uv/uvSnapshot';
import { isOtherTimeZone } from '../../domain/uv/zonedDay';
import { isLocationFailure, type LocationFailure } from '../../services/LocationProvider';
import type { Services } from '../../services/Services';
import type { CoreStores } from '../coreStores';
import { fetchForecast, fetchUvSnapshot } from './fetchWeather';
import { createLocationStore, type LocationStore } from './locationStore';
import { createWeatherCache, isExpired, type WeatherCache } from './weatherCache';

export type WeatherFailure = LocationFailure | 'uvFailed' | 'forecastFailed';

interface RequestState {
  isLoading: boolean;
  /** The result of the last completed request. */
  failure: WeatherFailure | null;
}

export interface WeatherStore {
  /** Keyed by location. */
  state: StoreApi<Partial<Record<string, RequestState>>>;
  cache: WeatherCache;
  locations: LocationStore;
  getSelectedSnapshot(): UvSnapshot | null;
  /** The snapshot for widgets and reminders, which omit a city in another time zone. */
  getLocalSnapshot(): UvSnapshot | null;
  /** Fetches the selected location's weather. A failure is reported in the state. */
  reloadWeather(): Promise<void>;
  /** Calls `reloadWeather` when the cache has expired or the last request failed. */
  refreshWeather(options?: { shouldRetryFailure: boolean }): Promise<void>;
  reset(): void;
}

export function createWeatherStore(services: Services, core: CoreStores): WeatherStore {
  const { device, preferences, quarantine } = core;
  const state = createStore<Partial<Record<string, RequestState>>>(() => ({}));
  const cache = createWeatherCache({ storage: services.storage, quarantine });
  const locations = createLocationStore(services, core);
  const requestsInFlight = new Map<string, Promise<void>>();
  let resetCount = 0;

  function getLocationKeys(): string[] {
    return [CURRENT_LOCATION_KEY, ...locations.state.getState().cities.map(city => city.id)];
  }

  async function fetchIntoCache(
    { key, city }: UvLocation,
    isCancelled: () => boolean,
  ): Promise<WeatherFailure | null> {
    const position = city ?? (await services.locationProvider.getCoordinates());
    if (isLocationFailure(position)) {
      return position;
    }
    if (isCancelled()) {
      return null;
    }
    const coordinates = roundCoordinates(position);
    const timeZone = city?.timeZone ?? device.state.getState().timeZone;
    const { forecastEnabled } = preferences.state.getState();
    const [snapshot, forecast] = await Promise.all([
      fetchUvSnapshot(services, { ...coordinates, key, timeZone }),
      forecastEnabled ? fetchForecast(services, coordinates).catch(() => null) : null,
    ]);
    if (!isCancelled()) {
      cache.updateEntry(key, forecast ? { snapshot, forecast } : { snapshot });
    }
    return forecastEnabled && !forecast ? 'forecastFailed' : null;
  }

  async function runRequest(location: UvLocation): Promise<void> {
    const { key } = location;
    const resetCountAtStart = resetCount;
    const wasForecastEnabled = preferences.state.getState().forecastEnabled;
    // The user may erase all data, or remove the city, during the request.
    const isCancelled = (): boolean =>
      resetCount !== resetCountAtStart || !getLocationKeys().includes(key);

    state.setState({ [key]: { isLoading: true, failure: state.getState()[key]?.failure ?? null } });
    const failure = await fetchIntoCache(location, isCancelled).catch(
      (): WeatherFailure => 'uvFailed',
    );
    requestsInFlight.delete(key);
    state.setState({ [key]: isCancelled() ? undefined : { isLoading: false, failure } });
    if (!wasForecastEnabled && preferences.state.getState().forecastEnabled) {
      await reloadWeather();
    }
  }

  async function reloadWeather(): Promise<void> {
    const location = locations.getSelectedLocation();
    if (location) {
      const request = requestsInFlight.get(location.key) ?? runRequest(location);
      requestsInFlight.set(location.key, request);
      await request;
    }
  }

  function isRefreshDue(locationKey: string, shouldRetryFailure: boolean): boolean {
    const { snapshot, forecast } = cache.getEntry(locationKey);
    const now = services.clock.getNow();
    const failure = state.getState()[locationKey]?.failure;
    if (failure) {
      return shouldRetryFailure || (failure === 'forecastFailed' && isExpired(snapshot, now));
    }
    const { forecastEnabled } = preferences.state.getState();
    return isExpired(snapshot, now) || (forecastEnabled && isExpired(forecast, now));
  }

  function getSelectedSnapshot(): UvSnapshot | null {
    const location = locations.getSelectedLocation();
    return (location && cache.getEntry(location.key).snapshot) ?? null;
  }

  locations.state.subscribe(() => cache.retainEntries(getLocationKeys()));

  return {
    state,
    cache,
    locations,
    reloadWeather,
    getSelectedSnapshot,
    getLocalSnapshot() {
      const city = locations.getSelectedLocation()?.city;
      return city && isOtherTimeZone(city.timeZone, services.clock.getNow())
        ? null
        : getSelectedSnapshot();
    },
    async refreshWeather({ shouldRetryFailure } = { shouldRetryFailure: true }) {
      const key = locations.getSelectedLocation()?.key;
      if (key && isRefreshDue(key, shouldRetryFailure)) {
        await reloadWeather();
      }
    },
    reset() {
      resetCount += 1;
      cache.reset();
      locations.reset();
      state.setState({}, true);
    },
  };
}
