import {
  alignParagraphs,
  alignWords,
  isChanged,
  type Hunk,
  type TextRange,
} from '../reports/textAlignment';
import { applyEdits, type TextEdit } from './textEdits';

interface ApplySuggestionInput {
  bodyAtRequest: string;
  /** The range of `bodyAtRequest` that `suggestion` replaces; `null` for the whole body. */
  selection: TextRange | null;
  suggestion: string;
  currentBody: string;
}

interface AppliedSuggestion {
  body: string;
  /**
   * - `replaced`: the body had not changed since the request.
   * - `merged`: it had changed elsewhere, and both changes apply.
   * - `inserted`: the same passage had changed, so the suggestion follows the typed text.
   */
  outcome: 'replaced' | 'merged' | 'inserted';
}

function listEdits(hunks: Hunk[]): TextEdit[] {
  const edits: TextEdit[] = [];
  let start = 0;
  for (const hunk of hunks) {
    const end = start + hunk.oldText.length;
    if (isChanged(hunk)) {
      edits.push({ start, end, text: hunk.newText });
    }
    start = end;
  }
  return edits;
}

/** Two insertions at one offset also conflict, because their order is undefined. */
function areConflicting(first: TextEdit, second: TextEdit): boolean {
  const isSameRange = first.start === second.start && first.end === second.end;
  return isSameRange || (first.start < second.end && second.start < first.end);
}

/** Maps `offset` to the edited text. An offset inside an edit maps to the end of that edit. */
function mapOffset(offset: number, edits: TextEdit[]): number {
  const earlierEdits = edits.filter(edit => edit.start < offset);
  return earlierEdits.reduce(
    (mappedOffset, edit) => mappedOffset + edit.text.length - (edit.end - edit.start),
    Math.max(offset, earlierEdits.at(-1)?.end ?? 0),
  );
}

/** Inserts `paragraph` after the line of `body` that contains `offset`. */
function insertParagraph(body: string, offset: number, paragraph: string): string {
  const lineBreakIndex = body.indexOf('\n', offset);
  const lineEnd = lineBreakIndex === -1 ? body.length : lineBreakIndex;
  const separator = lineEnd === 0 ? '' : '\n\n';
  return body.slice(0, lineEnd) + separator + paragraph + body.slice(lineEnd);
}

/** A three-way merge that never removes text typed between the request and its acceptance. */
export function applySuggestion(input: ApplySuggestionInput): AppliedSuggestion {
  const { bodyAtRequest, selection, suggestion, currentBody } = input;
  const suggestedEdits = selection
    ? [{ ...selection, text: suggestion }]
    : listEdits(alignParagraphs(bodyAtRequest, suggestion));
  // A rewrite of the whole body can move paragraphs, so there a paragraph is the unit of conflict.
  const alignTexts = selection ? alignWords : alignParagraphs;
  const typedEdits = listEdits(alignTexts(bodyAtRequest, currentBody));

  if (typedEdits.some(typed => suggestedEdits.some(edit => areConflicting(typed, edit)))) {
    const offset = selection ? mapOffset(selection.end, typedEdits) : currentBody.length;
    return { body: insertParagraph(currentBody, offset, suggestion), outcome: 'inserted' };
  }
  return {
    body: applyEdits(bodyAtRequest, [...suggestedEdits, ...typedEdits]),
    outcome: typedEdits.length === 0 ? 'replaced' : 'merged',
  };
}
