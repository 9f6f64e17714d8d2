import { noteFieldsSchema } from '@jurat/domain/mutations/schemas';
import { reportBodySchema } from '@jurat/domain/validation/text';
import type { OrphanedDraft } from '../../database/orphanedDrafts';
import { deleteTextDraft, findTextDraft } from '../../database/textDrafts';
import type { Upload } from '../../database/uploads';
import { getUploadMediaFile } from '../media/mediaFile';
import { buildPhotoPayload, IMPORTED_PROVENANCE } from '../media/photoMutation';
import { shareMedia } from '../media/shareFile';
import type { Session } from '../session/session';
import { discardMutation, listEntriesToDiscard, retryMutation } from '../sync/rejectedMutations';
import { discardUpload } from './failedItems';
import type { QueueItem } from './queueItems';

/** `false` for a draft past its length limit, which can only be shared or discarded. */
export function canSendItem(item: QueueItem): boolean {
  if (item.kind !== 'draft') {
    return true;
  }
  const { content } = item.draft;
  return 'body' in content
    ? reportBodySchema.safeParse(content.body).success
    : noteFieldsSchema.safeParse(content).success;
}

/** A report is sent as a new draft, so that the server keeps it beside any other. */
function sendDraft({ writer, platform }: Session, draft: OrphanedDraft): Promise<void> {
  const { caseId, content } = draft;
  const id = platform.createUuid();
  return writer.commitMutations(async (queueMutation, transaction) => {
    if ((await findTextDraft(transaction, draft)) === null) {
      return;
    }
    if ('body' in content) {
      await queueMutation('report.save', { ...content, id, caseId, baseRevision: null });
    } else {
      await queueMutation('note.create', { ...content, id, caseId });
    }
    await deleteTextDraft(transaction, draft);
  });
}

async function addRecoveredFile(session: Session, upload: Upload, label: string): Promise<void> {
  await session.writer.commitMutations(async (queueMutation, transaction) => {
    if (upload.kind === 'photo') {
      const payload = await buildPhotoPayload(transaction, upload, IMPORTED_PROVENANCE);
      await queueMutation('photo.create', payload);
    } else {
      await queueMutation('document.create', { ...upload, label });
    }
  });
  await session.uploadQueue.retryUploads([upload.id]);
}

/** Queues a failed item for sending. A recovered document takes `title` as its label. */
export function sendItem(session: Session, item: QueueItem, title: string): Promise<void> {
  switch (item.kind) {
    case 'mutation':
      return retryMutation(session, item.entry.sequence);
    case 'upload':
      return session.uploadQueue.retryUploads([item.upload.id]);
    case 'recoveredFile':
      return addRecoveredFile(session, item.upload, title);
    case 'draft':
      return sendDraft(session, item.draft);
  }
}

/** Shares the item's file, which the audit trail records as an export, or else its text. */
export async function shareItem(session: Session, item: QueueItem, title: string): Promise<void> {
  if (item.upload) {
    await shareMedia(session, getUploadMediaFile(item.upload), `${title} ${item.text}`);
  } else {
    await session.platform.sharing.shareText(item.text);
  }
}

export function discardItem(session: Session, item: QueueItem): Promise<void> {
  switch (item.kind) {
    case 'mutation':
      return discardMutation(session, item.entry.sequence);
    case 'upload':
    case 'recoveredFile':
      return discardUpload(session, item.upload);
    case 'draft':
      return session.store.runWrite(transaction => deleteTextDraft(transaction, item.draft));
  }
}

/** Returns the other `items` that discarding `item` also deletes. */
export function listDependentItems(items: QueueItem[], item: QueueItem): QueueItem[] {
  if (item.kind !== 'mutation') {
    return [];
  }
  const otherItems = items.flatMap(other =>
    other.kind === 'mutation' && other.key !== item.key ? [other] : [],
  );
  const otherEntries = otherItems.map(other => other.entry);
  const discardedEntries = new Set(listEntriesToDiscard(otherEntries, item.entry));
  return otherItems.filter(other => discardedEntries.has(other.entry));
}
