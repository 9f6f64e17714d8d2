import type { PushResponse } from '@jurat/domain/api/sync';
import type { Member } from '@jurat/domain/model/firm';
import { processPush } from '@jurat/domain/sync/processPush';
import { parsePushBatch, type PushBatch } from '@jurat/domain/sync/pushBatch';
import {
  NO_RESTORE,
  type PushState,
  type PushWrites,
  type RestoreState,
} from '@jurat/domain/sync/pushState';
import { getReferenceYear } from '@jurat/domain/sync/serverValues';
import { getRemovedAtByCaseId } from '../queries/caseRemovals';
import { listFieldWrites, upsertFieldWrites } from '../queries/fieldWrites';
import { insertMutationResults, listMutationResults } from '../queries/mutationResults';
import {
  getLastReferenceNumber,
  listUnusedReferences,
  setLastReferenceNumber,
} from '../queries/referenceCounters';
import { insertReportSnapshots } from '../queries/reportSnapshots';
import { findRestoredAt } from '../queries/restores';
import { listRowKeys, type RowKey } from '../queries/rowChanges';
import { computeSha256 } from '../sha256';
import { appendAuditEvents } from './auditChain';
import { saveCaseRemovals } from './caseRemovals';
import { loadCaseRows, saveCaseRows } from './caseRows';
import { runMemberTransaction, type MemberTransaction } from './firmTransaction';
import { markIssuedReferences } from './referenceMarkers';
import { relinkUploadedMedia, type StorageDependencies } from './uploadMarkers';

function hasResentMutations(batch: PushBatch): boolean {
  return batch.mutations.some(mutation => mutation.resend);
}

async function loadRestoreState(
  { client, firm }: MemberTransaction,
  batch: PushBatch,
): Promise<RestoreState> {
  const claimedReferences = batch.mutations.flatMap(mutation => mutation.resend?.reference ?? []);
  return {
    restoredAt: await findRestoredAt(client, firm.id),
    fieldWrites: await listFieldWrites(client, firm.id, batch.rowIds),
    lostReferences: await listUnusedReferences(client, firm.id, claimedReferences),
  };
}

async function loadBatchRows({ client, firm }: MemberTransaction, batch: PushBatch) {
  const { caseIds, fullyReadCaseIds, rowIds } = batch;
  const rowKeys = await listRowKeys(client, firm.id, { caseIds: fullyReadCaseIds, rowIds });
  const caseKeys = caseIds.map((rowId): RowKey => ({ tableName: 'cases', rowId }));
  return {
    rows: await loadCaseRows(client, firm.id, [...caseKeys, ...rowKeys]),
    caseIdsByRowId: new Map(rowKeys.map(key => [key.rowId, key.caseId])),
  };
}

async function loadPushState(transaction: MemberTransaction, batch: PushBatch): Promise<PushState> {
  const { client, firm, actor, members, receivedAt } = transaction;
  const year = getReferenceYear(firm, receivedAt);
  const [batchRows, removedAtByCaseId, storedResults, lastReferenceNumber, restoreState] =
    await Promise.all([
      loadBatchRows(transaction, batch),
      getRemovedAtByCaseId(client, actor, batch.caseIds),
      listMutationResults(client, actor, batch.mutationIds),
      getLastReferenceNumber(client, firm.id, year),
      hasResentMutations(batch) ? loadRestoreState(transaction, batch) : NO_RESTORE,
    ]);
  return {
    firm,
    actor,
    members,
    receivedAt,
    removedAtByCaseId,
    storedResults,
    lastReferenceNumber,
    computeSha256,
    ...batchRows,
    ...restoreState,
  };
}

/** Removals and snapshots have foreign keys to the changed rows, so they come after them. */
async function saveRowWrites(transaction: MemberTransaction, writes: PushWrites): Promise<void> {
  await saveCaseRows(transaction, writes.changedRows);
  await saveCaseRemovals(transaction, writes.removals);
  if (writes.snapshots.length > 0) {
    await insertReportSnapshots(transaction.client, transaction.firm.id, writes.snapshots);
  }
}

async function saveSyncRecords(
  { client, firm, actor, receivedAt }: MemberTransaction,
  state: PushState,
  writes: PushWrites,
): Promise<void> {
  if (writes.resultsToStore.length > 0) {
    await insertMutationResults(client, actor, writes.resultsToStore, receivedAt);
  }
  if (writes.fieldWrites.length > 0) {
    await upsertFieldWrites(client, firm.id, writes.fieldWrites);
  }
  if (writes.lastReferenceNumber !== state.lastReferenceNumber) {
    const year = getReferenceYear(firm, receivedAt);
    await setLastReferenceNumber(client, firm.id, year, writes.lastReferenceNumber);
  }
}

async function applyBatch(transaction: MemberTransaction, batch: PushBatch) {
  const { firm, receivedAt } = transaction;
  const state = await loadPushState(transaction, batch);
  const { results, writes } = processPush(state, batch);
  // The audit chain is hashed while PostgreSQL inserts the rows.
  await Promise.all([
    appendAuditEvents(transaction, writes.auditEvents),
    saveRowWrites(transaction, writes),
    saveSyncRecords(transaction, state, writes),
  ]);
  const year = getReferenceYear(firm, receivedAt);
  return { results, counter: { firmId: firm.id, year, lastNumber: writes.lastReferenceNumber } };
}

export async function pushMutations(
  dependencies: StorageDependencies,
  member: Member,
  mutations: unknown[],
): Promise<PushResponse> {
  const batch = parsePushBatch(mutations);
  const { results, counter } = await runMemberTransaction(dependencies, member, transaction =>
    applyBatch(transaction, batch),
  );
  // File work stays outside the firm's lock. If it fails, the phone repeats the push.
  if (batch.mutations.some(mutation => mutation.type === 'case.create')) {
    await markIssuedReferences(dependencies.mediaStorage, counter);
  }
  if (hasResentMutations(batch)) {
    await relinkUploadedMedia(dependencies, member.firmId, batch.rowIds);
  }
  return { results };
}
