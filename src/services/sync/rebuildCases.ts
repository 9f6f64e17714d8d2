import { restoreServerCopies, saveLocalChanges } from '../../database/serverCopies';
import type { SqlExecutor } from '../../platform/sqlite';
import { replayOutbox } from './replayOutbox';

/** Undoes the local changes to each case, then replays its unconfirmed mutations. */
export async function rebuildCases(
  transaction: SqlExecutor,
  memberId: string,
  caseIds: string[],
): Promise<void> {
  if (caseIds.length === 0) {
    return;
  }
  await restoreServerCopies(transaction, caseIds);
  const { serverRows, changes } = await replayOutbox(transaction, memberId, caseIds);
  await saveLocalChanges(transaction, serverRows, changes);
}
