import { wrap, type Remote } from 'comlink';
import { createSqliteConnection } from '../../../src/platform/createSqliteConnection';
import type { Sqlite, SqliteConnection, SqlValue } from '../../../src/platform/sqlite';
import { STORAGE_NAMESPACE } from '../device/deviceName';
import { getDeviceState } from '../device/deviceState';
import type { SqliteWorker } from './sqliteWorker';

const STATEMENT_THAT_NEEDS_SPACE = /^\s*(INSERT|REPLACE|UPDATE)\b/i;

function createConnection(worker: Remote<SqliteWorker>, fileName: string): SqliteConnection {
  async function execute<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    if (getDeviceState().isStorageFull && STATEMENT_THAT_NEEDS_SPACE.test(sql)) {
      throw new Error('SQLITE_FULL: database or disk is full');
    }
    return (await worker.executeStatement(fileName, sql, parameters)) as Row[];
  }

  return createSqliteConnection({ execute, close: () => worker.closeDatabase(fileName) });
}

/** Real SQLite, compiled to WebAssembly and stored in the origin private file system. */
export async function createSqlite(): Promise<Sqlite> {
  const worker = wrap<SqliteWorker>(
    new Worker(new URL('./sqliteWorker.ts', import.meta.url), { type: 'module' }),
  );
  await worker.mountPool(`${STORAGE_NAMESPACE}/databases`);

  return {
    async openDatabase(fileName) {
      await worker.openDatabase(fileName);
      return createConnection(worker, fileName);
    },
    renameDatabase: (fileName, newFileName) => worker.renameDatabase(fileName, newFileName),
    deleteDatabase: fileName => worker.deleteDatabase(fileName),
  };
}
