import type { PullResponse } from '@jurat/domain/api/sync';
import { filterRows, getRowCaseId, listRowIds, type RowSet } from '@jurat/domain/model/rowSet';
import { subDays } from 'date-fns/subDays';
import { deleteOrphanedAuditEvents } from '../../database/auditEvents';
import { upsertFirms } from '../../database/firms';
import { upsertMembers } from '../../database/members';
import { deleteOrphanedAssignments } from '../../database/openedAssignments';
import {
  confirmAcknowledgedEntries,
  deleteEntriesConfirmedBefore,
  listUnconfirmedCaseIds,
  unconfirmQueuedEntries,
} from '../../database/outbox';
import { deleteRowSet, upsertRowSet } from '../../database/rowSets';
import { deleteServerCopies, upsertServerCopies } from '../../database/serverCopies';
import {
  deleteStaleRows,
  hasStaleRows,
  markAllRowsStale,
  unmarkStaleRows,
} from '../../database/staleRows';
import { getSyncState, updateCursor } from '../../database/syncState';
import type { SqlExecutor } from '../../platform/sqlite';
import { rebuildCases } from './rebuildCases';

const CONFIRMED_RETENTION_DAYS = 30;

/** The rows of a case with unconfirmed mutations stay server copies until the case is rebuilt. */
async function storeRows(transaction: SqlExecutor, rows: RowSet): Promise<void> {
  const unconfirmedCaseIds = new Set(await listUnconfirmedCaseIds(transaction));
  const deferredRows = filterRows(rows, row => unconfirmedCaseIds.has(getRowCaseId(row)));
  const otherRows = filterRows(rows, row => !unconfirmedCaseIds.has(getRowCaseId(row)));
  await upsertServerCopies(transaction, deferredRows);
  await upsertRowSet(transaction, otherRows);
}

/**
 * Only after the last page is it certain that the server copies hold the effects of every
 * acknowledged mutation, and that a row which no page brought is gone.
 */
async function completePull(transaction: SqlExecutor, memberId: string): Promise<void> {
  const unconfirmedCaseIds = await listUnconfirmedCaseIds(transaction);
  if (await hasStaleRows(transaction)) {
    await deleteStaleRows(transaction);
  }
  const now = new Date();
  await confirmAcknowledgedEntries(transaction, now.toISOString());
  await unconfirmQueuedEntries(transaction);
  await deleteEntriesConfirmedBefore(
    transaction,
    subDays(now, CONFIRMED_RETENTION_DAYS).toISOString(),
  );
  await rebuildCases(transaction, memberId, unconfirmedCaseIds);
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
  if (page.removedCaseIds.length > 0) {
    await deleteRowSet(transaction, page.removedCaseIds);
    await deleteServerCopies(transaction, page.removedCaseIds);
  }

  if (!page.hasMore) {
    await completePull(transaction, memberId);
  }
  await deleteOrphanedAuditEvents(transaction);
  await updateCursor(transaction, { cursor: page.cursor, isPullComplete: !page.hasMore });
}
