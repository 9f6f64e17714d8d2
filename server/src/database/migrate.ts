import path from 'node:path';
import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';

/** Found through the package, because `__dirname` differs between the source and the build. */
const SERVER_DIRECTORY = path.dirname(require.resolve('@jurat/server/package.json'));

/** Applies the pending migrations. Instances that start together take turns on an advisory lock. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const migrations = await runner({
    databaseUrl,
    dir: path.join(SERVER_DIRECTORY, 'migrations'),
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
