export const MEDIA_KINDS = ['photo', 'document'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const MAX_MEDIA_BYTES = 25 * 1024 * 1024;

export const PHOTO_MIME_TYPE = 'image/jpeg';
export const DOCUMENT_MIME_TYPES = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/gif',
  'image/tiff',
  'image/heic',
] as const;
export type DocumentMimeType = (typeof DOCUMENT_MIME_TYPES)[number];

export const CAPTURE_SOURCES = ['camera', 'gallery'] as const;
type CaptureSource = (typeof CAPTURE_SOURCES)[number];

export interface MediaItem {
  id: string;
  caseId: string;
  sizeBytes: number;
  sha256: string;
  /** `null` until the server has stored the file. */
  mediaUrl: string | null;
  authorId: string;
  createdAt: string;
  deletedAt: string | null;
}

export interface Photo extends MediaItem {
  /** Unique in the case and never reused, also after deletion. */
  photoNumber: number;
  caption: string;
  /** The room or area that the photo shows; empty when there is none. */
  areaLabel: string;
  captureSource: CaptureSource;
  /** `null` for a gallery photo, whose capture time the app cannot attest. */
  takenAt: string | null;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
}

export interface CaseDocument extends MediaItem {
  label: string;
  mimeType: DocumentMimeType;
}
