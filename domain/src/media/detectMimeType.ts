import { DOCUMENT_MIME_TYPES, type DocumentMimeType } from '../model/media';
import { readLatin1, type FileSource } from './fileSource';

const HEADER_LENGTH = 64;

const SIGNATURES: Record<DocumentMimeType, RegExp> = {
  // Some PDF generators write a byte order mark or blank lines first.
  'application/pdf': /^(\xEF\xBB\xBF)?\s*%PDF-/,
  'image/jpeg': /^\xFF\xD8\xFF/,
  'image/png': /^\x89PNG\r\n/,
  'image/webp': /^RIFF.{4}WEBP/s,
  'image/gif': /^GIF8[79]a/,
  'image/tiff': /^(II\*\0|MM\0\*)/,
  'image/heic': /^.{4}ftyp(hei[cx]|hev[cx]|mif1|msf1)/s,
};

/** Returns the type that the file's first bytes declare, or `null` if it is not a supported one. */
export async function detectMimeType(file: FileSource): Promise<DocumentMimeType | null> {
  const header = await readLatin1(file, 0, HEADER_LENGTH);
  return DOCUMENT_MIME_TYPES.find(mimeType => SIGNATURES[mimeType].test(header)) ?? null;
}
