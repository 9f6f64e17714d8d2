import type { Language } from '@jurat/domain/model/firm';
import type { RawTimeZone } from '@vvo/tzdb';
import frenchNames from './fr/timeZoneNames.json';

/** Holds only the names that differ from the English ones of `@vvo/tzdb`. */
interface TimeZoneNames {
  /** By segment of an IANA identifier, such as `Pacific` or `Noumea`. */
  segments: Record<string, string>;
  /** By ISO 3166 code. */
  countries: Record<string, string>;
}

// Hermes has no Intl.DisplayNames, so the French names come from the Unicode CLDR
// (© Unicode, Inc., Unicode License v3).
const NAMES: Record<Language, TimeZoneNames> = {
  en: { segments: {}, countries: {} },
  fr: frenchNames,
};

/** "America / Los Angeles" or "Europe / Bruxelles". */
export function getTimeZoneName(timeZone: string, language: Language): string {
  return timeZone
    .split('/')
    .map(segment => NAMES[language].segments[segment] ?? segment.replaceAll('_', ' '))
    .join(' / ');
}

export function getCountryName(zone: RawTimeZone, language: Language): string {
  return NAMES[language].countries[zone.countryCode] ?? zone.countryName;
}
