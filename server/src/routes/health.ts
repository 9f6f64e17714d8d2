import { Router } from 'express';
import type { AppDependencies } from '../dependencies';

export function createHealthRouter({ pool }: AppDependencies): Router {
  const router = Router();

  router.get('/health', async (_request, response) => {
    await pool.query('SELECT 1');
    response.json({ status: 'ok' });
  });

  return router;
}
