import type { FieldWrite } from '@jurat/domain/sync/pushState';
import type { Queryable } from '../database/pool';

export async function listFieldWrites(
  database: Queryable,
  firmId: string,
  rowIds: string[],
): Promise<FieldWrite[]> {
  const { rows } = await database.query<FieldWrite>(
    `SELECT row_id AS "rowId", field, written_at AS "writtenAt"
     FROM field_writes
     WHERE firm_id = $1 AND row_id = ANY($2)`,
    [firmId, rowIds],
  );
  return rows;
}

export async function upsertFieldWrites(
  database: Queryable,
  firmId: string,
  fieldWrites: FieldWrite[],
): Promise<void> {
  await database.query(
    `INSERT INTO field_writes (firm_id, row_id, field, written_at)
     SELECT $1, "rowId", field, max("writtenAt")
     FROM json_to_recordset($2) AS input ("rowId" uuid, field text, "writtenAt" timestamptz)
     GROUP BY "rowId", field
     ON CONFLICT (row_id, field, firm_id) DO UPDATE SET written_at = excluded.written_at`,
    [firmId, JSON.stringify(fieldWrites)],
  );
}
