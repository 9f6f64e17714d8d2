import { updateMemberSchema } from '@jurat/domain/api/account';
import { CatalogueError } from '@jurat/domain/errors';
import type { AuditEntry } from '@jurat/domain/model/audit';
import type { Member, Role } from '@jurat/domain/model/firm';
import { findById } from '@jurat/domain/model/rowSet';
import { Router } from 'express';
import { parseInput } from '../../server/src/routes/parseInput';
import {
  appendAuditEvent,
  listVisibleCaseIds,
  markChanged,
  recordRemoval,
  type FakeFirm,
} from './fakeFirm';
import { assertAdmin, getTimestamp, requireMembership, type FakeState } from './fakeState';

function isActiveAdmin({ role, active }: Pick<Member, 'role' | 'active'>): boolean {
  return role === 'admin' && active;
}

function changeRole(fakeFirm: FakeFirm, member: Member, role: Role, changedAt: string): void {
  const lostCaseIds = new Set(listVisibleCaseIds(fakeFirm, member));
  member.role = role;
  listVisibleCaseIds(fakeFirm, member).forEach(caseId => lostCaseIds.delete(caseId));
  lostCaseIds.forEach(caseId =>
    recordRemoval(fakeFirm, { caseId, memberId: member.id }, changedAt),
  );
  const { scopeEpochByMemberId } = fakeFirm;
  scopeEpochByMemberId.set(member.id, (scopeEpochByMemberId.get(member.id) ?? 0) + 1);
}

export function createMemberRoutes(state: FakeState): Router {
  const router = Router();

  // The fake records neither sync times nor deletion requests.
  router.get('/members', (request, response) => {
    const { fakeFirm, actor } = requireMembership(state, request);
    assertAdmin(actor);
    const members = fakeFirm.members.map(({ id, userId }) => ({
      id,
      email: state.users.find(user => user.id === userId)?.email,
      lastSyncedAt: null,
      deletionDeadlineAt: null,
    }));
    response.json({ members });
  });

  router.patch('/members/:id', (request, response) => {
    const { fakeFirm, actor } = requireMembership(state, request);
    assertAdmin(actor);
    const member = findById(fakeFirm.members, request.params.id);
    if (!member) {
      throw new CatalogueError('not_found');
    }
    const update = parseInput(updateMemberSchema, request.body);
    const { role = member.role, active = member.active } = update;
    const otherMembers = fakeFirm.members.filter(other => other !== member);
    if (![...otherMembers, { role, active }].some(isActiveAdmin)) {
      throw new CatalogueError('last_admin');
    }

    const memberId = member.id;
    const receivedAt = getTimestamp(state);
    const recordEntry = (entry: AuditEntry) =>
      appendAuditEvent(fakeFirm, { actorId: actor.id, entry, receivedAt });
    if (role !== member.role) {
      recordEntry({ action: 'member.role_changed', memberId, previousRole: member.role, role });
      changeRole(fakeFirm, member, role, receivedAt);
    }
    if (active !== member.active) {
      recordEntry({ action: active ? 'member.reactivated' : 'member.deactivated', memberId });
      member.active = active;
    }
    markChanged(fakeFirm, memberId);
    response.json({ member });
  });

  return router;
}
