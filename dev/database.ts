import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_NAME = 'jurat_dev';
const MISSING_DATABASE_ERROR_CODE = '3D000';

function parseDatabaseUrl(): URL {
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost:5432');
  // pg's own default is $USER, which can be unset.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url;
}

/** Returns the URL of `databaseName` on the PostgreSQL server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = parseDatabaseUrl();
  url.pathname = databaseName;
  return url.href;
}

async function runQuery(databaseName: string, text: string, values: unknown[] = []) {
  const client = new Client({
    connectionString: getDatabaseUrl(databaseName),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export function runMaintenanceQuery(text: string, values: unknown[] = []) {
  return runQuery('postgres', text, values);
}

async function createDatabaseIfMissing(databaseName: string): Promise<void> {
  try {
    await runQuery(databaseName, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === MISSING_DATABASE_ERROR_CODE)) {
      throw error;
    }
    await runMaintenanceQuery(
      `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

/** Creates the database that DATABASE_URL names if it is missing, and returns its complete URL. */
export async function prepareDevDatabase(): Promise<string> {
  try {
    const databaseName = decodeURI(parseDatabaseUrl().pathname.slice(1)) || DEFAULT_DATABASE_NAME;
    await createDatabaseIfMissing(databaseName);
    return getDatabaseUrl(databaseName);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL (${message || code}). Start it, or set DATABASE_URL in .env, ` +
        `such as postgres://USER:PASSWORD@localhost:5432/${DEFAULT_DATABASE_NAME}`,
    );
  }
}
