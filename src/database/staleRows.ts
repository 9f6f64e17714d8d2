import type { SqlExecutor } from '../platform/sqlite';
import { CHILD_TABLES } from './rowSets';
import { rebuildSearchDocuments } from './searchDocuments';

// During a pull from zero, `stale_rows` lists the local rows that no page has brought yet.

const ROW_TABLES = ['members', 'cases', ...CHILD_TABLES, 'server_copies'];

export async function markAllRowsStale(database: SqlExecutor): Promise<void> {
  for (const table of ROW_TABLES) {
    await database.execute(`INSERT OR IGNORE INTO stale_rows (id) SELECT id FROM ${table}`);
  }
}

export async function hasStaleRows(database: SqlExecutor): Promise<boolean> {
  const rows = await database.execute('SELECT 1 FROM stale_rows LIMIT 1');
  return rows.length > 0;
}

export async function unmarkStaleRows(database: SqlExecutor, rowIds: string[]): Promise<void> {
  await database.execute('DELETE FROM stale_rows WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(rowIds),
  ]);
}

export async function deleteStaleRows(database: SqlExecutor): Promise<void> {
  for (const table of ROW_TABLES) {
    await database.execute(`DELETE FROM ${table} WHERE id IN (SELECT id FROM stale_rows)`);
  }
  await database.execute('DELETE FROM stale_rows');
  await rebuildSearchDocuments(database);
}
