import { foldText } from '@jurat/domain/text/foldText';

const DIGIT_SEPARATORS = /(\d)[\s.()-]+(?=\d)/g;
const WORD_SEPARATORS = /[\s.,;:!?()"«»“”-]+/;

/** 10 to 12 digits after "+" or "00", or 9 to 10 after "0", with any spacing. */
const PHONE_NUMBER = /(?:^|[\s(])(?:(?:\+|00)(?:[\s.()-]*\d){10,12}|0(?:[\s.()-]*\d){9,10})\b/g;

/** The digits that the national and international forms of a phone number have in common. */
const PHONE_SUFFIX_LENGTH = 9;

const NON_ASCII_RUN = /[\u0080-\uffff]+/g;

/** A first sync folds every note, and Latin text repeats a few short runs of accented letters. */
const MAX_CACHED_RUN_LENGTH = 2;
const foldedRuns = new Map<string, string>();

/** Takes a whole run, because normalisation reorders adjacent combining marks. */
function foldNonAsciiRun(run: string): string {
  let folded = foldedRuns.get(run);
  if (folded === undefined) {
    folded = foldText(run).replace(/[‘’]/g, "'").replace(/[‐–—]/g, '-').replace(/ς/g, 'σ');
    if (run.length <= MAX_CACHED_RUN_LENGTH) {
      foldedRuns.set(run, folded);
    }
  }
  return folded;
}

function normaliseField(text: string): string {
  return text.replace(NON_ASCII_RUN, foldNonAsciiRun).toLowerCase().replace(DIGIT_SEPARATORS, '$1');
}

/**
 * Removes letter case, accents and the spacing inside numbers, for a `search_text` column. The
 * phone's SQLite has neither FTS5 nor Unicode case folding.
 */
export function normaliseSearchText(...fields: (string | null)[]): string {
  return fields.map(field => normaliseField(field ?? '')).join(' ');
}

/** Returns the substrings that a case's `search_text` columns must hold to match `query`. */
export function parseSearchTerms(query: string): string[] {
  const words = query
    .replace(PHONE_NUMBER, match => ` ${match.replace(/\D/g, '').slice(-PHONE_SUFFIX_LENGTH)}`)
    .split(/\s+/)
    .flatMap(word => normaliseField(word).split(WORD_SEPARATORS));
  // The longest term is usually the rarest, so testing it first rejects most cases at once.
  return [...new Set(words)].filter(Boolean).sort((left, right) => right.length - left.length);
}
