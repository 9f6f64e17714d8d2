import { CatalogueError } from '@jurat/domain/errors';
import type { Firm, Member } from '@jurat/domain/model/firm';
import { findById } from '@jurat/domain/model/rowSet';
import { Mutex } from 'async-mutex';
import type { Queryable } from '../database/pool';
import { runTransaction } from '../database/transaction';
import type { ServiceDependencies } from '../dependencies';
import { lockFirm } from '../queries/firms';
import { listMembers } from '../queries/members';

/** A transaction that holds the firm's lock. Do no file or network work, and use only `client`. */
export interface FirmTransaction {
  client: Queryable;
  firm: Firm;
  /** The time at which the lock was acquired. */
  receivedAt: string;
}

export interface MemberTransaction extends FirmTransaction {
  /** The requesting member, read under the lock. Check permissions against this row. */
  actor: Member;
  members: Member[];
}

/** A firm's writes queue here, so that those waiting for its lock hold no pool connection. */
const mutexesByFirmId = new Map<string, Mutex>();

function getFirmMutex(firmId: string): Mutex {
  const mutex = mutexesByFirmId.get(firmId) ?? new Mutex();
  mutexesByFirmId.set(firmId, mutex);
  return mutex;
}

/**
 * Every write to a firm's data runs here. The lock makes writes commit in the order of their change
 * sequence numbers, so a pull cursor never passes a row that is not yet visible.
 */
export function runFirmTransaction<Result>(
  { pool, getCurrentTime }: ServiceDependencies,
  firmId: string,
  operation: (transaction: FirmTransaction) => Promise<Result>,
): Promise<Result> {
  return getFirmMutex(firmId).runExclusive(() =>
    runTransaction(pool, async client => {
      const firm = await lockFirm(client, firmId);
      return operation({ client, firm, receivedAt: getCurrentTime().toISOString() });
    }),
  );
}

/** A firm transaction for `requester`, whose role or access may change while it waits its turn. */
export function runMemberTransaction<Result>(
  dependencies: ServiceDependencies,
  requester: Member,
  operation: (transaction: MemberTransaction) => Promise<Result>,
): Promise<Result> {
  return runFirmTransaction(dependencies, requester.firmId, async transaction => {
    const members = await listMembers(transaction.client, requester.firmId);
    const actor = findById(members, requester.id);
    if (!actor?.active) {
      throw new CatalogueError('member_deactivated');
    }
    return operation({ ...transaction, actor, members });
  });
}
