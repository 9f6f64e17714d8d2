import type { PullResponse } from '@jurat/domain/api/sync';
import {
  groupRowsByCase,
  listRowIds,
  mergeRowSets,
  omitRows,
  type RowSet,
} from '@jurat/domain/model/rowSet';
import { subDays } from 'date-fns/subDays';
import { deleteOrphanedAuditEvents } from '../../database/auditEvents';
import { upsertFirms } from '../../database/firms';
import { upsertMembers } from '../../database/members';
import { deleteOrphanedAssignments } from '../../database/openedAssignments';
import { confirmAcknowledgedEntries, deleteEntriesConfirmedBefore } from '../../database/outbox';
import { deleteRowSet, upsertRowSet } from '../../database/rowSets';
import {
  clearServerCopies,
  listServerCopies,
  listServerCopyCaseIds,
  upsertServerCopies,
} from '../../database/serverCopies';
import {
  deleteStaleRows,
  filterStaleRowIds,
  hasStaleRows,
  markAllRowsStale,
  unmarkStaleRows,
} from '../../database/staleRows';
import { getSyncState, updateCursor } from '../../database/syncState';
import type { SqlExecutor } from '../../platform/sqlite';
import { rebuildCases } from './rebuildCases';

const CONFIRMED_RETENTION_DAYS = 30;

/** Rows of a case with unconfirmed mutations go to its server copy, and the others to their tables. */
async function storeRows(transaction: SqlExecutor, rows: RowSet): Promise<void> {
  const rowsByCaseId = groupRowsByCase(rows, await listServerCopyCaseIds(transaction));
  const changedCaseIds = [...rowsByCaseId]
    .filter(([, caseRows]) => listRowIds(caseRows).length > 0)
    .map(([caseId]) => caseId);
  const serverCopies = await listServerCopies(transaction, changedCaseIds);
  await upsertServerCopies(
    transaction,
    serverCopies.map(copy => ({
      ...copy,
      rows: mergeRowSets([copy.rows, rowsByCaseId.get(copy.caseId) ?? {}]),
    })),
  );
  const copiedRowIds = new Set([...rowsByCaseId.values()].flatMap(listRowIds));
  await upsertRowSet(transaction, omitRows(rows, copiedRowIds));
}

async function removeStaleRows(transaction: SqlExecutor, copiedCaseIds: string[]): Promise<void> {
  const serverCopies = await listServerCopies(transaction, copiedCaseIds);
  const copiedRowIds = serverCopies.flatMap(copy => listRowIds(copy.rows));
  const staleRowIds = await filterStaleRowIds(transaction, copiedRowIds);
  await upsertServerCopies(
    transaction,
    serverCopies.map(copy => ({ ...copy, rows: omitRows(copy.rows, staleRowIds) })),
  );
  await deleteStaleRows(transaction);
}

/**
 * Only after the last page is it certain that the server copies hold the effects of every
 * acknowledged mutation, and that a row which no page brought is gone.
 */
async function completePull(transaction: SqlExecutor, memberId: string): Promise<void> {
  const copiedCaseIds = await listServerCopyCaseIds(transaction);
  if (await hasStaleRows(transaction)) {
    await removeStaleRows(transaction, copiedCaseIds);
  }
  const now = new Date();
  await confirmAcknowledgedEntries(transaction, now.toISOString());
  await deleteEntriesConfirmedBefore(
    transaction,
    subDays(now, CONFIRMED_RETENTION_DAYS).toISOString(),
  );
  await rebuildCases(transaction, memberId, copiedCaseIds);
  await deleteOrphanedAssignments(transaction);
}

/** Writes a page together with its cursor, so that an interrupted pull resumes after it. */
export async function applyPullPage(
  transaction: SqlExecutor,
  memberId: string,
  page: PullResponse,
): Promise<void> {
  const { cursor } = await getSyncState(transaction);
  if (page.resetRequired || cursor === null) {
    await markAllRowsStale(transaction);
  }
  if (await hasStaleRows(transaction)) {
    await unmarkStaleRows(transaction, listRowIds(page.changes));
  }

  await upsertFirms(transaction, page.changes.firms);
  await upsertMembers(transaction, page.changes.members);
  await storeRows(transaction, page.changes);
  await deleteRowSet(transaction, page.removedCaseIds);
  await clearServerCopies(transaction, page.removedCaseIds);

  if (!page.hasMore) {
    await completePull(transaction, memberId);
  }
  await deleteOrphanedAuditEvents(transaction);
  await updateCursor(transaction, { cursor: page.cursor, isPullComplete: !page.hasMore });
}
