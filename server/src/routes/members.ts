import { updateMemberSchema } from '@jurat/domain/api/account';
import { Router } from 'express';
import type { AppDependencies } from '../dependencies';
import { getMember } from '../middleware/authentication';
import { changeMemberAccess } from '../services/members';
import { parseInput, parsePathId } from './parseInput';

export function createMembersRouter(dependencies: AppDependencies): Router {
  const router = Router();

  router.patch('/members/:id', async (request, response) => {
    const requester = getMember(request);
    const memberId = parsePathId(request.params.id);
    const changes = parseInput(updateMemberSchema, request.body);
    response.json({ member: await changeMemberAccess(dependencies, requester, memberId, changes) });
  });

  return router;
}
