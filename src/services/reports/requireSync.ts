import type { Session } from '../session/session';

/** Runs a sync, and rejects with its error if it fails. */
export async function requireSync({ syncEngine }: Session): Promise<void> {
  await syncEngine.runSync();
  const { error } = syncEngine.status.getState();
  if (error) {
    throw error;
  }
}
