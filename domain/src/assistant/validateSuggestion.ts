import type { Language } from '../model/firm';
import type { Fact } from './facts/fact';
import { findFacts } from './facts/findFacts';

export interface ValidationInput {
  /** The suggestion with its placeholders restored. */
  suggestion: string;
  /** Everything that the request stated, unredacted. */
  sourceText: string;
  /** The body or selection that the suggestion would replace. */
  replacedText: string;
  language: Language;
}

export interface SuggestionValidation {
  /** Each occurrence of a fact that is not in the request. Ranges refer to `suggestion`. */
  unsupportedFacts: Fact[];
  /** Each distinct fact that the suggestion omits. Ranges refer to `replacedText`. */
  droppedFacts: Fact[];
}

function listMissingFacts(facts: Fact[], referenceFacts: Fact[]): Fact[] {
  const referenceKeys = new Set(referenceFacts.flatMap(fact => [fact.key, ...fact.impliedKeys]));
  return facts.filter(fact => !fact.isAmbiguous && !referenceKeys.has(fact.key));
}

export function validateSuggestion(input: ValidationInput): SuggestionValidation {
  const { suggestion, sourceText, replacedText, language } = input;
  const suggestedFacts = findFacts(suggestion, language);
  const droppedFacts = listMissingFacts(findFacts(replacedText, language), suggestedFacts);
  return {
    unsupportedFacts: listMissingFacts(suggestedFacts, findFacts(sourceText, language)),
    droppedFacts: [...new Map(droppedFacts.map(fact => [fact.key, fact])).values()],
  };
}
