import type { Language } from '../../model/firm';
import { findPhotoCitations } from '../../reports/photoCitations';
import type { TextRange } from '../../reports/textAlignment';
import { getMatchRange } from '../textEdits';
import { findDateFacts, findTimeFacts } from './dateFacts';
import type { Fact } from './fact';
import { findIdentifierFacts, findQuantityFacts } from './numberFacts';

/** The number of a list item or heading is layout, not a fact. */
const LIST_MARKER = /^[# ]*\d{1,2}[.)] /gm;

/** Overwrites `ranges` with a character that no pattern matches, keeping all offsets. */
function maskRanges(text: string, ranges: TextRange[]): string {
  const codeUnits = text.split('');
  ranges.forEach(range => codeUnits.fill('|', range.start, range.end));
  return codeUnits.join('');
}

/** In order of precedence: the digits of a date are not also a quantity. */
const FACT_FINDERS = [findDateFacts, findTimeFacts, findQuantityFacts, findIdentifierFacts];

/** Returns the dates, times and numbers of `text`, except the numbers of its photo citations. */
export function findFacts(text: string, language: Language): Fact[] {
  const listMarkers = Array.from(text.matchAll(LIST_MARKER), getMatchRange);
  let remainingText = maskRanges(text, [...listMarkers, ...findPhotoCitations(text)]);
  let facts: Fact[] = [];
  for (const findKind of FACT_FINDERS) {
    const foundFacts = findKind(remainingText, language);
    facts = facts.concat(foundFacts);
    remainingText = maskRanges(remainingText, foundFacts);
  }
  return facts;
}
