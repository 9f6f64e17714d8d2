import type { Language } from '../../model/firm';
import { getMatchRange } from '../textEdits';
import { WORD_END, WORD_START, type Fact } from './fact';
import { AMBIGUOUS_NUMBER_WORDS, UNIT_SPELLINGS, VALUES_BY_NUMBER_WORD } from './numberVocabulary';

const UNIT_PATTERNS = Object.entries(UNIT_SPELLINGS).map(([unit, spellings]) => ({
  unit,
  pattern: new RegExp(`^(?:${spellings})$`, 'i'),
}));

const SPACE = '[ \\u00a0\\u202f]';
const DIGITS = [
  `[1-9]\\d{0,2}(?:${SPACE}\\d{3})+(?:[.,]\\d+)?`, // 1 250,50
  '\\d+(?:[.,]\\d+)*', // 1,250.50
].join('|');
// Higher values come first, so that "dix-sept" matches before "dix".
const NUMBER_WORD = [...VALUES_BY_NUMBER_WORD.keys()].reverse().join('|');
// The lookahead excludes French elisions: "l'entrée" is not litres.
const UNIT = `(${Object.values(UNIT_SPELLINGS).join('|')})(?!['’][a-zà-ÿ])`;
const ORDINAL_SUFFIX = 'st|nd|rd|th|er|[èe]?re|[èe]me|e';
/** The position after the "x" of "40x60" or "40cmx60cm". */
const AFTER_DIMENSION = '(?<=(?:\\b|x)\\d+(?:[cm]?m)?x)';

/** Captures a minus sign, a currency before the number, the number, and a unit after it. */
const QUANTITY = new RegExp(
  `((?<=[ (])[-−](?=\\d))?(?:([€£$]|\\b(?:eur|gbp|usd|cad|chf))${SPACE}?|${WORD_START}|${AFTER_DIMENSION})` +
    `(${DIGITS}|${NUMBER_WORD})(?:(?:${SPACE}|-)?${UNIT}|${ORDINAL_SUFFIX})?(?:${WORD_END}|(?=x\\d))`,
  'gi',
);

/** The text between two numbers that share the second one's unit, as in "40 x 60 cm". */
const UNIT_SHARING_SEPARATOR = /^\s?(?:[x×–-]|by|to|and|sur|par|à|et)\s?$/i;

/** A lone comma before three digits groups thousands in English and is decimal in French. */
function findDecimalSeparator(digits: string, language: Language): string | undefined {
  const separators = digits.match(/[.,]/g) ?? [];
  const lastSeparator = separators.at(-1);
  const isRepeated = separators.length > 1 && separators[0] === lastSeparator;
  const isEnglishGrouping = language === 'en' && /^[1-9]\d{0,2},\d{3}$/.test(digits);
  return isRepeated || isEnglishGrouping ? undefined : lastSeparator;
}

/** Works on strings, because a meter or serial number can exceed the precision of a float. */
function normalizeDigits(digits: string, language: Language): string {
  const separator = findDecimalSeparator(digits, language);
  const separatorIndex = separator ? digits.lastIndexOf(separator) : digits.length;
  const integerPart = digits.slice(0, separatorIndex).replace(/\D/g, '').replace(/^0+\B/, '');
  const fractionPart = digits.slice(separatorIndex + 1).replace(/0+$/, '');
  return fractionPart ? `${integerPart}.${fractionPart}` : integerPart;
}

function getUnit(match: RegExpExecArray): string | undefined {
  const [, , currency, , unitSpelling = currency] = match;
  return unitSpelling && UNIT_PATTERNS.find(({ pattern }) => pattern.test(unitSpelling))?.unit;
}

function getSharedUnit(match: RegExpExecArray, nextMatch?: RegExpExecArray): string | undefined {
  if (!nextMatch) {
    return undefined;
  }
  const separator = match.input.slice(getMatchRange(match).end, nextMatch.index);
  return UNIT_SHARING_SEPARATOR.test(separator) ? getUnit(nextMatch) : undefined;
}

export function findQuantityFacts(text: string, language: Language): Fact[] {
  return Array.from(text.matchAll(QUANTITY)).map((match, index, matches) => {
    const [matchedText, minusSign, , numberText = ''] = match;
    const word = numberText.toLowerCase();
    const magnitude = VALUES_BY_NUMBER_WORD.get(word) ?? normalizeDigits(numberText, language);
    const value = minusSign ? `-${magnitude}` : magnitude;
    const unit = getUnit(match);
    const sharedUnit = getSharedUnit(match, matches[index + 1]);
    return {
      ...getMatchRange(match),
      kind: 'number',
      text: matchedText,
      key: unit ? `${value} ${unit}` : value,
      impliedKeys: !unit && sharedUnit ? [`${value} ${sharedUnit}`] : [value],
      isAmbiguous: !unit && AMBIGUOUS_NUMBER_WORDS[language].includes(word),
    };
  });
}

/** Finds words that mix letters and digits, such as serial and registration numbers. */
export function findIdentifierFacts(text: string): Fact[] {
  return Array.from(text.matchAll(/\b[a-z]*\d[a-z\d]*/gi), match => ({
    ...getMatchRange(match),
    kind: 'number',
    text: match[0],
    key: match[0].toLowerCase(),
    impliedKeys: [],
  }));
}
