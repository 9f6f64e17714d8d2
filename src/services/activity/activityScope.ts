import { countActivityItems, type ActivityFilter } from '../../database/activity';
import { countCases, type CaseFilter } from '../../database/caseList';
import type { SqlExecutor } from '../../platform/sqlite';
import type { ActivityScope, MeasureScope, StatusScope } from '../../types/activity';
import { getTimestampRange } from '../calendar';

export function getActivityFilter({ period, ...scope }: MeasureScope): ActivityFilter {
  return { ...scope, ...getTimestampRange(period) };
}

export function getCaseFilter({ status }: StatusScope): CaseFilter {
  return { status, searchTerms: [] };
}

export function countScope(database: SqlExecutor, scope: ActivityScope): Promise<number> {
  return 'status' in scope
    ? countCases(database, getCaseFilter(scope))
    : countActivityItems(database, getActivityFilter(scope));
}
