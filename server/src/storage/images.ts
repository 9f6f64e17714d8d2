import { Semaphore } from 'async-mutex';
import sharp from 'sharp';

const THUMBNAIL_SIZE_PX = 400;
const MAX_DECODED_PIXEL_COUNT = 250_000_000;

/** sharp's prebuilt binaries lack the codec of HEIC and of some kinds of TIFF. */
const FULLY_SUPPORTED_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

/** Bounds the memory that decoders hold when many requests arrive together. */
const decoderSemaphore = new Semaphore(2);

// No image is decoded twice, so the cache would only keep deleted temporary files open.
sharp.cache(false);

/** Returns an upright JPEG without metadata, or `null` if the file cannot be decoded. */
export function renderThumbnail(filePath: string): Promise<Buffer | null> {
  return decoderSemaphore.runExclusive(() =>
    // The default `failOn` also rejects the harmless warnings that some cameras' files cause.
    sharp(filePath, { failOn: 'truncated', limitInputPixels: MAX_DECODED_PIXEL_COUNT })
      .autoOrient()
      .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer()
      .catch(() => null),
  );
}

/** Returns `false` for an image whose format or dimensions prevent the check. */
export async function isImageDamaged(filePath: string, mimeType: string): Promise<boolean> {
  if (!FULLY_SUPPORTED_MIME_TYPES.includes(mimeType)) {
    return false;
  }
  const header = await sharp(filePath, { failOn: 'none', limitInputPixels: false })
    .metadata()
    .catch(() => null);
  if (header && header.width * header.height > MAX_DECODED_PIXEL_COUNT) {
    return false;
  }
  return (await renderThumbnail(filePath)) === null;
}
