import { getMatchRange } from '../textEdits';
import { WORD_END, WORD_START, type Fact } from './fact';

const MONTH_SPELLINGS = [
  'january|janvier|janv?',
  'february|f[ée]vrier|feb|f[ée]vr?',
  'march|mars?',
  'april|avril|apr|avr',
  'may|mai',
  'june?|juin',
  'july?|juillet|juil',
  'august|ao[ûu]t|aug',
  'september|septembre|sept?',
  'october|octobre|oct',
  'november|novembre|nov',
  'december|d[ée]cembre|d[ée]c',
];
const MONTH_PATTERNS = MONTH_SPELLINGS.map(spellings => new RegExp(`^(?:${spellings})$`, 'i'));

const DAY = '(3[01]|[12]\\d|0?[1-9])';
const MONTH = '(1[0-2]|0?[1-9])';
const ORDINAL_DAY = `${DAY}(?:st|nd|rd|th|er)?`;
const MONTH_NAMES = MONTH_SPELLINGS.join('|');
const SPACE = '[^\\S\\n]';
const OPTIONAL_YEAR = `(?:[.,]?${SPACE}((?:19|20)\\d\\d))?${WORD_END}`;
const NUMERIC_START = `${WORD_START}(?<!\\d[./])`;
const NUMERIC_END = '(?![./]?\\d)';

/** `fields` names the capture groups in order. Numeric dates are day first in both languages. */
const DATE_FORMATS = [
  { fields: 'ymd', source: `${NUMERIC_START}(\\d{4})[/-]${MONTH}[/-]${DAY}${NUMERIC_END}` },
  {
    fields: 'dmy',
    source: `${NUMERIC_START}${DAY}[./-]${MONTH}[./-](\\d{4}|\\d\\d)${NUMERIC_END}`,
  },
  { fields: 'dmy', source: `${NUMERIC_START}([0-3]\\d)/(0[1-9]|1[0-2])${NUMERIC_END}` },
  {
    fields: 'dmy',
    source: `${WORD_START}${ORDINAL_DAY}${SPACE}?(?:(?:day )?of )?(${MONTH_NAMES})${OPTIONAL_YEAR}`,
  },
  {
    fields: 'mdy',
    source:
      `${WORD_START}(?<!\\d${SPACE})(${MONTH_NAMES})${SPACE}${ORDINAL_DAY}` +
      `(?![:./]\\d|${SPACE}(?:${MONTH_NAMES})${WORD_END})${OPTIONAL_YEAR}`,
  },
].map(({ fields, source }) => ({ fields, pattern: new RegExp(source, 'gi') }));

/** Each captures the hour, the minute and the "a" or "p" of a 12-hour time. */
const TIME_PATTERNS = [
  `(1[0-2]|0?[1-9])(?:[:.]([0-5]\\d))?${SPACE}?([ap])(?:m|\\.m\\.?)`,
  `(2[0-3]|[01]?\\d):([0-5]\\d)(?::[0-5]\\d)?(?!${SPACE}?[ap]\\.?m${WORD_END})`,
  `(2[0-3]|[01]?\\d)${SPACE}?h(?:eures?)?(?:${SPACE}?([0-5]\\d))?`,
].map(source => new RegExp(`${WORD_START}(?<!\\d[:.,])${source}${WORD_END}`, 'gi'));

function parseMonth(month: string): number {
  return Number(month) || MONTH_PATTERNS.findIndex(pattern => pattern.test(month)) + 1;
}

function createDateFact(match: RegExpExecArray, fields: string): Fact {
  const getField = (field: string) => match[fields.indexOf(field) + 1] ?? '';
  const dayKey = `${Number(getField('d'))}/${parseMonth(getField('m'))}`;
  const year = getField('y') && getField('y').padStart(4, '20');
  return {
    ...getMatchRange(match),
    kind: 'date',
    text: match[0],
    key: year ? `${dayKey}/${year}` : dayKey,
    impliedKeys: year ? [dayKey, year] : [],
  };
}

function createTimeFact(match: RegExpExecArray): Fact {
  const [text, hourText, minute = '00', dayPeriod] = match;
  const periodOffset = dayPeriod?.toLowerCase() === 'p' ? 12 : 0;
  const hour = dayPeriod ? (Number(hourText) % 12) + periodOffset : Number(hourText);
  return { ...getMatchRange(match), kind: 'time', text, key: `${hour}:${minute}`, impliedKeys: [] };
}

export function findDateFacts(text: string): Fact[] {
  return DATE_FORMATS.flatMap(({ fields, pattern }) =>
    Array.from(text.matchAll(pattern), match => createDateFact(match, fields)),
  );
}

export function findTimeFacts(text: string): Fact[] {
  return TIME_PATTERNS.flatMap(pattern => Array.from(text.matchAll(pattern), createTimeFact));
}
