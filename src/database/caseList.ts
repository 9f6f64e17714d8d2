import { CASE_STATUSES, OPEN_CASE_STATUSES, type CaseStatus } from '@jurat/domain/model/case';
import type { SqlExecutor, SqlValue } from '../platform/sqlite';
import { MATCHES_SEARCH_TERMS_SQL } from './caseSearch';

/** The column `list_status`: a withdrawn case is listed apart, whatever its status. */
type ListStatus = CaseStatus | 'withdrawn';

export const STATUS_FILTERS = ['open', ...CASE_STATUSES, 'withdrawn', 'all'] as const;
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

const ORDER_BY_SQL: Record<CaseSort, string> = {
  dueDate: 'due_date, id',
  newest: 'created_at DESC, id DESC',
  oldest: 'created_at, id',
  updated: 'updated_at DESC, id DESC',
};

function expandStatusFilter(status: StatusFilter): readonly ListStatus[] {
  if (status === 'all') {
    return [...CASE_STATUSES, 'withdrawn'];
  }
  return status === 'open' ? OPEN_CASE_STATUSES : [status];
}

function buildWhereClause({ status, assigneeId, overdueOn, searchTerms }: CaseFilter) {
  const listStatuses = expandStatusFilter(status).filter(
    listStatus => overdueOn === undefined || expandStatusFilter('open').includes(listStatus),
  );
  // Even "all" names its statuses, because the sort column follows `list_status` in each index.
  const conditions = [`list_status IN (${listStatuses.map(() => '?').join(', ')})`];
  const parameters: SqlValue[] = [...listStatuses];
  if (assigneeId !== undefined) {
    conditions.push('assignee_id IS ?');
    parameters.push(assigneeId);
  }
  if (overdueOn !== undefined) {
    conditions.push('due_date < ?');
    parameters.push(overdueOn);
  }
  if (searchTerms.length > 0) {
    conditions.push(MATCHES_SEARCH_TERMS_SQL);
    parameters.push(JSON.stringify(searchTerms));
  }
  return { whereSql: conditions.join(' AND '), parameters };
}

export async function listCaseIds(
  database: SqlExecutor,
  filter: CaseFilter,
  sort: CaseSort,
  limit: number,
): Promise<string[]> {
  const { whereSql, parameters } = buildWhereClause(filter);
  const rows = await database.execute<{ id: string }>(
    `SELECT id FROM cases WHERE ${whereSql} ORDER BY ${ORDER_BY_SQL[sort]} LIMIT ?`,
    [...parameters, limit],
  );
  return rows.map(row => row.id);
}

/** Stops counting at `limit`, if there is one. */
export async function countCases(
  database: SqlExecutor,
  filter: CaseFilter,
  limit = -1,
): Promise<number> {
  const { whereSql, parameters } = buildWhereClause(filter);
  const [row] = await database.execute<{ caseCount: number }>(
    `SELECT count(*) AS caseCount FROM (SELECT 1 FROM cases WHERE ${whereSql} LIMIT ?)`,
    [...parameters, limit],
  );
  return row?.caseCount ?? 0;
}

export async function hasCases(database: SqlExecutor): Promise<boolean> {
  const rows = await database.execute('SELECT 1 FROM cases LIMIT 1');
  return rows.length > 0;
}
