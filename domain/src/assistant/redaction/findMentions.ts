import type { TextRange } from '../../reports/textAlignment';
import { findDateFacts } from '../facts/dateFacts';
import { isMeasurement } from './contactPatterns';
import { followsPersonMarker, isBareSubject, isUsedAsName } from './nameContext';
import type { Term, TermIndex } from './termIndex';
import type { Token } from './tokens';
import { PARTICLES } from './vocabulary';

export type Mention = TextRange & Pick<Term, 'label'>;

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
  let isMisspelled = false;
  for (let index = startIndex; index < tokens.length; index++) {
    const token = tokens[index];
    if (!token || (index > startIndex && !TERM_SEPARATOR.test(token.separator))) {
      break;
    }
    if (termIndex.prefixKeys.has(key + token.key)) {
      key += token.key;
    } else if (token.correctedKey && termIndex.prefixKeys.has(key + token.correctedKey)) {
      key += token.correctedKey;
      isMisspelled = true;
    } else {
      break;
    }
    const term = termIndex.termsByKey.get(key);
    if (term && isMention(term, tokens, index)) {
      // "Louise Martin" may be a typo for Louis Martin or another person, so she takes no label.
      mention = { start, end: token.end, label: isMisspelled ? null : term.label };
    }
  }
  return mention;
}

/** Returns the ranges of `text` that mention an indexed name or address. They can overlap. */
export function findMentions(text: string, tokens: Token[], termIndex: TermIndex): Mention[] {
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
