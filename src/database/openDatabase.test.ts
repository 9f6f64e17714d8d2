import { createTestPlatform } from '../../test/platform/createTestPlatform';
import { openDatabase } from './openDatabase';

const FIRST_MIGRATION = ['CREATE TABLE notes (text TEXT)', "INSERT INTO notes VALUES ('Kept')"];
const SECOND_MIGRATION = ["ALTER TABLE notes ADD COLUMN author TEXT DEFAULT 'Unknown'"];

async function createSqliteWithDatabase(migrations) {
  const { sqlite } = createTestPlatform();
  await (await openDatabase(sqlite, 'test.sqlite', migrations)).close();
  return sqlite;
}

it('applies only the migrations that the database lacks', async () => {
  const sqlite = await createSqliteWithDatabase([FIRST_MIGRATION]);

  const database = await openDatabase(sqlite, 'test.sqlite', [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await database.execute('SELECT * FROM notes')).toEqual([
    { text: 'Kept', author: 'Unknown' },
  ]);
});

it('leaves the database unchanged when a migration fails', async () => {
  const sqlite = await createSqliteWithDatabase([FIRST_MIGRATION]);
  const failingMigration = ['DELETE FROM notes', 'NOT SQL'];

  await expect(
    openDatabase(sqlite, 'test.sqlite', [FIRST_MIGRATION, failingMigration]),
  ).rejects.toThrow('syntax error');

  const database = await openDatabase(sqlite, 'test.sqlite', [FIRST_MIGRATION]);
  expect(await database.execute('SELECT * FROM notes')).toEqual([{ text: 'Kept' }]);
});

it('refuses a database written by a newer version', async () => {
  const sqlite = await createSqliteWithDatabase([FIRST_MIGRATION, SECOND_MIGRATION]);

  await expect(openDatabase(sqlite, 'test.sqlite', [FIRST_MIGRATION])).rejects.toThrow(
    'user_version 2 is newer than 1',
  );
});
