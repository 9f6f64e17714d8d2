import { dumpDatabase, loadDump } from '../database/dump';
import { migrateDatabase } from '../database/migrate';
import { createLogger } from '../logger';
import { completeRestore } from '../services/restore';
import type { AdminCommand } from './adminCommand';

function getDumpPath([dumpPath]: string[]): string {
  if (!dumpPath) {
    throw new Error('The FILE argument is missing');
  }
  return dumpPath;
}

export const backupCommand: AdminCommand = {
  usage: 'FILE',
  description: 'Writes the database to FILE, which must not exist. The server can keep running.',

  async runCommand({ databaseUrl, printLine }, commandArguments) {
    const dumpPath = getDumpPath(commandArguments);
    await dumpDatabase(databaseUrl, dumpPath);
    printLine(`Wrote ${dumpPath}. It holds no media: copy the media storage next.`);
    return 0;
  },
};

export const restoreCommand: AdminCommand = {
  usage: 'FILE',
  description: 'Loads FILE into the empty database at DATABASE_URL. Stop every server first.',

  async runCommand(dependencies, commandArguments) {
    const { pool, databaseUrl, printLine } = dependencies;
    await loadDump(pool, databaseUrl, getDumpPath(commandArguments));
    await migrateDatabase(databaseUrl, createLogger('warn'));
    await completeRestore(dependencies);
    printLine('Restored. Each phone sends its newer work when its user has signed in again.');
    printLine('Team, password and deletion changes made after the backup must be made again.');
    return 0;
  },
};
