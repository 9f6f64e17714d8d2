import { pushRequestSchema } from '@jurat/domain/api/sync';
import { Router } from 'express';
import { z } from 'zod';
import type { AppDependencies } from '../dependencies';
import { getMember, getMemberSyncState } from '../middleware/authentication';
import { pullChanges } from '../services/pull';
import { pullCursorSchema } from '../services/pullCursor';
import { pushMutations } from '../services/push';
import { parseInput } from './parseInput';

const pullQuerySchema = z.object({ since: pullCursorSchema.optional() });

export function createSyncRouter(dependencies: AppDependencies): Router {
  const router = Router();

  router.post('/sync/push', async (request, response) => {
    const member = getMember(request);
    const { mutations } = parseInput(pushRequestSchema, request.body);
    response.json(await pushMutations(dependencies, member, mutations));
  });

  router.get('/sync/pull', async (request, response) => {
    const syncState = getMemberSyncState(request);
    const { since } = parseInput(pullQuerySchema, request.query);
    response.json(await pullChanges(dependencies, syncState, since));
  });

  return router;
}
