import type { TextRange } from '../reports/textAlignment';

/** Replaces a range with `text`. */
export interface TextEdit extends TextRange {
  text: string;
}

export function getMatchRange(match: RegExpExecArray): TextRange {
  return { start: match.index, end: match.index + match[0].length };
}

/** Applies `edits`, whose ranges refer to `text` and do not overlap. */
export function applyEdits(text: string, edits: TextEdit[]): string {
  const sortedEdits = [...edits].sort(
    (first, second) => first.start - second.start || first.end - second.end,
  );
  let result = '';
  let offset = 0;
  for (const edit of sortedEdits) {
    result += text.slice(offset, edit.start) + edit.text;
    offset = edit.end;
  }
  return result + text.slice(offset);
}
