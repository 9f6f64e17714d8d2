import {
  changePasswordSchema,
  requestDeletionSchema,
  updateAccountSchema,
} from '@jurat/domain/api/account';
import { Router } from 'express';
import type { AppDependencies } from '../dependencies';
import { getCaller, getMember } from '../middleware/authentication';
import { findDeletionRequest } from '../queries/deletionRequests';
import { listSignedInDevices } from '../queries/sessions';
import { requestDeletion } from '../services/accountDeletion';
import { getAccount, renameMember } from '../services/accounts';
import { revokeDevice } from '../services/devices';
import { changePassword, confirmPassword } from '../services/passwords';
import { createRateLimiter } from '../services/rateLimiter';
import { parseInput, parsePathId } from './parseInput';

export function createAccountRouter(dependencies: AppDependencies): Router {
  const passwordLimiter = createRateLimiter(dependencies, 'failedPasswordChecksPerAccount');
  const router = Router();

  function requirePassword(userId: string, password: string): Promise<void> {
    return passwordLimiter.limitFailures([userId], () =>
      confirmPassword(dependencies, userId, password),
    );
  }

  router.get('/account', async (request, response) => {
    response.json(await getAccount(dependencies, getCaller(request)));
  });

  router.patch('/account', async (request, response) => {
    const requester = getMember(request);
    const { displayName } = parseInput(updateAccountSchema, request.body);
    response.json({ member: await renameMember(dependencies, requester, displayName) });
  });

  router.post('/account/password', async (request, response) => {
    const caller = getCaller(request);
    const { currentPassword, newPassword } = parseInput(changePasswordSchema, request.body);
    await requirePassword(caller.userId, currentPassword);
    await changePassword(dependencies, caller, newPassword);
    response.json({});
  });

  router.get('/account/devices', async (request, response) => {
    const { userId, sessionId } = getCaller(request);
    response.json({ devices: await listSignedInDevices(dependencies.pool, userId, sessionId) });
  });

  router.delete('/account/devices/:id', async (request, response) => {
    await revokeDevice(dependencies, getCaller(request).userId, parsePathId(request.params.id));
    response.json({});
  });

  router.get('/account/deletion-request', async (request, response) => {
    const deletionRequest = await findDeletionRequest(dependencies.pool, getCaller(request).userId);
    response.json({ deletionRequest: deletionRequest ?? null });
  });

  router.post('/account/deletion-request', async (request, response) => {
    const caller = getCaller(request);
    const { password } = parseInput(requestDeletionSchema, request.body);
    await requirePassword(caller.userId, password);
    response.json({ deletionRequest: await requestDeletion(dependencies, caller) });
  });

  return router;
}
