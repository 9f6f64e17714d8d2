import type { Note } from '@jurat/domain/model/note';
import type { Queryable } from '../database/pool';

export async function listNotes(
  database: Queryable,
  firmId: string,
  ids: string[],
): Promise<Note[]> {
  const { rows } = await database.query<Note>(
    `SELECT
       id, case_id AS "caseId", text, site_observation AS "siteObservation",
       author_id AS "authorId", created_at AS "createdAt", retracted_at AS "retractedAt"
     FROM notes
     WHERE firm_id = $1 AND id = ANY($2)`,
    [firmId, ids],
  );
  return rows;
}

export async function upsertNotes(
  database: Queryable,
  firmId: string,
  notes: Note[],
): Promise<void> {
  await database.query(
    `INSERT INTO notes (
       firm_id, id, case_id, text, site_observation, author_id, created_at, retracted_at
     )
     SELECT $1, * FROM json_to_recordset($2) AS input (
       id uuid, "caseId" uuid, text text, "siteObservation" boolean, "authorId" uuid,
       "createdAt" timestamptz, "retractedAt" timestamptz
     )
     ON CONFLICT (id, firm_id) DO UPDATE SET
       retracted_at = excluded.retracted_at`,
    [firmId, JSON.stringify(notes)],
  );
}
