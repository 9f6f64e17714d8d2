import type { SqlExecutor } from '../platform/sqlite';

/**
 * A condition on `cases`, with a member id as its parameter: a colleague assigned the open case to
 * that member, who has not opened it since. A new phone cannot know what was opened on the
 * previous one, so it ignores assignments made more than 3 days before its store was created.
 */
export const IS_NEWLY_ASSIGNED_SQL = `
  assignee_id = ? AND assigned_by <> assignee_id AND closed_at IS NULL AND withdrawn_at IS NULL
  AND assigned_at >= (SELECT date(store_created_at, '-3 days') FROM sync_state)
  AND assigned_at IS NOT (SELECT assigned_at FROM opened_assignments WHERE case_id = cases.id)`;

export async function isNewlyAssigned(
  database: SqlExecutor,
  memberId: string,
  caseId: string,
): Promise<boolean> {
  const rows = await database.execute(
    `SELECT 1 FROM cases WHERE id = ? AND ${IS_NEWLY_ASSIGNED_SQL}`,
    [caseId, memberId],
  );
  return rows.length > 0;
}

export async function markAssignmentOpened(database: SqlExecutor, caseId: string): Promise<void> {
  await database.execute(
    `INSERT OR REPLACE INTO opened_assignments (case_id, assigned_at)
     SELECT id, assigned_at FROM cases WHERE id = ? AND assigned_at IS NOT NULL`,
    [caseId],
  );
}

export async function deleteOrphanedAssignments(database: SqlExecutor): Promise<void> {
  await database.execute(
    'DELETE FROM opened_assignments WHERE case_id NOT IN (SELECT id FROM cases)',
  );
}
