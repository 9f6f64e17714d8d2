import {
  createEmptyRowSet,
  groupRowsByCase,
  mergeRowSets,
  type RowSet,
} from '@jurat/domain/model/rowSet';
import { applyMutation, type AppliedMutation } from '@jurat/domain/mutations/applyMutation';
import { listUnconfirmedEntries, type OutboxEntry } from '../../database/outbox';
import { loadServerRowSet } from '../../database/serverCopies';
import type { SqlExecutor } from '../../platform/sqlite';
import { loadTeam } from '../localStore';
import { hasNewContent } from './mutationDependencies';

interface ReplayResult {
  /** The server's rows of the cases that have a mutation to replay. */
  serverRows: RowSet;
  /** The last version of each row that the replay created or changed. */
  changes: RowSet;
  appliedEntries: (OutboxEntry & AppliedMutation)[];
}

/** Applies each case's unconfirmed mutations to the server's rows, in memory. */
export async function replayOutbox(
  database: SqlExecutor,
  memberId: string,
  caseIds: string[],
): Promise<ReplayResult> {
  const unconfirmedEntries = await listUnconfirmedEntries(database, caseIds);
  const entries = unconfirmedEntries.filter(
    entry => entry.state !== 'rejected' || hasNewContent(entry.mutation),
  );
  const appliedEntries: ReplayResult['appliedEntries'] = [];
  if (entries.length === 0) {
    return { serverRows: createEmptyRowSet(), changes: createEmptyRowSet(), appliedEntries };
  }
  const team = await loadTeam(database, memberId);
  const serverRows = await loadServerRowSet(
    database,
    entries.map(entry => entry.caseId),
  );
  const rowsByCaseId = groupRowsByCase(serverRows, caseIds);

  for (const entry of entries) {
    const { caseId, mutation } = entry;
    const rows = rowsByCaseId.get(caseId) ?? createEmptyRowSet();
    const receivedAt = new Date(mutation.occurredAt).toISOString();
    const result = applyMutation({ ...team, rows, removedAt: null, receivedAt }, mutation);
    // A mutation that no longer applies here stays queued: the server has the last word.
    if (result.outcome !== 'rejected') {
      rowsByCaseId.set(caseId, mergeRowSets([rows, result.changes]));
      appliedEntries.push({ ...entry, ...result });
    }
  }
  const changes = mergeRowSets(appliedEntries.map(entry => entry.changes));
  return { serverRows, changes, appliedEntries };
}
