import type { RowSet } from '@jurat/domain/model/rowSet';
import { STORE_MIGRATIONS } from '../../src/database/migrations';
import { openDatabase } from '../../src/database/openDatabase';
import { upsertRowSet } from '../../src/database/rowSets';
import type { SqliteConnection } from '../../src/platform/sqlite';
import { createTestPlatform } from '../platform/createTestPlatform';
import { buildRowSet } from './rowBuilders';

/** Returns a new store database that holds `rows`, for a test of SQL that needs no session. */
export async function createStoreDatabase(rows: Partial<RowSet>): Promise<SqliteConnection> {
  const { sqlite } = createTestPlatform();
  const database = await openDatabase(sqlite, 'store.sqlite', STORE_MIGRATIONS);
  await database.runTransaction(transaction => upsertRowSet(transaction, buildRowSet(rows)));
  return database;
}
