import { recordExportSchema, type AuditPage } from '@jurat/domain/api/audit';
import { findById } from '@jurat/domain/model/rowSet';
import { capTimestamp } from '@jurat/domain/mutations/timestamps';
import { idSchema } from '@jurat/domain/validation/values';
import { Router } from 'express';
import { z } from 'zod';
import { appendAuditEvent } from './fakeFirm';
import {
  assertAdmin,
  assertCaseVisible,
  getTimestamp,
  parseInput,
  requireMembership,
  type FakeState,
} from './fakeState';

const auditQuerySchema = z.object({
  caseId: idSchema.optional(),
  since: z.coerce.number().int().min(0).default(0),
});

export function createAuditRoutes(state: FakeState): Router {
  const router = Router();

  router.get('/audit', (request, response) => {
    const membership = requireMembership(state, request);
    const { caseId, since } = parseInput(auditQuerySchema, request.query);
    if (caseId) {
      assertCaseVisible(membership, caseId);
    } else {
      assertAdmin(membership.actor);
    }
    const matchingEvents = membership.fakeFirm.auditEvents.filter(
      event => event.eventIndex > since && (!caseId || event.caseId === caseId),
    );
    const auditEvents = matchingEvents.slice(0, state.pullPageSize);
    response.json({
      auditEvents,
      cursor: String(auditEvents.at(-1)?.eventIndex ?? since),
      hasMore: matchingEvents.length > auditEvents.length,
    } satisfies AuditPage);
  });

  router.post('/audit', (request, response) => {
    const { fakeFirm, actor } = requireMembership(state, request);
    const { id, caseId, occurredAt, ...entry } = parseInput(recordExportSchema, request.body);
    if (!findById(fakeFirm.auditEvents, id ?? null)) {
      const receivedAt = getTimestamp(state);
      const at = capTimestamp(occurredAt ?? receivedAt, receivedAt);
      appendAuditEvent(fakeFirm, { id, caseId, actorId: actor.id, entry, at, receivedAt });
    }
    response.json({});
  });

  return router;
}
