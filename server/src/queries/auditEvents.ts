import { AUDIT_ACTION_PREFIXES, type AuditQuery } from '@jurat/domain/api/audit';
import type { AuditEvent } from '@jurat/domain/model/audit';
import type { Queryable } from '../database/pool';

export interface AuditFilter extends Omit<AuditQuery, 'cursor'> {
  /** Keeps the events whose `eventIndex` is lower. */
  beforeIndex?: number;
}

const EVENT_COLUMNS = `
  id, firm_id AS "firmId", event_index AS "eventIndex", case_id AS "caseId",
  actor_id AS "actorId", action, detail, at, received_at AS "receivedAt",
  received_after_access_ended AS "receivedAfterAccessEnded", hash`;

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
    `SELECT ${EVENT_COLUMNS}
     FROM audit_events
     WHERE firm_id = $1
       AND ($2::uuid IS NULL OR case_id = $2)
       AND ($3::integer IS NULL OR event_index < $3)
       AND ($4::uuid IS NULL OR actor_id = $4)
       AND ($5::text[] IS NULL OR action ^@ ANY ($5))
       AND ($6::timestamptz IS NULL OR at >= $6)
       AND ($7::timestamptz IS NULL OR at <= $7)
     ORDER BY event_index DESC
     LIMIT $8`,
    [
      firmId,
      filter.caseId,
      filter.beforeIndex,
      filter.actorId,
      filter.category && AUDIT_ACTION_PREFIXES[filter.category],
      filter.from,
      filter.to,
      limit,
    ],
  );
  return rows;
}

/** Returns `limit` events in the chain's order, from its start or after `afterIndex`. */
export async function listAuditEventsAfter(
  database: Queryable,
  firmId: string,
  afterIndex: number | undefined,
  limit: number,
): Promise<AuditEvent[]> {
  const { rows } = await database.query<AuditEvent>(
    `SELECT ${EVENT_COLUMNS}
     FROM audit_events
     WHERE firm_id = $1 AND ($2::integer IS NULL OR event_index > $2)
     ORDER BY event_index
     LIMIT $3`,
    [firmId, afterIndex, limit],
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
