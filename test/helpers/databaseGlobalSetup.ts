import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { getDatabaseUrl } from '../../dev/database';
import { migrateDatabase } from '../../server/src/database/migrate';
import { createLogger } from '../../server/src/logger';
import { createDatabase, dropDatabases } from './databaseServer';

const ENV_FILE_PATH = path.join(__dirname, '../../.env');

/** Takes only DATABASE_URL, so that a developer's other settings cannot affect a test. */
function loadDatabaseUrlFromEnvFile(): void {
  if (existsSync(ENV_FILE_PATH)) {
    const variables: { DATABASE_URL?: string } = parseEnv(readFileSync(ENV_FILE_PATH, 'utf8'));
    process.env.DATABASE_URL ||= variables.DATABASE_URL ?? '';
  }
}

/** Migrates one database, which each test server copies. */
export default async function createTemplateDatabase(): Promise<void> {
  loadDatabaseUrlFromEnvFile();
  const templateName = await createDatabase('jurat_test', 'template0').catch(error => {
    throw new Error(
      `Cannot create a test database (${error.message || error.code}). ` +
        'Set DATABASE_URL to a PostgreSQL server and a role with CREATEDB.',
    );
  });
  try {
    await migrateDatabase(getDatabaseUrl(templateName), createLogger('silent'));
  } catch (error) {
    await dropDatabases(templateName);
    throw error;
  }
  process.env.TEST_TEMPLATE_DATABASE = templateName;
}
