import createBidi from 'bidi-js';

const bidi = createBidi();

/** The only right-to-left scripts that the fonts cover. */
const RIGHT_TO_LEFT_CHARACTERS = /[\p{Script_Extensions=Arabic}\p{Script=Hebrew}]/gu;

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/**
 * Yields each of `lines`, which together are `paragraph`, with its characters in the order in which
 * they appear from left to right.
 */
export function* convertToVisualOrder(
  paragraph: string,
  lines: Iterable<string>,
): Generator<string> {
  const rightToLeftCount = countMatches(paragraph, RIGHT_TO_LEFT_CHARACTERS);
  if (rightToLeftCount === 0) {
    yield* lines;
    return;
  }
  // An English sentence stays left-to-right even if it starts with a right-to-left name.
  const direction =
    rightToLeftCount > countMatches(paragraph, /\p{Script=Latin}/gu) ? 'auto' : 'ltr';
  const characters = [...paragraph];
  // bidi-js reads UTF-16 code units, so each surrogate pair is given to it as one neutral character.
  const bidiText = characters.map(character => (character.length > 1 ? '*' : character)).join('');
  const embedding = bidi.getEmbeddingLevels(bidiText, direction);
  const mirroredCharacters = bidi.getMirroredCharactersMap(bidiText, embedding.levels);

  let start = 0;
  for (const line of lines) {
    const end = start + [...line.trimEnd()].length;
    yield bidi
      .getReorderedIndices(bidiText, embedding, start, end - 1)
      .slice(start, end)
      .map(index => mirroredCharacters.get(index) ?? characters[index])
      .join('');
    start += [...line].length;
  }
}
