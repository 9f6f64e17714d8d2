import type { Case } from '@jurat/domain/model/case';
import type { SqlExecutor } from '../platform/sqlite';
import { IS_NEWLY_ASSIGNED_SQL } from './openedAssignments';
import type { QueueCounts } from './queuedItems';
import type { StoredRow } from './rowFormat';

type SummaryField =
  | 'id'
  | 'reference'
  | 'title'
  | 'clientName'
  | 'address'
  | 'type'
  | 'status'
  | 'dueDate'
  | 'plannedVisitAt'
  | 'assigneeId'
  | 'hasConflict'
  | 'withdrawnAt';

interface CaseFields extends Pick<Case, SummaryField> {
  isNewlyAssigned: boolean;
}

/** What a list displays of a case. */
export type CaseSummary = CaseFields & QueueCounts;

const EMPTY_QUEUE_COUNTS: QueueCounts = { pendingCount: 0, failedCount: 0 };

async function countQueuedItemsByCase(database: SqlExecutor): Promise<Map<string, QueueCounts>> {
  const rows = await database.execute<QueueCounts & { caseId: string }>(
    `SELECT case_id AS caseId, sum(NOT has_failed) AS pendingCount, sum(has_failed) AS failedCount
     FROM queued_items
     GROUP BY case_id`,
  );
  return new Map(rows.map(({ caseId, ...counts }) => [caseId, counts]));
}

/** Returns the summaries in the order of `caseIds`. `memberId` is the signed-in member. */
export async function listCaseSummaries(
  database: SqlExecutor,
  memberId: string,
  caseIds: string[],
): Promise<CaseSummary[]> {
  const rows = await database.execute<StoredRow<CaseFields, 'hasConflict' | 'isNewlyAssigned'>>(
    `SELECT cases.id, reference, title, client_name AS clientName, address, cases.type, status,
            due_date AS dueDate, planned_visit_at AS plannedVisitAt, assignee_id AS assigneeId,
            has_conflict AS hasConflict, withdrawn_at AS withdrawnAt,
            (${IS_NEWLY_ASSIGNED_SQL}) AS isNewlyAssigned
     FROM json_each(?) AS requested
     JOIN cases ON cases.id = requested.value
     ORDER BY requested.key`,
    [memberId, JSON.stringify(caseIds)],
  );
  const queueCountsByCaseId = await countQueuedItemsByCase(database);
  return rows.map(row => ({
    ...row,
    ...(queueCountsByCaseId.get(row.id) ?? EMPTY_QUEUE_COUNTS),
    hasConflict: row.hasConflict === 1,
    isNewlyAssigned: row.isNewlyAssigned === 1,
  }));
}
