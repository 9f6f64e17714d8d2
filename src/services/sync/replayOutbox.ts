import type { AuditEntry } from '@jurat/domain/model/audit';
import { createEmptyRowSet, mergeRowSets, type RowSet } from '@jurat/domain/model/rowSet';
import { applyMutation } from '@jurat/domain/mutations/applyMutation';
import { listUnconfirmedEntries, type OutboxEntry } from '../../database/outbox';
import { listServerCopies } from '../../database/serverCopies';
import type { SqlExecutor } from '../../platform/sqlite';
import { loadTeam } from '../localStore';
import { hasNewContent } from './mutationDependencies';

interface ReplayResult {
  /** Holds only the cases that have a server copy. */
  rowsByCaseId: Map<string, RowSet>;
  appliedEntries: (OutboxEntry & { auditEntries: AuditEntry[] })[];
}

/** Applies each case's unconfirmed mutations to its server copy, in memory. */
export async function replayOutbox(
  database: SqlExecutor,
  memberId: string,
  caseIds: string[],
): Promise<ReplayResult> {
  const serverCopies = await listServerCopies(database, caseIds);
  const rowsByCaseId = new Map(serverCopies.map(copy => [copy.caseId, copy.rows]));
  const appliedEntries: ReplayResult['appliedEntries'] = [];
  if (serverCopies.length === 0) {
    return { rowsByCaseId, appliedEntries };
  }
  const team = await loadTeam(database, memberId);
  const entries = await listUnconfirmedEntries(database, caseIds);
  const replayedEntries = entries.filter(
    entry => entry.state !== 'rejected' || hasNewContent(entry.mutation),
  );

  for (const entry of replayedEntries) {
    const { caseId, mutation } = entry;
    const rows = rowsByCaseId.get(caseId) ?? createEmptyRowSet();
    const receivedAt = new Date(mutation.occurredAt).toISOString();
    const result = applyMutation({ ...team, rows, removedAt: null, receivedAt }, mutation);
    // A mutation that no longer applies here stays queued: the server has the last word.
    if (result.outcome !== 'rejected') {
      rowsByCaseId.set(caseId, mergeRowSets([rows, result.changes]));
      appliedEntries.push({ ...entry, auditEntries: result.auditEntries });
    }
  }
  return { rowsByCaseId, appliedEntries };
}
