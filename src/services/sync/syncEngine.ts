import { Mutex } from 'async-mutex';
import { isSameMinute } from 'date-fns/isSameMinute';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../../api/apiClient';
import { getSyncState, updateCursor, updateLastSyncedAt } from '../../database/syncState';
import type { Platform } from '../../platform';
import { getFailureCode } from '../failureCode';
import type { LocalStore } from '../localStore';
import { pullChanges } from './pullChanges';
import { pushOutbox } from './pushOutbox';

export interface SyncStatus {
  isSyncing: boolean;
  /** The cases that the current or last run received. */
  receivedCaseCount: number;
  /** `null` until this store has completed a sync. */
  lastSyncedAt: string | null;
  /** Why the last run failed; `null` if it succeeded. */
  error: unknown;
}

export interface SyncEngine {
  status: StoreApi<SyncStatus>;
  /**
   * Pushes, then pulls. It resolves after a run that started after the call, and never rejects:
   * a failure is in `status`.
   */
  runSync(): Promise<void>;
  /** Like `runSync`, but downloads everything again. Queued work is kept. */
  runFullSync(): Promise<void>;
  /** Prevents further runs, and resolves when the current one has ended. */
  stop(): Promise<void>;
}

export async function createSyncEngine(
  platform: Platform,
  store: LocalStore,
  api: ApiClient,
): Promise<SyncEngine> {
  const storedState = await getSyncState(store.database);
  const status = createStore<SyncStatus>(() => ({
    isSyncing: false,
    receivedCaseCount: 0,
    lastSyncedAt: storedState.lastSyncedAt,
    error: null,
  }));
  const runLock = new Mutex();
  let queuedRun: Promise<void> | null = null;
  let isStopped = false;

  async function recordSuccess(): Promise<void> {
    const previousSyncAt = status.getState().lastSyncedAt;
    const lastSyncedAt = new Date().toISOString();
    // The time is shown to the minute, so most runs with nothing new need no write.
    if (previousSyncAt === null || !isSameMinute(previousSyncAt, lastSyncedAt)) {
      await updateLastSyncedAt(store.database, lastSyncedAt);
    }
    status.setState({ isSyncing: false, lastSyncedAt, error: null });
  }

  async function syncOnce(): Promise<void> {
    status.setState({ isSyncing: true, receivedCaseCount: 0 });
    try {
      await pushOutbox(store, api);
      await pullChanges(store, api, page =>
        status.setState(({ receivedCaseCount }) => ({
          receivedCaseCount: receivedCaseCount + page.changes.cases.length,
        })),
      );
      await recordSuccess();
    } catch (error) {
      if (getFailureCode(error) === 'unexpected') {
        platform.crashReporter.recordError(error);
      }
      status.setState({ isSyncing: false, error });
    }
  }

  function runSync(): Promise<void> {
    queuedRun ??= runLock.runExclusive(async () => {
      queuedRun = null;
      if (!isStopped) {
        await syncOnce();
      }
    });
    return queuedRun;
  }

  return {
    status,
    runSync,
    async runFullSync() {
      await runLock.runExclusive(() =>
        updateCursor(store.database, { cursor: null, isPullComplete: false }),
      );
      await runSync();
    },
    async stop() {
      isStopped = true;
      await runLock.waitForUnlock();
    },
  };
}
