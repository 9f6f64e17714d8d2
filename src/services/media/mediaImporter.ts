import { PHOTO_MIME_TYPE, type Photo } from '@jurat/domain/model/media';
import { Mutex } from 'async-mutex';
import { insertUpload } from '../../database/uploads';
import type { Platform } from '../../platform';
import type { LocationFix, PickedFile } from '../../platform/capture';
import type { LocalStore } from '../localStore';
import type { MutationWriter } from '../sync/mutationWriter';
import { storeUploadFile, type UploadIdentity } from '../uploads/uploadDirectory';
import { compressCameraPhoto, compressGalleryPhoto } from './compressPhoto';
import { inspectDocument, type InspectedDocument } from './inspectDocument';
import {
  buildPhotoPayload,
  getCameraProvenance,
  IMPORTED_PROVENANCE,
  type Provenance,
} from './photoMutation';

export type ImportedPhoto = Pick<Photo, 'id' | 'caseId' | 'photoNumber'>;

interface PhotoTarget {
  caseId: string;
  areaLabel?: string;
}

export interface CameraImport extends PhotoTarget {
  /** The pending result of `capturePhoto`. Its file is kept if the import fails, for a retry. */
  capture: Promise<string>;
  takenAt: Date;
  locationFix: LocationFix | null;
}

interface GalleryImport extends PhotoTarget {
  files: PickedFile[];
  /** Aborting skips the remaining files and keeps the photos already saved. */
  signal?: AbortSignal;
  onProgress?: (processedCount: number) => void;
}

export interface GalleryImportResult {
  photos: ImportedPhoto[];
  failures: { file: PickedFile; error: unknown }[];
}

interface DocumentImport {
  caseId: string;
  document: InspectedDocument;
  label: string;
}

/** An import resolves once its file, row, mutation and upload are all stored. */
export interface MediaImporter {
  /** Photos are numbered in the order of the calls, whichever `capture` resolves first. */
  importCameraPhoto(request: CameraImport): Promise<ImportedPhoto>;
  importGalleryPhotos(request: GalleryImport): Promise<GalleryImportResult>;
  /** Rejects, and deletes the copy, if `file` cannot be added as a document. */
  inspectDocument(file: PickedFile): Promise<InspectedDocument>;
  /** Returns the document's id. */
  importDocument(request: DocumentImport): Promise<string>;
  discardDocument(document: InspectedDocument): Promise<void>;
  /** Resolves when the photos that are being saved have been. */
  waitForImports(): Promise<void>;
}

export function createMediaImporter(
  platform: Platform,
  store: LocalStore,
  writer: MutationWriter,
): MediaImporter {
  const { files, createUuid, crashReporter } = platform;
  const photoLock = new Mutex();

  /** Never rejects: a leftover temporary file must not make a saved photo look unsaved. */
  function deleteTemporaryFile(path: string): Promise<void> {
    return files.deletePath(path).catch(crashReporter.recordError);
  }

  function savePhoto(jpegPath: string, { caseId, areaLabel }: PhotoTarget, provenance: Provenance) {
    const id = createUuid();
    const identity: UploadIdentity = { id, caseId, kind: 'photo', mimeType: PHOTO_MIME_TYPE };
    return storeUploadFile({ files, store }, jpegPath, identity, upload =>
      writer.commitMutations(async (queueMutation, transaction) => {
        const payload = await buildPhotoPayload(transaction, upload, provenance);
        await queueMutation('photo.create', { ...payload, areaLabel });
        await insertUpload(transaction, upload);
        return { id, caseId, photoNumber: payload.photoNumber };
      }),
    );
  }

  function importCameraPhoto(request: CameraImport): Promise<ImportedPhoto> {
    const provenance = getCameraProvenance(request.takenAt, request.locationFix);
    // A rejection is reported when this photo gets the lock, and is not unhandled until then.
    request.capture.catch(() => undefined);
    return photoLock.runExclusive(async () => {
      const sourcePath = await request.capture;
      const jpegPath = await compressCameraPhoto(platform, sourcePath);
      try {
        const photo = await savePhoto(jpegPath, request, provenance);
        await deleteTemporaryFile(sourcePath);
        return photo;
      } catch (error) {
        if (jpegPath !== sourcePath) {
          await deleteTemporaryFile(jpegPath);
        }
        throw error;
      }
    });
  }

  async function importGalleryPhoto(file: PickedFile, target: PhotoTarget) {
    const jpegPath = await compressGalleryPhoto(platform, file.path);
    return savePhoto(jpegPath, target, IMPORTED_PROVENANCE).finally(() =>
      deleteTemporaryFile(jpegPath),
    );
  }

  async function importGalleryPhotos(request: GalleryImport): Promise<GalleryImportResult> {
    const result: GalleryImportResult = { photos: [], failures: [] };
    for (const [index, file] of request.files.entries()) {
      if (!request.signal?.aborted) {
        try {
          result.photos.push(await photoLock.runExclusive(() => importGalleryPhoto(file, request)));
        } catch (error) {
          result.failures.push({ file, error });
        }
        request.onProgress?.(index + 1);
      }
      await deleteTemporaryFile(file.path);
    }
    return result;
  }

  function importDocument({ caseId, document, label }: DocumentImport): Promise<string> {
    const id = createUuid();
    const identity: UploadIdentity = { id, caseId, kind: 'document', mimeType: document.mimeType };
    return storeUploadFile({ files, store }, document.path, identity, upload =>
      writer.commitMutations(async (queueMutation, transaction) => {
        await queueMutation('document.create', { ...upload, label });
        await insertUpload(transaction, upload);
        return id;
      }),
    );
  }

  return {
    importCameraPhoto,
    importGalleryPhotos,
    inspectDocument: file => inspectDocument(platform, file),
    importDocument,
    discardDocument: ({ path }) => deleteTemporaryFile(path),
    waitForImports: () => photoLock.waitForUnlock(),
  };
}
