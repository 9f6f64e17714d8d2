import type { Case } from '@jurat/domain/model/case';
import { findById } from '@jurat/domain/model/rowSet';
import { isCreateMutation } from '@jurat/domain/mutations/mutationKinds';
import type { MutationType } from '@jurat/domain/mutations/schemas';
import { listCases } from '../../database/cases';
import { listDocuments } from '../../database/documents';
import { listOrphanedDrafts, type OrphanedDraft } from '../../database/orphanedDrafts';
import { listQueuedEntries, type OutboxEntry } from '../../database/outbox';
import { listPhotos } from '../../database/photos';
import type { QueueState } from '../../database/queuedItems';
import { listUploads, type Upload } from '../../database/uploads';
import type { SqlExecutor } from '../../platform/sqlite';
import { dependsOnMutation } from '../sync/mutationDependencies';

/** The payload and row fields that hold what a user typed. */
const TEXT_FIELDS = new Set([
  'title',
  'clientName',
  'address',
  'description',
  'reason',
  'comment',
  'text',
  'body',
  'caption',
  'areaLabel',
  'label',
  'name',
  'phone',
  'recipientCapacity',
  'serialNumber',
]);

type QueueSource =
  /** `isBlocked`: it is held back by an earlier rejected mutation. */
  | { kind: 'mutation'; entry: OutboxEntry; isBlocked: boolean; upload?: Upload }
  /** A `recoveredFile` was saved, but the app stopped before it was added to its case. */
  | { kind: 'upload' | 'recoveredFile'; upload: Upload }
  | { kind: 'draft'; draft: OrphanedDraft; upload?: undefined };

type BaseItem = QueueSource & {
  key: string;
  caseId: string;
  state: QueueState;
  /** The change that the item makes once it is sent. */
  type: MutationType;
  createdAt: string | null;
};

/** One row of the `queued_items` view, with what is needed to describe it. */
export type QueueItem = BaseItem & {
  /** `undefined` if the case has left the store. */
  caseRow: Case | undefined;
  photoNumber: number | undefined;
  /** What the user typed, one field a line. */
  text: string;
};

function joinTextFields(content: object): string {
  return Object.entries(content)
    .filter(([field, value]) => TEXT_FIELDS.has(field) && value)
    .map(([, value]) => value)
    .join('\n');
}

function buildMutationItems(entries: OutboxEntry[], uploads: Upload[]): BaseItem[] {
  const rejectedEntries = entries.filter(entry => entry.state === 'rejected');
  return entries.map(entry => {
    const { sequence, caseId, mutation } = entry;
    const upload = isCreateMutation(mutation) ? findById(uploads, mutation.payload.id) : undefined;
    return {
      kind: 'mutation',
      key: upload?.id ?? String(sequence),
      caseId,
      state: entry.state === 'rejected' ? 'failed' : 'pending',
      type: mutation.type,
      createdAt: mutation.occurredAt,
      entry,
      upload,
      isBlocked: rejectedEntries.some(
        rejected => rejected.sequence < sequence && dependsOnMutation(mutation, rejected.mutation),
      ),
    };
  });
}

function buildUploadItem(upload: Upload, hasRow: boolean): BaseItem {
  const { id, caseId, state, createdAt } = upload;
  const kind = !hasRow && upload.errorCode === 'item_not_found' ? 'recoveredFile' : 'upload';
  return { kind, key: id, caseId, state, type: `${upload.kind}.create`, createdAt, upload };
}

function buildDraftItem(draft: OrphanedDraft): BaseItem {
  const { caseId } = draft;
  const type = draft.kind === 'note' ? 'note.create' : 'report.save';
  const key = `${caseId}/${draft.kind}`;
  return { kind: 'draft', key, caseId, state: 'failed', type, createdAt: null, draft };
}

/** Returns everything that the server has not accepted, in one case or in all. */
export async function loadQueueItems(database: SqlExecutor, caseId?: string): Promise<QueueItem[]> {
  const isInScope = (item: { caseId: string }) => caseId === undefined || item.caseId === caseId;
  const entries = (await listQueuedEntries(database)).filter(isInScope);
  const uploads = (await listUploads(database)).filter(isInScope);
  const drafts = (await listOrphanedDrafts(database)).filter(isInScope);
  const caseIds = [...new Set([...entries, ...uploads, ...drafts].map(item => item.caseId))];
  const cases = await listCases(database, caseIds);
  const photos = await listPhotos(database, caseIds);
  const mediaRows = [...photos, ...(await listDocuments(database, caseIds))];

  const pendingUploads = uploads.filter(upload => upload.state === 'pending');
  const mutationItems = buildMutationItems(entries, pendingUploads);
  const listedUploads = new Set(mutationItems.map(item => item.upload));
  const uploadItems = uploads
    .filter(upload => !listedUploads.has(upload))
    .map(upload => buildUploadItem(upload, findById(mediaRows, upload.id) !== undefined));

  function getContent(item: BaseItem): object {
    if (item.kind === 'mutation') {
      return item.entry.mutation.payload;
    }
    return item.kind === 'draft' ? item.draft.content : (findById(mediaRows, item.upload.id) ?? {});
  }

  return [...drafts.map(buildDraftItem), ...uploadItems, ...mutationItems].map(item => {
    const rowId = item.kind === 'mutation' ? item.entry.mutation.payload.id : item.key;
    return {
      ...item,
      caseRow: findById(cases, item.caseId),
      photoNumber: findById(photos, rowId)?.photoNumber,
      text: joinTextFields(getContent(item)),
    };
  });
}
