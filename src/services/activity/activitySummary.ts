import { OPEN_CASE_STATUSES } from '@jurat/domain/model/case';
import { monthsInYear } from 'date-fns/constants';
import { countActivityItemsByAssignee } from '../../database/activity';
import type { SqlExecutor } from '../../platform/sqlite';
import {
  MEASURES,
  type ActivityScope,
  type Measure,
  type MeasureScope,
  type StatusScope,
} from '../../types/activity';
import { getMonthPeriod, listWeeksOfMonth, shiftMonth } from '../calendar';
import { countScope, getActivityFilter } from './activityScope';

export interface ScopeCount<Scope extends ActivityScope = MeasureScope> {
  scope: Scope;
  count: number;
}

export interface MonthTotal extends ScopeCount {
  previousCount: number;
}

export interface ActivitySummary {
  month: string;
  measure: Measure;
  /** One per measure. */
  totals: MonthTotal[];
  weeks: ScopeCount[];
  assignees: ScopeCount[];
  /** The twelve months that end with `month`. */
  trend: ScopeCount[];
  /** The cases that are open now, whatever `month` is. */
  statuses: ScopeCount<StatusScope>[];
}

async function countScopes<Scope extends ActivityScope>(database: SqlExecutor, scopes: Scope[]) {
  const scopeCounts: ScopeCount<Scope>[] = [];
  for (const scope of scopes) {
    scopeCounts.push({ scope, count: await countScope(database, scope) });
  }
  return scopeCounts;
}

async function loadTotals(database: SqlExecutor, month: string): Promise<MonthTotal[]> {
  const period = getMonthPeriod(month);
  const previousPeriod = getMonthPeriod(shiftMonth(month, -1));
  const totals: MonthTotal[] = [];
  for (const measure of MEASURES) {
    const scope = { measure, period };
    totals.push({
      scope,
      count: await countScope(database, scope),
      previousCount: await countScope(database, { measure, period: previousPeriod }),
    });
  }
  return totals;
}

async function countByAssignee(database: SqlExecutor, scope: MeasureScope): Promise<ScopeCount[]> {
  const rows = await countActivityItemsByAssignee(database, getActivityFilter(scope));
  return rows.map(({ assigneeId, count }) => ({ scope: { ...scope, assigneeId }, count }));
}

/** Loads the totals of `month`, `YYYY-MM`, and the breakdowns of `measure`. */
export async function loadActivitySummary(
  database: SqlExecutor,
  month: string,
  measure: Measure,
): Promise<ActivitySummary> {
  const weekScopes = listWeeksOfMonth(month).map(period => ({ measure, period }));
  const trendScopes = Array.from({ length: monthsInYear }, (_, index) => ({
    measure,
    period: getMonthPeriod(shiftMonth(month, index + 1 - monthsInYear)),
  }));
  const statusScopes = OPEN_CASE_STATUSES.map(status => ({ status }));
  return {
    month,
    measure,
    totals: await loadTotals(database, month),
    weeks: await countScopes(database, weekScopes),
    assignees: await countByAssignee(database, { measure, period: getMonthPeriod(month) }),
    trend: await countScopes(database, trendScopes),
    statuses: await countScopes(database, statusScopes),
  };
}
