import type { TextRange } from '../../reports/textAlignment';
import { getMatchRange } from '../textEdits';

const LETTERS = 'a-z\\u00c0-\\u024f\\u0300-\\u036f';
const DOMAIN_LABEL = `[\\d${LETTERS}-]+`;
const EMAIL_DOMAIN = ` ?@ ?${DOMAIN_LABEL}(?:\\.${DOMAIN_LABEL})*\\.[a-z]{2,}`;
/** "@example" or "@example,com". */
const MISTYPED_EMAIL_DOMAIN = `@[a-z]${DOMAIN_LABEL}(?:,[a-z]{2,3}\\b)?`;
const EMAIL_ADDRESS = new RegExp(
  `(?<![\\w${LETTERS}])[\\w${LETTERS}][\\w${LETTERS}.%+'’-]{0,63}` +
    `(?:${EMAIL_DOMAIN}|${MISTYPED_EMAIL_DOMAIN})`,
  'gi',
);

const SEPARATOR = '(?: {2}|[ .\\u00a0\\u202f\\u2011-])';
const COUNTRY_PREFIX = `(?:\\(\\+|\\+ ?|00${SEPARATOR}?)`;
const TRUNK_PREFIX = `\\)?${SEPARATOR}?(?:\\(0\\)|0)?`;
const NOT_A_DATE = '(?!\\d\\d[.-]\\d\\d[.-](?:\\d\\d){1,2}\\s)';
const PHONE_LABEL = '(?<=\\b(?:t[eé]l|t[eé]l[eé]phone|phone|mob|mobile)[ .:]{0,3})';
const PHONE_FORMATS = [
  `${COUNTRY_PREFIX}33${TRUNK_PREFIX}(?:${SEPARATOR}?\\d){9}`, // +33 6 12 34 56 78
  `${COUNTRY_PREFIX}44${TRUNK_PREFIX}(?:${SEPARATOR}?\\d){10}`, // +44 (0)20 7946 0958
  `\\+[1-9](?:\\)?${SEPARATOR}?\\(?\\d){8,14}`, // Any other country
  `00[1-9]\\d{0,2}(?:${SEPARATOR}\\d{1,4}){3,5}`, // 0032 2 123 45 67
  `${NOT_A_DATE}0[1-9](?:${SEPARATOR}?\\d\\d){4}`, // 06 12 34 56 78
  '0[1-9](?:/\\d\\d){4}', // 06/12/34/56/78
  `(?:\\(0[1-9]\\d{1,3}\\)|0[1-9]\\d{1,3})(?:${SEPARATOR}?\\d{3,4}){2}`, // (020) 7946 0958
  `0[1-9]\\d{0,2}[ /]\\d{2,3}(?:${SEPARATOR}\\d\\d){2}(?<=[\\d ./]{12})`, // 0470 12 34 56
  '(?:\\(\\d{3}\\) ?|\\d{3}[ .-])\\d{3}[.-]\\d{4}', // (514) 555-0199
  '0[1-9](?: ?\\d){8,9}', // 06 123 456 78
  '44 ?7\\d{3} ?\\d{3} ?\\d{3}', // 44 7700 900123
  '(?:33 ?)?[67](?: \\d\\d){4}', // 33 6 12 34 56 78
  `${PHONE_LABEL}${NOT_A_DATE}\\d(?:[ .,-]?\\d){8,11}`, // tel 7700 900123
];
const PHONE_NUMBER = new RegExp(`(?<!\\d)(?:${PHONE_FORMATS.join('|')})(?!\\d)`, 'gi');

/** The digits of a phone number that remain without its country code and trunk prefix. */
const SUBSCRIBER_DIGIT_COUNT = 9;
const MIN_PHONE_DIGIT_COUNT = 6;

