import type { Pool } from 'pg';
import type { Queryable } from './pool';

/**
 * When one of several concurrent branches fails, the others must not query after the rollback.
 * Every query after a failed one rejects with that first error, since PostgreSQL's own answer,
 * "current transaction is aborted", would hide the cause.
 */
async function runWithScopedClient<Result>(
  client: Queryable,
  operation: (client: Queryable) => Promise<Result>,
): Promise<Result> {
  let hasSettled = false;
  let firstError: unknown;
  try {
    return await operation({
      async query(query, values) {
        if (hasSettled) {
          throw new Error('query() was called after its transaction ended');
        }
        try {
          return await client.query(query, values);
        } catch (error) {
          firstError ??= error;
          throw firstError;
        }
      },
    });
  } finally {
    hasSettled = true;
  }
}

/** Commits if `operation` resolves, and rolls back if it rejects. */
export async function runTransaction<Result>(
  pool: Pool,
  operation: (client: Queryable) => Promise<Result>,
  beginStatement = 'BEGIN ISOLATION LEVEL READ COMMITTED',
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query(beginStatement);
    const result = await runWithScopedClient(client, operation);
    const { command } = await client.query('COMMIT');
    if (command !== 'COMMIT') {
      throw new Error('The transaction was rolled back: `operation` ignored a failed query');
    }
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

/** Every query of `operation` sees the database as it was at the first one. */
export function runReadTransaction<Result>(
  pool: Pool,
  operation: (client: Queryable) => Promise<Result>,
): Promise<Result> {
  return runTransaction(pool, operation, 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY');
}
