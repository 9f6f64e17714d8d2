import {
  AUDIT_ACTION_PREFIXES,
  auditQuerySchema,
  recordExportSchema,
  type AuditPage,
  type AuditQuery,
} from '@jurat/domain/api/audit';
import { CatalogueError } from '@jurat/domain/errors';
import type { AuditEvent } from '@jurat/domain/model/audit';
import { findById } from '@jurat/domain/model/rowSet';
import { capTimestamp } from '@jurat/domain/mutations/timestamps';
import { Router } from 'express';
import { parseInput } from '../../server/src/routes/parseInput';
import { appendAuditEvent, getRemovedAtByCaseId, listVisibleCaseIds } from './fakeFirm';
import {
  assertAdmin,
  assertCaseVisible,
  getTimestamp,
  requireMembership,
  type FakeMembership,
  type FakeState,
} from './fakeState';

const MAX_AUDIT_PAGE_SIZE = 200;

/** Throws `not_found` if the member could never see the case. */
function hasLostCase({ fakeFirm, actor }: FakeMembership, caseId: string): boolean {
  const isVisible = listVisibleCaseIds(fakeFirm, actor).includes(caseId);
  if (!isVisible && !getRemovedAtByCaseId(fakeFirm, actor).has(caseId)) {
    throw new CatalogueError('not_found');
  }
  return !isVisible;
}

function matchesQuery(event: AuditEvent, query: AuditQuery): boolean {
  const { cursor, caseId, actorId, category, from, to } = query;
  return (
    (!cursor || event.eventIndex < cursor) &&
    (!caseId || event.caseId === caseId) &&
    (!actorId || event.actorId === actorId) &&
    (!category ||
      AUDIT_ACTION_PREFIXES[category].some(prefix => event.action.startsWith(prefix))) &&
    (!from || event.at >= from) &&
    (!to || event.at <= to)
  );
}

export function createAuditRoutes(state: FakeState): Router {
  const router = Router();

  router.get('/audit', (request, response) => {
    const membership = requireMembership(state, request);
    const query = parseInput(auditQuerySchema, request.query);
    if (query.caseId) {
      assertCaseVisible(membership, query.caseId);
    } else {
      assertAdmin(membership.actor);
    }
    const matchingEvents = membership.fakeFirm.auditEvents.filter(event =>
      matchesQuery(event, query),
    );
    const pageSize = Math.min(state.pullPageSize, MAX_AUDIT_PAGE_SIZE);
    const auditEvents = matchingEvents.reverse().slice(0, pageSize);
    response.json({
      auditEvents,
      cursor: String(auditEvents.at(-1)?.eventIndex ?? 1),
      hasMore: matchingEvents.length > auditEvents.length,
    } satisfies AuditPage);
  });

  router.post('/audit', (request, response) => {
    const membership = requireMembership(state, request);
    const { id, caseId, occurredAt, ...entry } = parseInput(recordExportSchema, request.body);
    if (!findById(membership.fakeFirm.auditEvents, id ?? null)) {
      const receivedAt = getTimestamp(state);
      appendAuditEvent(membership.fakeFirm, {
        id,
        caseId,
        actorId: membership.actor.id,
        entry,
        at: capTimestamp(occurredAt ?? receivedAt, receivedAt),
        receivedAt,
        receivedAfterAccessEnded: caseId !== null && hasLostCase(membership, caseId),
      });
    }
    response.json({});
  });

  return router;
}
