import type { Pool } from 'pg';
import type { Queryable } from './pool';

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
    const result = await operation(client);
    await client.query('COMMIT');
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
