import { isCreateMutation } from '@jurat/domain/mutations/mutationKinds';
import { mutationSchema, type Mutation } from '@jurat/domain/mutations/schemas';
import {
  deleteOutboxEntries,
  listQueuedEntries,
  replaceOutboxEntry,
  type OutboxEntry,
} from '../../database/outbox';
import { deleteUploads } from '../../database/uploads';
import type { SqlExecutor } from '../../platform/sqlite';
import type { Session } from '../session/session';
import { targetsRow } from './mutationDependencies';
import { rebuildCases } from './rebuildCases';

/** Returns `rejectedEntry` and the entries that have no meaning without the row that it creates. */
export function listEntriesToDiscard(
  queuedEntries: OutboxEntry[],
  rejectedEntry: OutboxEntry,
): OutboxEntry[] {
  const { mutation } = rejectedEntry;
  return isCreateMutation(mutation)
    ? queuedEntries.filter(entry => targetsRow(entry.mutation, mutation.payload.id))
    : [rejectedEntry];
}

function findRejectedEntry(entries: OutboxEntry[], sequence: number): OutboxEntry | undefined {
  return entries.find(entry => entry.sequence === sequence && entry.state === 'rejected');
}

/** Whether it is certain that the server has not applied the entry. */
function isUnapplied({ state, errorCode }: OutboxEntry): boolean {
  return state !== 'sent' || errorCode !== null;
}

function isBasedOnRevision({ payload }: Mutation, revision: string): boolean {
  return 'baseRevision' in payload && payload.baseRevision === revision;
}

/**
 * Gives `entry` a new mutation id, or the server would replay the rejection. That id is also a
 * report's revision, so the report mutation that builds on `entry` is rebased on it.
 */
async function requeueEntry(
  transaction: SqlExecutor,
  queuedEntries: OutboxEntry[],
  entry: OutboxEntry,
  createUuid: () => string,
): Promise<void> {
  const newId = createUuid();
  await replaceOutboxEntry(transaction, entry.sequence, { ...entry.mutation, id: newId });

  const nextEntry = queuedEntries.find(
    other => isUnapplied(other) && isBasedOnRevision(other.mutation, entry.mutation.id),
  );
  if (!nextEntry) {
    return;
  }
  const payload = { ...nextEntry.mutation.payload, baseRevision: newId };
  const mutation = mutationSchema.parse({ ...nextEntry.mutation, payload });
  if (nextEntry.state === 'rejected') {
    await requeueEntry(transaction, queuedEntries, { ...nextEntry, mutation }, createUuid);
  } else {
    await replaceOutboxEntry(transaction, nextEntry.sequence, mutation);
  }
}

/** Queues a rejected mutation again, with the rejected report mutations that build on it. */
export async function retryMutation(session: Session, sequence: number): Promise<void> {
  const { store, platform } = session;
  await store.runWrite(async transaction => {
    const queuedEntries = await listQueuedEntries(transaction);
    const rejectedEntry = findRejectedEntry(queuedEntries, sequence);
    if (!rejectedEntry) {
      return;
    }
    await requeueEntry(transaction, queuedEntries, rejectedEntry, platform.createUuid);
    await rebuildCases(transaction, store.memberId, [rejectedEntry.caseId]);
  });
  session.syncScheduler.requestSync();
}

/** Deletes what `listEntriesToDiscard` returns, with any files. Only the user may ask for this. */
export async function discardMutation(session: Session, sequence: number): Promise<void> {
  const { store, platform } = session;
  const relativePaths = await store.runWrite(async transaction => {
    const queuedEntries = await listQueuedEntries(transaction);
    const rejectedEntry = findRejectedEntry(queuedEntries, sequence);
    if (!rejectedEntry) {
      return [];
    }
    const entries = listEntriesToDiscard(queuedEntries, rejectedEntry);
    const sequences = entries.map(entry => entry.sequence);
    await deleteOutboxEntries(transaction, sequences);
    await rebuildCases(transaction, store.memberId, [rejectedEntry.caseId]);
    const createdRowIds = entries
      .filter(entry => isCreateMutation(entry.mutation))
      .map(entry => entry.mutation.payload.id);
    return deleteUploads(transaction, createdRowIds);
  });
  for (const relativePath of relativePaths) {
    await platform.files.deletePath(`${store.directory}/${relativePath}`);
  }
  session.syncScheduler.requestSync();
}
