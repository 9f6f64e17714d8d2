/** About what one line of a card holds on a phone. */
const CHARACTERS_PER_LINE = 46;

/** Returns about the first `lineCount` lines of `text`, cut between words, with an ellipsis. */
export function truncateText(text: string, lineCount: number): string {
  const firstLines = text.split('\n', lineCount).join('\n');
  const characters = Array.from(firstLines);
  const maxLength = lineCount * CHARACTERS_PER_LINE;
  if (characters.length > maxLength) {
    const excerpt = characters.slice(0, maxLength).join('');
    return `${excerpt.replace(/[\s.,]*\s\S*$/, '')}…`;
  }
  return firstLines === text ? text : `${firstLines.replace(/[\s.,]+$/, '')}…`;
}
