import { existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { createSqliteConnection } from '../../src/platform/createSqliteConnection';
import type { Sqlite, SqlValue } from '../../src/platform/sqlite';
import { SQLITE_PRAGMAS } from '../../src/platform/sqlitePragmas';
import type { TestStorage } from './testStorage';

const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm'];

interface TestSqlite extends Sqlite {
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

/** Real SQLite on files, with the phone's settings and its one queue per connection. */
export function createTestSqlite(storage: TestStorage): TestSqlite {
  const databaseDirectory = join(storage.rootDirectory, 'databases');
  const getPath = (fileName: string) => join(databaseDirectory, fileName);
  mkdirSync(databaseDirectory, { recursive: true });

  async function deleteDatabase(fileName: string): Promise<void> {
    DATABASE_FILE_SUFFIXES.forEach(suffix => rmSync(getPath(fileName + suffix), { force: true }));
  }

  return {
    databaseDirectory,
    async openDatabase(fileName) {
      // Waiting for a lock would block the thread on which its holder runs.
      const database = new Database(getPath(fileName), { timeout: 0 });
      try {
        SQLITE_PRAGMAS.forEach(pragma => runStatement(database, `PRAGMA ${pragma}`));
      } catch (error) {
        database.close();
        throw error;
      }
      return createSqliteConnection({
        execute: async (sql, parameters) => runStatement(database, sql, parameters),
        close: () => database.close(),
      });
    },
    async renameDatabase(fileName, newFileName) {
      await deleteDatabase(newFileName);
      DATABASE_FILE_SUFFIXES.filter(suffix => existsSync(getPath(fileName + suffix))).forEach(
        suffix => renameSync(getPath(fileName + suffix), getPath(newFileName + suffix)),
      );
    },
    deleteDatabase,
  };
}
