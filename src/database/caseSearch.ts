import type { SqlExecutor } from '../platform/sqlite';
import type { CaseSummary } from './caseSummaries';
import { normaliseSearchText } from './searchText';

/** A condition on `cases`, with a JSON array from `buildSearchPatterns` as its parameter. */
export const MATCHES_SEARCH_TERMS_SQL = `
  EXISTS (
    SELECT 1 FROM search_documents
    WHERE case_id = cases.id
      AND NOT EXISTS (SELECT 1 FROM json_each(?) WHERE search_text NOT GLOB value)
  )`;

/** The most frequent letters of English and French, at the start of a term. */
const FREQUENT_LETTER_PREFIX = /^[aeinorst]+/;

/**
 * Returns the GLOB patterns that a text matches if it holds every term. GLOB's cost grows with the
 * occurrences of a pattern's first letter, so each term is first tested from a rarer letter on.
 */
export function buildSearchPatterns(searchTerms: string[]): string[] {
  const substrings = searchTerms.flatMap(term => [term.replace(FREQUENT_LETTER_PREFIX, ''), term]);
  return [...new Set(substrings)].map(text => `*${text.replace(/[*?[]/g, '[$&]')}*`);
}

export interface SearchMatch {
  source: 'address' | 'party' | 'photo' | 'note';
  text: string;
  /** The search term that `text` explains. */
  term: string;
}

/** Returns where the case holds the first of `searchTerms` that its card does not display. */
export async function findSearchMatch(
  database: SqlExecutor,
  { id, reference, title, clientName, address }: CaseSummary,
  searchTerms: string[],
): Promise<SearchMatch | null> {
  const displayedText = normaliseSearchText(reference, title, clientName);
  const term = searchTerms.find(searchTerm => !displayedText.includes(searchTerm));
  if (term === undefined) {
    return null;
  }
  if (normaliseSearchText(address).includes(term)) {
    return { source: 'address', text: address, term };
  }
  const [match] = await database.execute<Omit<SearchMatch, 'term'>>(
    `SELECT source, text
     FROM (
       SELECT 'party' AS source, case_id, search_text,
              concat_ws(', ', name, nullif(phone, ''), nullif(address, '')) AS text
       FROM case_parties WHERE deleted_at IS NULL
       UNION ALL
       SELECT 'photo', case_id, search_text,
              concat_ws(', ', nullif(area_label, ''), nullif(caption, ''))
       FROM photos WHERE deleted_at IS NULL
       UNION ALL
       SELECT 'note', case_id, search_text, text FROM notes WHERE retracted_at IS NULL
     )
     WHERE case_id = ? AND instr(search_text, ?)
     LIMIT 1`,
    [id, term],
  );
  return match ? { ...match, term } : null;
}
