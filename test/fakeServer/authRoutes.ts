import { randomUUID } from 'node:crypto';
import { loginSchema, refreshSchema, signUpSchema, type Tokens } from '@jurat/domain/api/account';
import { CatalogueError } from '@jurat/domain/errors';
import { Router } from 'express';
import { parseInput } from '../../server/src/routes/parseInput';
import {
  assertNotDeactivated,
  findSession,
  requireLiveSession,
  type FakeSession,
  type FakeState,
  type FakeUser,
} from './fakeState';

function issueTokens(session: FakeSession): Tokens {
  const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
  const validAccessTokens = session.hasAccessExpired ? [] : session.accessTokens;
  session.accessTokens = [...validAccessTokens, tokens.accessToken];
  session.hasAccessExpired = false;
  session.refreshTokens.push(tokens.refreshToken);
  return tokens;
}

function startSession(state: FakeState, user: FakeUser): Tokens {
  const session: FakeSession = {
    user,
    accessTokens: [],
    refreshTokens: [],
    hasAccessExpired: false,
    isRevoked: false,
  };
  state.sessions.push(session);
  return issueTokens(session);
}

export function createAuthRoutes(state: FakeState): Router {
  const router = Router();

  router.post('/auth/signup', (request, response) => {
    const { email, password, displayName } = parseInput(signUpSchema, request.body);
    if (state.users.some(user => user.email === email)) {
      throw new CatalogueError('email_taken');
    }
    const user = { id: randomUUID(), email, password, displayName };
    state.users.push(user);
    response.json(startSession(state, user));
  });

  router.post('/auth/login', (request, response) => {
    const { email, password } = parseInput(loginSchema, request.body);
    const user = state.users.find(candidate => candidate.email === email);
    if (user?.password !== password) {
      throw new CatalogueError('invalid_credentials');
    }
    assertNotDeactivated(state, user);
    response.json(startSession(state, user));
  });

  router.post('/auth/refresh', (request, response) => {
    const { refreshToken } = parseInput(refreshSchema, request.body);
    const session = requireLiveSession(
      state.sessions.find(({ refreshTokens }) => refreshTokens.includes(refreshToken)),
    );
    assertNotDeactivated(state, session.user);
    session.refreshTokens = [refreshToken];
    response.json(issueTokens(session));
  });

  router.post('/auth/logout', (request, response) => {
    const endedSession = findSession(state, request);
    state.sessions = state.sessions.filter(session => session !== endedSession);
    response.json({});
  });

  return router;
}
