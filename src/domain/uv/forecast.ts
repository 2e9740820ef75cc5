import { getZonedDayRange } from './zonedDay';

const FORECAST_DAY_COUNT = 7;

export const WEATHER_CONDITIONS = [
  'clear',
  'partlyCloudy',
  'cloudy',
  'fog',
  'wind',
  'rain',
  'snow',
  'storm',
  'unknown',
] as const;
export type WeatherCondition = (typeof WEATHER_CONDITIONS)[number];

export interface ForecastDay {
  /** The start of the day at the location, in ISO 8601. */
  time: string;
  condition: WeatherCondition;
  highCelsius: number;
  lowCelsius: number;
  /** The day's maximum. */
  uv: number;
}

export interface Forecast {
  fetchedAt: string;
  days: ForecastDay[];
}

/** Returns up to 7 days of `forecast`, starting with the current day in `timeZone`. */
export function getUpcomingDays(forecast: Forecast, now: Date, timeZone: string): ForecastDay[] {
  const { start } = getZonedDayRange(now, timeZone);
  return forecast.days.filter(day => new Date(day.time) >= start).slice(0, FORECAST_DAY_COUNT);
}
