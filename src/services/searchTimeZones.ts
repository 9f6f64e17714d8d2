import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';
import { normaliseSearchText } from '../database/searchText';

function splitWords(...texts: string[]): string[] {
  return normaliseSearchText(...texts).split(/[\s/_,-]+/);
}

function matchesQuery(query: string, ...texts: string[]): boolean {
  const words = splitWords(...texts);
  return splitWords(query).every(queryWord => words.some(word => word.startsWith(queryWord)));
}

/**
 * Each word of `query` must start a word of the zone's names, country or main cities. Zones that
 * match by `name` alone come first.
 */
export function searchTimeZones(query: string): RawTimeZone[] {
  const matches = rawTimeZones.filter(({ name, countryName, alternativeName, mainCities }) =>
    matchesQuery(query, name, countryName, alternativeName, ...mainCities),
  );
  const nameMatches = matches.filter(({ name }) => matchesQuery(query, name));
  return [...new Set([...nameMatches, ...matches])];
}
