import { CatalogueError } from '@jurat/domain/errors';
import { detectMimeType } from '@jurat/domain/media/detectMimeType';
import type { FileSource } from '@jurat/domain/media/fileSource';
import { isFileTruncated } from '@jurat/domain/media/isFileTruncated';
import { MAX_MEDIA_BYTES, type DocumentMimeType } from '@jurat/domain/model/media';
import { MAX_NAME_LENGTH } from '@jurat/domain/validation/limits';
import { removeUnsupportedCharacters } from '@jurat/domain/validation/text';
import type { PickedFile } from '../../platform/capture';
import type { FileSystem } from '../../platform/storage';

const EXTENSION_PATTERN = /\.(pdf|jpe?g|png|webp|gif|tiff?|hei[cf])$/i;

export interface InspectedDocument {
  path: string;
  mimeType: DocumentMimeType;
  sizeBytes: number;
  /** From the file's name; empty if the picker reported none. */
  suggestedLabel: string;
}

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

function suggestLabel(fileName: string): string {
  const baseName = removeUnsupportedCharacters(fileName).trim().replace(EXTENSION_PATTERN, '');
  return Array.from(baseName.normalize('NFC')).slice(0, MAX_NAME_LENGTH).join('').trim();
}

/** Takes the type and size from the copy's content, because pickers omit or misreport them. */
export async function inspectDocument(
  files: FileSystem,
  { path, fileName }: PickedFile,
): Promise<InspectedDocument> {
  try {
    const { mimeType, sizeBytes } = await inspectFile(files, path);
    if (!mimeType) {
      throw new CatalogueError('file_type_unsupported');
    }
    return { path, mimeType, sizeBytes, suggestedLabel: suggestLabel(fileName ?? '') };
  } catch (error) {
    await files.deletePath(path);
    throw error;
  }
}
