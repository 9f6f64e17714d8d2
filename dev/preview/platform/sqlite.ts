import { Mutex } from 'async-mutex';
import { wrap, type Remote } from 'comlink';
import type { Sqlite, SqliteConnection, SqlValue } from '../../../src/platform/sqlite';
import { STORAGE_NAMESPACE } from '../device/deviceName';
import { getDeviceState } from '../device/deviceState';
import type { SqliteWorker } from './sqliteWorker';

const STATEMENT_THAT_NEEDS_SPACE = /^\s*(INSERT|REPLACE|UPDATE)\b/i;

function createConnection(worker: Remote<SqliteWorker>, fileName: string): SqliteConnection {
  const mutex = new Mutex();

  async function execute<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    if (getDeviceState().isStorageFull && STATEMENT_THAT_NEEDS_SPACE.test(sql)) {
      throw new Error('SQLITE_FULL: database or disk is full');
    }
    return (await worker.executeStatement(fileName, sql, parameters)) as Row[];
  }

  return {
    execute: (sql, parameters) => mutex.runExclusive(() => execute(sql, parameters)),
    runTransaction: callback =>
      mutex.runExclusive(async () => {
        await execute('BEGIN');
        try {
          const result = await callback({ execute });
          await execute('COMMIT');
          return result;
        } catch (error) {
          await execute('ROLLBACK');
          throw error;
        }
      }),
    close: () => mutex.runExclusive(() => worker.closeDatabase(fileName)),
  };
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
