import { Mutex, Semaphore } from 'async-mutex';
import { NetworkError } from '../../api/errors';
import {
  deleteUploads,
  findSendableUpload,
  listCancelledUploads,
  listSendableUploads,
  listUploads,
  resetUploads,
  updateUploadProgress,
  type Upload,
} from '../../database/uploads';
import type { Unsubscribe } from '../../platform/subscription';
import type { FailureCode } from '../failureCode';
import { subscribeToSyncEnd } from '../sync/subscribeToSyncEnd';
import type { SyncEngine } from '../sync/syncEngine';
import { attemptUpload, getRetryDelayMs, type UploadDependencies } from './uploadAttempt';
import { getUploadPath } from './uploadDirectory';

/** A second slot keeps the queue moving past a stalled upload. More would starve a weak uplink. */
const MAX_CONCURRENT_UPLOADS = 2;

export interface UploadQueue {
  /** Uploads after each sync, on reconnection and after each backoff, until it is unsubscribed. */
  start(): Unsubscribe;
  /** Makes one attempt at each upload that is due, and resolves after them. It never rejects. */
  runUploads(): Promise<void>;
  /** Gives failed uploads a new set of attempts. */
  retryUploads(mediaIds: string[]): Promise<void>;
  /** Aborts the current attempts, prevents further ones, and resolves when all have ended. */
  stop(): Promise<void>;
}

export interface UploadQueueOptions extends UploadDependencies {
  syncEngine: SyncEngine;
  requestSync(): void;
}

interface Backoff {
  endsAtMs: number;
  timer: ReturnType<typeof setTimeout> | undefined;
}

function isNetworkFailure(errorCode: string | null): boolean {
  return errorCode === 'network_unreachable' || errorCode === 'request_timeout';
}

export function createUploadQueue(options: UploadQueueOptions): UploadQueue {
  const { platform, store, syncEngine, requestSync } = options;
  const { connectivity, crashReporter, files } = platform;
  const schedulingLock = new Mutex();
  const uploadSlots = new Semaphore(MAX_CONCURRENT_UPLOADS);
  const tasksById = new Map<string, Promise<void>>();
  const backoffsById = new Map<string, Backoff>();
  const stopController = new AbortController();
  const { signal } = stopController;
  // A launch counts as a reconnection.
  let hasBeenOffline = true;
  let isStarted = false;

  /** In a basement, a phone can report a connection that carries nothing. */
  function isOnline(): boolean {
    const isServerUnreachable = syncEngine.status.getState().error instanceof NetworkError;
    return connectivity.isConnected() && !isServerUnreachable;
  }

  function clearBackoff(mediaId: string): void {
    clearTimeout(backoffsById.get(mediaId)?.timer);
    backoffsById.delete(mediaId);
  }

  /** Android pauses timers in the background, so `endsAtMs` ends the backoff too. */
  function startBackoff(mediaId: string, delayMs: number): void {
    const endBackoff = () => {
      clearBackoff(mediaId);
      requestUploads();
    };
    const timer = isStarted ? setTimeout(endBackoff, delayMs) : undefined;
    backoffsById.set(mediaId, { endsAtMs: Date.now() + delayMs, timer });
  }

  async function recordFailure(upload: Upload, errorCode: FailureCode): Promise<void> {
    const attemptCount = upload.attemptCount + 1;
    const delayMs = getRetryDelayMs(attemptCount, errorCode);
    if (delayMs !== null) {
      startBackoff(upload.id, delayMs);
    }
    const state = delayMs === null ? 'failed' : 'pending';
    await store.runWrite(transaction =>
      updateUploadProgress(transaction, upload.id, { state, attemptCount, errorCode }),
    );
  }

  async function processUpload(mediaId: string): Promise<void> {
    if (signal.aborted || !isOnline()) {
      return;
    }
    // Read again, because the row may have changed while it waited for a slot.
    const upload = await findSendableUpload(store.database, mediaId);
    if (!upload || signal.aborted) {
      return;
    }
    clearBackoff(mediaId);
    const errorCode = await attemptUpload(options, upload, signal);
    const wasInterrupted = signal.aborted || hasBeenOffline || !isOnline();
    if (errorCode && !wasInterrupted) {
      await recordFailure(upload, errorCode);
    }
  }

  function scheduleUpload(mediaId: string): void {
    const isDue = (backoffsById.get(mediaId)?.endsAtMs ?? 0) <= Date.now();
    if (!isDue || tasksById.has(mediaId)) {
      return;
    }
    const task = uploadSlots
      .runExclusive(() => processUpload(mediaId))
      .catch(crashReporter.recordError)
      .finally(() => {
        tasksById.delete(mediaId);
        // The pull brings the `mediaUrl` of the uploaded files.
        if (tasksById.size === 0) {
          requestSync();
        }
      });
    tasksById.set(mediaId, task);
  }

  async function deleteCancelledUploads(): Promise<void> {
    for (const upload of await listCancelledUploads(store.database)) {
      await files.deletePath(getUploadPath(store, upload));
      await store.runWrite(transaction => deleteUploads(transaction, [upload.id]));
    }
  }

  async function requeueUploads(mediaIds: string[]): Promise<void> {
    if (mediaIds.length > 0) {
      mediaIds.forEach(clearBackoff);
      await store.runWrite(transaction => resetUploads(transaction, mediaIds));
    }
  }

  async function scheduleUploads(): Promise<void> {
    if (signal.aborted || !isOnline()) {
      return;
    }
    if (hasBeenOffline) {
      hasBeenOffline = false;
      const uploads = await listUploads(store.database);
      const networkFailures = uploads.filter(upload => isNetworkFailure(upload.errorCode));
      await requeueUploads(networkFailures.map(upload => upload.id));
    }
    await deleteCancelledUploads();
    for (const upload of await listSendableUploads(store.database)) {
      scheduleUpload(upload.id);
    }
  }

  async function runUploads(): Promise<void> {
    hasBeenOffline ||= !isOnline();
    await schedulingLock.runExclusive(scheduleUploads).catch(crashReporter.recordError);
    await Promise.all([...tasksById.values()]);
  }

  function requestUploads(): void {
    if (isStarted) {
      void runUploads();
    }
  }

  return {
    runUploads,
    start() {
      isStarted = true;
      const unsubscribeFromSync = subscribeToSyncEnd(syncEngine, requestUploads);
      const unsubscribeFromConnectivity = connectivity.subscribe(requestUploads);
      return () => {
        isStarted = false;
        [...backoffsById.keys()].forEach(clearBackoff);
        unsubscribeFromSync();
        unsubscribeFromConnectivity();
      };
    },
    async retryUploads(mediaIds) {
      await requeueUploads(mediaIds);
      // The sync finds out whether the server is reachable again, and its end starts the uploads.
      requestSync();
    },
    async stop() {
      stopController.abort();
      await schedulingLock.waitForUnlock();
      await Promise.all([...tasksById.values()]);
    },
  };
}
