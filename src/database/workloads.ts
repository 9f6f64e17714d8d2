import { OPEN_CASE_STATUSES } from '@jurat/domain/model/case';
import type { SqlExecutor } from '../platform/sqlite';

export interface Workload {
  openCount: number;
  overdueCount: number;
}

/** Counts each assignee's open cases, and those that are overdue on `today`, `YYYY-MM-DD`. */
export function listWorkloads(database: SqlExecutor, today: string) {
  return database.execute<Workload & { memberId: string }>(
    `SELECT assignee_id AS memberId, count(*) AS openCount,
            count(*) FILTER (WHERE due_date < ?) AS overdueCount
     FROM cases
     WHERE assignee_id IS NOT NULL AND list_status IN (SELECT value FROM json_each(?))
     GROUP BY assignee_id`,
    [today, JSON.stringify(OPEN_CASE_STATUSES)],
  );
}
