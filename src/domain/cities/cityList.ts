import deburr from 'lodash/deburr';
import type { City } from './city';

/**
 * The format of assets/cities.json. It consists of few, long strings, which Hermes maps from the
 * bytecode without building an object for each city.
 */
export interface CityList {
  /** Tab-separated name, index in `areas`, latitude and longitude. Largest city first. */
  rows: string[];
  /** Tab-separated region, country and time zone. */
  areas: string[];
  /** For each row: "| ", its normalized name, "|#", its index and a line break. */
  nameIndex: string;
  /** The same for alternate names, such as "cologne" for Köln. */
  alternateNameIndex: string;
}

/** Lower-cases `name`, removes accents and punctuation, and expands the abbreviation "St". */
export function normalizeCityName(name: string): string {
  return deburr(name.normalize('NFD'))
    .toLowerCase()
    .replace(/['‘’ʻʼ`]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim()
    .replace(/\bst /g, 'saint ');
}

export function getCity(cityList: CityList, rowIndex: number): City {
  const [name = '', areaIndex, lat, lon] = cityList.rows[rowIndex]?.split('\t') ?? [];
  const [region = '', country = '', timeZone = ''] =
    cityList.areas[Number(areaIndex)]?.split('\t') ?? [];
  return { name, region, country, timeZone, lat: Number(lat), lon: Number(lon) };
}
