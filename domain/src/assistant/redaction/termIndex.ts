import { isCommonWord } from './commonWords';
import { joinKeys, tokenizeText, type Token } from './tokens';
import { ADDRESS_WORDS, COMPANY_WORDS, PARTICLES, TITLES } from './vocabulary';

/** A name or address to redact. `label` is its placeholder without brackets. */
export interface Entity {
  label: string;
  kind: 'name' | 'address';
  value: string;
}

/** A token sequence by which a text can mention an entity. */
export interface Term {
  /** `null` when several people share the term, as a family shares a surname. */
  label: string | null;
  /** Whether the term is also a common word, so that only its context shows it to be a name. */
  isAmbiguous: boolean;
}

export interface TermIndex {
  termsByKey: Map<string, Term>;
  /** The keys of the leading tokens of every term. */
  prefixKeys: Set<string>;
}

/** A longer mention is matched as several adjacent terms. */
const MAX_PARTIAL_TERM_TOKENS = 6;

/** British, Canadian and five-digit postcodes. */
const POSTCODE = /\b(?:[a-z]{1,2}\d[a-z\d]?\s*\d[a-z]{2}|[a-z]\d[a-z]\s*\d[a-z]\d|\d\d ?\d{3})\b/gi;

function isParticle(token: Token): boolean {
  return PARTICLES.has(token.folded);
}

function isDistinctive({ folded }: Token, kind: Entity['kind']): boolean {
  if (/\d/.test(folded) || PARTICLES.has(folded)) {
    return false;
  }
  return kind === 'name'
    ? folded.length >= 2 && !TITLES.has(folded) && !COMPANY_WORDS.has(folded)
    : folded.length >= 3 && !ADDRESS_WORDS.has(folded);
}

function isAmbiguousTerm(tokens: Token[]): boolean {
  const words = tokens.filter(token => !isParticle(token)).map(token => token.folded);
  const isOrdinary = (word: string) =>
    word.length === 1 || isCommonWord(word) || ADDRESS_WORDS.has(word) || TITLES.has(word);
  return words.length <= 1 && words.every(isOrdinary);
}

/** Returns the runs of consecutive `tokens` that do not end with a particle. */
function listSubsequences(tokens: Token[]): Token[][] {
  return tokens.flatMap((_, startIndex) => {
    const longestRun = tokens.slice(startIndex, startIndex + MAX_PARTIAL_TERM_TOKENS);
    return longestRun.flatMap((last, index) =>
      isParticle(last) ? [] : [longestRun.slice(0, index + 1)],
    );
  });
}

/** Returns the name with its surname first, the surname alone and its plural ("the Okafors"). */
function listSurnameVariants(tokens: Token[]): Token[][] {
  const surname = tokens.at(-1);
  if (!surname || COMPANY_WORDS.has(surname.folded) || /^(?:\d+|.)$/.test(surname.folded)) {
    return [];
  }
  const givenNames = tokens.slice(0, -1).filter(token => !TITLES.has(token.folded));
  const plurals = isAmbiguousTerm([surname]) ? [] : [tokenizeText(`${surname.text}s`)];
  return [[surname, ...givenNames], [surname], ...plurals];
}

/** A five-digit postcode is split as in "75 011", which also matches "75011". */
function listPostcodes(address: string): Token[][] {
  const postcodes = address.match(POSTCODE) ?? [];
  return postcodes.map(postcode => tokenizeText(postcode.replace(/^\d\d/, '$& ')));
}

function listPartialTerms({ kind, value }: Entity): Token[][] {
  const tokens = tokenizeText(value);
  return [
    ...listSubsequences(tokens).filter(run => run.some(token => isDistinctive(token, kind))),
    ...(kind === 'name' ? listSurnameVariants(tokens) : listPostcodes(value)),
  ];
}

/** Indexes `entities`. A complete name or address wins over a part of another, then the earlier. */
export function buildTermIndex(entities: Entity[]): TermIndex {
  const termsByKey = new Map<string, Term>();
  const prefixKeys = new Set<string>();

  function addTerm(tokens: Token[], label: string): Term {
    const key = joinKeys(tokens);
    const term = termsByKey.get(key) ?? { label, isAmbiguous: isAmbiguousTerm(tokens) };
    termsByKey.set(key, term);
    tokens.forEach((_, index) => prefixKeys.add(joinKeys(tokens.slice(0, index + 1))));
    return term;
  }

  const completeTerms = entities.map(({ value, label }) => addTerm(tokenizeText(value), label));
  entities.forEach((entity, index) => {
    // An entity that repeats an earlier one, such as a client who is also a party, takes its label.
    const label = completeTerms[index]?.label ?? entity.label;
    for (const tokens of listPartialTerms(entity)) {
      const term = addTerm(tokens, label);
      if (entity.kind === 'name' && term.label !== label && !completeTerms.includes(term)) {
        term.label = null;
      }
    }
  });
  return { termsByKey, prefixKeys };
}
