import { findUnresolvedPlaceholders } from '@jurat/domain/reports/reportBody';
import type { TextRange } from '@jurat/domain/reports/textAlignment';

export interface SelectedText {
  body: string;
  selection: TextRange;
}

const HEADING_MARKER = /^#{1,2} /;
const NEXT_HEADING_MARKERS: Record<string, string> = { '': '# ', '# ': '## ' };

export function createCursor(offset: number): TextRange {
  return { start: offset, end: offset };
}

/** Turns the cursor's line into a heading, a heading into a subheading, and that into text. */
export function cycleHeading({ body, selection }: SelectedText): SelectedText {
  const lineStart = body.slice(0, selection.start).lastIndexOf('\n') + 1;
  const marker = HEADING_MARKER.exec(body.slice(lineStart))?.[0] ?? '';
  const nextMarker = NEXT_HEADING_MARKERS[marker] ?? '';
  const textStart = lineStart + marker.length;
  return {
    body: body.slice(0, lineStart) + nextMarker + body.slice(textStart),
    selection: createCursor(
      lineStart + nextMarker.length + Math.max(0, selection.start - textStart),
    ),
  };
}

/**
 * Splits `body` where an insertion goes. A selection is invisible once the keyboard has closed, so
 * it is replaced only if it is a placeholder.
 */
function splitAtSelection({ body, selection }: SelectedText) {
  const isPlaceholderSelected = findUnresolvedPlaceholders(body).some(
    ({ start, end }) => start === selection.start && end === selection.end,
  );
  return {
    prefix: body.slice(0, isPlaceholderSelected ? selection.start : selection.end),
    suffix: body.slice(selection.end),
  };
}

/** Inserts `phrase` into a sentence, with the spaces that it needs. */
export function insertPhrase(text: SelectedText, phrase: string): SelectedText {
  const { prefix, suffix } = splitAtSelection(text);
  const head = prefix + (/\S/.test(prefix.slice(-1)) ? ' ' : '') + phrase;
  const separator = /^[^\s.,;:!?)]/.test(suffix) ? ' ' : '';
  return { body: head + separator + suffix, selection: createCursor(head.length) };
}

/** Inserts `paragraphs` with one blank line between them and the text on each side. */
export function insertParagraphs(text: SelectedText, paragraphs: string): SelectedText {
  const { prefix, suffix } = splitAtSelection(text);
  const head = [prefix.trimEnd(), paragraphs].filter(Boolean).join('\n\n');
  const tail = suffix.replace(/^(\s*\n| +)/, '');
  return { body: tail ? `${head}\n\n${tail}` : head, selection: createCursor(head.length) };
}

/** Returns the first placeholder after the selection, wrapping round to the start of `body`. */
export function findNextPlaceholder({ body, selection }: SelectedText): TextRange | undefined {
  const ranges = findUnresolvedPlaceholders(body).map(({ start, end }) => ({ start, end }));
  return ranges.find(({ start }) => start >= selection.end) ?? ranges[0];
}
