import { removeUnsupportedCharacters } from '@jurat/domain/validation/text';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { recordUnexpectedError } from '../failureCode';
import type { ImportedPhoto } from '../media/mediaImporter';
import type { Session } from '../session/session';
import type { CameraImport } from './cameraImporter';

export interface Capture {
  id: string;
  /** `null` until the photo is durably saved. */
  photo: ImportedPhoto | null;
  /** A typed caption that is not saved yet. */
  captionDraft: string | null;
  /** Why the photo or its caption is not saved, or `null`. */
  saveError: unknown;
  /** Makes the caption's save wait for the photo's. */
  saveLock: Mutex;
}

export interface CaptureQueueState {
  captures: Capture[];
  runningSaveCount: number;
  /** Why the camera produced no file for the latest press of the shutter, or `null`. */
  cameraError: unknown;
}

/**
 * Tracks the photos and captions of one camera screen. Nothing rejects. A photo whose save fails
 * outlives the screen, in the importer's `unsavedPhotos`.
 */
export interface CaptureQueue {
  state: StoreApi<CaptureQueueState>;
  addCapture(request: CameraImport): Promise<void>;
  addSavedPhotos(photos: ImportedPhoto[]): void;
  setCaptionDraft(captureId: string, captionDraft: string): void;
  /** Each saved caption is an audit event, so call this when typing ends, not on each key. */
  saveCaptions(): Promise<void>;
  discardFailedCaptions(): void;
}

/** Returns the captures whose caption is unsaved because its own save or its photo's has failed. */
export function listFailedCaptions({ captures }: CaptureQueueState): Capture[] {
  return captures.filter(capture => capture.captionDraft !== null && capture.saveError !== null);
}

export function hasUnsavedWork({ captures, runningSaveCount }: CaptureQueueState): boolean {
  return runningSaveCount > 0 || captures.some(capture => capture.captionDraft !== null);
}

export function createCaptureQueue({ platform, mediaImporter, writer }: Session): CaptureQueue {
  const state = createStore<CaptureQueueState>(() => ({
    captures: [],
    runningSaveCount: 0,
    cameraError: null,
  }));

  function insertCapture(photo: ImportedPhoto | null): Capture {
    const id = platform.createUuid();
    const capture = { id, photo, captionDraft: null, saveError: null, saveLock: new Mutex() };
    state.setState(({ captures }) => ({ captures: [...captures, capture] }));
    return capture;
  }

  function findCapture(id: string): Capture | undefined {
    return state.getState().captures.find(capture => capture.id === id);
  }

  function updateCapture(id: string, update: Partial<Capture>): void {
    state.setState(({ captures }) => ({
      captures: captures.map(capture => (capture.id === id ? { ...capture, ...update } : capture)),
    }));
  }

  function removeCapture(id: string): void {
    state.setState(({ captures }) => ({ captures: captures.filter(capture => capture.id !== id) }));
  }

  async function savePhoto(capture: Capture, request: CameraImport): Promise<void> {
    const setPhoto = (photo: ImportedPhoto) =>
      updateCapture(capture.id, { photo, saveError: null });
    const onRetrySuccess = (photo: ImportedPhoto) => {
      setPhoto(photo);
      void runSave(capture, saveCaption);
    };
    const onDiscard = () => removeCapture(capture.id);
    setPhoto(await mediaImporter.importCameraPhoto({ ...request, onRetrySuccess, onDiscard }));
  }

  async function saveCaption(id: string): Promise<void> {
    const capture = findCapture(id);
    if (!capture?.photo || capture.captionDraft === null) {
      return;
    }
    await writer.commitMutation('photo.update', {
      id: capture.photo.id,
      caseId: capture.photo.caseId,
      caption: removeUnsupportedCharacters(capture.captionDraft),
    });
    // Text that was typed during the write stays a draft.
    if (findCapture(id)?.captionDraft === capture.captionDraft) {
      updateCapture(id, { captionDraft: null, saveError: null });
    }
  }

  async function runSave({ id, saveLock }: Capture, save: (id: string) => Promise<void>) {
    state.setState(({ runningSaveCount }) => ({ runningSaveCount: runningSaveCount + 1 }));
    try {
      await saveLock.runExclusive(() => save(id));
    } catch (saveError) {
      recordUnexpectedError(platform.crashReporter, saveError);
      updateCapture(id, { saveError });
    } finally {
      state.setState(({ runningSaveCount }) => ({ runningSaveCount: runningSaveCount - 1 }));
    }
  }

  return {
    state,
    addCapture(request) {
      state.setState({ cameraError: null });
      const capture = insertCapture(null);
      // Without a file there is nothing to retry.
      request.capture.catch(cameraError => {
        removeCapture(capture.id);
        state.setState({ cameraError });
      });
      return runSave(capture, () => savePhoto(capture, request));
    },
    addSavedPhotos: photos => photos.forEach(insertCapture),
    setCaptionDraft: (captureId, captionDraft) => updateCapture(captureId, { captionDraft }),
    async saveCaptions() {
      const captures = state.getState().captures.filter(capture => capture.captionDraft !== null);
      await Promise.all(captures.map(capture => runSave(capture, saveCaption)));
    },
    discardFailedCaptions() {
      for (const { id, photo, saveError } of listFailedCaptions(state.getState())) {
        updateCapture(id, { captionDraft: null, saveError: photo ? null : saveError });
      }
    },
  };
}
