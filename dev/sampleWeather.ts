import { addHours } from 'date-fns/addHours';
import range from 'lodash/range';
import type { ForecastDay } from '../src/domain/uv/forecast';
import { findUvHour, type UvSnapshot } from '../src/domain/uv/uvSnapshot';
import { getZonedDayRange } from '../src/domain/uv/zonedDay';

const PEAK_HOUR = 13;
const CURVE_WIDTH_HOURS = 3.9;
const POLAR_DAY = { condition: 'snow', highCelsius: -4, lowCelsius: -9, uv: 0 } as const;

const SAMPLE_WEEK: Omit<ForecastDay, 'time'>[] = [
  { condition: 'clear', highCelsius: 24, lowCelsius: 14, uv: 7.8 },
  { condition: 'partlyCloudy', highCelsius: 22, lowCelsius: 13, uv: 6.1 },
  { condition: 'rain', highCelsius: 17, lowCelsius: 12, uv: 2.2 },
  { condition: 'cloudy', highCelsius: 19, lowCelsius: 12, uv: 4 },
  { condition: 'clear', highCelsius: 27, lowCelsius: 16, uv: 9 },
  { condition: 'clear', highCelsius: 31, lowCelsius: 19, uv: 11 },
  { condition: 'storm', highCelsius: 25, lowCelsius: 18, uv: 5.2 },
];

/** Returns a summer week that starts today, whatever the season and the latitude. */
export function buildSampleForecast(
  now: Date,
  timeZone: string,
  isPolarNight: boolean,
): ForecastDay[] {
  const { start } = getZonedDayRange(now, timeZone);
  return SAMPLE_WEEK.map((day, index) => ({
    ...(isPolarNight ? POLAR_DAY : day),
    time: addHours(start, index * 24).toISOString(),
  }));
}

/** Returns a bell curve for each day of the sample forecast. */
export function buildSampleUv(
  now: Date,
  timeZone: string,
  isPolarNight: boolean,
): Omit<UvSnapshot, 'locationKey' | 'fetchedAt' | 'providerUpdatedAt'> {
  const hourly = buildSampleForecast(now, timeZone, isPolarNight).flatMap(day =>
    range(24).map(hour => {
      const uv = day.uv * Math.exp(-(((hour - PEAK_HOUR) / CURVE_WIDTH_HOURS) ** 2));
      return { time: addHours(day.time, hour).toISOString(), uv: Number(uv.toFixed(1)) };
    }),
  );
  return {
    source: 'Sample data',
    attribution: { mark: 'Sample data', legalUrl: 'https://example.com/' },
    currentUv: findUvHour(hourly, now)?.uv ?? 0,
    hourly,
    peakUv: hourly[PEAK_HOUR]?.uv ?? 0,
    peakTime: hourly[PEAK_HOUR]?.time ?? '',
  };
}
