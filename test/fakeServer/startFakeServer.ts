import { MAX_PUSH_BYTES } from '@jurat/domain/api/sync';
import { CatalogueError, ERROR_CATALOGUE } from '@jurat/domain/errors';
import express, { type ErrorRequestHandler } from 'express';
import { startLoopbackServer } from '../helpers/loopbackServer';
import { createAssistantRoutes, createFakeAssistant } from './assistantRoutes';
import { createAuditRoutes } from './auditRoutes';
import { createAuthRoutes } from './authRoutes';
import { createFakeState } from './fakeState';
import { createFirmRoutes } from './firmRoutes';
import { createMediaRoutes } from './mediaRoutes';
import { createMemberRoutes } from './memberRoutes';
import { createSyncRoutes } from './syncRoutes';

export type FakeServer = Awaited<ReturnType<typeof startFakeServer>>;

function convertToCatalogueError(error: Error & { status?: number }): CatalogueError {
  if (error instanceof CatalogueError) {
    return error;
  }
  // Only the body parser's errors have a status.
  if (error.status) {
    return new CatalogueError(error.status === 413 ? 'request_too_large' : 'malformed_request');
  }
  return new CatalogueError('internal_error', error.stack);
}

const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  const { code, message } = convertToCatalogueError(error);
  response.status(ERROR_CATALOGUE[code].status).json({ error: { code, message } });
};

/** Starts the in-memory fake of the API. The tests in test/contract/ hold it to the real one. */
export async function startFakeServer() {
  const state = createFakeState();
  const assistant = createFakeAssistant();

  const app = express();
  app.use(
    express.json({ limit: MAX_PUSH_BYTES }),
    createAuthRoutes(state),
    createFirmRoutes(state),
    createMemberRoutes(state),
    createSyncRoutes(state),
    createAuditRoutes(state),
    createMediaRoutes(state),
    createAssistantRoutes(state, assistant),
  );
  app.use(() => {
    throw new CatalogueError('not_found');
  });
  app.use(sendError);
  const { url, close } = await startLoopbackServer(app);

  return {
    baseUrl: url,
    state,
    assistant,
    /** Stops the server's clock at `time`. */
    setTime(time: Date | string | number) {
      state.fixedTime = new Date(time);
    },
    /** Limits the pages of `GET /sync/pull` and of `GET /audit`. */
    setPullPageSize(rowCount: number) {
      state.pullPageSize = rowCount;
    },
    /** Each signed-in client gets a 401, and then succeeds in refreshing. */
    expireAccessTokens() {
      state.sessions = state.sessions.map(session => ({ ...session, hasAccessExpired: true }));
    },
    /** Each signed-in client gets a 401, and then fails to refresh. */
    expireSessions() {
      state.sessions = [];
    },
    /** Each signed-in client gets `device_revoked`. */
    revokeDevices() {
      state.sessions = state.sessions.map(session => ({ ...session, isRevoked: true }));
    },
    close,
  };
}
