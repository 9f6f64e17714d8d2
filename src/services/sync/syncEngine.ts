import { Mutex } from 'async-mutex';
import { isSameMinute } from 'date-fns/isSameMinute';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../../api/apiClient';
import { requeueAcceptedEntries } from '../../database/outbox';
import {
  getSyncState,
  updateCursor,
  updateLastSyncedAt,
  type SyncState,
} from '../../database/syncState';
import type { Platform } from '../../platform';
import { recordUnexpectedError } from '../failureCode';
import type { LocalStore } from '../localStore';
import { createPageDownloader } from './pageDownloader';
import { pullChanges } from './pullChanges';
import { pushOutbox } from './pushOutbox';
import { ResendRequiredError } from './resendRequired';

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
  const downloadPage = createPageDownloader(api);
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

  async function pullPages(since: SyncState | null): Promise<void> {
    status.setState({ receivedCaseCount: 0 });
    await pullChanges(store, downloadPage, {
      since,
      onPageApplied: page =>
        status.setState(({ receivedCaseCount }) => ({
          receivedCaseCount: receivedCaseCount + page.changes.cases.length,
        })),
    });
  }

  async function exchangeChanges(): Promise<void> {
    const syncState = await getSyncState(store.database);
    const { cursor } = syncState;
    // Without a cursor the server cannot report a restore. It ignores what it already has.
    if (cursor === null) {
      await store.runWrite(requeueAcceptedEntries);
    }
    try {
      await pushOutbox(store, api, cursor);
      await pullPages(syncState);
    } catch (error) {
      if (!(error instanceof ResendRequiredError) || cursor === null) {
        throw error;
      }
      await updateCursor(store.database, { cursor: null, isPullComplete: false });
      await exchangeChanges();
    }
  }

  async function syncOnce({ isFullSync } = { isFullSync: false }): Promise<void> {
    if (isStopped) {
      return;
    }
    status.setState({ isSyncing: true, receivedCaseCount: 0 });
    try {
      await exchangeChanges();
      if (isFullSync) {
        await pullPages(null);
      }
      await recordSuccess();
    } catch (error) {
      recordUnexpectedError(platform.crashReporter, error);
      status.setState({ isSyncing: false, error });
    }
  }

  function runSync(): Promise<void> {
    queuedRun ??= runLock.runExclusive(async () => {
      queuedRun = null;
      await syncOnce();
    });
    return queuedRun;
  }

  return {
    status,
    runSync,
    runFullSync: () => runLock.runExclusive(() => syncOnce({ isFullSync: true })),
    async stop() {
      isStopped = true;
      await runLock.waitForUnlock();
    },
  };
}
