import type { NewAuditEvent } from '@jurat/domain/model/audit';
import type { MediaItem, MediaKind } from '@jurat/domain/model/media';
import type { Queryable } from '../database/pool';
import type { AppDependencies, ServiceDependencies } from '../dependencies';
import { listDocuments } from '../queries/documents';
import { listPhotos } from '../queries/photos';
import { hasMarker, storeMarker } from '../storage/markers';
import type { MediaStorage } from '../storage/mediaStorage';
import { appendAuditEvents } from './auditChain';
import { saveCaseRows } from './caseRows';
import { runFirmTransaction } from './firmTransaction';

export type StorageDependencies = ServiceDependencies & Pick<AppDependencies, 'mediaStorage'>;

export function getMediaUrl(mediaId: string): string {
  return `/media/${mediaId}`;
}

/** The key names the row, because knowing a file's hash must not be enough to obtain the file. */
function getUploadKey(firmId: string, { caseId, id, sha256 }: MediaItem): string {
  return `${firmId}/uploads/${caseId}/${id}-${sha256}`;
}

export function markUpload(storage: MediaStorage, firmId: string, row: MediaItem): Promise<void> {
  return storeMarker(storage, getUploadKey(firmId, row));
}

async function loadRowsWithoutFile(database: Queryable, firmId: string, mediaIds: string[]) {
  const photos = await listPhotos(database, firmId, mediaIds);
  const documents = await listDocuments(database, firmId, mediaIds);
  return {
    photos: photos.filter(row => row.mediaUrl === null),
    documents: documents.filter(row => row.mediaUrl === null),
  };
}

/** The server is the actor, because a marker records neither who uploaded the file nor when. */
function createUploadEvent(kind: MediaKind, row: MediaItem, receivedAt: string): NewAuditEvent {
  return {
    caseId: row.caseId,
    actorId: null,
    entry: { action: 'media.uploaded', mediaId: row.id, kind, sha256: row.sha256 },
    at: receivedAt,
    receivedAt,
    receivedAfterAccessEnded: false,
  };
}

/** Gives rows their `mediaUrl` and its audit event back if a restore lost their upload. */
export async function relinkUploadedMedia(
  dependencies: StorageDependencies,
  firmId: string,
  mediaIds: string[],
): Promise<void> {
  const { pool, mediaStorage } = dependencies;
  const uploadedIds: string[] = [];
  for (const row of Object.values(await loadRowsWithoutFile(pool, firmId, mediaIds)).flat()) {
    if (await hasMarker(mediaStorage, getUploadKey(firmId, row))) {
      uploadedIds.push(row.id);
    }
  }
  await runFirmTransaction(dependencies, firmId, async transaction => {
    const { client, receivedAt } = transaction;
    const { photos, documents } = await loadRowsWithoutFile(client, firmId, uploadedIds);
    await saveCaseRows(transaction, {
      photos: photos.map(row => ({ ...row, mediaUrl: getMediaUrl(row.id) })),
      documents: documents.map(row => ({ ...row, mediaUrl: getMediaUrl(row.id) })),
    });
    await appendAuditEvents(transaction, [
      ...photos.map(row => createUploadEvent('photo', row, receivedAt)),
      ...documents.map(row => createUploadEvent('document', row, receivedAt)),
    ]);
  });
}
