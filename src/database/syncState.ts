import type { SqlExecutor } from '../platform/sqlite';
import type { StoredRow } from './rowFormat';

export interface SyncState {
  /** `null` makes the next pull start from zero. */
  cursor: string | null;
  /** `false` until the last page of a pull has been applied. */
  isPullComplete: boolean;
  lastSyncedAt: string | null;
}

export async function getSyncState(database: SqlExecutor): Promise<SyncState> {
  const [row] = await database.execute<StoredRow<SyncState, 'isPullComplete'>>(
    `SELECT cursor, is_pull_complete AS isPullComplete, last_synced_at AS lastSyncedAt
     FROM sync_state`,
  );
  if (!row) {
    throw new Error('Table sync_state has no row');
  }
  return { ...row, isPullComplete: row.isPullComplete === 1 };
}

export async function updateCursor(
  database: SqlExecutor,
  { cursor, isPullComplete }: Pick<SyncState, 'cursor' | 'isPullComplete'>,
): Promise<void> {
  await database.execute('UPDATE sync_state SET cursor = ?, is_pull_complete = ?', [
    cursor,
    Number(isPullComplete),
  ]);
}

export async function updateLastSyncedAt(
  database: SqlExecutor,
  lastSyncedAt: string,
): Promise<void> {
  await database.execute('UPDATE sync_state SET last_synced_at = ?', [lastSyncedAt]);
}
