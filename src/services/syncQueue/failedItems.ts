import { excludeDeleted, findById } from '@jurat/domain/model/rowSet';
import { listRejectedEntries } from '../../database/outbox';
import { loadRowSet } from '../../database/rowSets';
import { deleteUploads, listUploads, type Upload } from '../../database/uploads';
import type { Session } from '../session/session';
import { retryMutation } from '../sync/rejectedMutations';
import { getUploadPath } from '../uploads/uploadDirectory';

/** An omitted field matches every item. */
interface FailedItemFilter {
  caseId?: string;
  rowId?: string;
}

/** Queues the rejected mutations and failed uploads that match `filter` again. */
export async function retryFailedItems(
  session: Session,
  filter: FailedItemFilter = {},
): Promise<void> {
  const { database } = session.store;
  const matchesFilter = (caseId: string, rowId: string) =>
    (filter.caseId ?? caseId) === caseId && (filter.rowId ?? rowId) === rowId;

  for (const { caseId, mutation, sequence } of await listRejectedEntries(database)) {
    if (matchesFilter(caseId, mutation.payload.id)) {
      await retryMutation(session, sequence);
    }
  }
  const failedUploads = (await listUploads(database)).filter(
    upload => upload.state === 'failed' && matchesFilter(upload.caseId, upload.id),
  );
  await session.uploadQueue.retryUploads(failedUploads.map(upload => upload.id));
}

/**
 * Deletes a failed upload's file, and its photo or document, which would otherwise wait for that
 * file for ever. Only the user may ask for this. Rejects if a final report includes the file.
 */
export async function discardUpload(
  { store, writer, platform }: Session,
  upload: Upload,
): Promise<void> {
  const { id, caseId, kind } = upload;
  const wasDiscarded = await writer.commitMutations(async (queueMutation, transaction) => {
    // A reconnection may have requeued the upload since the user chose it.
    if (findById(await listUploads(transaction), id)?.state !== 'failed') {
      return false;
    }
    const { cases, photos, documents } = await loadRowSet(transaction, [caseId]);
    const row = findById(excludeDeleted([...photos, ...documents]), id);
    if (row && cases[0]?.status !== 'archived') {
      await queueMutation(`${kind}.delete`, { id, caseId });
    }
    await deleteUploads(transaction, [id]);
    return true;
  });
  if (wasDiscarded) {
    await platform.files.deletePath(getUploadPath(store, upload));
  }
}
