import { addHours } from 'date-fns/addHours';
import { WEATHER_CONDITIONS, type WeatherCondition } from '../domain/uv/forecast';
import { findPeakHour, getHoursInRange } from '../domain/uv/uvDay';
import { findUvHour } from '../domain/uv/uvSnapshot';
import { getZonedDayRange } from '../domain/uv/zonedDay';
import type { Clock } from '../services/Clock';
import type { UvProvider } from '../services/UvProvider';
import type { Spec } from './specs/NativeDaycoatWeather';

const REQUESTED_HOUR_COUNT = 7 * 24;

/** U+F8FF is the Apple logo in the system font. */
const APPLE_WEATHER_MARK = '\uF8FF Weather';

/** The raw values of WeatherKit's `WeatherCondition` that each condition stands for. */
const WEATHER_KIT_CONDITIONS: Record<WeatherCondition, string[]> = {
  clear: ['clear', 'mostlyClear', 'hot'],
  partlyCloudy: ['partlyCloudy'],
  cloudy: ['cloudy', 'mostlyCloudy'],
  fog: ['foggy', 'haze', 'smoky', 'blowingDust'],
  wind: ['breezy', 'windy'],
  rain: ['drizzle', 'rain', 'heavyRain', 'sunShowers', 'freezingDrizzle', 'freezingRain'],
  snow: [
    'snow',
    'heavySnow',
    'flurries',
    'sunFlurries',
    'blizzard',
    'blowingSnow',
    'sleet',
    'hail',
    'wintryMix',
    'frigid',
  ],
  storm: [
    'thunderstorms',
    'isolatedThunderstorms',
    'scatteredThunderstorms',
    'strongStorms',
    'tropicalStorm',
    'hurricane',
  ],
  unknown: [],
};

function parseCondition(rawValue: string): WeatherCondition {
  return (
    WEATHER_CONDITIONS.find(name => WEATHER_KIT_CONDITIONS[name].includes(rawValue)) ?? 'unknown'
  );
}

export function createWeatherKitProvider(weatherModule: Spec, clock: Clock): UvProvider {
  return {
    async getUv(lat, lon, timeZone) {
      const now = clock.getNow();
      const today = getZonedDayRange(now, timeZone);
      const { hours, updatedTimestamp, legalPageUrl } = await weatherModule.getHourlyWeather(
        lat,
        lon,
        today.start.getTime(),
        addHours(today.start, REQUESTED_HOUR_COUNT).getTime(),
      );
      const hourly = hours.map(({ timestamp, uvIndex }) => ({
        time: new Date(timestamp).toISOString(),
        uv: uvIndex,
      }));
      const currentHour = findUvHour(hourly, now);
      const peakHour = findPeakHour(getHoursInRange(hourly, today));
      if (!currentHour || !peakHour) {
        throw new Error(`None of ${hours.length} WeatherKit hours contains ${now.toISOString()}`);
      }
      return {
        locationKey: `${lat},${lon}`,
        fetchedAt: now.toISOString(),
        providerUpdatedAt: new Date(updatedTimestamp).toISOString(),
        source: 'Apple Weather',
        attribution: { mark: APPLE_WEATHER_MARK, legalUrl: legalPageUrl },
        currentUv: currentHour.uv,
        hourly,
        peakUv: peakHour.uv,
        peakTime: peakHour.time,
      };
    },
    async getForecast(lat, lon) {
      const days = await weatherModule.getDailyWeather(lat, lon);
      return days.map(day => ({
        time: new Date(day.timestamp).toISOString(),
        condition: parseCondition(day.condition),
        highCelsius: day.highCelsius,
        lowCelsius: day.lowCelsius,
        uv: day.uvIndex,
      }));
    },
  };
}
