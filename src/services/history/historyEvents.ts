import { parseAuditEntry, type AuditEntry, type AuditEvent } from '@jurat/domain/model/audit';
import { isSameDay } from 'date-fns/isSameDay';
import { listAuditEvents } from '../../database/auditEvents';
import type { QueueState } from '../../database/queuedItems';
import type { SqlExecutor } from '../../platform/sqlite';
import { replayOutbox } from '../sync/replayOutbox';

/** An audit event, or the event that a queued mutation is expected to produce. */
export interface HistoryEvent {
  id: string;
  /** `null` when the server or its operator acted. */
  actorId: string | null;
  entry: AuditEntry;
  at: string;
  /** `null` for a queued mutation. */
  receivedAt: string | null;
  receivedAfterAccessEnded: boolean;
  queueState?: QueueState;
}

export function convertAuditEvent(event: AuditEvent): HistoryEvent {
  const { id, actorId, at, receivedAt, receivedAfterAccessEnded } = event;
  return { id, actorId, entry: parseAuditEntry(event), at, receivedAt, receivedAfterAccessEnded };
}

async function listQueuedEvents(
  database: SqlExecutor,
  memberId: string,
  caseId: string,
): Promise<HistoryEvent[]> {
  const { appliedEntries } = await replayOutbox(database, memberId, [caseId]);
  return appliedEntries.flatMap(({ mutation, state, auditEntries }) =>
    auditEntries.map((entry, index) => ({
      id: `${mutation.id}/${index}`,
      actorId: memberId,
      entry,
      at: new Date(mutation.occurredAt).toISOString(),
      receivedAt: null,
      receivedAfterAccessEnded: false,
      queueState: state === 'rejected' ? 'failed' : 'pending',
    })),
  );
}

function getOccurrenceKey({ actorId, entry, at }: HistoryEvent): string {
  return `${actorId}/${entry.action}/${at}`;
}

/** Returns the downloaded events of a case and those of its queued mutations, newest first. */
export async function listHistoryEvents(
  database: SqlExecutor,
  memberId: string,
  caseId: string,
): Promise<HistoryEvent[]> {
  const storedEvents = (await listAuditEvents(database, caseId)).map(convertAuditEvent);
  const storedKeys = new Set(storedEvents.map(getOccurrenceKey));
  // A mutation stays queued until the next pull, and its event can be downloaded before that.
  const queuedEvents = (await listQueuedEvents(database, memberId, caseId)).filter(
    event => !storedKeys.has(getOccurrenceKey(event)),
  );
  return [...queuedEvents.reverse(), ...storedEvents].sort(
    (first, second) => Date.parse(second.at) - Date.parse(first.at),
  );
}

export function areOnSameDay(
  event: { at: string },
  otherEvent: { at: string } | undefined,
): boolean {
  return otherEvent !== undefined && isSameDay(event.at, otherEvent.at);
}
