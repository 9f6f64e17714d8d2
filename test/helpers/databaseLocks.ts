import { setTimeout as sleep } from 'node:timers/promises';
import { Client } from 'pg';
import { lockFirm } from '../../server/src/queries/firms';
import type { TestServer } from './startTestServer';

const POLL_INTERVAL_MS = 10;

/** Holds a firm's lock as another instance would, until `commit` is called. */
export async function holdFirmLock(server: TestServer, firmId: string) {
  const client = new Client(server.databaseUrl);
  await client.connect();
  await client.query('BEGIN');
  await lockFirm(client, firmId);

  /** Resolves with the process id of a connection that waits for the lock. */
  async function waitForBlockedConnection(): Promise<number> {
    const { rows } = await client.query(
      'SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
    );
    return rows[0]?.pid ?? sleep(POLL_INTERVAL_MS).then(waitForBlockedConnection);
  }

  async function commit(): Promise<void> {
    await client.query('COMMIT');
    await client.end();
  }

  return { client, waitForBlockedConnection, commit };
}
