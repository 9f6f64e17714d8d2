import type { DocumentMimeType } from '../model/media';
import { readDataView, readLatin1, type FileSource } from './fileSource';

const CHUNK_LENGTH = 16 * 1024;
/** Longer than any end marker, and than the context that its pattern looks behind for. */
const CHUNK_MARGIN_LENGTH = 32;

/** A linearised PDF also has a marker near its start, after the placeholder offset 0. */
const PDF_END_MARKER = /(?<!startxref\s{1,4}0\s{1,4})%%EOF/;
const JPEG_END_MARKER = /\xFF\xD9/;
const PNG_END_MARKER = /IEND\xAEB`\x82/;
const GIF_END_MARKER = /\0;/;
/** The GIF marker is short enough to occur in pixel data, so only the last bytes are searched. */
const GIF_TAIL_LENGTH = 64;

/** Bounds the reads for a malformed file made of tiny JPEG segments or HEIC boxes. */
const MAX_SEGMENT_COUNT = 1000;

const JPEG_FIRST_SEGMENT_MARKER = 0xffc0;
const JPEG_START_OF_SCAN = 0xffda;
const JPEG_FILL_BYTES = 0xffff;

/** Searches backwards, because scanners, cameras and mail gateways add bytes after the marker. */
async function lacksEndMarker(file: FileSource, marker: RegExp, minOffset = 0): Promise<boolean> {
  const pattern = new RegExp(marker, 'g');
  for (let chunkEnd = file.sizeBytes; chunkEnd > minOffset; chunkEnd -= CHUNK_LENGTH) {
    const chunkStart = Math.max(minOffset, chunkEnd - CHUNK_LENGTH);
    const readOffset = Math.max(0, chunkStart - CHUNK_MARGIN_LENGTH);
    const text = await readLatin1(file, readOffset, chunkEnd + CHUNK_MARGIN_LENGTH - readOffset);
    pattern.lastIndex = chunkStart - readOffset;
    if (pattern.test(text)) {
      return false;
    }
  }
  return true;
}

/** Skips the header segments, whose embedded thumbnail has an end marker of its own. */
async function isJpegTruncated(file: FileSource): Promise<boolean> {
  let offset = 2;
  for (let index = 0; index < MAX_SEGMENT_COUNT; index++) {
    const segmentHeader = await readDataView(file, offset, 4);
    const marker = segmentHeader.getUint16(0);
    if (marker === JPEG_START_OF_SCAN || marker < JPEG_FIRST_SEGMENT_MARKER) {
      break;
    }
    offset += marker === JPEG_FILL_BYTES ? 1 : 2 + segmentHeader.getUint16(2);
  }
  return lacksEndMarker(file, JPEG_END_MARKER, offset);
}

/** The 8-byte RIFF header ends with the length of the rest. */
async function isWebpTruncated(file: FileSource): Promise<boolean> {
  const header = await readDataView(file, 0, 8);
  return header.byteLength + header.getUint32(4, true) > file.sizeBytes;
}

/** Checks the offset of the first image directory, which most writers put after the pixel data. */
async function isTiffTruncated(file: FileSource): Promise<boolean> {
  const isLittleEndian = (await readLatin1(file, 0, 2)) === 'II';
  const header = await readDataView(file, 0, 8);
  return header.getUint32(4, isLittleEndian) >= file.sizeBytes;
}

/** Follows the declared box sizes up to the end of `mdat`, which holds the pixel data. */
async function isHeicTruncated(file: FileSource): Promise<boolean> {
  let offset = 0;
  for (let index = 0; index < MAX_SEGMENT_COUNT && offset < file.sizeBytes; index++) {
    const boxHeader = await readDataView(file, offset, 16);
    const boxType = await readLatin1(file, offset + 4, 4);
    // A size of 1 means that a 64-bit size follows, and 0 that the box ends with the file.
    const shortSize = boxHeader.getUint32(0);
    const longSize = boxHeader.getUint32(8) * 2 ** 32 + boxHeader.getUint32(12);
    const boxSize = shortSize === 1 ? longSize : shortSize;
    offset += boxSize;
    if (boxType === 'mdat' || boxSize === 0) {
      break;
    }
  }
  return offset > file.sizeBytes;
}

const TRUNCATION_CHECKS: Record<DocumentMimeType, (file: FileSource) => Promise<boolean>> = {
  'application/pdf': file => lacksEndMarker(file, PDF_END_MARKER),
  'image/jpeg': isJpegTruncated,
  'image/png': file => lacksEndMarker(file, PNG_END_MARKER),
  'image/webp': isWebpTruncated,
  'image/gif': file =>
    lacksEndMarker(file, GIF_END_MARKER, Math.max(0, file.sizeBytes - GIF_TAIL_LENGTH)),
  'image/tiff': isTiffTruncated,
  'image/heic': isHeicTruncated,
};

/** Whether the file ends before its format says it should. It decodes no content. */
export function isFileTruncated(file: FileSource, mimeType: DocumentMimeType): Promise<boolean> {
  return TRUNCATION_CHECKS[mimeType](file);
}
