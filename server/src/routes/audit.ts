import { auditQuerySchema, recordExportSchema } from '@jurat/domain/api/audit';
import { Router } from 'express';
import type { AppDependencies } from '../dependencies';
import { getMember } from '../middleware/authentication';
import { readAuditPage, recordExport } from '../services/audit';
import { parseInput } from './parseInput';

export function createAuditRouter(dependencies: AppDependencies): Router {
  const router = Router();

  router.get('/audit', async (request, response) => {
    const member = getMember(request);
    const { cursor, ...filter } = parseInput(auditQuerySchema, request.query);
    response.json(await readAuditPage(dependencies, member, { ...filter, beforeIndex: cursor }));
  });

  router.post('/audit', async (request, response) => {
    const member = getMember(request);
    await recordExport(dependencies, member, parseInput(recordExportSchema, request.body));
    response.json({});
  });

  return router;
}
