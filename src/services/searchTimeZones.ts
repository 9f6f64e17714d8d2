import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';
import { normaliseSearchText } from '../database/searchText';

function splitWords(...texts: string[]): string[] {
  return normaliseSearchText(...texts).split(/[\s/_,-]+/);
}

/** Each word of `query` must start a word of the zone's names, country or main cities. */
export function searchTimeZones(query: string): RawTimeZone[] {
  const queryWords = splitWords(query);
  return rawTimeZones.filter(({ name, countryName, alternativeName, mainCities }) => {
    const zoneWords = splitWords(name, countryName, alternativeName, ...mainCities);
    return queryWords.every(queryWord => zoneWords.some(word => word.startsWith(queryWord)));
  });
}
