import { CatalogueError } from '@jurat/domain/errors';
import { detectMimeType } from '@jurat/domain/media/detectMimeType';
import type { FileSource } from '@jurat/domain/media/fileSource';
import { isFileTruncated } from '@jurat/domain/media/isFileTruncated';
import { MAX_MEDIA_BYTES, type DocumentMimeType } from '@jurat/domain/model/media';
import type { Platform } from '../../platform';
import type { FileSystem } from '../../platform/storage';

/** Rejects an empty, oversized or truncated file. `mimeType` is `null` for an unknown format. */
export async function inspectFile(files: FileSystem, path: string, maxBytes = MAX_MEDIA_BYTES) {
  const sizeBytes = await files.getFileSize(path);
  if (sizeBytes === 0) {
    throw new CatalogueError('file_empty');
  }
  if (sizeBytes > maxBytes) {
    throw new CatalogueError('file_too_large');
  }
  const source: FileSource = {
    sizeBytes,
    readBytes: (offset, length) => files.readBytes(path, offset, length),
  };
  const mimeType = await detectMimeType(source);
  if (mimeType && (await isFileTruncated(source, mimeType))) {
    throw new CatalogueError('file_truncated');
  }
  return { mimeType, sizeBytes };
}

/** Like `resizeToJpeg`, whose own errors do not distinguish a failed write from a bad image. */
export async function decodeImage(
  { files, imageResizer }: Platform,
  { path, mimeType }: { path: string; mimeType: DocumentMimeType | null },
  format: { maxDimension: number; quality: number },
): Promise<string> {
  try {
    return await imageResizer.resizeToJpeg(path, format);
  } catch {
    if ((await files.getFreeBytes()) < MAX_MEDIA_BYTES) {
      throw new Error('ENOSPC: no space for the resized image');
    }
    throw new CatalogueError(mimeType ? 'file_truncated' : 'file_type_unsupported');
  }
}
