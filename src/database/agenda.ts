import { OPEN_CASE_STATUSES, type Case } from '@jurat/domain/model/case';
import type { SqlExecutor } from '../platform/sqlite';
import type { TimestampRange } from '../types/period';
import type { CaseFilter } from './caseList';

type AssigneeFilter = CaseFilter['assigneeId'];

export interface DayCounts {
  date: string;
  deadlineCount: number;
  /** Excludes the visits of cases that are due that day. */
  visitCount: number;
}

export type ScheduledCase = Pick<Case, 'id' | 'reference' | 'dueDate' | 'plannedVisitAt'>;

const IS_OPEN_SQL = `list_status IN (${OPEN_CASE_STATUSES.map(status => `'${status}'`).join()})`;

function buildOpenCaseCondition(assigneeId: AssigneeFilter) {
  return assigneeId === undefined
    ? { sql: IS_OPEN_SQL, parameters: [] }
    : { sql: `${IS_OPEN_SQL} AND assignee_id IS ?`, parameters: [assigneeId] };
}

/** Without INDEXED BY, SQLite prefers an index on `list_status` and reads every open case. */
function getVisitIndexName(assigneeId: AssigneeFilter): string {
  return assigneeId === undefined ? 'cases_by_planned_visit' : 'assigned_by_planned_visit';
}

/** Returns the first `limit` open cases that are due on or after `startDate`. */
export function listDeadlines(
  database: SqlExecutor,
  assigneeId: AssigneeFilter,
  startDate: string,
  limit: number,
) {
  const condition = buildOpenCaseCondition(assigneeId);
  return database.execute<{ caseId: string; dueDate: string }>(
    `SELECT id AS caseId, due_date AS dueDate
     FROM cases
     WHERE ${condition.sql} AND due_date >= ?
     ORDER BY due_date, id
     LIMIT ?`,
    [...condition.parameters, startDate, limit],
  );
}

/** Returns the first `limit` visits of open cases that are planned at or after `startAt`. */
export function listPlannedVisits(
  database: SqlExecutor,
  assigneeId: AssigneeFilter,
  startAt: string,
  limit: number,
) {
  const condition = buildOpenCaseCondition(assigneeId);
  return database.execute<{ caseId: string; visitAt: string }>(
    `SELECT id AS caseId, planned_visit_at AS visitAt
     FROM cases INDEXED BY ${getVisitIndexName(assigneeId)}
     WHERE ${condition.sql} AND planned_visit_at >= ?
     ORDER BY planned_visit_at, id
     LIMIT ?`,
    [...condition.parameters, startAt, limit],
  );
}

/** Each count stops at `limit`, so that a calendar costs the same in a firm of any size. */
export function countEntriesByDay(
  database: SqlExecutor,
  assigneeId: AssigneeFilter,
  days: (TimestampRange & { date: string })[],
  limit: number,
) {
  const condition = buildOpenCaseCondition(assigneeId);
  return database.execute<DayCounts>(
    `SELECT date,
            (SELECT count(*) FROM (
               SELECT 1 FROM cases WHERE ${condition.sql} AND due_date = date LIMIT ?
            )) AS deadlineCount,
            (SELECT count(*) FROM (
               SELECT 1 FROM cases INDEXED BY ${getVisitIndexName(assigneeId)}
               WHERE ${condition.sql} AND due_date != date
                 AND planned_visit_at >= start_at AND planned_visit_at < end_at
               LIMIT ?
            )) AS visitCount
     FROM (
       SELECT value ->> 'date' AS date, value ->> 'startAt' AS start_at, value ->> 'endAt' AS end_at
       FROM json_each(?)
     )`,
    [...condition.parameters, limit, ...condition.parameters, limit, JSON.stringify(days)],
  );
}

export function listScheduledCases(database: SqlExecutor, assigneeId: string) {
  return database.execute<ScheduledCase>(
    `SELECT id, reference, due_date AS dueDate, planned_visit_at AS plannedVisitAt
     FROM cases
     WHERE ${IS_OPEN_SQL} AND assignee_id = ?
     ORDER BY reference, id`,
    [assigneeId],
  );
}
