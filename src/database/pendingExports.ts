import type { RecordExportRequest } from '@jurat/domain/api/audit';
import type { SqlExecutor } from '../platform/sqlite';

/** An export that the server's audit trail may not hold yet. */
export type PendingExport = RecordExportRequest & { id: string };

export async function insertPendingExport(
  database: SqlExecutor,
  pendingExport: PendingExport,
): Promise<void> {
  await database.execute(
    'INSERT INTO pending_exports (id, case_id, request_json) VALUES (?, ?, ?)',
    [pendingExport.id, pendingExport.caseId ?? null, JSON.stringify(pendingExport)],
  );
}

/** Leaves out the exports of a case that has yet to reach the server. */
export async function listSendableExports(database: SqlExecutor): Promise<PendingExport[]> {
  const rows = await database.execute<{ requestJson: string }>(
    `SELECT request_json AS requestJson
     FROM pending_exports
     WHERE NOT EXISTS (
       SELECT 1 FROM outbox
       WHERE state IN ('pending', 'sent') AND outbox.case_id = pending_exports.case_id
         AND type = 'case.create'
     )
     ORDER BY rowid`,
  );
  return rows.map(row => JSON.parse(row.requestJson));
}

export async function deletePendingExport(database: SqlExecutor, id: string): Promise<void> {
  await database.execute('DELETE FROM pending_exports WHERE id = ?', [id]);
}
