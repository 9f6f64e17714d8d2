import type { SearchMatch } from '../../database/caseSearch';
import { normaliseSearchText } from '../../database/searchText';

/** A word, or a number together with the spaces inside it. */
const TOKEN = /(?:\d[\s.()-]+(?=\d)|\S)+/g;
const LEADING_TOKEN_COUNT = 4;
const MAX_TOKEN_COUNT = 30;

export interface ExcerptToken {
  text: string;
  isMatch: boolean;
}

/** Returns the words around `match.term`, marking those that hold any of `searchTerms`. */
export function buildSearchExcerpt(match: SearchMatch, searchTerms: string[]): ExcerptToken[] {
  const tokens: string[] = match.text.match(TOKEN) ?? [];
  const matchIndex = tokens.findIndex(token => normaliseSearchText(token).includes(match.term));
  const startIndex = Math.max(0, matchIndex - LEADING_TOKEN_COUNT);
  const endIndex = startIndex + MAX_TOKEN_COUNT;
  return [
    ...(startIndex > 0 ? ['…'] : []),
    ...tokens.slice(startIndex, endIndex),
    ...(endIndex < tokens.length ? ['…'] : []),
  ].map(text => ({
    text,
    isMatch: searchTerms.some(term => normaliseSearchText(text).includes(term)),
  }));
}
