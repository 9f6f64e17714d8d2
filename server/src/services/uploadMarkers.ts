import type { MediaItem } from '@jurat/domain/model/media';
import type { Queryable } from '../database/pool';
import type { AppDependencies, ServiceDependencies } from '../dependencies';
import { listDocuments } from '../queries/documents';
import { listPhotos } from '../queries/photos';
import { hasMarker, storeMarker } from '../storage/markers';
import type { MediaStorage } from '../storage/mediaStorage';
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

async function loadMediaRows(database: Queryable, firmId: string, mediaIds: string[]) {
  return {
    photos: await listPhotos(database, firmId, mediaIds),
    documents: await listDocuments(database, firmId, mediaIds),
  };
}

/** Gives rows their `mediaUrl` back if a restore lost the record of their upload. */
export async function relinkUploadedMedia(
  dependencies: StorageDependencies,
  firmId: string,
  mediaIds: string[],
): Promise<void> {
  const { pool, mediaStorage } = dependencies;
  const uploadedIds: string[] = [];
  for (const row of Object.values(await loadMediaRows(pool, firmId, mediaIds)).flat()) {
    if (row.mediaUrl === null && (await hasMarker(mediaStorage, getUploadKey(firmId, row)))) {
      uploadedIds.push(row.id);
    }
  }
  await runFirmTransaction(dependencies, firmId, async transaction => {
    const { photos, documents } = await loadMediaRows(transaction.client, firmId, uploadedIds);
    await saveCaseRows(transaction, {
      photos: photos.map(row => ({ ...row, mediaUrl: getMediaUrl(row.id) })),
      documents: documents.map(row => ({ ...row, mediaUrl: getMediaUrl(row.id) })),
    });
  });
}
