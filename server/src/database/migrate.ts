import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';
import type { Queryable } from './pool';

/** Found through the package, because `__dirname` differs between the source and the build. */
const SERVER_DIRECTORY = path.dirname(require.resolve('@jurat/server/package.json'));
const MIGRATIONS_DIRECTORY = path.join(SERVER_DIRECTORY, 'migrations');

/** Applies the pending migrations. Instances that start together take turns on an advisory lock. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: message => logger.debug(message),
  });
  for (const { name } of migrations) {
    logger.info({ migration: name }, 'Migration applied');
  }
}

/** Throws if a later version has migrated `database`, which node-pg-migrate accepts. */
export async function checkSchemaVersion(database: Queryable): Promise<void> {
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const { rows } = await database.query<{ name: string }>(
    'SELECT name FROM migrations WHERE name != ALL($1) ORDER BY name',
    [fileNames.map(fileName => path.parse(fileName).name)],
  );
  if (rows.length > 0) {
    const names = rows.map(row => row.name).join(', ');
    throw new Error(`DATABASE_URL has migrations of a later server version: ${names}`);
  }
}
