import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { NitroSQLite, open } from 'react-native-nitro-sqlite';
import { createSqliteConnection } from '../createSqliteConnection';
import type { Sqlite, SqliteConnection } from '../sqlite';
import { SQLITE_PRAGMAS } from '../sqlitePragmas';
import { files } from './files';

/** The library resolves it against the document directory on both platforms. */
const DATABASE_LOCATION = 'databases';
const DATABASE_DIRECTORY = `${DocumentDirectoryPath}/${DATABASE_LOCATION}`;
const FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

const fileNamesOpenedByThisRuntime = new Set<string>();

/** A native connection outlives a JavaScript reload, and `open` throws while it exists. */
function closeOrphanedConnection(fileName: string): void {
  if (fileNamesOpenedByThisRuntime.has(fileName)) {
    return;
  }
  fileNamesOpenedByThisRuntime.add(fileName);
  try {
    NitroSQLite.native.close(fileName);
  } catch {
    // No connection was left open.
  }
}

/**
 * The library's own `transaction` is not used: it commits on the JavaScript thread, replaces the
 * callback's error with its own, and does not roll back after a failed COMMIT.
 */
function openConnection(fileName: string): SqliteConnection {
  const database = open({ name: fileName, location: DATABASE_LOCATION });
  return createSqliteConnection({
    async execute(sql, parameters) {
      const { rows } = await database.executeAsync<never>(sql, parameters);
      return rows._array;
    },
    close: () => database.close(),
  });
}

async function deleteDatabase(fileName: string): Promise<void> {
  for (const suffix of FILE_SUFFIXES) {
    await files.deletePath(`${DATABASE_DIRECTORY}/${fileName}${suffix}`);
  }
}

export const sqlite: Sqlite = {
  deleteDatabase,

  async openDatabase(fileName) {
    await files.createDirectory(DATABASE_DIRECTORY);
    closeOrphanedConnection(fileName);
    const connection = openConnection(fileName);
    try {
      for (const pragma of SQLITE_PRAGMAS) {
        await connection.execute(`PRAGMA ${pragma}`);
      }
    } catch (error) {
      // A corrupt file fails here, and must be closed before it can be renamed and replaced.
      await connection.close();
      throw error;
    }
    return connection;
  },

  async renameDatabase(fileName, newFileName) {
    const sourcePath = `${DATABASE_DIRECTORY}/${fileName}`;
    if (!(await files.hasFile(sourcePath))) {
      throw new Error(`Database ${fileName} does not exist`);
    }
    // SQLite would apply a journal left under the new name to the renamed database.
    await deleteDatabase(newFileName);
    for (const suffix of FILE_SUFFIXES) {
      if (await files.hasFile(sourcePath + suffix)) {
        await files.moveFile(sourcePath + suffix, `${DATABASE_DIRECTORY}/${newFileName}${suffix}`);
      }
    }
  },
};
