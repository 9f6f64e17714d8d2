import type { DeletionRequest } from '@jurat/domain/api/account';
import { CatalogueError } from '@jurat/domain/errors';
import type { Member } from '@jurat/domain/model/firm';
import { randomUUID } from 'node:crypto';
import type { Queryable } from '../database/pool';
import { runTransaction } from '../database/transaction';
import type { ServiceDependencies } from '../dependencies';
import {
  findDeletionRequest,
  insertDeletionRequest,
  listMembersDueForDeletion,
  markDeletionRequestDone,
} from '../queries/deletionRequests';
import { findMemberSyncState, updateLastSyncedAt } from '../queries/members';
import { insertTokenTombstones } from '../queries/tokenTombstones';
import { deleteUser, getUser } from '../queries/users';
import { appendAuditEntry } from './auditChain';
import { requireAdmin } from './authorization';
import { saveFirm } from './firmSettings';
import {
  runFirmTransaction,
  runMemberTransaction,
  type FirmTransaction,
  type MemberTransaction,
} from './firmTransaction';
import { getExistingMember, requireRemainingAdmin, saveMember } from './members';
import { clearRateLimits } from './rateLimiter';
import type { Caller } from './sessions';

const DAY_MS = 24 * 60 * 60 * 1000;
const DELETION_PERIOD_MS = 30 * DAY_MS;
/** Requests are completed this early, so that the job's interval or an outage misses no deadline. */
const DEADLINE_MARGIN_MS = DAY_MS;

async function deleteAccount(client: Queryable, userId: string): Promise<void> {
  const { email } = await getUser(client, userId);
  await insertTokenTombstones(client, userId);
  await deleteUser(client, userId);
  await clearRateLimits(client, [userId, email]);
  await markDeletionRequestDone(client, userId);
}

/** Keeps an anonymous member row, to which the firm's records and audit events still refer. */
async function deleteMemberAccount(
  transaction: FirmTransaction,
  userId: string,
  actorId: string | null,
): Promise<void> {
  const { client, receivedAt } = transaction;
  const member = (await findMemberSyncState(client, userId))?.member;
  // An admin or another instance completed the request while this one waited for the lock.
  if (!member) {
    return;
  }
  await saveMember(transaction, {
    ...member,
    userId: null,
    displayName: '',
    active: false,
    deletedAt: receivedAt,
  });
  await updateLastSyncedAt(client, member, null);
  await clearRateLimits(client, [member.id]);
  await deleteAccount(client, userId);
  await appendAuditEntry(transaction, actorId, { action: 'member.deleted', memberId: member.id });
}

async function openMemberRequest(
  transaction: MemberTransaction,
  request: DeletionRequest,
): Promise<DeletionRequest> {
  const { client, actor, members } = transaction;
  const existingRequest = await findDeletionRequest(client, request.userId);
  if (existingRequest) {
    return existingRequest;
  }
  await insertDeletionRequest(client, request);
  if (members.some(member => member.active && member.id !== actor.id)) {
    await requireRemainingAdmin(transaction);
  } else {
    // Disabled now, because anyone who joined before the deletion would be left without an admin.
    await saveFirm(transaction, { inviteCode: null });
  }
  await appendAuditEntry(transaction, actor.id, { action: 'member.deletion_requested' });
  return request;
}

/** Returns the open request if there is one. A user who has no firm is deleted at once. */
export function requestDeletion(
  dependencies: ServiceDependencies,
  { userId, syncState }: Caller,
): Promise<DeletionRequest> {
  const currentTime = dependencies.getCurrentTime();
  const request: DeletionRequest = {
    id: randomUUID(),
    userId,
    requestedAt: currentTime.toISOString(),
    deadlineAt: new Date(currentTime.getTime() + DELETION_PERIOD_MS).toISOString(),
    state: 'open',
  };
  if (syncState) {
    return runMemberTransaction(dependencies, syncState.member, transaction =>
      openMemberRequest(transaction, request),
    );
  }
  return runTransaction(dependencies.pool, async client => {
    await insertDeletionRequest(client, request);
    await deleteAccount(client, userId);
    return { ...request, state: 'done' };
  });
}

/** Throws `not_found` unless the member has an open request, or is deactivated and cannot open one. */
export function deleteMemberAsAdmin(
  dependencies: ServiceDependencies,
  requester: Member,
  memberId: string,
): Promise<void> {
  return runMemberTransaction(dependencies, requester, async transaction => {
    const { client, actor, members } = transaction;
    requireAdmin(actor);
    const { userId, active } = getExistingMember(members, memberId);
    if (active && !(await findDeletionRequest(client, userId))) {
      throw new CatalogueError('not_found');
    }
    await deleteMemberAccount(transaction, userId, actor.id);
  });
}

export async function completeDueDeletionRequests(
  dependencies: ServiceDependencies,
): Promise<void> {
  const latestDeadline = new Date(dependencies.getCurrentTime().getTime() + DEADLINE_MARGIN_MS);
  const dueMembers = await listMembersDueForDeletion(
    dependencies.pool,
    latestDeadline.toISOString(),
  );
  for (const { firmId, userId } of dueMembers) {
    await runFirmTransaction(dependencies, firmId, transaction =>
      deleteMemberAccount(transaction, userId, null),
    );
  }
}
