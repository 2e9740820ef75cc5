import type { City } from './city';
import { type CityList, getCity, normalizeCityName } from './cityList';

const MAX_MATCH_COUNT = 25;

/** A shorter query matches too many alternate names, which include airport codes. */
const MIN_ALTERNATE_QUERY_LENGTH = 4;

/** Returns the row indexes of the first lines of `searchIndex` that contain `text`. */
function findRowIndexes(searchIndex: string, text: string): number[] {
  const rowIndexes: number[] = [];
  let matchOffset = searchIndex.indexOf(text);
  while (matchOffset !== -1 && rowIndexes.length < MAX_MATCH_COUNT) {
    const startOffset = searchIndex.indexOf('#', matchOffset) + 1;
    const endOffset = searchIndex.indexOf('\n', startOffset);
    rowIndexes.push(Number(searchIndex.slice(startOffset, endOffset)));
    matchOffset = searchIndex.indexOf(text, endOffset);
  }
  return rowIndexes;
}

/**
 * Returns the cities with a word that starts with `text`, largest first. An exact match is always
 * included, however small the city. Alternate names, many of them historical, match last, unless
 * only an alternate name matches exactly.
 */
function findCities(cityList: CityList, text: string): City[] {
  const alternateNameIndex =
    text.length >= MIN_ALTERNATE_QUERY_LENGTH ? cityList.alternateNameIndex : '';
  const exactNameMatches = findRowIndexes(cityList.nameIndex, `| ${text}|`);
  const exactMatches =
    exactNameMatches.length > 0
      ? exactNameMatches
      : findRowIndexes(alternateNameIndex, `| ${text}|`);
  const primaryMatches = [...findRowIndexes(cityList.nameIndex, ` ${text}`), ...exactMatches].sort(
    (first, second) => first - second,
  );
  const secondaryMatches = findRowIndexes(alternateNameIndex, `| ${text}`);
  const rowIndexes = new Set([...primaryMatches, ...secondaryMatches]);
  return [...rowIndexes].map(rowIndex => getCity(cityList, rowIndex));
}

/** Searches for `query`, ignoring a region or country: text after a comma, or a last word. */
export function searchCities(cityList: CityList, query: string): City[] {
  const text = normalizeCityName(query.replace(/,.*/, ''));
  const cities = text === '' ? [] : findCities(cityList, text);
  const lastSpaceIndex = text.lastIndexOf(' ');
  return cities.length === 0 && lastSpaceIndex !== -1
    ? findCities(cityList, text.slice(0, lastSpaceIndex))
    : cities;
}
