import type { AuditEvent } from '@jurat/domain/model/audit';
import type { SqlExecutor } from '../platform/sqlite';

/** Returns the downloaded events of a case, the last received first. */
export async function listAuditEvents(
  database: SqlExecutor,
  caseId: string,
): Promise<AuditEvent[]> {
  const rows = await database.execute<{ eventJson: string }>(
    'SELECT event_json AS eventJson FROM audit_events WHERE case_id = ? ORDER BY event_index DESC',
    [caseId],
  );
  return rows.map(row => JSON.parse(row.eventJson));
}

export async function findLatestEventHash(
  database: SqlExecutor,
  caseId: string,
): Promise<string | null> {
  const [row] = await database.execute<{ hash: string }>(
    `SELECT event_json ->> 'hash' AS hash
     FROM audit_events
     WHERE case_id = ?
     ORDER BY event_index DESC
     LIMIT 1`,
    [caseId],
  );
  return row?.hash ?? null;
}

export async function insertAuditEvents(
  database: SqlExecutor,
  events: AuditEvent[],
): Promise<void> {
  await database.execute(
    `INSERT INTO audit_events (case_id, event_index, event_json)
     SELECT value ->> 'caseId', value ->> 'eventIndex', value FROM json_each(?)`,
    [JSON.stringify(events)],
  );
}

export async function deleteAuditEvents(database: SqlExecutor, caseId: string): Promise<void> {
  await database.execute('DELETE FROM audit_events WHERE case_id = ?', [caseId]);
}

export async function deleteOrphanedAuditEvents(database: SqlExecutor): Promise<void> {
  await database.execute(
    `DELETE FROM audit_events
     WHERE case_id IN (
       SELECT DISTINCT case_id FROM audit_events WHERE case_id NOT IN (SELECT id FROM cases)
     )`,
  );
}
