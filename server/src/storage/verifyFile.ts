import { createReadStream } from 'node:fs';
import { open, stat } from 'node:fs/promises';
import { CatalogueError } from '@jurat/domain/errors';
import { detectMimeType } from '@jurat/domain/media/detectMimeType';
import type { FileSource } from '@jurat/domain/media/fileSource';
import { isFileTruncated } from '@jurat/domain/media/isFileTruncated';
import {
  DOCUMENT_MIME_TYPES,
  PHOTO_MIME_TYPE,
  type DocumentMimeType,
  type MediaItem,
  type MediaKind,
} from '@jurat/domain/model/media';
import { hashStream } from './hashStream';
import { isImageDamaged } from './images';

const ALLOWED_MIME_TYPES: Record<MediaKind, readonly DocumentMimeType[]> = {
  photo: [PHOTO_MIME_TYPE],
  document: DOCUMENT_MIME_TYPES,
};

/** Applies the checks that the app makes before it queues a file. Returns the content type. */
async function verifyFormat(
  filePath: string,
  sizeBytes: number,
  kind: MediaKind,
): Promise<DocumentMimeType> {
  const fileHandle = await open(filePath);
  const source: FileSource = {
    sizeBytes,
    async readBytes(offset, length) {
      const { buffer, bytesRead } = await fileHandle.read(Buffer.alloc(length), 0, length, offset);
      return buffer.subarray(0, bytesRead);
    },
  };
  try {
    const mimeType = await detectMimeType(source);
    if (!mimeType || !ALLOWED_MIME_TYPES[kind].includes(mimeType)) {
      throw new CatalogueError('file_type_unsupported');
    }
    if (await isFileTruncated(source, mimeType)) {
      throw new CatalogueError('file_truncated');
    }
    return mimeType;
  } finally {
    await fileHandle.close();
  }
}

/** Returns the file's real content type. Throws unless it is the whole file that `row` records. */
export async function verifyFile(
  filePath: string,
  kind: MediaKind,
  row: Pick<MediaItem, 'sizeBytes' | 'sha256'>,
): Promise<DocumentMimeType> {
  const { size } = await stat(filePath);
  if (size === 0) {
    throw new CatalogueError('file_empty');
  }
  if ((await hashStream(createReadStream(filePath))) !== row.sha256) {
    throw new CatalogueError(size < row.sizeBytes ? 'file_truncated' : 'file_hash_mismatch');
  }

  const mimeType = await verifyFormat(filePath, size, kind);
  if (await isImageDamaged(filePath, mimeType)) {
    throw new CatalogueError('file_truncated');
  }
  return mimeType;
}
