import { updatePhotoIdsByNumber } from '@jurat/domain/reports/citationTracking';
import { removeUnsupportedCharacters } from '@jurat/domain/validation/text';
import { Mutex } from 'async-mutex';
import { loadRowSet } from '../../database/rowSets';
import type { Unsubscribe } from '../../platform/subscription';
import { recordUnexpectedError } from '../failureCode';
import type { Session } from '../session/session';
import {
  countExcessCharacters,
  getRevisionStatus,
  writeDraft,
  writeUnsavedDraft,
} from './draftStorage';
import type { EditorStore } from './editorState';

const DEBOUNCE_MS = 500;
const MAX_WAIT_MS = 2000;
const RETRY_DELAY_MS = 5000;

export interface Autosave {
  /** Stores the text on the phone at once, and queues its mutation after a pause in typing. */
  scheduleSave(): void;
  /** Saves at once. Resolves `false`, and never rejects, if the text could not be stored. */
  saveNow(): Promise<boolean>;
  /** Follows the local store and the app's lifecycle. Starting and stopping both save. */
  start(): Unsubscribe;
}

export function createAutosave(session: Session, state: EditorStore): Autosave {
  const { store, platform, syncScheduler } = session;
  // Also held while rows are read, so that they are never compared with a revision being written.
  const lock = new Mutex();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let saveDeadlineMs: number | null = null;
  let isStarted = false;
  let isTypedTextQueued = false;

  /** Skips `store.runWrite`, whose subscribers would read the store again on each keystroke. */
  async function writeTypedText(): Promise<void> {
    isTypedTextQueued = false;
    const { savedDraft, body, photoIdsByNumber, aiAssisted, hasUnsavedChanges } = state.getState();
    if (hasUnsavedChanges) {
      await writeUnsavedDraft(store.database, {
        ...savedDraft,
        body,
        photoIdsByNumber,
        aiAssisted,
      });
    }
  }

  async function writeChanges(): Promise<void> {
    const { savedDraft, rows, ...text } = state.getState();
    if (!text.hasUnsavedChanges) {
      return;
    }
    const body = removeUnsupportedCharacters(text.body);
    const photoIdsByNumber = updatePhotoIdsByNumber({ ...text, body }, rows.photos);
    state.setState({ photoIdsByNumber });

    const draft = { ...savedDraft, body, photoIdsByNumber, aiAssisted: text.aiAssisted };
    const baseRevision = await writeDraft(session, draft);
    state.setState(current => ({
      savedDraft: { ...draft, baseRevision },
      excessCharacterCount: countExcessCharacters(body),
      saveError: null,
      hasUnsavedChanges:
        current.body !== text.body || current.photoIdsByNumber !== photoIdsByNumber,
    }));
  }

  async function reloadRows(): Promise<void> {
    const { savedDraft, isFinalising } = state.getState();
    if (isFinalising) {
      return;
    }
    const rows = await store.database.runTransaction(transaction =>
      loadRowSet(transaction, [savedDraft.caseId]),
    );
    state.setState({ rows, revisionStatus: getRevisionStatus(rows.reports, savedDraft) });
  }

  function startTimer(delayMs: number): void {
    clearTimeout(timer);
    timer = isStarted ? setTimeout(saveNow, delayMs) : undefined;
  }

  async function saveNow(): Promise<boolean> {
    clearTimeout(timer);
    saveDeadlineMs = null;
    try {
      await lock.runExclusive(writeChanges);
      // Waits for the `reloadRows` that the write has queued.
      await lock.waitForUnlock();
      return true;
    } catch (saveError) {
      recordUnexpectedError(platform.crashReporter, saveError);
      state.setState({ saveError });
      startTimer(RETRY_DELAY_MS);
      return false;
    }
  }

  function saveAndSync(): void {
    void saveNow().then(syncScheduler.requestSync);
  }

  return {
    saveNow,
    scheduleSave() {
      if (!isTypedTextQueued) {
        isTypedTextQueued = true;
        // The save that follows fails for the same reason, and reports it.
        lock.runExclusive(writeTypedText).catch(() => undefined);
      }
      saveDeadlineMs ??= Date.now() + MAX_WAIT_MS;
      startTimer(Math.min(DEBOUNCE_MS, Math.max(0, saveDeadlineMs - Date.now())));
    },
    start() {
      isStarted = true;
      const queueReload = () => {
        lock.runExclusive(reloadRows).catch(platform.crashReporter.recordError);
      };
      const unsubscribeFromStore = store.subscribe(queueReload);
      const unsubscribeFromLifecycle = platform.lifecycle.subscribe(saveAndSync);
      queueReload();
      void saveNow();
      return () => {
        isStarted = false;
        unsubscribeFromStore();
        unsubscribeFromLifecycle();
        saveAndSync();
      };
    },
  };
}
