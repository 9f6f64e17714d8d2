import { updateMemberSchema } from '@jurat/domain/api/account';
import { Router } from 'express';
import type { AppDependencies } from '../dependencies';
import { getMember } from '../middleware/authentication';
import { listMemberStatuses } from '../queries/members';
import { deleteMemberAsAdmin } from '../services/accountDeletion';
import { requireAdmin } from '../services/authorization';
import { changeMemberAccess } from '../services/members';
import { issueResetCodeAsAdmin } from '../services/passwordReset';
import { createRateLimiter } from '../services/rateLimiter';
import { parseInput, parsePathId } from './parseInput';

export function createMembersRouter(dependencies: AppDependencies): Router {
  const resetCodeLimiter = createRateLimiter(dependencies, 'resetCodesPerMember');
  const router = Router();

  router.get('/members', async (request, response) => {
    const requester = getMember(request);
    requireAdmin(requester);
    response.json({ members: await listMemberStatuses(dependencies.pool, requester.firmId) });
  });

  router.patch('/members/:id', async (request, response) => {
    const requester = getMember(request);
    const memberId = parsePathId(request.params.id);
    const changes = parseInput(updateMemberSchema, request.body);
    response.json({ member: await changeMemberAccess(dependencies, requester, memberId, changes) });
  });

  router.post('/members/:id/reset-code', async (request, response) => {
    const requester = getMember(request);
    const memberId = parsePathId(request.params.id);
    await resetCodeLimiter.countAttempt([requester.id]);
    response.json(await issueResetCodeAsAdmin(dependencies, requester, memberId));
  });

  router.post('/members/:id/deletion', async (request, response) => {
    await deleteMemberAsAdmin(dependencies, getMember(request), parsePathId(request.params.id));
    response.json({});
  });

  return router;
}
