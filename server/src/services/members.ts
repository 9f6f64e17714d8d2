import type { UpdateMemberRequest } from '@jurat/domain/api/account';
import { canViewCase } from '@jurat/domain/cases/permissions';
import { CatalogueError } from '@jurat/domain/errors';
import type { Member, Role } from '@jurat/domain/model/firm';
import { findById } from '@jurat/domain/model/rowSet';
import type { ServiceDependencies } from '../dependencies';
import { listCaseAccessFields } from '../queries/cases';
import { reserveChangeSeqs } from '../queries/firms';
import { hasRemainingAdmin, incrementScopeEpoch, updateMember } from '../queries/members';
import { deleteResetCodes } from '../queries/passwordResetCodes';
import { appendAuditEntry } from './auditChain';
import { requireAdmin } from './authorization';
import { saveCaseRemovals } from './caseRemovals';
import {
  runMemberTransaction,
  type FirmTransaction,
  type MemberTransaction,
} from './firmTransaction';

/** Call this after a write: the error rolls it back. */
export async function requireRemainingAdmin({ client, firm }: FirmTransaction): Promise<void> {
  if (!(await hasRemainingAdmin(client, firm.id))) {
    throw new CatalogueError('last_admin');
  }
}

/** Throws `not_found` for an unknown or deleted member. */
export function getExistingMember(
  members: Member[],
  memberId: string,
): Member & { userId: string } {
  const member = findById(members, memberId);
  if (!member?.userId) {
    throw new CatalogueError('not_found');
  }
  return { ...member, userId: member.userId };
}

/** Writes `member` so that every device receives it in its next pull. */
export async function saveMember({ client, firm }: FirmTransaction, member: Member): Promise<void> {
  await updateMember(client, member, await reserveChangeSeqs(client, firm.id, 1));
}

/** `member` is the row before the change. */
async function recordRoleChange(
  transaction: MemberTransaction,
  member: Member,
  role: Role,
): Promise<void> {
  const { client, firm, actor } = transaction;
  const cases = await listCaseAccessFields(client, firm.id);
  const removals = cases
    .filter(caseRow => canViewCase(member, caseRow) && !canViewCase({ ...member, role }, caseRow))
    .map(caseRow => ({ caseId: caseRow.id, memberId: member.id }));
  await saveCaseRemovals(transaction, removals);
  await incrementScopeEpoch(client, member);
  await appendAuditEntry(transaction, actor.id, {
    action: 'member.role_changed',
    memberId: member.id,
    previousRole: member.role,
    role,
  });
}

export function changeMemberAccess(
  dependencies: ServiceDependencies,
  requester: Member,
  memberId: string,
  changes: UpdateMemberRequest,
): Promise<Member> {
  return runMemberTransaction(dependencies, requester, async transaction => {
    const { client, actor, members } = transaction;
    requireAdmin(actor);
    const member = getExistingMember(members, memberId);
    const { role = member.role, active = member.active } = changes;
    const updatedMember = { ...member, role, active };
    await saveMember(transaction, updatedMember);
    await requireRemainingAdmin(transaction);

    // A former admin could otherwise use a code that they issued to enter a colleague's account.
    if (!active || (member.role === 'admin' && role !== 'admin')) {
      await deleteResetCodes(client, member.userId);
    }
    if (role !== member.role) {
      await recordRoleChange(transaction, member, role);
    }
    if (active !== member.active) {
      const action = active ? 'member.reactivated' : 'member.deactivated';
      await appendAuditEntry(transaction, actor.id, { action, memberId });
    }
    return updatedMember;
  });
}
