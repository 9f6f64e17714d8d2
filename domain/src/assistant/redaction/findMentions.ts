import type { TextRange } from '../../reports/textAlignment';
import { findDateFacts } from '../facts/dateFacts';
import { isMeasurement } from './contactPatterns';
import { followsPersonMarker, isBareSubject, isUsedAsName } from './nameContext';
import type { Term, TermIndex } from './termIndex';
import { tokenizeText, type Token } from './tokens';
import { PARTICLES } from './vocabulary';

type Mention = TextRange & Pick<Term, 'label'>;

/** What may separate the tokens of one name or address. */
const TERM_SEPARATOR = /^[\s,.'’‘ʼ`´&/()\u00ad\u200b\u2010-\u2015-]*$/;

/** In "the Acme van" or "près des Lilas", the particle belongs to the sentence. */
function startsWithPreposition(tokens: Token[], startIndex: number): boolean {
  return PARTICLES.has(tokens[startIndex]?.text ?? '') && tokens[startIndex + 1]?.separator === ' ';
}

function isMention(term: Term, tokens: Token[], index: number): boolean {
  return (
    !term.isAmbiguous ||
    isUsedAsName(tokens, index) ||
    (term.kind === 'name' && isBareSubject(tokens, index))
  );
}

function findLongestMention(tokens: Token[], startIndex: number, termIndex: TermIndex) {
  const start = tokens[startIndex]?.start ?? 0;
  let mention: Mention | undefined;
  let key = '';
  for (let index = startIndex; index < tokens.length; index++) {
    const token = tokens[index];
    if (!token || !termIndex.prefixKeys.has(key + token.key)) {
      break;
    }
    if (index > startIndex && !TERM_SEPARATOR.test(token.separator)) {
      break;
    }
    key += token.key;
    const term = termIndex.termsByKey.get(key);
    if (term && isMention(term, tokens, index)) {
      mention = { start, end: token.end, label: term.label };
    }
  }
  return mention;
}

/** Returns the ranges of `text` that mention an indexed name or address. They can overlap. */
export function findMentions(text: string, termIndex: TermIndex): Mention[] {
  const tokens = tokenizeText(text);
  const dates = findDateFacts(text);
  return tokens.flatMap((_, index) => {
    const mention = findLongestMention(tokens, index, termIndex);
    if (!mention || startsWithPreposition(tokens, index) || isMeasurement(text, mention)) {
      return [];
    }
    // "8 May 2027" is a date even if the client is Mrs May or lives in rue du 8 Mai.
    const isInDate = dates.some(date => date.start <= mention.start && mention.end <= date.end);
    return isInDate && !followsPersonMarker(tokens, index) ? [] : mention;
  });
}
