import { createFirmSchema, joinFirmSchema } from '@jurat/domain/api/account';
import { Router } from 'express';
import type { AppDependencies } from '../dependencies';
import { getCaller } from '../middleware/authentication';
import { createFirm, joinFirm } from '../services/firms';
import { createRateLimiter } from '../services/rateLimiter';
import { parseInput } from './parseInput';

export function createFirmsRouter(dependencies: AppDependencies): Router {
  const accountLimiter = createRateLimiter(dependencies, 'failedJoinsPerAccount');
  const ipLimiter = createRateLimiter(dependencies, 'failedJoinsPerIp');
  const router = Router();

  router.post('/firms', async (request, response) => {
    const input = parseInput(createFirmSchema, request.body);
    response.json(await createFirm(dependencies, getCaller(request), input));
  });

  router.post('/firms/join', async (request, response) => {
    const caller = getCaller(request);
    const { inviteCode } = parseInput(joinFirmSchema, request.body);
    const membership = await accountLimiter.limitFailures([caller.userId], () =>
      ipLimiter.limitFailures([request.ip], () => joinFirm(dependencies, caller, inviteCode)),
    );
    response.json(membership);
  });

  return router;
}
