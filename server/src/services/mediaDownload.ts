import { createWriteStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { CatalogueError } from '@jurat/domain/errors';
import type { Member } from '@jurat/domain/model/firm';
import { PHOTO_MIME_TYPE, type DocumentMimeType } from '@jurat/domain/model/media';
import type { Queryable } from '../database/pool';
import type { AppDependencies } from '../dependencies';
import { listDocuments } from '../queries/documents';
import { listPhotos } from '../queries/photos';
import { renderThumbnail } from '../storage/images';
import {
  getMediaKey,
  getThumbnailKey,
  type MediaStorage,
  type StoredFile,
} from '../storage/mediaStorage';
import { runWithTemporaryFile } from '../storage/temporaryFiles';
import { getVisibleCase } from './authorization';

const MIME_TYPES_WITHOUT_THUMBNAIL: DocumentMimeType[] = ['application/pdf', 'image/heic'];

export interface MediaDownload extends StoredFile {
  mimeType: DocumentMimeType;
}

/** Throws `not_found` unless the media is uploaded, not deleted and visible to `member`. */
async function getReadableMedia(database: Queryable, member: Member, mediaId: string) {
  const [photo] = await listPhotos(database, member.firmId, [mediaId]);
  const [row] = photo
    ? [{ ...photo, mimeType: PHOTO_MIME_TYPE } as const]
    : await listDocuments(database, member.firmId, [mediaId]);
  if (!row || row.mediaUrl === null || row.deletedAt !== null) {
    throw new CatalogueError('not_found');
  }
  await getVisibleCase(database, member, row.caseId);
  return row;
}

async function openExistingFile(storage: MediaStorage, key: string): Promise<StoredFile> {
  const file = await storage.openFile(key);
  if (!file) {
    throw new Error(`A stored file is missing from media storage: ${key}`);
  }
  return file;
}

function createThumbnail(
  storage: MediaStorage,
  mediaKey: string,
  thumbnailKey: string,
): Promise<StoredFile> {
  return runWithTemporaryFile(storage, async temporaryPath => {
    // sharp would hold a stream's whole content in memory, but reads a file as it decodes.
    const original = await openExistingFile(storage, mediaKey);
    await pipeline(original.stream, createWriteStream(temporaryPath));
    const thumbnail = await renderThumbnail(temporaryPath);
    if (!thumbnail) {
      throw new CatalogueError('not_found');
    }
    await writeFile(temporaryPath, thumbnail);
    await storage.storeFile(thumbnailKey, temporaryPath);
    return openExistingFile(storage, thumbnailKey);
  });
}

export async function openMedia(
  { pool, mediaStorage }: AppDependencies,
  member: Member,
  mediaId: string,
): Promise<MediaDownload> {
  const { sha256, mimeType } = await getReadableMedia(pool, member, mediaId);
  const file = await openExistingFile(mediaStorage, getMediaKey(member.firmId, sha256));
  return { ...file, mimeType };
}

export async function openThumbnail(
  { pool, mediaStorage }: AppDependencies,
  member: Member,
  mediaId: string,
): Promise<MediaDownload> {
  const { sha256, mimeType } = await getReadableMedia(pool, member, mediaId);
  if (MIME_TYPES_WITHOUT_THUMBNAIL.includes(mimeType)) {
    throw new CatalogueError('not_found');
  }
  const thumbnailKey = getThumbnailKey(member.firmId, sha256);
  const file =
    (await mediaStorage.openFile(thumbnailKey)) ??
    (await createThumbnail(mediaStorage, getMediaKey(member.firmId, sha256), thumbnailKey));
  return { ...file, mimeType: 'image/jpeg' };
}
