import type { SqlExecutor } from '../platform/sqlite';

export interface QueueCounts {
  pendingCount: number;
  failedCount: number;
}

/** Counts the mutations and uploads that the server has not accepted, in one case or in all. */
export async function countQueuedItems(
  database: SqlExecutor,
  caseId?: string,
): Promise<QueueCounts> {
  const [counts] = await database.execute<QueueCounts>(
    `SELECT count(*) FILTER (WHERE NOT has_failed) AS pendingCount,
            count(*) FILTER (WHERE has_failed) AS failedCount
     FROM queued_items
     WHERE case_id = coalesce(?, case_id)`,
    [caseId ?? null],
  );
  return counts ?? { pendingCount: 0, failedCount: 0 };
}

export type QueueState = 'pending' | 'failed';

/** Returns the worst state of each queued row of a case, by row id. A synced row is absent. */
export async function getQueueStates(
  database: SqlExecutor,
  caseId: string,
): Promise<Record<string, QueueState>> {
  const rows = await database.execute<{ rowId: string; state: QueueState }>(
    `SELECT target_id AS rowId, iif(max(has_failed), 'failed', 'pending') AS state
     FROM queued_items
     WHERE case_id = ?
     GROUP BY target_id`,
    [caseId],
  );
  return Object.fromEntries(rows.map(row => [row.rowId, row.state]));
}
