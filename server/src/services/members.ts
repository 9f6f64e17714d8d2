import type { UpdateMemberRequest } from '@jurat/domain/api/account';
import { canViewCase } from '@jurat/domain/cases/permissions';
import { CatalogueError } from '@jurat/domain/errors';
import type { Member, Role } from '@jurat/domain/model/firm';
import { findById } from '@jurat/domain/model/rowSet';
import type { ServiceDependencies } from '../dependencies';
import { listCaseAccessFields } from '../queries/cases';
import { reserveChangeSeqs } from '../queries/firms';
import { incrementScopeEpoch, updateMember } from '../queries/members';
import { appendAuditEntry } from './auditChain';
import { requireAdmin } from './authorization';
import { saveCaseRemovals } from './caseRemovals';
import { runMemberTransaction, type MemberTransaction } from './firmTransaction';

function requireRemainingAdmin(members: Member[], updatedMember: Member): void {
  const otherMembers = members.filter(member => member.id !== updatedMember.id);
  if (![updatedMember, ...otherMembers].some(({ role, active }) => role === 'admin' && active)) {
    throw new CatalogueError('last_admin');
  }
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
    const { client, firm, actor, members } = transaction;
    requireAdmin(actor);
    const member = findById(members, memberId);
    if (!member || member.deletedAt !== null) {
      throw new CatalogueError('not_found');
    }
    const { role = member.role, active = member.active } = changes;
    const updatedMember = { ...member, role, active };
    requireRemainingAdmin(members, updatedMember);

    await updateMember(client, updatedMember, await reserveChangeSeqs(client, firm.id, 1));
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
