import { existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { Mutex } from 'async-mutex';
import Database from 'better-sqlite3';
import type { SqlExecutor, Sqlite, SqliteConnection, SqlValue } from '../../src/platform/sqlite';
import type { TestStorage } from './testStorage';

const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm'];

export interface TestSqlite extends Sqlite {
  databaseDirectory: string;
}

function runStatement<Row>(database: Database.Database, sql: string, parameters: SqlValue[] = []) {
  try {
    const statement = database.prepare<SqlValue[], Row>(sql);
    if (statement.reader) {
      return statement.all(...parameters);
    }
    statement.run(...parameters);
    return [];
  } catch (error) {
    // The addon keeps the error class of the first Jest file that loaded it, so in later files its
    // errors are not instances of Error.
    throw new Error((error as Error).message, { cause: error });
  }
}

function createConnection(database: Database.Database): SqliteConnection {
  const mutex = new Mutex();
  const transaction: SqlExecutor = {
    execute: async (sql, parameters) => runStatement(database, sql, parameters),
  };

  async function runTransaction<Result>(callback: (executor: SqlExecutor) => Promise<Result>) {
    runStatement(database, 'BEGIN');
    try {
      const result = await callback(transaction);
      runStatement(database, 'COMMIT');
      return result;
    } finally {
      if (database.inTransaction) {
        runStatement(database, 'ROLLBACK');
      }
    }
  }

  return {
    execute: (sql, parameters) => mutex.runExclusive(() => transaction.execute(sql, parameters)),
    runTransaction: callback => mutex.runExclusive(() => runTransaction(callback)),
    async close() {
      await mutex.runExclusive(() => database.close());
    },
  };
}

/** Real SQLite on files, with the phone's journal settings and its one queue per connection. */
export function createTestSqlite(storage: TestStorage): TestSqlite {
  const databaseDirectory = join(storage.rootDirectory, 'databases');
  const getPath = (fileName: string) => join(databaseDirectory, fileName);
  mkdirSync(databaseDirectory, { recursive: true });

  return {
    databaseDirectory,
    async openDatabase(fileName) {
      // Waiting for a lock would block the thread on which its holder runs.
      const database = new Database(getPath(fileName), { timeout: 0 });
      try {
        runStatement(database, 'PRAGMA journal_mode = WAL');
        runStatement(database, 'PRAGMA synchronous = FULL');
      } catch (error) {
        database.close();
        throw error;
      }
      return createConnection(database);
    },
    async renameDatabase(fileName, newFileName) {
      DATABASE_FILE_SUFFIXES.filter(suffix => existsSync(getPath(fileName + suffix))).forEach(
        suffix => renameSync(getPath(fileName + suffix), getPath(newFileName + suffix)),
      );
    },
    async deleteDatabase(fileName) {
      DATABASE_FILE_SUFFIXES.forEach(suffix => rmSync(getPath(fileName + suffix), { force: true }));
    },
  };
}
