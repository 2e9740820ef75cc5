import type { Coordinates } from '../domain/cities/city';

export type LocationFailure = 'locationDenied' | 'locationUnavailable';

export interface LocationProvider {
  /** Shows the permission prompt on first use. */
  getCoordinates(): Promise<Coordinates | LocationFailure>;
}
