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
import { getCaseIdsByRowId, listRowKeysOfCases } from '../queries/rowChanges';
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

async function loadPushState(transaction: MemberTransaction, batch: PushBatch): Promise<PushState> {
  const { client, firm, actor, members, receivedAt } = transaction;
  const rowKeys = await listRowKeysOfCases(client, firm.id, batch.caseIds);
  const year = getReferenceYear(firm, receivedAt);
  return {
    firm,
    actor,
    members,
    receivedAt,
    rows: await loadCaseRows(client, firm.id, rowKeys),
    removedAtByCaseId: await getRemovedAtByCaseId(client, actor, batch.caseIds),
    caseIdsByRowId: await getCaseIdsByRowId(client, firm.id, batch.rowIds),
    storedResults: await listMutationResults(client, actor, batch.mutationIds),
    lastReferenceNumber: await getLastReferenceNumber(client, firm.id, year),
    computeSha256,
    ...(hasResentMutations(batch) ? await loadRestoreState(transaction, batch) : NO_RESTORE),
  };
}

async function savePushWrites(
  transaction: MemberTransaction,
  state: PushState,
  writes: PushWrites,
): Promise<void> {
  const { client, firm, actor, receivedAt } = transaction;
  await saveCaseRows(transaction, writes.changedRows);
  await saveCaseRemovals(transaction, writes.removals);
  await appendAuditEvents(transaction, writes.auditEvents);
  if (writes.snapshots.length > 0) {
    await insertReportSnapshots(client, firm.id, writes.snapshots);
  }
  if (writes.fieldWrites.length > 0) {
    await upsertFieldWrites(client, firm.id, writes.fieldWrites);
  }
  if (writes.resultsToStore.length > 0) {
    await insertMutationResults(client, actor, writes.resultsToStore, receivedAt);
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
  await savePushWrites(transaction, state, writes);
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
