import { countEntriesByDay, type DayCounts } from '../../database/agenda';
import type { CaseFilter } from '../../database/caseList';
import type { SqlExecutor } from '../../platform/sqlite';
import type { Period } from '../../types/period';
import { getTimestampRange, listDates } from '../calendar';

/** Counts the deadlines and planned visits of each day of `period`, up to `limit` of each. */
export function loadDayCounts(
  database: SqlExecutor,
  assigneeId: CaseFilter['assigneeId'],
  period: Period,
  limit: number,
): Promise<DayCounts[]> {
  const days = listDates(period).map(date => ({
    date,
    ...getTimestampRange({ firstDate: date, lastDate: date }),
  }));
  return countEntriesByDay(database, assigneeId, days, limit);
}
