import { CatalogueError } from '@jurat/domain/errors';
import { PHOTO_MIME_TYPE } from '@jurat/domain/model/media';
import type { Platform } from '../../platform';
import { decodeImage, inspectFile } from './inspectFile';

const PHOTO_FORMAT = { maxDimension: 2560, quality: 82 };

async function copyCompleteJpeg(
  { files, createUuid }: Platform,
  sourcePath: string,
): Promise<string> {
  const { mimeType } = await inspectFile(files, sourcePath);
  if (mimeType !== PHOTO_MIME_TYPE) {
    throw new CatalogueError('file_type_unsupported');
  }
  const copyPath = `${files.temporaryDirectory}/${createUuid()}.jpg`;
  try {
    await files.copyFile(sourcePath, copyPath);
    return copyPath;
  } catch (error) {
    await files.deletePath(copyPath);
    throw error;
  }
}

/** Returns a temporary copy, which is uncompressed if compression fails on a complete JPEG. */
export async function compressCameraPhoto(platform: Platform, sourcePath: string): Promise<string> {
  try {
    const compressedPath = await platform.imageResizer.resizeToJpeg(sourcePath, PHOTO_FORMAT);
    await inspectFile(platform.files, compressedPath);
    return compressedPath;
  } catch (error) {
    const copyPath = await copyCompleteJpeg(platform, sourcePath);
    platform.crashReporter.recordError(error);
    return copyPath;
  }
}

/** Returns a compressed copy of any image that the phone can decode, whatever its size. */
export async function compressGalleryPhoto(platform: Platform, path: string): Promise<string> {
  // Checked first, because a decoder fills the missing part of a truncated image with grey.
  const { mimeType } = await inspectFile(platform.files, path, Infinity);
  return decodeImage(platform, { path, mimeType }, PHOTO_FORMAT);
}
