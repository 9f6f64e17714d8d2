import type { SqlExecutor } from '../platform/sqlite';

// `search_documents` holds all the searchable text of a case in one row. Searching it is several
// times faster than visiting each of the case's notes, photos and parties.

const INSERT_DOCUMENTS_SQL = `
  INSERT OR REPLACE INTO search_documents (case_id, search_text)
  SELECT id, concat_ws(
    ' ',
    search_text,
    (SELECT group_concat(search_text, ' ') FROM case_parties
     WHERE case_id = cases.id AND deleted_at IS NULL),
    (SELECT group_concat(search_text, ' ') FROM photos
     WHERE case_id = cases.id AND deleted_at IS NULL),
    (SELECT group_concat(search_text, ' ') FROM notes
     WHERE case_id = cases.id AND retracted_at IS NULL)
  )
  FROM cases`;

export async function updateSearchDocuments(
  database: SqlExecutor,
  caseIds: string[],
): Promise<void> {
  await database.execute(`${INSERT_DOCUMENTS_SQL} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify([...new Set(caseIds)]),
  ]);
}

export async function rebuildSearchDocuments(database: SqlExecutor): Promise<void> {
  await database.execute('DELETE FROM search_documents');
  await database.execute(INSERT_DOCUMENTS_SQL);
}
