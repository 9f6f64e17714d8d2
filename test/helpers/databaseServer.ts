import { randomBytes } from 'node:crypto';
import { escapeIdentifier } from 'pg';
import { getDatabaseUrl, runMaintenanceQuery } from '../../dev/database';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates a database whose name is `namePrefix` and a random suffix, and returns that name. */
export async function createDatabase(namePrefix: string, templateName: string): Promise<string> {
  const databaseName = `${namePrefix}_${randomBytes(6).toString('hex')}`;
  await runMaintenanceQuery(
    `CREATE DATABASE ${escapeIdentifier(databaseName)}
     TEMPLATE ${escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
  return databaseName;
}

export async function terminateConnections(databaseName: string): Promise<void> {
  await runMaintenanceQuery(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = user',
    [databaseName],
  );
}

export async function dropDatabases(namePrefix: string): Promise<void> {
  const { rows } = await runMaintenanceQuery(
    'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
    [namePrefix],
  );
  for (const { datname } of rows) {
    // WITH (FORCE) is denied to an ordinary role while an autovacuum worker is connected.
    await terminateConnections(datname);
    await runMaintenanceQuery(`DROP DATABASE ${escapeIdentifier(datname)}`);
  }
}

/** The name of this run's migrated template, and the prefix of its other databases' names. */
export function getTemplateName(): string {
  const templateName = process.env.TEST_TEMPLATE_DATABASE;
  if (!templateName) {
    throw new Error('TEST_TEMPLATE_DATABASE is unset: run this test in the Jest project "server"');
  }
  return templateName;
}

/** Creates a migrated database, or an empty one from the template "template0". */
export async function createTestDatabase(templateName = getTemplateName()): Promise<TestDatabase> {
  const databaseName = await createDatabase(getTemplateName(), templateName);
  return { url: getDatabaseUrl(databaseName), drop: () => dropDatabases(databaseName) };
}
