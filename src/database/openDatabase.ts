import type { Sqlite, SqliteConnection } from '../platform/sqlite';
import type { Migration } from './migrations';

async function migrateDatabase(database: SqliteConnection, migrations: Migration[]): Promise<void> {
  const [row] = await database.execute<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Error(`Database user_version ${version} is newer than ${migrations.length}`);
  }
  if (version === migrations.length) {
    return;
  }
  await database.runTransaction(async transaction => {
    for (const statement of migrations.slice(version).flat()) {
      await transaction.execute(statement);
    }
    await transaction.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}

/** Opens `fileName` and applies, in one transaction, the migrations that it lacks. */
export async function openDatabase(
  sqlite: Sqlite,
  fileName: string,
  migrations: Migration[],
): Promise<SqliteConnection> {
  const database = await sqlite.openDatabase(fileName);
  try {
    await migrateDatabase(database, migrations);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
