import { mergeRowSets, type RowSet } from '@jurat/domain/model/rowSet';
import type { SqlExecutor } from '../platform/sqlite';

/**
 * A case's rows as the server last sent them. It exists while the case has unconfirmed mutations;
 * the ordinary tables then hold this copy with those mutations replayed over it.
 */
export interface ServerCopy {
  caseId: string;
  rows: RowSet;
}

export async function listServerCopyCaseIds(database: SqlExecutor): Promise<string[]> {
  const rows = await database.execute<{ caseId: string }>(
    'SELECT case_id AS caseId FROM server_copies',
  );
  return rows.map(row => row.caseId);
}

export async function listServerCopies(
  database: SqlExecutor,
  caseIds: string[],
): Promise<ServerCopy[]> {
  const rows = await database.execute<{ caseId: string; rowsJson: string }>(
    `SELECT case_id AS caseId, rows_json AS rowsJson
     FROM server_copies
     WHERE case_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(caseIds)],
  );
  return rows.map(row => ({ caseId: row.caseId, rows: mergeRowSets([JSON.parse(row.rowsJson)]) }));
}

export async function insertServerCopyIfMissing(
  database: SqlExecutor,
  copy: ServerCopy,
): Promise<void> {
  await database.execute('INSERT OR IGNORE INTO server_copies (case_id, rows_json) VALUES (?, ?)', [
    copy.caseId,
    JSON.stringify(copy.rows),
  ]);
}

export async function upsertServerCopies(
  database: SqlExecutor,
  copies: ServerCopy[],
): Promise<void> {
  await database.execute(
    `INSERT OR REPLACE INTO server_copies (case_id, rows_json)
     SELECT value ->> 'caseId', value -> 'rows' FROM json_each(?)`,
    [JSON.stringify(copies)],
  );
}

export async function clearServerCopies(database: SqlExecutor, caseIds: string[]): Promise<void> {
  await database.execute(
    `UPDATE server_copies SET rows_json = '{}'
     WHERE case_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(caseIds)],
  );
}

export async function deleteUnusedServerCopies(database: SqlExecutor): Promise<void> {
  await database.execute(
    `DELETE FROM server_copies
     WHERE case_id NOT IN (
       SELECT case_id FROM outbox WHERE state IN ('pending', 'sent', 'rejected', 'acknowledged')
     )`,
  );
}
