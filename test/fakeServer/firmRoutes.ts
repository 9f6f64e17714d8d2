import { randomUUID } from 'node:crypto';
import {
  createFirmSchema,
  INVITE_CODE_LENGTH,
  joinFirmSchema,
  type Membership,
} from '@jurat/domain/api/account';
import { CatalogueError } from '@jurat/domain/errors';
import type { Member, Role } from '@jurat/domain/model/firm';
import { Router, type Request } from 'express';
import { parseInput } from '../../server/src/routes/parseInput';
import {
  appendAuditEvent,
  createFakeFirm,
  getFirmForMember,
  markChanged,
  type FakeFirm,
} from './fakeFirm';
import {
  findMembership,
  getTimestamp,
  requireUser,
  type FakeMembership,
  type FakeState,
  type FakeUser,
} from './fakeState';

function requireUserWithoutFirm(state: FakeState, request: Request): FakeUser {
  const user = requireUser(state, request);
  if (findMembership(state, user)) {
    throw new CatalogueError('already_member');
  }
  return user;
}

function addMember(fakeFirm: FakeFirm, user: FakeUser, role: Role): Member {
  const member: Member = {
    id: randomUUID(),
    firmId: fakeFirm.firm.id,
    userId: user.id,
    displayName: user.displayName,
    role,
    active: true,
    deletedAt: null,
  };
  fakeFirm.members.push(member);
  markChanged(fakeFirm, member.id);
  return member;
}

function serializeMembership({ fakeFirm, actor }: FakeMembership): Membership {
  return { firm: getFirmForMember(fakeFirm, actor), member: actor };
}

export function createFirmRoutes(state: FakeState): Router {
  const router = Router();

  router.post('/firms', (request, response) => {
    const user = requireUserWithoutFirm(state, request);
    const receivedAt = getTimestamp(state);
    const fakeFirm = createFakeFirm({
      id: randomUUID(),
      address: '',
      phone: '',
      email: '',
      currency: 'EUR',
      inviteCode: randomUUID().slice(0, INVITE_CODE_LENGTH).toUpperCase(),
      createdAt: receivedAt,
      ...parseInput(createFirmSchema, request.body),
    });
    state.firms.push(fakeFirm);
    const actor = addMember(fakeFirm, user, 'admin');
    appendAuditEvent(fakeFirm, {
      actorId: actor.id,
      entry: { action: 'firm.created' },
      receivedAt,
    });
    response.json(serializeMembership({ fakeFirm, actor }));
  });

  router.post('/firms/join', (request, response) => {
    const user = requireUserWithoutFirm(state, request);
    const { inviteCode } = parseInput(joinFirmSchema, request.body);
    const fakeFirm = state.firms.find(({ firm }) => firm.inviteCode === inviteCode);
    if (!fakeFirm) {
      throw new CatalogueError('invalid_invite_code');
    }
    const actor = addMember(fakeFirm, user, 'officer');
    const receivedAt = getTimestamp(state);
    appendAuditEvent(fakeFirm, {
      actorId: actor.id,
      entry: { action: 'member.joined' },
      receivedAt,
    });
    response.json(serializeMembership({ fakeFirm, actor }));
  });

  router.get('/account', (request, response) => {
    const membership = findMembership(state, requireUser(state, request));
    response.json(membership ? serializeMembership(membership) : { firm: null, member: null });
  });

  return router;
}
