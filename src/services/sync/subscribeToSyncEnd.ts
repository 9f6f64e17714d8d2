import type { Unsubscribe } from '../../platform/subscription';
import type { SyncEngine } from './syncEngine';

/** Calls `listener` after each sync run, whether it succeeded or failed. */
export function subscribeToSyncEnd(syncEngine: SyncEngine, listener: () => void): Unsubscribe {
  return syncEngine.status.subscribe((status, previousStatus) => {
    if (previousStatus.isSyncing && !status.isSyncing) {
      listener();
    }
  });
}
