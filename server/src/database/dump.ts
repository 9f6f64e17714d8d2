import { execFile } from 'node:child_process';
import { rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import type { Queryable } from './pool';

async function runPostgresTool(
  tool: string,
  databaseUrl: string,
  toolArguments: string[],
): Promise<void> {
  // Other users of the machine can read a process's arguments, but not its environment.
  const url = new URL(databaseUrl);
  const password = decodeURIComponent(url.password) || process.env.PGPASSWORD;
  url.password = '';
  await promisify(execFile)(tool, ['--no-password', `--dbname=${url}`, ...toolArguments], {
    env: { ...process.env, PGPASSWORD: password },
  });
}

/** Writes a consistent dump to a new file that only its owner can read. */
export async function dumpDatabase(databaseUrl: string, dumpPath: string): Promise<void> {
  await writeFile(dumpPath, '', { flag: 'wx', mode: 0o600 });
  try {
    await runPostgresTool('pg_dump', databaseUrl, ['--format=custom', `--file=${dumpPath}`]);
  } catch (error) {
    await rm(dumpPath);
    throw error;
  }
}

/** Loads a dump into the empty `database`, whose address is `databaseUrl`. */
export async function loadDump(
  database: Queryable,
  databaseUrl: string,
  dumpPath: string,
): Promise<void> {
  const { rowCount } = await database.query(
    'SELECT FROM pg_tables WHERE schemaname = current_schema()',
  );
  if (rowCount) {
    throw new Error(`DATABASE_URL must name an empty database; this one has ${rowCount} tables`);
  }
  await runPostgresTool('pg_restore', databaseUrl, [
    '--single-transaction',
    '--no-owner',
    '--no-privileges',
    '--',
    dumpPath,
  ]);
}
