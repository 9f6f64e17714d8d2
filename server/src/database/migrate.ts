import path from 'node:path';
import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');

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
