import type { AssistantRequest } from '../api/assistant';
import { diffWords, overlayRanges, type MarkedDiffSegment } from '../reports/textDiff';
import type { PreparedRequest } from './prepareAssistantRequest';
import { restorePlaceholders } from './redaction/placeholders';
import { validateSuggestion, type SuggestionValidation } from './validateSuggestion';

export interface SuggestionReview extends SuggestionValidation {
  /** The model's text with its placeholders restored. */
  suggestion: string;
  /** The diff from the replaced text to `suggestion`, with `unsupportedFacts` marked. */
  segments: MarkedDiffSegment[];
}

/** Returns every value of `request` from which a suggestion may take a fact. */
function listRequestValues(request: AssistantRequest): (string | number | undefined)[] {
  const { notes, captions, visits, inventoryItems } = request;
  const localTimes = [
    ...notes.map(note => note.recordedAt),
    ...visits.flatMap(visit => [visit.arrivedAt, visit.leftAt]),
  ];
  return [
    request.body,
    request.selection,
    request.inventoryTotal,
    ...localTimes.flatMap(localTime => [localTime?.date, localTime?.time]),
    ...notes.map(note => note.text),
    ...captions.flatMap(({ text, areaLabel, photoNumber }) => [
      text,
      areaLabel,
      `Photo ${photoNumber}`,
    ]),
    // A report numbers the attempts, so the position of a visit is also a fact.
    ...visits.flatMap((visit, index) => [index + 1, visit.recipientCapacity]),
    ...inventoryItems.flatMap(item => [
      item.description,
      item.quantity,
      item.serialNumber,
      item.unitValue,
      item.totalValue,
    ]),
  ];
}

/** Turns the `suggestion` of a response into what the officer reviews. */
export function reviewSuggestion(
  prepared: PreparedRequest,
  responseText: string,
): SuggestionReview {
  const { request, placeholderValues, language, bodyAtRequest, selection } = prepared;
  const suggestion = restorePlaceholders(responseText, placeholderValues);
  const replacedText = bodyAtRequest.slice(selection?.start, selection?.end);
  // The separator keeps a value that ends in "photo" from citing the number in the next one.
  const sourceText = restorePlaceholders(
    [...listRequestValues(request), ...Object.keys(placeholderValues)].join('\n|'),
    placeholderValues,
  );
  const validation = validateSuggestion({ suggestion, sourceText, replacedText, language });
  const segments = overlayRanges(diffWords(replacedText, suggestion), validation.unsupportedFacts);
  return { suggestion, segments, ...validation };
}
