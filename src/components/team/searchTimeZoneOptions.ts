import type { Language } from '@jurat/domain/model/firm';
import { foldText } from '@jurat/domain/text/foldText';
import { rawTimeZones } from '@vvo/tzdb';
import { getCountryName, getTimeZoneName } from '../../i18n/timeZoneNames';
import { searchTimeZones } from '../../services/searchTimeZones';
import type { SheetOption } from '../common';

/** Puts one space before each word, so that `includes` matches only from the start of a word. */
function normaliseWords(text: string): string {
  return ` ${foldText(text).trim()}`.replace(/[\s/'’-]+/g, ' ');
}

/** Matches zones by name, then by country, in `language`. Falls back to their English main cities. */
export function searchTimeZoneOptions(query: string, language: Language): SheetOption<string>[] {
  const queryWords = normaliseWords(query);
  const matchesQuery = (text: string) => normaliseWords(text).includes(queryWords);
  const matches = new Set([
    ...rawTimeZones.filter(zone => matchesQuery(getTimeZoneName(zone.name, language))),
    ...rawTimeZones.filter(zone => matchesQuery(getCountryName(zone, language))),
  ]);
  const zones = matches.size > 0 ? [...matches] : searchTimeZones(query);
  return zones.map(zone => ({
    value: zone.name,
    title: getTimeZoneName(zone.name, language),
    description: getCountryName(zone, language),
  }));
}
