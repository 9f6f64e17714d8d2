import {
  isMissingDependency,
  MAX_PUSH_MUTATION_COUNT,
  type MutationResult,
} from '@jurat/domain/api/sync';
import { millisecondsInWeek } from 'date-fns/constants';
import type { ApiClient } from '../../api/apiClient';
import { pushMutations } from '../../api/syncApi';
import {
  hasSendableEntries,
  listRejectedEntries,
  listSendableEntries,
  updateOutboxStates,
  type OutboxEntry,
  type OutboxStateChange,
} from '../../database/outbox';
import { getSyncState } from '../../database/syncState';
import type { SqlExecutor } from '../../platform/sqlite';
import type { LocalStore } from '../localStore';
import { dependsOnMutation } from './mutationDependencies';
import { rebuildCases } from './rebuildCases';
import { ResendRequiredError } from './resendRequired';

/** Small enough to be sent within the request timeout on a weak connection. */
const TARGET_BATCH_BYTES = 256 * 1024;

/** A batch that got no answer may have been too large for the connection, so it is split. */
const REPEATED_BATCH_BYTES = 16 * 1024;

/** A mutation that has waited this long for its case or item fails, and can then be discarded. */
const DEPENDENCY_TIMEOUT_MS = millisecondsInWeek;

interface Batch {
  entries: OutboxEntry[];
  /** The last entry considered, whether it was included or held back. */
  lastSequence: number;
}

/** Selects the next entries and marks them as sent. */
async function takeBatch(transaction: SqlExecutor, afterSequence: number): Promise<Batch> {
  const candidates = await listSendableEntries(transaction, afterSequence, MAX_PUSH_MUTATION_COUNT);
  const rejectedEntries = await listRejectedEntries(transaction);
  const batch: Batch = { entries: [], lastSequence: afterSequence };
  let batchBytes = 0;
  for (const entry of candidates) {
    const maxBytes = entry.state === 'sent' ? REPEATED_BATCH_BYTES : TARGET_BATCH_BYTES;
    if (batchBytes > 0 && batchBytes + entry.sizeBytes > maxBytes) {
      break;
    }
    batch.lastSequence = entry.sequence;
    const isBlocked = rejectedEntries.some(
      rejected =>
        rejected.sequence < entry.sequence && dependsOnMutation(entry.mutation, rejected.mutation),
    );
    if (!isBlocked) {
      batch.entries.push(entry);
      batchBytes += entry.sizeBytes;
    }
  }
  await updateOutboxStates(
    transaction,
    batch.entries.map(({ sequence }) => ({ sequence, state: 'sent' })),
  );
  return batch;
}

function getStateChange(entry: OutboxEntry, result?: MutationResult): OutboxStateChange {
  const { sequence } = entry;
  if (!result) {
    return { sequence, state: 'sent' };
  }
  if (result.outcome !== 'rejected') {
    return { sequence, state: 'acknowledged', receivedAt: result.receivedAt };
  }
  const failure = { sequence, errorCode: result.error?.code, errorMessage: result.error?.message };
  if (!isMissingDependency(failure.errorCode)) {
    return { ...failure, state: 'rejected' };
  }
  const waitingSinceMs = entry.waitingSinceMs ?? Date.now();
  const hasTimedOut = Date.now() - waitingSinceMs > DEPENDENCY_TIMEOUT_MS;
  return { ...failure, state: hasTimedOut ? 'rejected' : 'sent', waitingSinceMs };
}

async function sendBatch(store: LocalStore, api: ApiClient, entries: OutboxEntry[]): Promise<void> {
  const mutations = entries.map(entry => entry.mutation);
  const { cursor } = await getSyncState(store.database);
  const { results, resendRequired } = await pushMutations(api, cursor, mutations);
  if (resendRequired) {
    throw new ResendRequiredError();
  }
  const resultsById = new Map(results.map(result => [result.id, result]));
  const stateChanges = entries.map(entry =>
    getStateChange(entry, resultsById.get(entry.mutation.id)),
  );
  const rejectedCaseIds = entries
    .filter(entry => resultsById.get(entry.mutation.id)?.outcome === 'rejected')
    .map(entry => entry.caseId);

  await store.runWrite(async transaction => {
    await updateOutboxStates(transaction, stateChanges);
    await rebuildCases(transaction, store.memberId, rejectedCaseIds);
  });
}

/** Sends each queued mutation once, in order. If a request fails, its mutations stay queued. */
export async function pushOutbox(store: LocalStore, api: ApiClient): Promise<void> {
  let afterSequence = 0;
  while (await hasSendableEntries(store.database, afterSequence)) {
    const { entries, lastSequence } = await store.database.runTransaction(transaction =>
      takeBatch(transaction, afterSequence),
    );
    if (entries.length > 0) {
      await sendBatch(store, api, entries);
    }
    afterSequence = lastSequence;
  }
}
