import type { AuditEvent } from '@jurat/domain/model/audit';
import type { Queryable } from '../database/pool';

export interface AuditFilter {
  caseId?: string;
  /** Keeps the events whose `eventIndex` is lower. */
  beforeIndex?: number;
}

export async function insertAuditEvents(
  database: Queryable,
  firmId: string,
  events: AuditEvent[],
): Promise<void> {
  await database.query(
    `INSERT INTO audit_events (
       firm_id, event_index, id, case_id, actor_id, action, detail, at, received_at,
       received_after_access_ended, hash
     )
     SELECT $1, * FROM json_to_recordset($2) AS input (
       "eventIndex" integer, id uuid, "caseId" uuid, "actorId" uuid, action text, detail text,
       at timestamptz, "receivedAt" timestamptz, "receivedAfterAccessEnded" boolean, hash text
     )`,
    [firmId, JSON.stringify(events)],
  );
}

/** Returns the newest `limit` events that match `filter`, newest first. */
export async function listAuditEvents(
  database: Queryable,
  firmId: string,
  filter: AuditFilter,
  limit: number,
): Promise<AuditEvent[]> {
  const { rows } = await database.query<AuditEvent>(
    `SELECT
       id, firm_id AS "firmId", event_index AS "eventIndex", case_id AS "caseId",
       actor_id AS "actorId", action, detail, at, received_at AS "receivedAt",
       received_after_access_ended AS "receivedAfterAccessEnded", hash
     FROM audit_events
     WHERE firm_id = $1
       AND ($2::uuid IS NULL OR case_id = $2)
       AND ($3::integer IS NULL OR event_index < $3)
     ORDER BY event_index DESC
     LIMIT $4`,
    [firmId, filter.caseId, filter.beforeIndex, limit],
  );
  return rows;
}

export async function hasExportEvent(
  database: Queryable,
  firmId: string,
  eventId: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    "SELECT 1 FROM audit_events WHERE firm_id = $1 AND id = $2 AND action = 'export'",
    [firmId, eventId],
  );
  return rowCount === 1;
}
