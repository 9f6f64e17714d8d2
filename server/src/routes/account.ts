import { Router } from 'express';
import type { AppDependencies } from '../dependencies';
import { getCaller } from '../middleware/authentication';
import { getAccount } from '../services/accounts';

export function createAccountRouter(dependencies: AppDependencies): Router {
  const router = Router();

  router.get('/account', async (request, response) => {
    response.json(await getAccount(dependencies, getCaller(request)));
  });

  return router;
}
