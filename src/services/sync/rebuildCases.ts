import { mergeRowSets } from '@jurat/domain/model/rowSet';
import { deleteRowSet, upsertRowSet } from '../../database/rowSets';
import { deleteUnusedServerCopies } from '../../database/serverCopies';
import type { SqlExecutor } from '../../platform/sqlite';
import { replayOutbox } from './replayOutbox';

/** Rewrites each case as its server copy with its unconfirmed mutations replayed over it. */
export async function rebuildCases(
  transaction: SqlExecutor,
  memberId: string,
  caseIds: string[],
): Promise<void> {
  const { rowsByCaseId } = await replayOutbox(transaction, memberId, caseIds);
  if (rowsByCaseId.size === 0) {
    return;
  }
  await deleteRowSet(transaction, [...rowsByCaseId.keys()]);
  await upsertRowSet(transaction, mergeRowSets([...rowsByCaseId.values()]));
  await deleteUnusedServerCopies(transaction);
}
