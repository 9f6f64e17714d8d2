import { Router } from 'express';
import type { AppDependencies } from '../dependencies';
import { getMember } from '../middleware/authentication';
import { createRateLimiter } from '../services/rateLimiter';
import { exportReportPdf } from '../services/reportPdf';
import { parsePathId } from './parseInput';

export function createReportsRouter(dependencies: AppDependencies): Router {
  const router = Router();
  const rateLimiter = createRateLimiter(dependencies, 'reportPdfsPerMember');

  router.get('/reports/:id/pdf', async (request, response) => {
    const member = getMember(request);
    const reportId = parsePathId(request.params.id);
    await rateLimiter.countAttempt([member.id]);
    const { fileName, bytes } = await exportReportPdf(dependencies, member, reportId);
    response.attachment(fileName).send(bytes);
  });

  return router;
}
