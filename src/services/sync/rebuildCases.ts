import { createEmptyRowSet, mergeRowSets } from '@jurat/domain/model/rowSet';
import { applyMutation } from '@jurat/domain/mutations/applyMutation';
import { listUnconfirmedEntries } from '../../database/outbox';
import { deleteRowSet, upsertRowSet } from '../../database/rowSets';
import { deleteUnusedServerCopies, listServerCopies } from '../../database/serverCopies';
import type { SqlExecutor } from '../../platform/sqlite';
import { loadTeam } from '../localStore';
import { hasNewContent } from './mutationDependencies';

/** Rewrites each case as its server copy with its unconfirmed mutations replayed over it. */
export async function rebuildCases(
  transaction: SqlExecutor,
  memberId: string,
  caseIds: string[],
): Promise<void> {
  const serverCopies = await listServerCopies(transaction, caseIds);
  if (serverCopies.length === 0) {
    return;
  }
  const team = await loadTeam(transaction, memberId);
  const rowsByCaseId = new Map(serverCopies.map(copy => [copy.caseId, copy.rows]));
  const entries = await listUnconfirmedEntries(transaction, caseIds);
  const replayedEntries = entries.filter(
    entry => entry.state !== 'rejected' || hasNewContent(entry.mutation),
  );

  for (const { caseId, mutation } of replayedEntries) {
    const rows = rowsByCaseId.get(caseId) ?? createEmptyRowSet();
    const receivedAt = new Date(mutation.occurredAt).toISOString();
    const result = applyMutation({ ...team, rows, removedAt: null, receivedAt }, mutation);
    // A mutation that no longer applies here stays queued: the server has the last word.
    if (result.outcome !== 'rejected') {
      rowsByCaseId.set(caseId, mergeRowSets([rows, result.changes]));
    }
  }

  await deleteRowSet(transaction, [...rowsByCaseId.keys()]);
  await upsertRowSet(transaction, mergeRowSets([...rowsByCaseId.values()]));
  await deleteUnusedServerCopies(transaction);
}
