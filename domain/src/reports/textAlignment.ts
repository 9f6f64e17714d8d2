import { diffArrays } from 'diff';

/** UTF-16 offsets, as in `String.slice`. */
export interface TextRange {
  start: number;
  end: number;
}

/** Corresponding parts of two texts. Concatenating one side of all hunks gives that text. */
export interface Hunk {
  oldText: string;
  newText: string;
}

/** Myers' algorithm is quadratic in the edit length, so a comparison stops at this many tokens. */
const MAX_EDIT_LENGTH = 300;

/** The fraction of distinct words that two sentences share when one is an edit of the other. */
const MIN_SENTENCE_SIMILARITY = 0.5;

// Each token carries the white space before it, so appending text changes no existing token.
const PARAGRAPH = /\s*\S[^\n]*|\s+/g;
const SENTENCE = /\s*\S[^\n]*?(?:[.!?](?=\s)|(?=\n)|$)|\s+/g;
const WORD_OR_SYMBOL = / ?(?:[\p{L}\p{M}\d]+(?:(?:['’-]|[.,:/](?=\d))[\p{L}\p{M}\d]+)*|\S)|\s/gu;
const WORD = /[\p{L}\p{M}\d]+/gu;

export function isChanged(hunk: Hunk): boolean {
  return hunk.oldText !== hunk.newText;
}

export function listWords(text: string): string[] {
  return text.match(WORD) ?? [];
}

export function joinHunks(hunks: Hunk[]): Hunk {
  return {
    oldText: hunks.map(hunk => hunk.oldText).join(''),
    newText: hunks.map(hunk => hunk.newText).join(''),
  };
}

/**
 * Returns a hunk for each pair of matching tokens and for each run of tokens between pairs, or
 * `undefined` if the edit length exceeds `MAX_EDIT_LENGTH`.
 */
function alignTokens<Key>(
  { oldText, newText }: Hunk,
  tokenPattern: RegExp,
  getKey: (token: string) => Key,
  comparator?: (oldKey: Key, newKey: Key) => boolean,
): Hunk[] | undefined {
  const oldTokens: string[] = oldText.match(tokenPattern) ?? [];
  const newTokens: string[] = newText.match(tokenPattern) ?? [];
  const changes = diffArrays(oldTokens.map(getKey), newTokens.map(getKey), {
    comparator,
    maxEditLength: MAX_EDIT_LENGTH,
  });
  if (!changes) {
    return undefined;
  }
  const hunks: Hunk[] = [];
  let unmatched = { oldText: '', newText: '' };
  for (const { added, removed, count } of changes) {
    if (removed) {
      unmatched.oldText += oldTokens.splice(0, count).join('');
    } else if (added) {
      unmatched.newText += newTokens.splice(0, count).join('');
    } else {
      hunks.push(unmatched);
      unmatched = { oldText: '', newText: '' };
      const matchedTokens = newTokens.splice(0, count);
      oldTokens.splice(0, count).forEach((token, index) => {
        hunks.push({ oldText: token, newText: matchedTokens[index] ?? '' });
      });
    }
  }
  return [...hunks, unmatched].filter(hunk => hunk.oldText || hunk.newText);
}

function countCommonPrefix(first: string[], second: string[]): number {
  const mismatchIndex = first.findIndex((token, index) => token !== second[index]);
  return mismatchIndex === -1 ? first.length : mismatchIndex;
}

/** Pairs the paragraphs that are equal apart from the white space around them. */
export function alignParagraphs(oldText: string, newText: string): Hunk[] {
  const oldParagraphs: string[] = oldText.match(PARAGRAPH) ?? [];
  const newParagraphs: string[] = newText.match(PARAGRAPH) ?? [];
  // The common prefix and suffix stay paired even if the rest exceeds `MAX_EDIT_LENGTH`.
  const prefixCount = countCommonPrefix(oldParagraphs, newParagraphs);
  const suffixCount = countCommonPrefix(
    oldParagraphs.slice(prefixCount).reverse(),
    newParagraphs.slice(prefixCount).reverse(),
  );
  const middle = {
    oldText: oldParagraphs.slice(prefixCount, oldParagraphs.length - suffixCount).join(''),
    newText: newParagraphs.slice(prefixCount, newParagraphs.length - suffixCount).join(''),
  };
  const createUnchangedHunk = (text: string) => ({ oldText: text, newText: text });
  return [
    ...oldParagraphs.slice(0, prefixCount).map(createUnchangedHunk),
    ...(alignTokens(middle, PARAGRAPH, paragraph => paragraph.trim()) ?? [middle]),
    ...oldParagraphs.slice(oldParagraphs.length - suffixCount).map(createUnchangedHunk),
  ];
}

function areSimilar(oldWords: Set<string>, newWords: Set<string>): boolean {
  const sharedCount = [...oldWords].filter(word => newWords.has(word)).length;
  return sharedCount >= Math.max(oldWords.size, newWords.size) * MIN_SENTENCE_SIMILARITY;
}

function alignHunkWords(hunk: Hunk): Hunk[] | undefined {
  const isReplacement = isChanged(hunk) && hunk.oldText !== '' && hunk.newText !== '';
  return isReplacement ? alignTokens(hunk, WORD_OR_SYMBOL, word => word) : [hunk];
}

/** Splits a hunk with too many edits for one comparison into pairs of similar sentences. */
function alignHunkSentences(hunk: Hunk): Hunk[] | undefined {
  const sentenceHunks = alignTokens(hunk, SENTENCE, text => new Set(listWords(text)), areSimilar);
  return sentenceHunks?.flatMap(sentenceHunk => alignHunkWords(sentenceHunk) ?? sentenceHunk);
}

/** Returns alternating changed and unchanged hunks. Long unrelated passages form one hunk. */
export function alignWords(oldText: string, newText: string): Hunk[] {
  const hunks = alignParagraphs(oldText, newText).flatMap(
    hunk => alignHunkWords(hunk) ?? alignHunkSentences(hunk) ?? hunk,
  );
  const runs: { changed: boolean; hunks: Hunk[] }[] = [];
  for (const hunk of hunks) {
    const lastRun = runs.at(-1);
    if (lastRun?.changed === isChanged(hunk)) {
      lastRun.hunks.push(hunk);
    } else {
      runs.push({ changed: isChanged(hunk), hunks: [hunk] });
    }
  }
  return runs.map(run => joinHunks(run.hunks));
}
