import { exceedsRequestLimit, type AssistantAction, type AssistantRequest } from '../api/assistant';
import { CatalogueError } from '../errors';
import type { Language } from '../model/firm';
import type { TextRange } from '../reports/textAlignment';
import { buildPromptContext, type CaseMaterial } from './buildPromptContext';
import type { PlaceholderValues } from './redaction/placeholders';

export interface AssistantInput extends CaseMaterial {
  action: AssistantAction;
  body: string;
  /** The editor's selection, which only `rephrase` uses. */
  selection?: TextRange;
}

/** A request, with what the phone keeps in order to review and apply its suggestion. */
export interface PreparedRequest {
  action: AssistantAction;
  /** The body of `POST /ai/:action`, and the only part that is sent. */
  request: AssistantRequest;
  placeholderValues: PlaceholderValues;
  language: Language;
  bodyAtRequest: string;
  /** The range of `bodyAtRequest` to rewrite; `null` for the whole body. */
  selection: TextRange | null;
}

/** Excludes the white space at the ends of `range`, which the model would not return. */
function trimRange(text: string, range: TextRange = { start: 0, end: 0 }): TextRange {
  const rangeText = text.slice(range.start, range.end);
  const start = range.start + rangeText.length - rangeText.trimStart().length;
  return { start, end: start + rangeText.trim().length };
}

/** @throws CatalogueError `assistant_text_required` or `assistant_request_too_large`. */
export function prepareAssistantRequest(input: AssistantInput): PreparedRequest {
  const { action, body, caseRow, firm } = input;
  const selection = action === 'rephrase' ? trimRange(body, input.selection) : null;
  if (action !== 'draft' && body.slice(selection?.start, selection?.end).trim() === '') {
    throw new CatalogueError('assistant_text_required');
  }
  const { promptContext, placeholderValues } = buildPromptContext(input, body, selection);
  const request = { caseId: caseRow.id, ...promptContext };
  if (exceedsRequestLimit(request)) {
    throw new CatalogueError('assistant_request_too_large');
  }
  return {
    action,
    request,
    placeholderValues,
    language: firm.language,
    bodyAtRequest: body,
    selection,
  };
}
