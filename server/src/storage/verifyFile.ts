import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { CatalogueError } from '@jurat/domain/errors';
import {
  DOCUMENT_MIME_TYPES,
  PHOTO_MIME_TYPE,
  type DocumentMimeType,
  type MediaItem,
  type MediaKind,
} from '@jurat/domain/model/media';
import { fileTypeFromFile } from 'file-type/node';
import { hashStream } from './hashStream';
import { isImageDamaged } from './images';

const ALLOWED_MIME_TYPES: Record<MediaKind, readonly DocumentMimeType[]> = {
  photo: [PHOTO_MIME_TYPE],
  document: DOCUMENT_MIME_TYPES,
};

const MIME_TYPES_BY_VARIANT: Record<string, DocumentMimeType> = {
  'image/apng': 'image/png',
  'image/heic-sequence': 'image/heic',
  'image/heif': 'image/heic',
  'image/heif-sequence': 'image/heic',
};

/** A linearised PDF also has a marker near its start, after the placeholder offset 0. */
const PDF_END_MARKER = /(?<!startxref\s{1,4}0\s{1,4})%%EOF/;
const CHUNK_OVERLAP_LENGTH = 32;

async function detectMimeType(filePath: string): Promise<string | undefined> {
  const fileType = await fileTypeFromFile(filePath);
  return fileType && (MIME_TYPES_BY_VARIANT[fileType.mime] ?? fileType.mime);
}

/** Searches the whole file, because scanners and mail gateways add bytes after the marker. */
async function isPdfTruncated(filePath: string): Promise<boolean> {
  let text = '';
  for await (const chunk of createReadStream(filePath, 'latin1')) {
    text = text.slice(-CHUNK_OVERLAP_LENGTH) + chunk;
    if (PDF_END_MARKER.test(text)) {
      return false;
    }
  }
  return true;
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

  const detectedMimeType = await detectMimeType(filePath);
  const mimeType = ALLOWED_MIME_TYPES[kind].find(allowed => allowed === detectedMimeType);
  if (!mimeType) {
    throw new CatalogueError('file_type_unsupported');
  }
  const isTruncated =
    mimeType === 'application/pdf'
      ? await isPdfTruncated(filePath)
      : await isImageDamaged(filePath, mimeType);
  if (isTruncated) {
    throw new CatalogueError('file_truncated');
  }
  return mimeType;
}
