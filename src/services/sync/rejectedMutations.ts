import { isCreateMutation } from '@jurat/domain/mutations/mutationKinds';
import { mutationSchema, type Mutation } from '@jurat/domain/mutations/schemas';
import {
  deleteOutboxEntries,
  listQueuedEntries,
  replaceOutboxEntry,
  type OutboxEntry,
} from '../../database/outbox';
import { deleteUploads } from '../../database/uploads';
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

function isBasedOnRevision({ payload }: Mutation, revision: string): boolean {
  return 'baseRevision' in payload && payload.baseRevision === revision;
}

/** Queues a rejected mutation again. It needs a new id, or the server would replay the rejection. */
export async function retryMutation(session: Session, sequence: number): Promise<void> {
  const { store, platform } = session;
  await store.runWrite(async transaction => {
    const queuedEntries = await listQueuedEntries(transaction);
    const rejectedEntry = findRejectedEntry(queuedEntries, sequence);
    if (!rejectedEntry) {
      return;
    }
    const newId = platform.createUuid();
    await replaceOutboxEntry(transaction, sequence, { ...rejectedEntry.mutation, id: newId });

    const nextSave = queuedEntries.find(
      entry =>
        entry.state === 'pending' && isBasedOnRevision(entry.mutation, rejectedEntry.mutation.id),
    );
    if (nextSave) {
      const payload = { ...nextSave.mutation.payload, baseRevision: newId };
      const rebasedSave = mutationSchema.parse({ ...nextSave.mutation, payload });
      await replaceOutboxEntry(transaction, nextSave.sequence, rebasedSave);
    }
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
