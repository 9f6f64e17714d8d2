import { Mutex } from 'async-mutex';
import type { SqlExecutor, SqliteConnection } from './sqlite';

interface SqliteDriver extends SqlExecutor {
  close(): unknown;
}

/** Adds ordering and transactions to a driver that only runs single statements. */
export function createSqliteConnection({ execute, close }: SqliteDriver): SqliteConnection {
  const mutex = new Mutex();

  return {
    execute: (sql, parameters) => mutex.runExclusive(() => execute(sql, parameters)),

    runTransaction: callback =>
      mutex.runExclusive(async () => {
        await execute('BEGIN');
        try {
          const result = await callback({ execute });
          await execute('COMMIT');
          return result;
        } catch (error) {
          // ROLLBACK fails when SQLite has already rolled back, as it can on a full disk.
          await execute('ROLLBACK').catch(() => {});
          throw error;
        }
      }),

    async close() {
      await mutex.runExclusive(close);
    },
  };
}
