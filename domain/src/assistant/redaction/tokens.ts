import type { TextRange } from '../../reports/textAlignment';
import { foldText } from '../../text/foldText';
import { ABBREVIATIONS } from './vocabulary';

export interface Token extends TextRange {
  text: string;
  folded: string;
  /** `folded`, abbreviated where addresses abbreviate it. */
  key: string;
  /** The key of the recorded name that this token misspells, if any. */
  correctedKey?: string;
  /** The text between the previous token and this one. */
  separator: string;
}

export const IDEOGRAPH = /[\u3400-\u9fff]/;

/**
 * Letters and digits are separate tokens, so that "12bis" equals "12 bis". Chinese has no spaces,
 * so each ideograph is a token.
 */
const TOKEN = /[\u3400-\u9fff]|(?:(?![ʼ\u3400-\u9fff])[\p{L}\p{M}])+|\d+/gu;

export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  for (const match of text.matchAll(TOKEN)) {
    const folded = foldText(match[0]);
    tokens.push({
      start: match.index,
      end: match.index + match[0].length,
      text: match[0],
      folded,
      key: ABBREVIATIONS.get(folded) ?? folded,
      separator: text.slice(tokens.at(-1)?.end ?? 0, match.index),
    });
  }
  return tokens;
}

/** Keys are joined with no separator, so that "OBrien" equals "O'Brien". */
export function joinKeys(tokens: Token[]): string {
  return tokens.map(token => token.key).join('');
}
