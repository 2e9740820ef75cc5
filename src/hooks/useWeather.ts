import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Forecast } from '../domain/uv/forecast';
import { getUvDay, type UvDay } from '../domain/uv/uvDay';
import { getUvLocation, type UvLocation } from '../domain/uv/uvLocation';
import type { UvSnapshot } from '../domain/uv/uvSnapshot';
import { isOtherTimeZone } from '../domain/uv/zonedDay';
import { formatTime, formatZonedTime } from '../i18n/formatDates';
import type { WeatherFailure } from '../store/weather/weatherStore';
import { useAppStore } from './useAppContext';
import { useDevice, usePreference } from './useStoreState';

/** What the screens show about the selected location. */
export interface Weather {
  location: UvLocation;
  locationName: string;
  timeZone: string;
  isOtherTimeZone: boolean;
  snapshot: UvSnapshot | undefined;
  uvDay: UvDay | null;
  forecast: Forecast | undefined;
  isLoading: boolean;
  failure: WeatherFailure | null;
  /** The device has no connection, or the provider did not answer. */
  isOffline: boolean;
  /** Formats `date` in the location's time zone. */
  formatLocalTime(date: Date | string): string;
}

/** Returns null until the user chooses a location. */
export function useWeather(): Weather | null {
  const { t } = useTranslation();
  const { weather } = useAppStore();
  const { cities } = useStore(weather.locations.state);
  const { entriesByLocationKey } = useStore(weather.cache.state);
  const requestsByLocationKey = useStore(weather.state);
  const location = getUvLocation(usePreference('locationMode'), cities);
  const now = useDevice('now');
  const locale = useDevice('locale');
  const isOnline = useDevice('isOnline');
  const deviceTimeZone = useDevice('timeZone');
  if (!location) {
    return null;
  }

  const { snapshot, forecast } = entriesByLocationKey[location.key] ?? {};
  const { isLoading = false, failure = null } = requestsByLocationKey[location.key] ?? {};
  const timeZone = location.city?.timeZone ?? deviceTimeZone;
  const isRefreshBlocked = !isOnline || (failure !== null && failure !== 'forecastFailed');
  const currentLocationName =
    snapshot && isRefreshBlocked
      ? t('uv.location.earlier', { time: formatTime(new Date(snapshot.fetchedAt), locale) })
      : t('uv.location.current');

  return {
    location,
    locationName: location.city?.name ?? currentLocationName,
    timeZone,
    isOtherTimeZone: isOtherTimeZone(timeZone, now),
    snapshot,
    uvDay: snapshot ? getUvDay(snapshot, now, timeZone) : null,
    forecast,
    isLoading,
    failure,
    isOffline: !isOnline || failure === 'uvFailed',
    formatLocalTime: date => formatZonedTime(date, timeZone, locale),
  };
}
