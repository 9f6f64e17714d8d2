import { CatalogueError } from '@jurat/domain/errors';
import type { DocumentMimeType } from '@jurat/domain/model/media';
import { MAX_NAME_LENGTH } from '@jurat/domain/validation/limits';
import { removeUnsupportedCharacters } from '@jurat/domain/validation/text';
import type { Platform } from '../../platform';
import type { PickedFile } from '../../platform/capture';
import { decodeImage, inspectFile } from './inspectFile';
import { hasThumbnail, THUMBNAIL_FORMAT } from './mediaFile';

const EXTENSION_PATTERN = /\.(pdf|jpe?g|png|webp|gif|tiff?|hei[cf])$/i;

export interface InspectedDocument {
  path: string;
  mimeType: DocumentMimeType;
  sizeBytes: number;
  /** From the file's name; empty if the picker reported none. */
  suggestedLabel: string;
}

function suggestLabel(fileName: string): string {
  const baseName = removeUnsupportedCharacters(fileName).trim().replace(EXTENSION_PATTERN, '');
  return Array.from(baseName.normalize('NFC')).slice(0, MAX_NAME_LENGTH).join('').trim();
}

/** Takes the type and size from the copy's content, because pickers omit or misreport them. */
export async function inspectDocument(
  platform: Platform,
  { path, fileName }: PickedFile,
): Promise<InspectedDocument> {
  const { files } = platform;
  try {
    const { mimeType, sizeBytes } = await inspectFile(files, path);
    if (!mimeType) {
      throw new CatalogueError('file_type_unsupported');
    }
    // The server decodes these formats, and would refuse a damaged image long after it was picked.
    if (hasThumbnail({ mimeType })) {
      await files.deletePath(await decodeImage(platform, { path, mimeType }, THUMBNAIL_FORMAT));
    }
    return { path, mimeType, sizeBytes, suggestedLabel: suggestLabel(fileName ?? '') };
  } catch (error) {
    await files.deletePath(path);
    throw error;
  }
}
