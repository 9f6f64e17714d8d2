import { removeUnsupportedCharacters } from '@jurat/domain/validation/text';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { recordUnexpectedError } from '../failureCode';
import type { CameraImport, ImportedPhoto } from '../media/mediaImporter';
import type { Session } from '../session/session';

export interface Capture {
  id: string;
  /** Kept for a retry. `null` once the photo is saved. */
  request: CameraImport | null;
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

/** Tracks the photos and captions of one camera screen until they are saved. Nothing rejects. */
export interface CaptureQueue {
  state: StoreApi<CaptureQueueState>;
  addCapture(request: CameraImport): Promise<void>;
  addSavedPhotos(photos: ImportedPhoto[]): void;
  setCaptionDraft(captureId: string, captionDraft: string): void;
  /** Each saved caption is an audit event, so call this when typing ends, not on each key. */
  saveCaptions(): Promise<void>;
  retryFailedSaves(): Promise<void>;
  discardFailedSaves(): Promise<void>;
}

export function listFailedCaptures({ captures }: CaptureQueueState): Capture[] {
  return captures.filter(capture => capture.saveError !== null);
}

export function hasUnsavedCaptures({ captures }: CaptureQueueState): boolean {
  return captures.some(capture => capture.photo === null || capture.captionDraft !== null);
}

export function createCaptureQueue({ platform, mediaImporter, writer }: Session): CaptureQueue {
  const state = createStore<CaptureQueueState>(() => ({
    captures: [],
    runningSaveCount: 0,
    cameraError: null,
  }));

  function insertCapture(fields: Pick<Capture, 'request' | 'photo'>): Capture {
    const id = platform.createUuid();
    const capture = { ...fields, id, captionDraft: null, saveError: null, saveLock: new Mutex() };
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

  async function savePhoto(id: string): Promise<void> {
    const request = findCapture(id)?.request;
    if (request) {
      const photo = await mediaImporter.importCameraPhoto(request);
      updateCapture(id, { photo, request: null, saveError: null });
    }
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

  async function retrySave(capture: Capture): Promise<void> {
    updateCapture(capture.id, { saveError: null });
    await Promise.all([runSave(capture, savePhoto), runSave(capture, saveCaption)]);
  }

  async function discardSave({ id, request }: Capture): Promise<void> {
    if (request) {
      removeCapture(id);
      await request.capture
        .then(path => platform.files.deletePath(path))
        .catch(platform.crashReporter.recordError);
    } else {
      updateCapture(id, { captionDraft: null, saveError: null });
    }
  }

  return {
    state,
    addCapture(request) {
      state.setState({ cameraError: null });
      const capture = insertCapture({ request, photo: null });
      // Without a file there is nothing to retry.
      request.capture.catch(cameraError => {
        removeCapture(capture.id);
        state.setState({ cameraError });
      });
      return runSave(capture, savePhoto);
    },
    addSavedPhotos: photos => photos.forEach(photo => insertCapture({ request: null, photo })),
    setCaptionDraft: (captureId, captionDraft) => updateCapture(captureId, { captionDraft }),
    async saveCaptions() {
      const captures = state.getState().captures.filter(capture => capture.captionDraft !== null);
      await Promise.all(captures.map(capture => runSave(capture, saveCaption)));
    },
    async retryFailedSaves() {
      await Promise.all(listFailedCaptures(state.getState()).map(retrySave));
    },
    async discardFailedSaves() {
      await Promise.all(listFailedCaptures(state.getState()).map(discardSave));
    },
  };
}
