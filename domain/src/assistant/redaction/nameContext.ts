import { DESCRIPTIVE_WORDS, isCommonNounOrAdjective } from './commonWords';
import type { Token } from './tokens';
import {
  AUXILIARY_WORDS,
  CLAUSE_OPENERS,
  PHRASES_BEFORE_PERSON,
  TITLES,
  WORDS_AFTER_PERSON,
  WORDS_BEFORE_PERSON,
} from './vocabulary';

const SENTENCE_END = /[.!?\n]/;
const CLAUSE_END = /[.!?,;\n]/;
const MAX_LOOKAHEAD_TOKENS = 3;

export function followsPersonMarker(tokens: Token[], index: number): boolean {
  const previous = tokens[index - 1];
  const separator = tokens[index]?.separator ?? '';
  if (!previous) {
    return false;
  }
  // In "a 3 m wall", "m" is a unit and not "Monsieur".
  const isUnit = /^mm?$/.test(previous.text) && /\d/.test(tokens[index - 2]?.text ?? '');
  const isTitle = TITLES.has(previous.folded) && !isUnit;
  const introducesPerson =
    WORDS_BEFORE_PERSON.has(previous.folded) ||
    PHRASES_BEFORE_PERSON.has(`${tokens[index - 2]?.folded} ${previous.folded}`);
  return isTitle || (introducesPerson && !SENTENCE_END.test(separator));
}

/** Stricter than `followsPersonMarker`: a lower-case "m" or "me" is a unit or a pronoun. */
export function followsTitle(tokens: Token[], index: number): boolean {
  const previous = tokens[index - 1];
  return (
    previous !== undefined &&
    TITLES.has(previous.folded) &&
    !/^m[me]?$/.test(previous.text) &&
    /^\.?\s?$/.test(tokens[index]?.separator ?? '')
  );
}

/** Returns the next word of the sentence that is not an auxiliary, or '' if there is none. */
function getNextWord(tokens: Token[], index: number): string {
  const next = tokens
    .slice(index + 1, index + 1 + MAX_LOOKAHEAD_TOKENS)
    .find(token => SENTENCE_END.test(token.separator) || !AUXILIARY_WORDS.has(token.folded));
  return next && !SENTENCE_END.test(next.separator) ? next.folded : '';
}

/** Whether any word at `index` would have a capital: at a sentence's start or in upper-case text. */
function isCapitalExpected(tokens: Token[], index: number): boolean {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  if (!previous || !token || SENTENCE_END.test(token.separator)) {
    return true;
  }
  const bothWords = previous.text + token.text;
  return bothWords === bothWords.toUpperCase();
}

/** Whether the word at `index` has a capital that its position does not explain. */
export function hasUnexpectedCapital(tokens: Token[], index: number): boolean {
  const word = tokens[index]?.text ?? '';
  return word !== word.toLowerCase() && !isCapitalExpected(tokens, index);
}

/** "left" is excluded, because "Wall left at 10" is as likely as "Wall left of the door". */
function isDescription(foldedWord: string): boolean {
  return DESCRIPTIVE_WORDS.has(foldedWord) && foldedWord !== 'left';
}

/**
 * Whether the common word at `index` starts a clause with no article and no description, as a
 * lower-case name does: "wall let me in", but not "wall is damp" or "wall 2 m high".
 */
export function isBareSubject(tokens: Token[], index: number): boolean {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  if (!token || !isCommonNounOrAdjective(token.folded)) {
    return false;
  }
  const startsClause =
    !previous || CLAUSE_END.test(token.separator) || CLAUSE_OPENERS.has(previous.folded);
  const nextWord = getNextWord(tokens, index);
  return startsClause && /^\D/.test(nextWord) && !isDescription(nextWord);
}

/**
 * Decides whether the common word at `index` is used as a name: "Mr Wall" and "wall said" are,
 * "the wall" and "Wall is damp" are not. A capitalised word with no other evidence is a name.
 */
export function isUsedAsName(tokens: Token[], index: number): boolean {
  const word = tokens[index]?.text ?? '';
  const nextWord = getNextWord(tokens, index);
  if (followsPersonMarker(tokens, index) || WORDS_AFTER_PERSON.has(nextWord)) {
    return true;
  }
  if (word === word.toLowerCase()) {
    return false;
  }
  return !(isCapitalExpected(tokens, index) && isDescription(nextWord));
}
