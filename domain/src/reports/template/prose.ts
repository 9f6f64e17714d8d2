/** Joins the non-empty `sentences`, adding a full stop to each that lacks final punctuation. */
export function joinSentences(sentences: string[]): string {
  return sentences
    .filter(Boolean)
    .map(sentence => (/[.!?…]\s?["”»]?$/.test(sentence) ? sentence : `${sentence}.`))
    .join(' ');
}

/** Returns `items` as a list under `introduction`, or '' if there are none. */
export function writeList(introduction: string, items: string[]): string {
  if (items.length === 0) {
    return '';
  }
  return [introduction, ...items.map(item => `- ${joinSentences([item])}`)].join('\n');
}
