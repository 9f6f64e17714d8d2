import { PHOTO_MIME_TYPE, type Photo } from '@jurat/domain/model/media';
import { Mutex } from 'async-mutex';
import { insertUpload } from '../../database/uploads';
import type { Platform } from '../../platform';
import type { PickedFile } from '../../platform/capture';
import { createCameraImporter, type CameraImporter } from '../capture/cameraImporter';
import type { CaptureFile } from '../capture/captureFile';
import type { LocalStore } from '../localStore';
import type { MutationWriter } from '../sync/mutationWriter';
import { storeUploadFile, type UploadIdentity } from '../uploads/uploadDirectory';
import { compressGalleryPhoto } from './compressPhoto';
import { inspectDocument, type InspectedDocument } from './inspectDocument';
import { buildPhotoPayload, IMPORTED_PROVENANCE, type Provenance } from './photoMutation';

export type ImportedPhoto = Pick<Photo, 'id' | 'caseId' | 'photoNumber'>;

export interface PhotoTarget {
  caseId: string;
  areaLabel?: string;
}

export interface NewPhoto extends PhotoTarget, Provenance {
  id: string;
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
export interface MediaImporter extends CameraImporter {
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
  restoredFiles: CaptureFile[],
): MediaImporter {
  const { files, createUuid, crashReporter } = platform;
  const photoLock = new Mutex();

  /** Never rejects: a leftover temporary file must not make a saved photo look unsaved. */
  function deleteTemporaryFile(path: string): Promise<void> {
    return files.deletePath(path).catch(crashReporter.recordError);
  }

  function savePhoto(jpegPath: string, { id, caseId, areaLabel, ...provenance }: NewPhoto) {
    const identity: UploadIdentity = { id, caseId, kind: 'photo', mimeType: PHOTO_MIME_TYPE };
    return storeUploadFile({ files, store }, jpegPath, identity, upload =>
      writer.commitMutations(async (queueMutation, transaction) => {
        const payload = await buildPhotoPayload(transaction, upload, provenance);
        await queueMutation('photo.create', { ...payload, areaLabel });
        await insertUpload(transaction, upload);
        return { id, caseId, photoNumber: payload.photoNumber };
      }),
    ).finally(() => deleteTemporaryFile(jpegPath));
  }

  async function importGalleryPhoto(file: PickedFile, { caseId, areaLabel }: PhotoTarget) {
    const jpegPath = await compressGalleryPhoto(platform, file.path);
    return savePhoto(jpegPath, { id: createUuid(), caseId, areaLabel, ...IMPORTED_PROVENANCE });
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
    ...createCameraImporter({ platform, store, photoLock, restoredFiles, savePhoto }),
    importGalleryPhotos,
    inspectDocument: file => inspectDocument(platform, file),
    importDocument,
    discardDocument: ({ path }) => deleteTemporaryFile(path),
    waitForImports: () => photoLock.waitForUnlock(),
  };
}
