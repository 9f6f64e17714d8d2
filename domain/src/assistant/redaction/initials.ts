import { COMMON_ACRONYMS, isCommonWord } from './commonWords';
import type { Mention } from './findMentions';
import { followsTitle } from './nameContext';
import type { Token } from './tokens';
import { LEGAL_FORMS, PARTICLES, TITLES } from './vocabulary';

const MAX_INITIAL_COUNT = 5;
/** "J.-P. D", "JPD" or "j.p.d": lower-case letters need full stops and no spaces. */
const INITIALS = /^(?:(?:\p{Lu}\p{M}?\.?[-\u2010\u2011'’ \u00a0]?)+|\p{Ll}(?:\.-?\p{Ll})+)$/u;
/** A full stop that does not also end the sentence. */
const ABBREVIATION_STOP = /^\.(?: ?[,;:)'’]| \p{Ll})/u;

interface InitialsMatch {
  /** Folded, and without punctuation. */
  letters: string;
  end: number;
  next: Token | undefined;
}

function joinFirstLetters(words: Token[]): string {
  return words.map(word => word.folded[0]).join('');
}

/** Returns "jpd", "djp", "pdj", "jd", "jp", "pd", "j", "p" and "d" for Jean-Pierre Dupont. */
function listInitials(name: Token[]): string[] {
  const words = name.filter(({ folded }) => !TITLES.has(folded) && !LEGAL_FORMS.has(folded));
  const letters = joinFirstLetters(words.filter(({ folded }) => !PARTICLES.has(folded)));
  const [first, last] = [letters.slice(0, 1), letters.slice(-1)];
  const [withoutFirst, withoutLast] = [letters.slice(1), letters.slice(0, -1)];
  // The surname may be recorded first or last.
  return [
    joinFirstLetters(words),
    letters,
    last + withoutLast,
    withoutFirst + first,
    first + last,
    withoutLast,
    withoutFirst,
    ...letters,
  ];
}

export function buildInitialsSet(names: Token[][]): Set<string> {
  return new Set(names.flatMap(listInitials).filter(Boolean));
}

function isWordOrAcronym(letters: string): boolean {
  return (
    isCommonWord(letters) ||
    [COMMON_ACRONYMS, LEGAL_FORMS, PARTICLES, TITLES].some(words => words.has(letters))
  );
}

/** Whether the token at `index` reads as a word of upper-case text: "IT IS DAMP", not "JPD ABSENT". */
function isUpperCaseWord(tokens: Token[], index: number): boolean {
  const isUpperCase = (token?: Token) => /^\p{Lu}{2,}$/u.test(token?.text ?? '');
  return (
    isUpperCase(tokens[index]) &&
    /[aeiouy]/.test(tokens[index]?.folded ?? '') &&
    (isUpperCase(tokens[index - 1]) || isUpperCase(tokens[index + 1]))
  );
}

/** Whether `neighbour` belongs to the same abbreviation or code, as in "R.A.S." and "JD-4471". */
function isSameCode(neighbour: Token | undefined, separator = ''): boolean {
  return /^(?:.|\d+)$/.test(neighbour?.folded ?? '') && /^\.?-?$/.test(separator);
}

/** Whether `token` follows an elided word, as in "D'après". */
function followsElision(token: Token | undefined): boolean {
  return /^['’]$/.test(token?.separator ?? '') && token?.folded !== 's';
}

/** Returns the longest run from `startIndex` that is written as initials and is in `knownInitials`. */
function matchInitials(
  text: string,
  tokens: Token[],
  startIndex: number,
  knownInitials: Set<string>,
) {
  const first = tokens[startIndex];
  if (
    !first ||
    !knownInitials.has(first.folded) ||
    isSameCode(tokens[startIndex - 1], first.separator)
  ) {
    return undefined;
  }
  const run = tokens.slice(startIndex, startIndex + MAX_INITIAL_COUNT);
  let match: InitialsMatch | undefined;
  let letters = '';
  for (const [offset, token] of run.entries()) {
    letters += token.folded;
    const next = tokens[startIndex + offset + 1];
    if (
      knownInitials.has(letters) &&
      INITIALS.test(text.slice(first.start, token.end)) &&
      !isSameCode(next, next?.separator) &&
      !followsElision(next)
    ) {
      match = { letters, end: token.end, next };
    }
  }
  return match;
}

/** Whether `letters` can be the given names of `surname`: not in "M. Petit" or "A Paris". */
function canPrecedeSurname(letters: string, surname: Token): boolean {
  const separatorPattern = isWordOrAcronym(letters) ? /^\.\s?$/ : /^\.?\s?$/;
  return !TITLES.has(letters) && separatorPattern.test(surname.separator);
}

/**
 * Returns the ranges of `text` that hold `knownInitials`. They take no label, because other people
 * share them, unless they lead into one of `mentions`, as in "J. Okafor".
 */
export function findInitials(
  text: string,
  tokens: Token[],
  knownInitials: Set<string>,
  mentions: Mention[],
): Mention[] {
  const mentionsByStart = new Map(mentions.map(mention => [mention.start, mention]));
  return tokens.flatMap(({ start }, index) => {
    const match = matchInitials(text, tokens, index, knownInitials);
    if (!match) {
      return [];
    }
    const { letters, end, next } = match;
    const surname = next && mentionsByStart.get(next.start);
    if (
      surname &&
      knownInitials.has(letters + next.folded[0]) &&
      canPrecedeSurname(letters, next)
    ) {
      return { ...surname, start };
    }
    const isAmbiguous =
      letters.length === 1 || isWordOrAcronym(letters) || isUpperCaseWord(tokens, index);
    if (isAmbiguous && !followsTitle(tokens, index)) {
      return [];
    }
    return {
      start,
      end: ABBREVIATION_STOP.test(text.slice(end, end + 3)) ? end + 1 : end,
      label: null,
    };
  });
}
