import type { SyncEngine } from './syncEngine';

/** Throws the error of the last run, if it failed. */
export function assertSyncSucceeded(syncEngine: SyncEngine): void {
  const { error } = syncEngine.status.getState();
  if (error) {
    throw error;
  }
}

/** Runs a sync, and rejects with its error if it fails. */
export async function requireSync(syncEngine: SyncEngine): Promise<void> {
  await syncEngine.runSync();
  assertSyncSucceeded(syncEngine);
}
