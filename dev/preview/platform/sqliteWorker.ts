import initializeSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlValue } from '../../../src/platform/sqlite';

/** A database, its journal and SQLite's temporary files. */
const FILE_COUNT_PER_CONNECTION = 4;

const connections = new Map<string, Database>();
let pool: SAHPoolUtil;

/** Resolves once this worker holds the lock. The browser releases it when the worker ends. */
function acquireLock(lockName: string): Promise<void> {
  return new Promise(resolve => {
    void navigator.locks.request(lockName, () => {
      resolve();
      return new Promise(() => {});
    });
  });
}

function getConnection(fileName: string): Database {
  const connection = connections.get(fileName);
  if (!connection) {
    throw new Error(`Database is not open: ${fileName}`);
  }
  return connection;
}

const sqliteWorker = {
  async mountPool(directory: string) {
    // A pool opens its files exclusively, so a second tab waits here until the first one closes.
    await acquireLock(directory);
    const sqlite = await initializeSqlite();
    pool = await sqlite.installOpfsSAHPoolVfs({ directory });
  },

  async openDatabase(fileName: string) {
    if (connections.has(fileName)) {
      throw new Error(`Database is already open: ${fileName}`);
    }
    await pool.reserveMinimumCapacity(pool.getFileCount() + FILE_COUNT_PER_CONNECTION);
    const connection = new pool.OpfsSAHPoolDb(`/${fileName}`);
    connection.exec('PRAGMA foreign_keys = ON');
    connections.set(fileName, connection);
  },

  executeStatement(fileName: string, sql: string, parameters: SqlValue[]) {
    // sqlite-wasm rejects an empty array for a statement that has no parameters.
    return getConnection(fileName).selectObjects(
      sql,
      parameters.length > 0 ? parameters : undefined,
    );
  },

  closeDatabase(fileName: string) {
    getConnection(fileName).close();
    connections.delete(fileName);
  },

  async renameDatabase(fileName: string, newFileName: string) {
    await pool.importDb(`/${newFileName}`, await pool.exportFile(`/${fileName}`));
    pool.unlink(`/${fileName}`);
  },

  deleteDatabase(fileName: string) {
    pool.unlink(`/${fileName}`);
    pool.unlink(`/${fileName}-journal`);
  },
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