const DECIMAL_DEGREES = '[-−+]?\\d{1,3}[.,]\\d{4,}°?';
const SEXAGESIMAL = `\\d{1,3} ?[°º] ?\\d{1,2}(?:[.,]\\d+)? ?['’′](?: ?\\d{1,2}(?:[.,]\\d+)? ?(?:["”″]|['’]{2}))?`;
const ANGLE = `(?:${SEXAGESIMAL}|\\d{1,3}[.,]\\d{2,}(?: ?[°º])?)`;
const PAIR_SEPARATOR = '[\\s,;/]{1,4}';
const SHORT_DEGREES = '[-−+]?\\d{1,3}[.,]\\d{2,}';
const COORDINATE_FORMATS = [
  `${ANGLE} ?[NS][\\s,;/]{0,4}${ANGLE} ?[EWO]\\b`, // 48°51'24"N 2°21'08"E
  `\\b[NS] ?${ANGLE}${PAIR_SEPARATOR}[EWO] ?${ANGLE}`, // N 48.8566 E 2.3522
  `${SEXAGESIMAL}${PAIR_SEPARATOR}-?${SEXAGESIMAL}`, // 48°51'24" 2°21'08"
  `${DECIMAL_DEGREES}${PAIR_SEPARATOR}${DECIMAL_DEGREES}`, // 48.8566, 2.3522
  '\\d\\d\\.\\d{3}, ?[-−]\\d{1,3}\\.\\d{3,}', // 53.003, -2.179
  `\\b(?:gps|coord[a-zé]*)[ :=]{1,3}${SHORT_DEGREES}${PAIR_SEPARATOR}${SHORT_DEGREES}`, // GPS 48.85, 2.35
  `\\b(?:lat|latitude|lng|lon|longitude)[ .:=]{0,3}${SHORT_DEGREES}`, // lat 48.85
  `\\blong[ .:=]{0,3}${DECIMAL_DEGREES}`, // long 2.3522, but not "long 2.35 m"
];
const COORDINATES = new RegExp(`(?<!\\d)(?:${COORDINATE_FORMATS.join('|')})`, 'gi');

const READING_LABEL =
  /\b(?:meter|reading|reads|serial|s\/n|imei|compteur|index|relevé|série)(?: (?:number|no|n°|is|was|of|de))?[ .:#]*$/i;
const LEADING_UNIT = /^ ?(?:(?:kwh|m[23]|[mck]m|kg|litres|miles|euros?)\b|m[²³]|€)/i;
const CONTEXT_LENGTH = 30;

function findRanges(text: string, pattern: RegExp): TextRange[] {
  return Array.from(text.matchAll(pattern), getMatchRange);
}

/** Whether `range` is a run of digits with the label or unit of a reading or a serial number. */
export function isMeasurement(text: string, { start, end }: TextRange): boolean {
  return (
    /^\d+$/.test(text.slice(start, end)) &&
    (READING_LABEL.test(text.slice(Math.max(0, start - CONTEXT_LENGTH), start)) ||
      LEADING_UNIT.test(text.slice(end, end + CONTEXT_LENGTH)))
  );
}

/** Returns patterns that match each of `phoneNumbers`, however its digits are grouped. */
export function createPhonePatterns(phoneNumbers: string[]): RegExp[] {
  return phoneNumbers
    .map(phoneNumber => phoneNumber.match(/\d/g)?.slice(-SUBSCRIBER_DIGIT_COUNT) ?? [])
    .filter(digits => digits.length >= MIN_PHONE_DIGIT_COUNT)
    .map(digits => new RegExp(`(?<!\\d)\\d{0,5}${digits.join('[\\s./()-]{0,3}')}(?!\\d)`, 'g'));
}

export function findPhoneNumbers(text: string, knownPatterns: RegExp[]): TextRange[] {
  return [
    ...findRanges(text, PHONE_NUMBER).filter(range => !isMeasurement(text, range)),
    ...knownPatterns.flatMap(pattern => findRanges(text, pattern)),
  ];
}

export function findEmailAddresses(text: string): TextRange[] {
  return findRanges(text, EMAIL_ADDRESS);
}

export function findCoordinates(text: string): TextRange[] {
  return findRanges(text, COORDINATES);
}
