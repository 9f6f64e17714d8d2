import type { Language } from '../model/firm';
import type { Fact } from './facts/fact';
import { findFacts } from './facts/findFacts';
import { findMissingPhotoFacts } from './facts/photoFacts';

interface ValidationInput {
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

interface ParsedText {
  text: string;
  facts: Fact[];
}

/** Returns the facts and cited photos that `reference` lacks, in text order. */
function listMissingFacts({ text, facts }: ParsedText, reference: ParsedText): Fact[] {
  const referenceKeys = new Set(reference.facts.flatMap(fact => [fact.key, ...fact.impliedKeys]));
  return [
    ...facts.filter(fact => !fact.isAmbiguous && !referenceKeys.has(fact.key)),
    ...findMissingPhotoFacts(text, reference.text),
  ].sort((first, second) => first.start - second.start);
}

export function validateSuggestion(input: ValidationInput): SuggestionValidation {
  const parseText = (text: string) => ({ text, facts: findFacts(text, input.language) });
  const suggestion = parseText(input.suggestion);
  const droppedFacts = listMissingFacts(parseText(input.replacedText), suggestion);
  return {
    unsupportedFacts: listMissingFacts(suggestion, parseText(input.sourceText)),
    droppedFacts: [...new Map(droppedFacts.map(fact => [fact.key, fact])).values()],
  };
}
