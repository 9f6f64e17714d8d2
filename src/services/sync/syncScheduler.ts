import type { Platform } from '../../platform';
import type { Unsubscribe } from '../../platform/subscription';
import type { SyncEngine } from './syncEngine';

const SYNC_INTERVAL_MS = 15_000;

export interface SyncScheduler {
  /** Syncs now, then on reconnection, on foreground and periodically, until it is stopped. */
  start(): Unsubscribe;
  /** Starts a run without waiting for it. Does nothing while offline or not started. */
  requestSync(): void;
}

export function createSyncScheduler(
  { connectivity, lifecycle }: Platform,
  syncEngine: Pick<SyncEngine, 'runSync'>,
): SyncScheduler {
  let isStarted = false;

  function requestSync(): void {
    if (isStarted && connectivity.isConnected()) {
      void syncEngine.runSync();
    }
  }

  function requestSyncInForeground(): void {
    if (lifecycle.getState() === 'active') {
      requestSync();
    }
  }

  return {
    requestSync,
    start() {
      isStarted = true;
      const timer = setInterval(requestSyncInForeground, SYNC_INTERVAL_MS);
      const unsubscribeFromConnectivity = connectivity.subscribe(requestSync);
      // Leaving the foreground syncs too: it is the last chance to send an autosaved draft.
      const unsubscribeFromLifecycle = lifecycle.subscribe(requestSync);
      requestSync();
      return () => {
        isStarted = false;
        clearInterval(timer);
        unsubscribeFromConnectivity();
        unsubscribeFromLifecycle();
      };
    },
  };
}
