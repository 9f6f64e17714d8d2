import type { PushResponse } from '@jurat/domain/api/sync';
import type { Member } from '@jurat/domain/model/firm';
import { processPush } from '@jurat/domain/sync/processPush';
import { parsePushBatch, type PushBatch } from '@jurat/domain/sync/pushBatch';
import type { PushState, PushWrites } from '@jurat/domain/sync/pushState';
import { getReferenceYear } from '@jurat/domain/sync/serverValues';
import type { ServiceDependencies } from '../dependencies';
import { getRemovedAtByCaseId } from '../queries/caseRemovals';
import { insertMutationResults, listMutationResults } from '../queries/mutationResults';
import { getLastReferenceNumber, setLastReferenceNumber } from '../queries/referenceCounters';
import { insertReportSnapshots } from '../queries/reportSnapshots';
import { getCaseIdsByRowId, listRowKeysOfCases } from '../queries/rowChanges';
import { computeSha256 } from '../sha256';
import { appendAuditEvents } from './auditChain';
import { saveCaseRemovals } from './caseRemovals';
import { loadCaseRows, saveCaseRows } from './caseRows';
import { runMemberTransaction, type MemberTransaction } from './firmTransaction';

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
  if (writes.resultsToStore.length > 0) {
    await insertMutationResults(client, actor, writes.resultsToStore, receivedAt);
  }
  if (writes.lastReferenceNumber !== state.lastReferenceNumber) {
    const year = getReferenceYear(firm, receivedAt);
    await setLastReferenceNumber(client, firm.id, year, writes.lastReferenceNumber);
  }
}

export function pushMutations(
  dependencies: ServiceDependencies,
  member: Member,
  mutations: unknown[],
): Promise<PushResponse> {
  const batch = parsePushBatch(mutations);
  return runMemberTransaction(dependencies, member, async transaction => {
    const state = await loadPushState(transaction, batch);
    const { results, writes } = processPush(state, batch);
    await savePushWrites(transaction, state, writes);
    return { results };
  });
}
