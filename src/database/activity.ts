import type { Case } from '@jurat/domain/model/case';
import type { SqlExecutor, SqlValue } from '../platform/sqlite';
import type { Measure } from '../types/activity';
import type { TimestampRange } from '../types/period';
import { LIST_STATUSES } from './caseList';

export interface ActivityFilter extends TimestampRange {
  measure: Measure;
  /** The case's current assignee. `null` keeps unassigned cases, and undefined keeps all. */
  assigneeId?: string | null;
}

type CaseFields = Pick<Case, 'reference' | 'title' | 'clientName' | 'type' | 'assigneeId'>;

/** A counted case, report or photo, with the fields of its case. */
export interface ActivityItem extends CaseFields {
  id: string;
  caseId: string;
  occurredAt: string;
  /** A report's version or a photo's number; `null` for a case. */
  itemNumber: number | null;
}

const LIST_STATUSES_SQL = LIST_STATUSES.map(status => `'${status}'`).join();

const ITEMS_SQL: Record<Measure, string> = {
  // Naming every status lets SQLite use the case list's index on (list_status, created_at).
  opened: `SELECT id AS item_id, created_at AS occurred_at, NULL AS item_number, cases.*
           FROM cases
           WHERE list_status IN (${LIST_STATUSES_SQL})`,
  closed: `SELECT id AS item_id, closed_at AS occurred_at, NULL AS item_number, cases.*
           FROM cases`,
  reports: `SELECT reports.id AS item_id, finalised_at AS occurred_at, version AS item_number,
                   cases.*
            FROM reports JOIN cases ON cases.id = case_id`,
  photos: `SELECT photos.id AS item_id, photos.created_at AS occurred_at,
                  photo_number AS item_number, cases.*
           FROM photos JOIN cases ON cases.id = case_id
           WHERE deleted_at IS NULL`,
};

/** Every count and every list reads this clause, so that they cannot disagree. */
function buildFromClause({ measure, startAt, endAt, assigneeId }: ActivityFilter) {
  const sql = `FROM (${ITEMS_SQL[measure]}) WHERE occurred_at >= ? AND occurred_at < ?`;
  const parameters: SqlValue[] = [startAt, endAt];
  return assigneeId === undefined
    ? { sql, parameters }
    : { sql: `${sql} AND assignee_id IS ?`, parameters: [...parameters, assigneeId] };
}

export async function countActivityItems(
  database: SqlExecutor,
  filter: ActivityFilter,
): Promise<number> {
  const { sql, parameters } = buildFromClause(filter);
  const [row] = await database.execute<{ count: number }>(
    `SELECT count(*) AS count ${sql}`,
    parameters,
  );
  return row?.count ?? 0;
}

export function countActivityItemsByAssignee(database: SqlExecutor, filter: ActivityFilter) {
  const { sql, parameters } = buildFromClause(filter);
  return database.execute<{ assigneeId: string | null; count: number }>(
    `SELECT assignee_id AS assigneeId, count(*) AS count ${sql}
     GROUP BY assignee_id
     ORDER BY count DESC, assignee_id NULLS LAST`,
    parameters,
  );
}

/** Returns the newest items first. A `limit` of -1 is SQLite's "no limit". */
export function listActivityItems(database: SqlExecutor, filter: ActivityFilter, limit = -1) {
  const { sql, parameters } = buildFromClause(filter);
  return database.execute<ActivityItem>(
    `SELECT item_id AS id, id AS caseId, occurred_at AS occurredAt, item_number AS itemNumber,
            reference, title, client_name AS clientName, type, assignee_id AS assigneeId
     ${sql}
     ORDER BY occurred_at DESC, item_number DESC, item_id
     LIMIT ?`,
    [...parameters, limit],
  );
}
