export interface Coordinates {
  lat: number;
  lon: number;
}

export interface City extends Coordinates {
  name: string;
  /** Empty when the country has no regions. */
  region: string;
  country: string;
  /** IANA identifier. */
  timeZone: string;
}

export interface SavedCity extends City {
  id: string;
  selected: boolean;
}

/** Rounds to two decimals, about 1 km, which is all that a UV forecast needs. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

export function isSameCity(first: City, second: City): boolean {
  return first.name === second.name && first.lat === second.lat && first.lon === second.lon;
}
