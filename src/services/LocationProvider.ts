import type { Coordinates } from '../domain/cities/city';

export type LocationFailure = 'locationDenied' | 'locationUnavailable';

export function isLocationFailure(value: unknown): value is LocationFailure {
  return value === 'locationDenied' || value === 'locationUnavailable';
}

export interface LocationProvider {
  /** Shows the permission prompt on first use. */
  getCoordinates(): Promise<Coordinates | LocationFailure>;
}
