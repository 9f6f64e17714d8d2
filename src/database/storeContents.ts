import type { SqlExecutor } from '../platform/sqlite';
import { countQueuedItems, type QueueCounts } from './queuedItems';
import { CHILD_TABLES } from './rowSets';

/** The tables whose rows all come from the server. */
const DOWNLOADED_TABLES = [
  'firms',
  'members',
  'cases',
  ...CHILD_TABLES,
  'search_documents',
  'server_copies',
  'stale_rows',
  'opened_assignments',
  'audit_events',
  'cached_files',
];

/** Whether the store holds anything that exists nowhere else. */
export async function hasUnsyncedWork(database: SqlExecutor): Promise<boolean> {
  const rows = await database.execute(
    `SELECT 1 FROM queued_items
     UNION ALL SELECT 1 FROM text_drafts
     UNION ALL SELECT 1 FROM pending_exports
     LIMIT 1`,
  );
  return rows.length > 0;
}

export interface UnsyncedWorkCounts extends QueueCounts {
  draftCount: number;
  exportCount: number;
}

export async function countUnsyncedWork(database: SqlExecutor): Promise<UnsyncedWorkCounts> {
  // An orphaned draft already counts as a failed item.
  const drafts = await database.execute(
    'SELECT case_id, kind FROM text_drafts EXCEPT SELECT case_id, kind FROM orphaned_drafts',
  );
  const pendingExports = await database.execute('SELECT 1 FROM pending_exports');
  return {
    ...(await countQueuedItems(database)),
    draftCount: drafts.length,
    exportCount: pendingExports.length,
  };
}

/** Deletes everything that the server also has, and nothing else. */
export async function deleteSyncedRows(database: SqlExecutor): Promise<void> {
  for (const table of DOWNLOADED_TABLES) {
    await database.execute(`DELETE FROM ${table}`);
  }
  await database.execute("DELETE FROM outbox WHERE state IN ('acknowledged', 'confirmed')");
  await database.execute(
    'UPDATE sync_state SET cursor = NULL, is_pull_complete = 0, last_synced_at = NULL',
  );
}
