import type { ForecastDay } from '../domain/uv/forecast';
import type { UvSnapshot } from '../domain/uv/uvSnapshot';

export interface UvProvider {
  /** Returns hourly UV from the start of the current day in `timeZone`. */
  getUv(lat: number, lon: number, timeZone: string): Promise<UvSnapshot>;
  getForecast(lat: number, lon: number): Promise<ForecastDay[]>;
}
