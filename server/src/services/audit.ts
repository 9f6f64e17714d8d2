import type { AuditPage, recordExportSchema } from '@jurat/domain/api/audit';
import { canViewCase } from '@jurat/domain/cases/permissions';
import { CatalogueError } from '@jurat/domain/errors';
import type { Member } from '@jurat/domain/model/firm';
import { capTimestamp } from '@jurat/domain/mutations/timestamps';
import type { z } from 'zod';
import { runReadTransaction } from '../database/transaction';
import type { ServiceDependencies } from '../dependencies';
import { hasExportEvent, listAuditEvents, type AuditFilter } from '../queries/auditEvents';
import { getRemovedAtByCaseId } from '../queries/caseRemovals';
import { listCases } from '../queries/cases';
import { appendAuditEntry } from './auditChain';
import { getVisibleCase, requireAdmin } from './authorization';
import { runMemberTransaction, type MemberTransaction } from './firmTransaction';

const AUDIT_PAGE_SIZE = 200;

export function readAuditPage(
  { pool }: ServiceDependencies,
  member: Member,
  filter: AuditFilter,
): Promise<AuditPage> {
  return runReadTransaction(pool, async client => {
    if (filter.caseId) {
      await getVisibleCase(client, member, filter.caseId);
    } else {
      requireAdmin(member);
    }
    const candidates = await listAuditEvents(client, member.firmId, filter, AUDIT_PAGE_SIZE + 1);
    const auditEvents = candidates.slice(0, AUDIT_PAGE_SIZE);
    return {
      auditEvents,
      cursor: String(auditEvents.at(-1)?.eventIndex ?? 1),
      hasMore: candidates.length > auditEvents.length,
    };
  });
}

/** Throws `not_found` if the actor could never see the case. */
async function hasLostAccess(
  { client, actor }: MemberTransaction,
  caseId: string,
): Promise<boolean> {
  const [caseRow] = await listCases(client, actor.firmId, [caseId]);
  if (caseRow && canViewCase(actor, caseRow)) {
    return false;
  }
  const removedAtByCaseId = await getRemovedAtByCaseId(client, actor, [caseId]);
  if (!removedAtByCaseId.has(caseId)) {
    throw new CatalogueError('not_found');
  }
  return true;
}

/** An export made offline is recorded even if the member has lost the case since. */
export function recordExport(
  dependencies: ServiceDependencies,
  member: Member,
  { id, caseId, occurredAt, ...entry }: z.output<typeof recordExportSchema>,
): Promise<void> {
  return runMemberTransaction(dependencies, member, async transaction => {
    const { client, firm, receivedAt } = transaction;
    if (id && (await hasExportEvent(client, firm.id, id))) {
      return;
    }
    await appendAuditEntry(transaction, member.id, entry, {
      id,
      caseId,
      at: capTimestamp(occurredAt ?? receivedAt, receivedAt),
      receivedAfterAccessEnded: caseId !== null && (await hasLostAccess(transaction, caseId)),
    });
  });
}
