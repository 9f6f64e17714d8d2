import {
  loginSchema,
  refreshSchema,
  resetPasswordSchema,
  signUpSchema,
} from '@jurat/domain/api/account';
import { Router } from 'express';
import type { AppDependencies } from '../dependencies';
import { getBearerToken } from '../middleware/authentication';
import { createJsonBodyParser } from '../middleware/jsonBody';
import { logIn, signUp } from '../services/accounts';
import { resetPassword } from '../services/passwordReset';
import { createRateLimiter } from '../services/rateLimiter';
import { endSession, refreshSession } from '../services/sessions';
import { getClientNetwork } from '../transport/clientNetwork';
import { parseInput } from './parseInput';

const MAX_BODY_BYTES = 16 * 1024;

export function createAuthRouter(dependencies: AppDependencies): Router {
  const signUpLimiter = createRateLimiter(dependencies, 'signUpsPerIp');
  const loginAccountLimiter = createRateLimiter(dependencies, 'failedLoginsPerAccountAndIp');
  const loginIpLimiter = createRateLimiter(dependencies, 'failedLoginsPerIp');
  const resetAccountLimiter = createRateLimiter(dependencies, 'failedResetsPerAccountAndIp');
  const resetIpLimiter = createRateLimiter(dependencies, 'failedResetsPerIp');
  const refreshLimiter = createRateLimiter(dependencies, 'refreshesPerIp');
  const router = Router();
  router.use('/auth', createJsonBodyParser(MAX_BODY_BYTES));

  router.post('/auth/signup', async (request, response) => {
    const input = parseInput(signUpSchema, request.body);
    await signUpLimiter.countAttempt([getClientNetwork(request)]);
    response.json(await signUp(dependencies, input));
  });

  router.post('/auth/login', async (request, response) => {
    const input = parseInput(loginSchema, request.body);
    const clientNetwork = getClientNetwork(request);
    // The account's limit comes first, so that one person cannot use up their office's attempts.
    const tokens = await loginAccountLimiter.limitFailures([input.email, clientNetwork], () =>
      loginIpLimiter.limitFailures([clientNetwork], () => logIn(dependencies, input)),
    );
    response.json(tokens);
  });

  router.post('/auth/password-reset', async (request, response) => {
    const input = parseInput(resetPasswordSchema, request.body);
    const clientNetwork = getClientNetwork(request);
    const tokens = await resetAccountLimiter.limitFailures([input.email, clientNetwork], () =>
      resetIpLimiter.limitFailures([clientNetwork], () => resetPassword(dependencies, input)),
    );
    response.json(tokens);
  });

  router.post('/auth/refresh', async (request, response) => {
    const { refreshToken } = parseInput(refreshSchema, request.body);
    await refreshLimiter.countAttempt([getClientNetwork(request)]);
    response.json(await refreshSession(dependencies, refreshToken));
  });

  router.post('/auth/logout', async (request, response) => {
    await endSession(dependencies, getBearerToken(request));
    response.json({});
  });

  return router;
}
