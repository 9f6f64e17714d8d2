import type { Pool } from 'pg';
import { runTransaction } from '../../server/src/database/transaction';

const TRANSACTION_STATEMENT = /^(BEGIN|COMMIT|ROLLBACK)\b/;

/**
 * Gives `operation` a pool whose queries all run in one transaction. That pool skips the
 * transaction statements of the services that use it, so `operation` must not catch their errors.
 */
export function runInSingleTransaction(
  pool: Pool,
  operation: (transactionPool: Pool) => Promise<void>,
): Promise<void> {
  return runTransaction(pool, client => {
    const query = async (text: string, values?: unknown[]) =>
      TRANSACTION_STATEMENT.test(text) ? { command: text } : client.query(text, values);
    const connect = async () => ({ query, release() {} });
    return operation({ query, connect } as Pool);
  });
}
