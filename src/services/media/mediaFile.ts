import { PHOTO_MIME_TYPE, type DocumentMimeType, type MediaItem } from '@jurat/domain/model/media';
import type { CacheKey } from '../../database/cachedFiles';
import type { NewUpload } from '../../database/uploads';

/** The fields of a `Photo` or a `CaseDocument` that identify its file. */
export interface MediaFile extends Pick<MediaItem, 'id' | 'caseId' | 'sha256' | 'mediaUrl'> {
  /** Only a document has one. */
  mimeType?: DocumentMimeType | null;
}

export type MediaVariant = 'thumbnail' | 'full';

export const FILE_EXTENSIONS: Record<DocumentMimeType, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'image/gif': 'gif',
  'image/tiff': 'tiff',
  'image/heic': 'heic',
};

export const THUMBNAIL_FORMAT = { maxDimension: 400, quality: 80 };

const MIME_TYPES_WITH_THUMBNAIL = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

export function getMediaMimeType(media: Partial<MediaFile>): DocumentMimeType {
  return media.mimeType ?? PHOTO_MIME_TYPE;
}

export function getUploadMediaFile({ id, caseId, sha256, kind, mimeType }: NewUpload): MediaFile {
  return { id, caseId, sha256, mediaUrl: null, mimeType: kind === 'document' ? mimeType : null };
}

export function hasThumbnail(media: Partial<MediaFile>): boolean {
  return MIME_TYPES_WITH_THUMBNAIL.includes(getMediaMimeType(media));
}

export function getMediaCacheKey(
  media: Pick<MediaFile, 'id' | 'caseId' | 'mimeType'>,
  variant: MediaVariant,
): CacheKey {
  const suffix = variant === 'full' ? FILE_EXTENSIONS[getMediaMimeType(media)] : 'thumbnail.jpg';
  return { fileName: `${media.id}.${suffix}`, caseId: media.caseId, mediaId: media.id };
}
