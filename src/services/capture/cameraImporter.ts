import type { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Platform } from '../../platform';
import type { LocationFix } from '../../platform/capture';
import type { LocalStore } from '../localStore';
import { compressCameraPhoto } from '../media/compressPhoto';
import type { ImportedPhoto, NewPhoto, PhotoTarget } from '../media/mediaImporter';
import { getFreshCoordinates } from '../media/photoMutation';
import { getCapturePath, type CaptureFile, type CaptureMetadata } from './captureFile';

export interface CameraImport extends PhotoTarget {
  /** The pending result of `capturePhoto`. */
  capture: Promise<string>;
  takenAt: Date;
  locationFix: LocationFix | null;
  /** Called if the import fails and a retry in this session saves the photo. */
  onRetrySuccess?: (photo: ImportedPhoto) => void;
  /** Called if the import fails and the user discards the photo in this session. */
  onDiscard?: () => void;
}

export interface UnsavedPhoto
  extends CaptureFile, Pick<CameraImport, 'onRetrySuccess' | 'onDiscard'> {
  /** `null` for a photo of an earlier session, until its first retry fails. */
  saveError: unknown;
}

export interface CameraImporter {
  /** The camera photos that wait for a retry, oldest first. */
  unsavedPhotos: StoreApi<{ photos: UnsavedPhoto[] }>;
  /**
   * Photos are numbered in the order of the calls, whichever `capture` resolves first. If the save
   * fails, it rejects and the photo joins `unsavedPhotos`.
   */
  importCameraPhoto(request: CameraImport): Promise<ImportedPhoto>;
  /** Never rejects: a failure is in `unsavedPhotos`. */
  retryUnsavedPhotos(): Promise<void>;
  /** Deletes the only copy of the photo, so only the user may ask for this. */
  discardUnsavedPhoto(photoId: string): Promise<void>;
}

interface CameraImporterOptions {
  platform: Platform;
  store: LocalStore;
  photoLock: Mutex;
  restoredFiles: CaptureFile[];
  /** Moves or deletes `jpegPath`, whatever the result. */
  savePhoto(jpegPath: string, photo: NewPhoto): Promise<ImportedPhoto>;
}

export function createCameraImporter(options: CameraImporterOptions): CameraImporter {
  const { platform, store, photoLock, restoredFiles, savePhoto } = options;
  const { files, crashReporter } = platform;
  const unsavedPhotos = createStore<{ photos: UnsavedPhoto[] }>(() => ({
    photos: restoredFiles.map(file => ({ ...file, saveError: null })),
  }));

  function findUnsavedPhoto(photoId: string): UnsavedPhoto | undefined {
    return unsavedPhotos.getState().photos.find(photo => photo.metadata.id === photoId);
  }

  function removeUnsavedPhoto(removedPhoto: UnsavedPhoto): void {
    unsavedPhotos.setState(({ photos }) => ({
      photos: photos.filter(photo => photo !== removedPhoto),
    }));
  }

  /** Moves the camera's temporary file into the store. If that fails, it returns `file` as it is. */
  async function persistFile(file: CaptureFile): Promise<CaptureFile> {
    const path = getCapturePath(store, file.metadata);
    if (file.path === path) {
      return file;
    }
    return files.moveFile(file.path, path).then(
      () => ({ ...file, path }),
      () => file,
    );
  }

  async function saveFile({ path, metadata }: CaptureFile): Promise<ImportedPhoto> {
    const jpegPath = await compressCameraPhoto(platform, path);
    const photo = await savePhoto(jpegPath, { ...metadata, captureSource: 'camera' });
    await files.deletePath(path).catch(crashReporter.recordError);
    return photo;
  }

  function importCameraPhoto(request: CameraImport): Promise<ImportedPhoto> {
    const { caseId, areaLabel = '', takenAt, onRetrySuccess, onDiscard } = request;
    const metadata: CaptureMetadata = {
      id: platform.createUuid(),
      caseId,
      areaLabel,
      takenAt: takenAt.toISOString(),
      ...getFreshCoordinates(takenAt, request.locationFix),
    };
    // Outside the lock, so that a photo survives the end of the process while it waits for its turn.
    const persistedFile = request.capture.then(path => persistFile({ path, metadata }));
    // A rejection is reported when this photo gets the lock, and is not unhandled until then.
    persistedFile.catch(() => undefined);
    return photoLock.runExclusive(async () => {
      const file = await persistedFile;
      try {
        return await saveFile(file);
      } catch (saveError) {
        const unsavedPhoto = { ...file, saveError, onRetrySuccess, onDiscard };
        unsavedPhotos.setState(({ photos }) => ({ photos: [...photos, unsavedPhoto] }));
        throw saveError;
      }
    });
  }

  /** A resize without space decodes the whole image, and can leave a partial file. */
  async function assertSpaceForCopy(path: string): Promise<void> {
    if ((await files.getFreeBytes()) < (await files.getFileSize(path))) {
      throw new Error('ENOSPC: no space for a copy of the capture file');
    }
  }

  async function retrySave(photoId: string): Promise<void> {
    const unsavedPhoto = findUnsavedPhoto(photoId);
    if (!unsavedPhoto) {
      return;
    }
    const file = await persistFile(unsavedPhoto);
    try {
      await assertSpaceForCopy(file.path);
      const photo = await saveFile(file);
      removeUnsavedPhoto(unsavedPhoto);
      unsavedPhoto.onRetrySuccess?.(photo);
    } catch (saveError) {
      const updatedPhoto = { ...unsavedPhoto, path: file.path, saveError };
      unsavedPhotos.setState(({ photos }) => ({
        photos: photos.map(photo => (photo === unsavedPhoto ? updatedPhoto : photo)),
      }));
    }
  }

  async function discardPhoto(photoId: string): Promise<void> {
    const unsavedPhoto = findUnsavedPhoto(photoId);
    if (unsavedPhoto) {
      await files.deletePath(unsavedPhoto.path);
      removeUnsavedPhoto(unsavedPhoto);
      unsavedPhoto.onDiscard?.();
    }
  }

  return {
    unsavedPhotos,
    importCameraPhoto,
    async retryUnsavedPhotos() {
      const photoIds = unsavedPhotos.getState().photos.map(photo => photo.metadata.id);
      await Promise.all(photoIds.map(photoId => photoLock.runExclusive(() => retrySave(photoId))));
    },
    discardUnsavedPhoto: photoId => photoLock.runExclusive(() => discardPhoto(photoId)),
  };
}
