import { createFirmSchema, joinFirmSchema, updateFirmSchema } from '@jurat/domain/api/account';
import { Router } from 'express';
import type { AppDependencies } from '../dependencies';
import { getCaller, getMember } from '../middleware/authentication';
import { createFirm, joinFirm } from '../services/firms';
import { changeFirmDetails, renewInviteCode } from '../services/firmSettings';
import { createRateLimiter } from '../services/rateLimiter';
import { getClientNetwork } from '../transport/clientNetwork';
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
    const clientNetwork = getClientNetwork(request);
    const membership = await accountLimiter.limitFailures([caller.userId], () =>
      ipLimiter.limitFailures([clientNetwork], () => joinFirm(dependencies, caller, inviteCode)),
    );
    response.json(membership);
  });

  router.patch('/firm', async (request, response) => {
    const requester = getMember(request);
    const changes = parseInput(updateFirmSchema, request.body);
    response.json({ firm: await changeFirmDetails(dependencies, requester, changes) });
  });

  router.post('/firm/invite-code', async (request, response) => {
    response.json({ firm: await renewInviteCode(dependencies, getMember(request)) });
  });

  return router;
}
