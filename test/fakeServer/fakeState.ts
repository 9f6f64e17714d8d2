import { MAX_PULL_ROW_COUNT } from '@jurat/domain/api/sync';
import { CatalogueError } from '@jurat/domain/errors';
import type { Member } from '@jurat/domain/model/firm';
import type { Request } from 'express';
import { listVisibleCaseIds, type FakeFirm } from './fakeFirm';

export interface FakeUser {
  id: string;
  email: string;
  password: string;
  displayName: string;
}

export interface FakeSession {
  user: FakeUser;
  accessTokens: string[];
  /** The last token used, which stays valid until its successor is used, and that successor. */
  refreshTokens: string[];
  hasAccessExpired: boolean;
  isRevoked: boolean;
}

export interface FakeState {
  users: FakeUser[];
  sessions: FakeSession[];
  firms: FakeFirm[];
  pullPageSize: number;
  /** `null` while the clock follows the system's. */
  fixedTime: Date | null;
}

export function createFakeState(): FakeState {
  return { users: [], sessions: [], firms: [], pullPageSize: MAX_PULL_ROW_COUNT, fixedTime: null };
}

export function getTimestamp(state: FakeState): string {
  return (state.fixedTime ?? new Date()).toISOString();
}

export function requireLiveSession(session: FakeSession | undefined): FakeSession {
  if (!session) {
    throw new CatalogueError('unauthenticated');
  }
  if (session.isRevoked) {
    throw new CatalogueError('device_revoked');
  }
  return session;
}

export function findSession(state: FakeState, request: Request): FakeSession | undefined {
  const token = request.get('Authorization')?.replace('Bearer ', '') ?? '';
  return state.sessions.find(session => session.accessTokens.includes(token));
}

export function requireUser(state: FakeState, request: Request): FakeUser {
  const session = requireLiveSession(findSession(state, request));
  assertNotDeactivated(state, session.user);
  if (session.hasAccessExpired) {
    throw new CatalogueError('unauthenticated');
  }
  return session.user;
}

export interface FakeMembership {
  fakeFirm: FakeFirm;
  actor: Member;
}

export function findMembership(state: FakeState, user: FakeUser): FakeMembership | undefined {
  return state.firms
    .flatMap(fakeFirm => fakeFirm.members.map(actor => ({ fakeFirm, actor })))
    .find(({ actor }) => actor.userId === user.id);
}

export function assertNotDeactivated(state: FakeState, user: FakeUser): void {
  if (findMembership(state, user)?.actor.active === false) {
    throw new CatalogueError('member_deactivated');
  }
}

export function requireMembership(state: FakeState, request: Request): FakeMembership {
  const membership = findMembership(state, requireUser(state, request));
  if (!membership) {
    throw new CatalogueError('firm_required');
  }
  return membership;
}

export function assertAdmin(actor: Member): void {
  if (actor.role !== 'admin') {
    throw new CatalogueError('role_forbidden');
  }
}

export function assertCaseVisible({ fakeFirm, actor }: FakeMembership, caseId: string): void {
  if (!listVisibleCaseIds(fakeFirm, actor).includes(caseId)) {
    throw new CatalogueError('not_found');
  }
}
