import type { Note } from '@jurat/domain/model/note';
import type { SqlExecutor } from '../platform/sqlite';
import { insertRows } from './insertRows';
import type { StoredRow } from './rowFormat';
import { normaliseSearchText } from './searchText';

type StoredNote = StoredRow<Note, 'siteObservation'>;

export async function listNotes(database: SqlExecutor, caseIds: string[]): Promise<Note[]> {
  const rows = await database.execute<StoredNote>(
    `SELECT id, case_id AS caseId, text, site_observation AS siteObservation,
            author_id AS authorId, created_at AS createdAt, retracted_at AS retractedAt
     FROM notes
     WHERE case_id IN (SELECT value FROM json_each(?))
     ORDER BY created_at, id`,
    [JSON.stringify(caseIds)],
  );
  return rows.map(row => ({ ...row, siteObservation: row.siteObservation === 1 }));
}

export async function upsertNotes(database: SqlExecutor, notes: Note[]): Promise<void> {
  await insertRows(
    database,
    `INSERT OR REPLACE INTO notes (
       id, case_id, text, site_observation, author_id, created_at, retracted_at, search_text
     )`,
    notes.map(row => [
      row.id,
      row.caseId,
      row.text,
      Number(row.siteObservation),
      row.authorId,
      row.createdAt,
      row.retractedAt,
      normaliseSearchText(row.text),
    ]),
  );
}
