import { Readable } from 'node:stream';
import type { SnapshotPhoto } from '@jurat/domain/reports/reportSnapshot';
import sharp from 'sharp';
import { computeSha256 } from '../sha256';
import { getMediaKey, type MediaStorage } from '../storage/mediaStorage';

export interface PhotoImage {
  jpeg: Buffer;
  width: number;
  height: number;
}

/** Images by photo id. */
export type PhotoImages = Map<string, PhotoImage>;

/** At least 240 dpi at the printed size. */
export const IMAGE_LONG_EDGE_PX = 1024;
export const JPEG_QUALITIES = [75, 60, 45, 30, 15] as const;

/** The images share this budget, so that a report with 150 photos can be sent by e-mail. */
const TOTAL_IMAGE_BYTES = 18_750_000;
const MIN_IMAGE_BYTES = TOTAL_IMAGE_BYTES / 150;

/** Half of libuv's default thread pool, which other requests need for files and passwords. */
export const RESIZE_CONCURRENCY = 2;

async function readVerifiedPhoto(storage: MediaStorage, firmId: string, photo: SnapshotPhoto) {
  const file = await storage.openFile(getMediaKey(firmId, photo.sha256));
  if (!file) {
    throw new Error(`Media storage has no file for uploaded photo ${photo.id}`);
  }
  const bytes = Buffer.concat(await file.stream.toArray());
  const sha256 = computeSha256(bytes);
  if (sha256 !== photo.sha256) {
    throw new Error(
      `The file of photo ${photo.id} has SHA-256 ${sha256}, expected ${photo.sha256}`,
    );
  }
  return bytes;
}

/** Uses the highest of `JPEG_QUALITIES` that fits in `maxBytes`, or else the lowest. */
async function resizePhoto(original: Buffer, maxBytes: number): Promise<PhotoImage> {
  const [highestQuality, ...lowerQualities] = JPEG_QUALITIES;
  const { data: resized, info } = await sharp(original, { failOn: 'truncated' })
    .autoOrient()
    .resize(IMAGE_LONG_EDGE_PX, IMAGE_LONG_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: highestQuality })
    .toBuffer({ resolveWithObject: true });

  let jpeg = resized;
  for (const quality of lowerQualities) {
    if (jpeg.length > maxBytes) {
      jpeg = await sharp(resized).jpeg({ quality }).toBuffer();
    }
  }
  return { jpeg, width: info.width, height: info.height };
}

/** Rejects if the stored file of one of `photos` is missing, unreadable or has another hash. */
export async function loadPhotoImages(
  storage: MediaStorage,
  firmId: string,
  photos: SnapshotPhoto[],
): Promise<PhotoImages> {
  const maxBytes = Math.max(MIN_IMAGE_BYTES, TOTAL_IMAGE_BYTES / photos.length);
  const images: PhotoImages = new Map();
  // The next file is read while the previous ones are being resized.
  await Readable.from(photos)
    .map(async photo => ({
      id: photo.id,
      original: await readVerifiedPhoto(storage, firmId, photo),
    }))
    .forEach(
      async ({ id, original }) => {
        images.set(id, await resizePhoto(original, maxBytes));
      },
      { concurrency: RESIZE_CONCURRENCY },
    );
  return images;
}
