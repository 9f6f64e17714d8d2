import { PHOTO_MIME_TYPE, type Photo } from '@jurat/domain/model/media';
import { hasEntryForTarget } from '../../database/outbox';
import type { FileSystem } from '../../platform/storage';
import { UPLOAD_DIRECTORY, type LocalStore } from '../localStore';
import { getUploadPath, type UploadIdentity } from '../uploads/uploadDirectory';

// A capture file is the camera's original, kept in the upload directory until its photo is saved.
// Its name holds its metadata, because a full disk allows a rename but no write.

const FILE_NAME_PREFIX = 'capture_';
const FILE_NAME_SUFFIX = '.jpg';
const MAX_FILE_NAME_LENGTH = 255;

export interface CaptureMetadata extends Pick<
  Photo,
  'id' | 'caseId' | 'areaLabel' | 'lat' | 'lng' | 'accuracyM'
> {
  takenAt: string;
}

export interface CaptureFile {
  metadata: CaptureMetadata;
  path: string;
}

/** Omits an `areaLabel` that would exceed the length limit of a file name. */
export function formatCaptureFileName(metadata: CaptureMetadata): string {
  const { takenAt, caseId, id, lat, lng, accuracyM, areaLabel } = metadata;
  // Percent-encoded with `_` for `%`, which native libraries decode inconsistently.
  const encodedLabel = encodeURIComponent(areaLabel).replaceAll('_', '%5F').replaceAll('%', '_');
  const fields = [Date.parse(takenAt), caseId, id, lat, lng, accuracyM, encodedLabel];
  const fileName = FILE_NAME_PREFIX + fields.join('_') + FILE_NAME_SUFFIX;
  return fileName.length > MAX_FILE_NAME_LENGTH
    ? formatCaptureFileName({ ...metadata, areaLabel: '' })
    : fileName;
}

function parseNullableNumber(text: string | undefined): number | null {
  return text ? Number(text) : null;
}

export function parseCaptureFileName(fileName: string): CaptureMetadata | null {
  const fields = fileName.slice(FILE_NAME_PREFIX.length, -FILE_NAME_SUFFIX.length).split('_');
  const [takenAtMs, caseId, id, lat, lng, accuracyM, ...labelParts] = fields;
  if (!fileName.startsWith(FILE_NAME_PREFIX) || !caseId || !id) {
    return null;
  }
  return {
    id,
    caseId,
    takenAt: new Date(Number(takenAtMs)).toISOString(),
    lat: parseNullableNumber(lat),
    lng: parseNullableNumber(lng),
    accuracyM: parseNullableNumber(accuracyM),
    areaLabel: decodeURIComponent(labelParts.join('%')),
  };
}

export function getCapturePath(store: LocalStore, metadata: CaptureMetadata): string {
  return `${store.directory}/${UPLOAD_DIRECTORY}/${formatCaptureFileName(metadata)}`;
}

/**
 * Returns the capture files that are still unsaved, oldest first, and deletes what an interrupted
 * save left. It must end before `requeueOrphanedFiles` starts.
 */
export async function restoreCaptureFiles(
  files: FileSystem,
  store: LocalStore,
): Promise<CaptureFile[]> {
  const uploadDirectory = `${store.directory}/${UPLOAD_DIRECTORY}`;
  const fileNames = await files.listDirectory(uploadDirectory);
  const captureFiles: CaptureFile[] = [];
  for (const metadata of fileNames.sort().flatMap(name => parseCaptureFileName(name) ?? [])) {
    const path = getCapturePath(store, metadata);
    if (await hasEntryForTarget(store.database, metadata.id)) {
      await files.deletePath(path);
    } else {
      const identity: UploadIdentity = { ...metadata, kind: 'photo', mimeType: PHOTO_MIME_TYPE };
      await files.deletePath(getUploadPath(store, identity));
      captureFiles.push({ metadata, path });
    }
  }
  return captureFiles;
}
