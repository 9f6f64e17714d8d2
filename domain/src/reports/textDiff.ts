import { parseReportBody } from './reportBody';
import {
  alignParagraphs,
  alignWords,
  isChanged,
  joinHunks,
  listWords,
  type Hunk,
  type TextRange,
} from './textAlignment';

export interface DiffSegment {
  kind: 'unchanged' | 'removed' | 'added';
  text: string;
}

export interface MarkedDiffSegment extends DiffSegment {
  isMarked: boolean;
}

/** Consecutive paragraphs that differ. One side is empty for a pure addition or removal. */
export interface DifferingPassage {
  /** The section that the passage is in; `null` before the first heading. */
  heading: string | null;
  oldText: string;
  newText: string;
}

/** An unchanged run of at most this many words between two longer changes is a coincidence. */
const MAX_COINCIDENTAL_WORDS = 3;

function getLength(hunk: Hunk): number {
  return Math.max(hunk.oldText.length, hunk.newText.length);
}

function isCoincidentalMatch(hunk: Hunk, previous?: Hunk, next?: Hunk): boolean {
  if (!previous || !next || hunk.oldText.includes('\n')) {
    return false;
  }
  const wordCount = listWords(hunk.oldText).length;
  const isShorterThanChanges = getLength(hunk) <= Math.min(getLength(previous), getLength(next));
  return wordCount <= 1 || (wordCount <= MAX_COINCIDENTAL_WORDS && isShorterThanChanges);
}

function mergeCoincidentalMatches(hunks: Hunk[]): Hunk[] {
  const mergedHunks: Hunk[] = [];
  hunks.forEach((hunk, index) => {
    const previous = mergedHunks.at(-1);
    const continuesChange =
      isChanged(hunk) || isCoincidentalMatch(hunk, previous, hunks[index + 1]);
    if (previous && isChanged(previous) && continuesChange) {
      mergedHunks[mergedHunks.length - 1] = joinHunks([previous, hunk]);
    } else {
      mergedHunks.push(hunk);
    }
  });
  return mergedHunks;
}

/** Compares by words. The segments that are not added spell `oldText`; not removed, `newText`. */
export function diffWords(oldText: string, newText: string): DiffSegment[] {
  return mergeCoincidentalMatches(alignWords(oldText, newText))
    .flatMap((hunk): DiffSegment[] =>
      isChanged(hunk)
        ? [
            { kind: 'removed', text: hunk.oldText },
            { kind: 'added', text: hunk.newText },
          ]
        : [{ kind: 'unchanged', text: hunk.oldText }],
    )
    .filter(segment => segment.text !== '');
}

/** Splits `segments` at `ranges`, which refer to the new text, and marks the parts inside them. */
export function overlayRanges(segments: DiffSegment[], ranges: TextRange[]): MarkedDiffSegment[] {
  let end = 0;
  return segments.flatMap(({ kind, text }): MarkedDiffSegment[] => {
    if (kind === 'removed') {
      return [{ kind, text, isMarked: false }];
    }
    const start = end;
    end += text.length;
    const overlaps = ranges.filter(range => range.start < end && range.end > start);
    const boundaries = overlaps
      .flatMap(range => [range.start - start, range.end - start])
      .filter(offset => offset > 0 && offset < text.length);
    const offsets = [0, ...new Set(boundaries)].sort((first, second) => first - second);
    return offsets.map((offset, index) => ({
      kind,
      text: text.slice(offset, offsets[index + 1]),
      isMarked: overlaps.some(range => range.start <= start + offset && start + offset < range.end),
    }));
  });
}

function listHeadings(text: string): string[] {
  return parseReportBody(text).flatMap(block => (block.kind === 'heading' ? block.text : []));
}

/** Compares by paragraphs, ignoring the white space between them. */
export function listDifferingPassages(oldText: string, newText: string): DifferingPassage[] {
  const passages: DifferingPassage[] = [];
  let heading: string | null = null;
  for (const hunk of alignParagraphs(oldText, newText)) {
    const passage = { oldText: hunk.oldText.trim(), newText: hunk.newText.trim() };
    if (isChanged(passage)) {
      const [firstBlock] = parseReportBody(passage.newText || passage.oldText);
      passages.push({
        heading: firstBlock?.kind === 'heading' ? firstBlock.text : heading,
        ...passage,
      });
    }
    heading = listHeadings(hunk.newText).at(-1) ?? heading;
  }
  return passages;
}

/** Whether `text` is `passage` with further sentences after it, and so makes it redundant. */
function extendsPassage(text: string, passage: string): boolean {
  return /[.!?]$/.test(passage.trim()) && text.trim().startsWith(`${passage.trim()} `);
}

function selectPassages({ oldText, newText }: Hunk): string[] {
  if (oldText.trim() === newText.trim() || extendsPassage(oldText, newText)) {
    return [oldText];
  }
  return extendsPassage(newText, oldText) ? [newText] : [oldText, newText];
}

/** Keeps shared paragraphs once, and both versions of each passage that differs, in place. */
export function combineTexts(firstText: string, secondText: string): string {
  return alignParagraphs(firstText, secondText)
    .flatMap(selectPassages)
    .filter(passage => passage !== '')
    .map((passage, index) => (index === 0 || /^\s*\n/.test(passage) ? passage : `\n\n${passage}`))
    .join('');
}
