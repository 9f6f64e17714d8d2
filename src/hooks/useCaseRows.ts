import type { RowSet } from '@jurat/domain/model/rowSet';
import { getQueueStates, type QueueState } from '../database/queuedItems';
import { loadRowSet } from '../database/rowSets';
import { useLocalQuery } from './useLocalQuery';

/** Returns every row of a case. `cases` is empty once the member has lost access to it. */
export function useCaseRows(caseId: string): RowSet | undefined {
  return useLocalQuery(['caseRows', caseId], database => loadRowSet(database, [caseId]));
}

/** Returns, by row id, the state of each of the case's rows that the server has not accepted. */
export function useQueueStates(caseId: string): Record<string, QueueState> | undefined {
  return useLocalQuery(['queueStates', caseId], database => getQueueStates(database, caseId));
}
