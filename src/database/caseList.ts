import { CASE_STATUSES, OPEN_CASE_STATUSES } from '@jurat/domain/model/case';
import type { SqlExecutor, SqlValue } from '../platform/sqlite';
import { buildSearchPatterns, MATCHES_SEARCH_TERMS_SQL } from './caseSearch';

/** The column `list_status`: a withdrawn case is listed apart, whatever its status. */
export const LIST_STATUSES = [...CASE_STATUSES, 'withdrawn'] as const;
type ListStatus = (typeof LIST_STATUSES)[number];

export const STATUS_FILTERS = ['open', ...LIST_STATUSES, 'all'] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

export const CASE_SORTS = ['dueDate', 'newest', 'oldest', 'updated'] as const;
export type CaseSort = (typeof CASE_SORTS)[number];

export interface CaseFilter {
  status: StatusFilter;
  /** `null` keeps unassigned cases, and undefined keeps all. */
  assigneeId?: string | null;
  /** Keeps the open cases that are overdue on this date, `YYYY-MM-DD`. */
  overdueOn?: string;
  /** From `parseSearchTerms`. */
  searchTerms: string[];
}

const SORT_ORDERS: Record<CaseSort, { column: string; direction: 'ASC' | 'DESC' }> = {
  dueDate: { column: 'due_date', direction: 'ASC' },
  newest: { column: 'created_at', direction: 'DESC' },
  oldest: { column: 'created_at', direction: 'ASC' },
  updated: { column: 'updated_at', direction: 'DESC' },
};

function expandStatusFilter(status: StatusFilter): readonly ListStatus[] {
  if (status === 'all') {
    return LIST_STATUSES;
  }
  return status === 'open' ? OPEN_CASE_STATUSES : [status];
}

/**
 * Selects `columns` of the cases that `filter` keeps, with one SELECT per status. Each reads an
 * index that is already in order, so SQLite merges them and stops at the LIMIT without sorting.
 */
function buildCaseQuery(columns: string, filter: CaseFilter) {
  const conditions = ['list_status = ?'];
  const values: SqlValue[] = [];
  if (filter.assigneeId !== undefined) {
    conditions.push('assignee_id IS ?');
    values.push(filter.assigneeId);
  }
  if (filter.overdueOn !== undefined) {
    // Without `likely`, SQLite leaves the index of the sort column for that of `due_date`.
    conditions.push('likely(due_date < ?)');
    conditions.push("list_status NOT IN ('closed', 'archived', 'withdrawn')");
    values.push(filter.overdueOn);
  }
  if (filter.searchTerms.length > 0) {
    conditions.push(MATCHES_SEARCH_TERMS_SQL);
    values.push(JSON.stringify(buildSearchPatterns(filter.searchTerms)));
  }
  const selectSql = `SELECT ${columns} FROM cases WHERE ${conditions.join(' AND ')}`;
  const listStatuses = expandStatusFilter(filter.status);
  return {
    sql: listStatuses.map(() => selectSql).join(' UNION ALL '),
    parameters: listStatuses.flatMap(listStatus => [listStatus, ...values]),
  };
}

export async function listCaseIds(
  database: SqlExecutor,
  filter: CaseFilter,
  sort: CaseSort,
  limit: number,
): Promise<string[]> {
  const { column, direction } = SORT_ORDERS[sort];
  const { sql, parameters } = buildCaseQuery(`id, ${column}`, filter);
  const rows = await database.execute<{ id: string }>(
    `${sql} ORDER BY ${column} ${direction}, id ${direction} LIMIT ?`,
    [...parameters, limit],
  );
  return rows.map(row => row.id);
}

/** Stops counting at `limit`; -1 is SQLite's "no limit". */
export async function countCases(
  database: SqlExecutor,
  filter: CaseFilter,
  limit = -1,
): Promise<number> {
  const { sql, parameters } = buildCaseQuery('1', filter);
  const [row] = await database.execute<{ caseCount: number }>(
    `SELECT count(*) AS caseCount FROM (${sql} LIMIT ?)`,
    [...parameters, limit],
  );
  return row?.caseCount ?? 0;
}

export async function hasCases(database: SqlExecutor): Promise<boolean> {
  const rows = await database.execute('SELECT 1 FROM cases LIMIT 1');
  return rows.length > 0;
}
