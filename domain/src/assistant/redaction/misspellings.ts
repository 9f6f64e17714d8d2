import getEditDistance from 'damerau-levenshtein';
import { NEAR_NAME_WORDS } from './commonWords';
import { followsTitle, hasUnexpectedCapital, isUsedAsName } from './nameContext';
import { isDistinctive, isOrdinaryWord } from './termIndex';
import type { Token } from './tokens';

// The shorter a name, the more ordinary words are an edit away, and the more context a match needs.
const MIN_NAME_LENGTH = 4;
const MIN_LENGTH_FOR_WEAK_CONTEXT = 5;
const MIN_LENGTH_FOR_NO_CONTEXT = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

/** One word of a recorded name. */
interface NameWord {
  token: Token;
  /** The keys of the name's other distinctive words. */
  otherKeys: string[];
}

function listNameWords(name: Token[]): NameWord[] {
  const words = name.filter(token => isDistinctive(token, 'name'));
  return words
    .filter(token => token.folded.length >= MIN_NAME_LENGTH)
    .map(token => ({
      token,
      otherKeys: words.filter(word => word !== token).map(word => word.key),
    }));
}

/** An edit inserts, deletes or replaces a letter, or swaps two adjacent ones. */
function isSimilar(word: string, name: string): boolean {
  const maxEditCount = name.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  return (
    Math.abs(word.length - name.length) <= maxEditCount &&
    (word[0] === name[0] || word.endsWith(name.slice(2))) &&
    getEditDistance(word, name).steps <= maxEditCount
  );
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** A swap or an edit inside a name seldom makes a word. At an end it does: Parker, parked, marker. */
function isInnerEditOrSwap(word: string, name: string): boolean {
  const hasSameEnds = word[0] === name[0] && word.at(-1) === name.at(-1);
  return (
    (hasSameEnds || sortLetters(word) === sortLetters(name)) &&
    getEditDistance(word, name).steps === 1
  );
}

function isKnownWord(token: Token): boolean {
  return [token.folded, token.folded.replace(/s$/, '')].some(
    folded => NEAR_NAME_WORDS.has(folded) || isOrdinaryWord({ ...token, folded }),
  );
}

/** Decides whether `word`, which is at `index` and similar to `name`, is meant as a name. */
function isMisspelling(word: Token, index: number, tokens: Token[], name: NameWord): boolean {
  if (followsTitle(tokens, index)) {
    return true;
  }
  const isCapitalised = hasUnexpectedCapital(tokens, index);
  const isInFullName = name.otherKeys.some(
    key => key === tokens[index - 1]?.key || key === tokens[index + 1]?.key,
  );
  if (isKnownWord(word)) {
    return isCapitalised && isInFullName;
  }
  if (isCapitalised || isInFullName) {
    return true;
  }
  const length = Math.min(word.folded.length, name.token.folded.length);
  return (
    (length >= MIN_LENGTH_FOR_WEAK_CONTEXT && isUsedAsName(tokens, index)) ||
    (length >= MIN_LENGTH_FOR_NO_CONTEXT && isInnerEditOrSwap(word.folded, name.token.folded))
  );
}

/** Returns a function that sets `correctedKey` on each token that misspells a word of `names`. */
export function createSpellingCorrector(names: Token[][]): (tokens: Token[]) => Token[] {
  const nameWords = names.flatMap(listNameWords);
  // A word that is itself recorded is no misspelling.
  const similarNamesByWord = new Map<string, NameWord[]>(
    names.flat().map(({ folded }) => [folded, []]),
  );

  function listSimilarNames(word: string): NameWord[] {
    let similarNames = similarNamesByWord.get(word);
    if (!similarNames) {
      similarNames = nameWords.filter(name => isSimilar(word, name.token.folded));
      similarNamesByWord.set(word, similarNames);
    }
    return similarNames;
  }

  function correctToken(token: Token, index: number, tokens: Token[]): Token {
    const match = listSimilarNames(token.folded).find(name =>
      isMisspelling(token, index, tokens, name),
    );
    return match ? { ...token, correctedKey: match.token.key } : token;
  }

  return tokens => tokens.map(correctToken);
}
