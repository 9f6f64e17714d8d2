import { CatalogueError } from '@jurat/domain/errors';
import { MAX_MEDIA_BYTES, PHOTO_MIME_TYPE } from '@jurat/domain/model/media';
import type { Platform } from '../../platform';
import { inspectFile } from './inspectFile';

const PHOTO_FORMAT = { maxDimension: 2560, quality: 82 };

/** Returns a compressed copy, or `sourcePath` itself if compression fails on a complete JPEG. */
export async function compressCameraPhoto(
  { files, imageResizer, crashReporter }: Platform,
  sourcePath: string,
): Promise<string> {
  try {
    const compressedPath = await imageResizer.resizeToJpeg(sourcePath, PHOTO_FORMAT);
    await inspectFile(files, compressedPath);
    return compressedPath;
  } catch (error) {
    crashReporter.recordError(error);
    const { mimeType } = await inspectFile(files, sourcePath);
    if (mimeType !== PHOTO_MIME_TYPE) {
      throw new CatalogueError('file_type_unsupported');
    }
    return sourcePath;
  }
}

/** Returns a compressed copy of any image that the phone can decode, whatever its size. */
export async function compressGalleryPhoto(
  { files, imageResizer }: Platform,
  sourcePath: string,
): Promise<string> {
  // Checked first, because a decoder fills the missing part of a truncated image with grey.
  const { mimeType } = await inspectFile(files, sourcePath, Infinity);
  try {
    return await imageResizer.resizeToJpeg(sourcePath, PHOTO_FORMAT);
  } catch {
    // The resizer's errors do not distinguish a failed write from an undecodable image.
    if ((await files.getFreeBytes()) < MAX_MEDIA_BYTES) {
      throw new Error('ENOSPC: no space for the compressed photo');
    }
    throw new CatalogueError(mimeType ? 'file_truncated' : 'file_type_unsupported');
  }
}
