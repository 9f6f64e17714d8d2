import { isCommonWord } from './commonWords';
import { IDEOGRAPH, joinKeys, tokenizeText, type Token } from './tokens';
import {
  ADDRESS_WORDS,
  COMPANY_WORDS,
  LEGAL_FORMS,
  PARTICLES,
  STREET_TYPES,
  TITLES,
} from './vocabulary';

/** A name or address to redact. */
export interface Entity {
  /** The placeholder without brackets. A later entity with the same label is a former value. */
  label: string;
  kind: 'name' | 'address';
  value: string;
}

/** A token sequence by which a text can mention an entity. */
export interface Term {
  /** `null` when several people share the term, as a family shares a surname. */
  label: string | null;
  /** `name` if the term belongs to any name, even if an address has it too. */
  kind: Entity['kind'];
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

const GENERIC_WORDS = {
  name: new Set([...PARTICLES, ...TITLES, ...LEGAL_FORMS, ...COMPANY_WORDS]),
  address: new Set([...PARTICLES, ...STREET_TYPES, ...ADDRESS_WORDS]),
};

function isParticle(token: Token): boolean {
  return PARTICLES.has(token.folded);
}

export function isDistinctive({ folded }: Token, kind: Entity['kind']): boolean {
  if (kind === 'name' && IDEOGRAPH.test(folded)) {
    return true;
  }
  const minLength = kind === 'name' ? 2 : 3;
  return folded.length >= minLength && !/\d/.test(folded) && !GENERIC_WORDS[kind].has(folded);
}

/** "Park Lane" and "First Avenue" identify a street although each of their words is generic. */
function isStreetName(tokens: Token[]): boolean {
  const words = tokens.filter(token => !isParticle(token) && !/\d/.test(token.folded));
  return words.length >= 2 && words.some(token => STREET_TYPES.has(token.folded));
}

export function isOrdinaryWord({ folded }: Token): boolean {
  const isGeneric = GENERIC_WORDS.name.has(folded) || GENERIC_WORDS.address.has(folded);
  const isInitial = folded.length === 1 && !IDEOGRAPH.test(folded);
  return isGeneric || isInitial || isCommonWord(folded);
}

function isAmbiguousTerm(tokens: Token[]): boolean {
  const words = tokens.filter(token => !isParticle(token));
  return words.length <= 1 && words.every(isOrdinaryWord);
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
  if (!surname || LEGAL_FORMS.has(surname.folded) || /^(?:\d+|.)$/.test(surname.folded)) {
    return [];
  }
  const givenNames = tokens.slice(0, -1).filter(token => !TITLES.has(token.folded));
  // `folded` stays singular, so that the plural of a common word is ambiguous too.
  const plural = { ...surname, key: `${surname.folded}s` };
  return [[surname, ...givenNames], [surname], [plural]];
}

/** Returns "Mc Allister" for "McAllister". */
function listSplitNames(tokens: Token[]): Token[][] {
  return tokens
    .map(token => tokenizeText(token.text.replace(/([a-z])([A-Z])/, '$1 $2')))
    .filter(run => run.length > 1);
}

/** A five-digit postcode is split as in "75 011", which also matches "75011". */
function listPostcodes(address: string): Token[][] {
  const postcodes = address.match(POSTCODE) ?? [];
  return postcodes.map(postcode => tokenizeText(postcode.replace(/^\d\d/, '$& ')));
}

/** Returns the name without its legal form, and also without words such as "Holdings". */
function listShortNames(tokens: Token[]): Token[][] {
  const name = tokens.filter(({ folded }) => !LEGAL_FORMS.has(folded));
  const shortName = name.filter(({ folded }) => !COMPANY_WORDS.has(folded));
  return [name, shortName].filter(run => run.length > 1 && !run.every(isParticle));
}

function listPartialTerms({ kind, value }: Entity): Token[][] {
  const tokens = tokenizeText(value);
  const runs = listSubsequences(tokens);
  const distinctiveRuns = runs.filter(run => run.some(token => isDistinctive(token, kind)));
  return kind === 'name'
    ? [
        ...distinctiveRuns,
        ...listShortNames(tokens),
        ...listSurnameVariants(tokens),
        ...listSplitNames(tokens),
      ]
    : [...distinctiveRuns, ...runs.filter(isStreetName), ...listPostcodes(value)];
}

/** Indexes `entities`. A complete name or address wins over a part of another, then the earlier. */
export function buildTermIndex(entities: Entity[]): TermIndex {
  const termsByKey = new Map<string, Term>();
  const prefixKeys = new Set<string>();

  function addTerm(tokens: Token[], label: string, kind: Entity['kind']): Term {
    const key = joinKeys(tokens);
    const term = termsByKey.get(key) ?? { label, kind, isAmbiguous: isAmbiguousTerm(tokens) };
    if (kind === 'name') {
      term.kind = kind;
    }
    termsByKey.set(key, term);
    tokens.forEach((_, index) => prefixKeys.add(joinKeys(tokens.slice(0, index + 1))));
    return term;
  }

  const completeTerms = entities.map(({ value, label, kind }) =>
    addTerm(tokenizeText(value), label, kind),
  );
  entities.forEach((entity, index) => {
    // An entity that repeats an earlier one, such as a client who is also a party, takes its label.
    const label = completeTerms[index]?.label ?? entity.label;
    for (const tokens of listPartialTerms(entity)) {
      const term = addTerm(tokens, label, entity.kind);
      if (entity.kind === 'name' && term.label !== label && !completeTerms.includes(term)) {
        term.label = null;
      }
    }
  });
  return { termsByKey, prefixKeys };
}
