/** Letters that Unicode does not decompose, and typographic marks, as people type them. */
const PLAIN_SPELLINGS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '‘': "'",
  '’': "'",
  '‐': '-',
  '–': '-',
  '—': '-',
};

const FOLDED_CHARACTERS = new RegExp(
  `[\\u0300-\\u036f${Object.keys(PLAIN_SPELLINGS).join('')}]`,
  'g',
);

/**
 * Removes letter case and accents. The `search_text` columns and search queries both go through
 * it, since the phone's SQLite has neither FTS5 nor Unicode case folding.
 */
export function normaliseSearchText(...texts: (string | null)[]): string {
  return texts
    .join(' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLDED_CHARACTERS, character => PLAIN_SPELLINGS[character] ?? '');
}
