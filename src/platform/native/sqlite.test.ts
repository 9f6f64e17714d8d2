import Database from 'better-sqlite3';
import { NitroSQLite, open } from 'react-native-nitro-sqlite';
import { files } from './files';
import { sqlite } from './sqlite';

jest.mock('@dr.pogodin/react-native-fs', () => ({ DocumentDirectoryPath: '/documents' }));
jest.mock('./files');
jest.mock('react-native-nitro-sqlite', () => ({
  NitroSQLite: { native: { close: jest.fn() } },
  open: jest.fn(),
}));

/** The library's connection interface over real SQLite. */
function createNativeConnection() {
  const database = new Database(':memory:');
  database.exec('PRAGMA foreign_keys = OFF; PRAGMA synchronous = NORMAL');
  database.exec('CREATE TABLE notes (id INTEGER PRIMARY KEY, parent_id REFERENCES notes)');
  return {
    close: jest.fn(() => database.close()),
    executeAsync: jest.fn(async (sql, parameters = []) => {
      const statement = database.prepare(sql);
      if (statement.reader) {
        return { rows: { _array: statement.all(parameters) } };
      }
      statement.run(parameters);
      return { rows: { _array: [] } };
    }),
  };
}

const insertNote = executor => executor.execute('INSERT INTO notes (id) VALUES (?)', [1]);
const selectNotes = executor => executor.execute('SELECT id FROM notes');

beforeEach(() => {
  jest.resetAllMocks();
  open.mockImplementation(createNativeConnection);
});

describe('openDatabase', () => {
  it('opens the file in the directory that it excluded from backups', async () => {
    await sqlite.openDatabase('store.db');

    expect(files.createDirectory).toHaveBeenCalledWith('/documents/databases');
    expect(open).toHaveBeenCalledWith({ name: 'store.db', location: 'databases' });
  });

  it.each([
    ['synchronous', 2],
    ['foreign_keys', 1],
    ['secure_delete', 1],
    ['temp_store', 2],
  ])('sets %s to %d', async (pragma, expected) => {
    const connection = await sqlite.openDatabase('store.db');

    expect(await connection.execute(`PRAGMA ${pragma}`)).toEqual([{ [pragma]: expected }]);
  });

  it('closes a connection left by a reload, but never one of its own', async () => {
    await sqlite.openDatabase('reloaded.db');
    await sqlite.openDatabase('reloaded.db');

    expect(NitroSQLite.native.close.mock.calls).toEqual([['reloaded.db']]);
  });

  it('closes a corrupt database', async () => {
    const nativeConnection = createNativeConnection();
    nativeConnection.executeAsync.mockRejectedValue(new Error('file is not a database'));
    open.mockReturnValue(nativeConnection);

    await expect(sqlite.openDatabase('store.db')).rejects.toThrow('file is not a database');
    expect(nativeConnection.close).toHaveBeenCalled();
  });
});

describe('a connection', () => {
  let connection;

  beforeEach(async () => {
    connection = await sqlite.openDatabase('store.db');
  });

  it('runs a statement after the transaction that was started before it', async () => {
    const [, notes] = await Promise.all([
      connection.runTransaction(insertNote),
      selectNotes(connection),
    ]);

    expect(notes).toEqual([{ id: 1 }]);
  });

  it('rolls back when the callback rejects', async () => {
    const error = new RangeError('rejected');

    const result = connection.runTransaction(async transaction => {
      await insertNote(transaction);
      throw error;
    });

    await expect(result).rejects.toBe(error);
    expect(await selectNotes(connection)).toEqual([]);
  });

  it('rolls back when COMMIT fails', async () => {
    const result = connection.runTransaction(async transaction => {
      await transaction.execute('PRAGMA defer_foreign_keys = ON');
      await transaction.execute('INSERT INTO notes VALUES (1, 99)');
    });

    await expect(result).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_FOREIGNKEY' });
    expect(await selectNotes(connection)).toEqual([]);
  });

  it('keeps the original error when SQLite has already rolled back', async () => {
    const result = connection.runTransaction(async transaction => {
      await insertNote(transaction);
      await transaction.execute('INSERT OR ROLLBACK INTO notes (id) VALUES (1)');
    });

    await expect(result).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_PRIMARYKEY' });
  });

  it('finishes a queued transaction before it closes', async () => {
    const [notes] = await Promise.all([connection.runTransaction(selectNotes), connection.close()]);

    expect(notes).toEqual([]);
  });
});

describe('renameDatabase', () => {
  beforeEach(() => {
    files.hasFile.mockImplementation(async path => /old\.db(-wal)?$/.test(path));
  });

  it('moves the write-ahead log with the database', async () => {
    await sqlite.renameDatabase('old.db', 'new.db');

    expect(files.moveFile.mock.calls).toEqual([
      ['/documents/databases/old.db', '/documents/databases/new.db'],
      ['/documents/databases/old.db-wal', '/documents/databases/new.db-wal'],
    ]);
  });

  it('deletes a journal left under the new name', async () => {
    await sqlite.renameDatabase('old.db', 'new.db');

    expect(files.deletePath).toHaveBeenCalledWith('/documents/databases/new.db-journal');
  });

  it('keeps the destination when the source is missing', async () => {
    await expect(sqlite.renameDatabase('missing.db', 'old.db')).rejects.toThrow('missing.db');
    expect(files.deletePath).not.toHaveBeenCalled();
  });
});
