import { pullMaxBytesSchema, pushRequestSchema, type PushResponse } from '@jurat/domain/api/sync';
import { Router } from 'express';
import { z } from 'zod';
import type { AppDependencies } from '../dependencies';
import { getMemberSyncState } from '../middleware/authentication';
import { pullChanges } from '../services/pull';
import { isCursorFromLostHistory, pullCursorSchema } from '../services/pullCursor';
import { pushMutations } from '../services/push';
import { parseInput } from './parseInput';

const cursorQuerySchema = z.object({ since: pullCursorSchema.optional() });
const pullQuerySchema = cursorQuerySchema.extend({ maxBytes: pullMaxBytesSchema });

export function createSyncRouter(dependencies: AppDependencies): Router {
  const router = Router();

  router.post('/sync/push', async (request, response) => {
    const syncState = getMemberSyncState(request);
    const { since } = parseInput(cursorQuerySchema, request.query);
    const { mutations } = parseInput(pushRequestSchema, request.body);
    // New mutations must wait for the lost ones that they build on.
    const body: PushResponse = isCursorFromLostHistory(since, syncState)
      ? { results: [], resendRequired: true }
      : await pushMutations(dependencies, syncState.member, mutations);
    response.json(body);
  });

  router.get('/sync/pull', async (request, response) => {
    const syncState = getMemberSyncState(request);
    const { since, maxBytes } = parseInput(pullQuerySchema, request.query);
    response.json(await pullChanges(dependencies, syncState, since, maxBytes));
  });

  return router;
}
