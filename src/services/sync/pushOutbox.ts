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
  markEntriesSent,
  updateOutboxStates,
  type OutboxEntry,
  type OutboxStateChange,
} from '../../database/outbox';
import type { SqlExecutor } from '../../platform/sqlite';
import type { LocalStore } from '../localStore';
import { dependsOnMutation } from './mutationDependencies';
import { rebuildCases } from './rebuildCases';
import { ResendRequiredError } from './resendRequired';
import { waitForBoth } from './waitForBoth';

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

interface EntryResult {
  entry: OutboxEntry;
  result?: MutationResult;
}

async function selectBatch(transaction: SqlExecutor, afterSequence: number): Promise<Batch> {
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
  return batch;
}

/** Marks the next entries as sent and returns them, or `null` if none is left. */
async function takeBatch({ database }: LocalStore, afterSequence: number): Promise<Batch | null> {
  if (!(await hasSendableEntries(database, afterSequence))) {
    return null;
  }
  return database.runTransaction(async transaction => {
    const batch = await selectBatch(transaction, afterSequence);
    await markEntriesSent(
      transaction,
      batch.entries.map(entry => entry.sequence),
    );
    return batch;
  });
}

function getStateChange({ entry, result }: EntryResult): OutboxStateChange {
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

async function sendBatch(
  api: ApiClient,
  cursor: string | null,
  entries: OutboxEntry[],
): Promise<EntryResult[]> {
  if (entries.length === 0) {
    return [];
  }
  const mutations = entries.map(entry => entry.mutation);
  const { results, resendRequired } = await pushMutations(api, cursor, mutations);
  if (resendRequired) {
    throw new ResendRequiredError();
  }
  const resultsById = new Map(results.map(result => [result.id, result]));
  return entries.map(entry => ({ entry, result: resultsById.get(entry.mutation.id) }));
}

async function saveResults(store: LocalStore, entryResults: EntryResult[]): Promise<void> {
  if (entryResults.length === 0) {
    return;
  }
  const rejectedCaseIds = entryResults
    .filter(({ result }) => result?.outcome === 'rejected')
    .map(({ entry }) => entry.caseId);
  await store.runWrite(async transaction => {
    await updateOutboxStates(transaction, entryResults.map(getStateChange));
    await rebuildCases(transaction, store.memberId, rejectedCaseIds);
  });
}

/** Sends each queued mutation once, in order. If a request fails, its mutations stay queued. */
export async function pushOutbox(
  store: LocalStore,
  api: ApiClient,
  cursor: string | null,
): Promise<void> {
  let batch = await takeBatch(store, 0);
  let unsavedResults: EntryResult[] = [];
  while (batch) {
    const { entries, lastSequence }: Batch = batch;
    // During a request, the previous results are saved and the next batch is taken.
    [unsavedResults, batch] = await waitForBoth(
      sendBatch(api, cursor, entries),
      saveResults(store, unsavedResults).then(() => takeBatch(store, lastSequence)),
    );
  }
  await saveResults(store, unsavedResults);
}
