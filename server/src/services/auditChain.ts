import {
  serializeAuditEntry,
  type AuditEntry,
  type AuditEvent,
  type NewAuditEvent,
} from '@jurat/domain/model/audit';
import { randomUUID } from 'node:crypto';
import { insertAuditEvents } from '../queries/auditEvents';
import { getAuditChainHead, updateAuditChainHead } from '../queries/firms';
import { computeSha256 } from '../sha256';
import type { FirmTransaction } from './firmTransaction';

/** Stored hashes depend on these fields and their order. `previousHash` is '' for a first event. */
export function computeAuditHash(previousHash: string, event: Omit<AuditEvent, 'hash'>): string {
  return computeSha256(
    JSON.stringify([
      previousHash,
      event.firmId,
      event.eventIndex,
      event.id,
      event.caseId,
      event.actorId,
      event.action,
      event.detail,
      event.at,
      event.receivedAt,
      event.receivedAfterAccessEnded,
    ]),
  );
}

/** Appends `newEvents` to the firm's hash chain, in order. */
export async function appendAuditEvents(
  { client, firm }: FirmTransaction,
  newEvents: (NewAuditEvent & { id?: string })[],
): Promise<void> {
  if (newEvents.length === 0) {
    return;
  }
  let head = await getAuditChainHead(client, firm.id);
  const events: AuditEvent[] = [];
  for (const { id = randomUUID(), entry, ...fields } of newEvents) {
    const content = {
      id,
      firmId: firm.id,
      eventIndex: head.eventIndex + 1,
      ...fields,
      ...serializeAuditEntry(entry),
    };
    const event = { hash: computeAuditHash(head.hash, content), ...content };
    events.push(event);
    head = event;
  }
  await insertAuditEvents(client, firm.id, events);
  await updateAuditChainHead(client, firm.id, head);
}

/** Appends one event. Unless `overrides` says otherwise, it happens now and concerns no case. */
export function appendAuditEntry(
  transaction: FirmTransaction,
  actorId: string | null,
  entry: AuditEntry,
  overrides: Partial<Pick<AuditEvent, 'id' | 'caseId' | 'at' | 'receivedAfterAccessEnded'>> = {},
): Promise<void> {
  const { receivedAt } = transaction;
  const { id, caseId = null, at = receivedAt, receivedAfterAccessEnded = false } = overrides;
  return appendAuditEvents(transaction, [
    { id, caseId, actorId, entry, at, receivedAt, receivedAfterAccessEnded },
  ]);
}
