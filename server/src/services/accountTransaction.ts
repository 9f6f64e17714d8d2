import type { AuditEntry } from '@jurat/domain/model/audit';
import type { Queryable } from '../database/pool';
import { runTransaction } from '../database/transaction';
import type { ServiceDependencies } from '../dependencies';
import { findMemberSyncState } from '../queries/members';
import { appendAuditEntry } from './auditChain';
import { runFirmTransaction } from './firmTransaction';

/** Runs a user's change to their own account, and audits it as `entry` if they belong to a firm. */
export async function runAccountTransaction<Result>(
  dependencies: ServiceDependencies,
  { userId, entry }: { userId: string; entry: AuditEntry },
  operation: (client: Queryable) => Promise<Result>,
): Promise<Result> {
  const syncState = await findMemberSyncState(dependencies.pool, userId);
  if (!syncState) {
    return runTransaction(dependencies.pool, operation);
  }
  return runFirmTransaction(dependencies, syncState.member.firmId, async transaction => {
    const result = await operation(transaction.client);
    await appendAuditEntry(transaction, syncState.member.id, entry);
    return result;
  });
}
