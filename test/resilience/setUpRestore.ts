import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach } from '@jest/globals';
import { dumpDatabase, loadDump } from '../../server/src/database/dump';
import { completeRestore } from '../../server/src/services/restore';
import { startTestServer } from '../helpers/startTestServer';

/** Gives each test of the calling file a new server, whose database it can back up and restore. */
export function setUpRestore() {
  let server: Awaited<ReturnType<typeof startTestServer>>;
  let dumpPath: string;

  beforeEach(async () => {
    server = await startTestServer();
    dumpPath = path.join(tmpdir(), `${randomUUID()}.dump`);
  });

  afterEach(async () => {
    await rm(dumpPath);
    await server.close();
  });

  async function rollBackDatabase(): Promise<void> {
    await server.pool.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
    await loadBackup();
  }

  function loadBackup() {
    return loadDump(server.pool, server.databaseUrl, dumpPath);
  }

  return {
    getServer: () => server,
    backUpDatabase: () => dumpDatabase(server.databaseUrl, dumpPath),
    loadBackup,
    rollBackDatabase,
    async restoreDatabase(): Promise<void> {
      await rollBackDatabase();
      await completeRestore(server.dependencies);
    },
  };
}
