import type { SqlExecutor } from '../platform/sqlite';
import { countCases, hasCases, listCaseIds, type CaseFilter, type CaseSort } from './caseList';
import { findSearchMatch, type SearchMatch } from './caseSearch';
import { listCaseSummaries, type CaseSummary } from './caseSummaries';

export const CASE_PAGE_SIZE = 30;

/** Counting stops just past this, so that a page costs the same in a firm of any size. */
export const MAX_FILTER_COUNT = 999;

export interface CaseListRequest {
  memberId: string;
  filter: CaseFilter;
  sort: CaseSort;
  limit: number;
  /** The phone's calendar date, `YYYY-MM-DD`. */
  today: string;
}

export interface CaseListItem {
  summary: CaseSummary;
  searchMatch: SearchMatch | null;
}

/** How many cases the current filter keeps, and how many each quick filter would keep instead. */
export type FilterCounts = Record<'current' | 'overdue' | 'unassigned' | 'review', number>;

export interface CaseListPage {
  filter: CaseFilter;
  items: CaseListItem[];
  hasMore: boolean;
  isStoreEmpty: boolean;
  /** `null` during a search, which each count would have to repeat. */
  counts: FilterCounts | null;
}

async function countFilteredCases(
  database: SqlExecutor,
  filter: CaseFilter,
  today: string,
): Promise<FilterCounts> {
  const limit = MAX_FILTER_COUNT + 1;
  const openCases: CaseFilter = {
    status: 'open',
    assigneeId: filter.assigneeId ?? undefined,
    searchTerms: [],
  };
  return {
    current: await countCases(database, filter, limit),
    overdue: await countCases(database, { ...openCases, overdueOn: today }, limit),
    unassigned: await countCases(database, { ...openCases, assigneeId: null }, limit),
    review: await countCases(database, { ...openCases, status: 'review' }, limit),
  };
}

/** Loads the first `limit` cases of the list, with everything else that the Cases tab displays. */
export async function loadCaseListPage(
  database: SqlExecutor,
  { memberId, filter, sort, limit, today }: CaseListRequest,
): Promise<CaseListPage> {
  const { searchTerms } = filter;
  const caseIds = await listCaseIds(database, filter, sort, limit + 1);
  const items: CaseListItem[] = [];
  for (const summary of await listCaseSummaries(database, memberId, caseIds.slice(0, limit))) {
    const searchMatch =
      searchTerms.length > 0 ? await findSearchMatch(database, summary, searchTerms) : null;
    items.push({ summary, searchMatch });
  }
  return {
    filter,
    items,
    hasMore: caseIds.length > limit,
    isStoreEmpty: !(await hasCases(database)),
    counts: searchTerms.length > 0 ? null : await countFilteredCases(database, filter, today),
  };
}
