import { parseAuditEntry, type AuditEvent } from '@jurat/domain/model/audit';
import type { Queryable } from '../database/pool';
import { listAuditEventsAfter } from '../queries/auditEvents';
import { getAuditChainHead } from '../queries/firms';
import { computeAuditHash } from '../services/auditChain';
import { iterateRows } from './iterateRows';

const EVENT_PAGE_SIZE = 5000;

/** A content hash, and the event that recorded it. */
export interface RecordedHash extends Pick<AuditEvent, 'eventIndex' | 'caseId'> {
  sha256: string | null;
}

/** What the other tables must hold, according to the chain. */
export interface ExpectedState {
  mediaHashesById: Map<string, RecordedHash>;
  uploadedMediaIds: Set<string>;
  deletedMediaIds: Set<string>;
  snapshotHashesByReportId: Map<string, RecordedHash>;
}

function applyEvent(expected: ExpectedState, event: AuditEvent): void {
  const entry = parseAuditEntry(event);
  const source = { eventIndex: event.eventIndex, caseId: event.caseId };
  switch (entry.action) {
    case 'photo.created':
      expected.mediaHashesById.set(entry.photoId, { ...source, sha256: entry.sha256 });
      break;
    case 'document.created':
      expected.mediaHashesById.set(entry.documentId, { ...source, sha256: entry.sha256 });
      break;
    case 'media.uploaded':
      expected.uploadedMediaIds.add(entry.mediaId);
      break;
    case 'photo.deleted':
      expected.deletedMediaIds.add(entry.photoId);
      break;
    case 'document.deleted':
      expected.deletedMediaIds.add(entry.documentId);
      break;
    case 'report.finalised':
      expected.snapshotHashesByReportId.set(entry.reportId, {
        ...source,
        sha256: entry.snapshotSha256,
      });
      break;
  }
}

function describeMissingEvents(firstIndex: number, lastIndex: number): string {
  return firstIndex === lastIndex
    ? `event ${firstIndex}: removed`
    : `events ${firstIndex} to ${lastIndex}: removed`;
}

/** Recomputes a firm's hash chain, and collects what it records about media and reports. */
export async function verifyChain(database: Queryable, firmId: string) {
  const violations: string[] = [];
  const expected: ExpectedState = {
    mediaHashesById: new Map(),
    uploadedMediaIds: new Set(),
    deletedMediaIds: new Set(),
    snapshotHashesByReportId: new Map(),
  };
  const events = iterateRows<AuditEvent>(lastEvent =>
    listAuditEventsAfter(database, firmId, lastEvent?.eventIndex, EVENT_PAGE_SIZE),
  );

  let head = { eventIndex: 0, hash: '' };
  for await (const event of events) {
    const { eventIndex, hash } = event;
    if (eventIndex > head.eventIndex + 1) {
      violations.push(describeMissingEvents(head.eventIndex + 1, eventIndex - 1));
    } else if (hash !== computeAuditHash(head.hash, event)) {
      violations.push(`event ${eventIndex}: hash does not match its content and the previous hash`);
    }
    try {
      applyEvent(expected, event);
    } catch {
      violations.push(`event ${eventIndex}: detail is not JSON`);
    }
    head = { eventIndex, hash };
  }

  const storedHead = await getAuditChainHead(database, firmId);
  if (storedHead.eventIndex > head.eventIndex) {
    violations.push(describeMissingEvents(head.eventIndex + 1, storedHead.eventIndex));
  } else if (storedHead.eventIndex !== head.eventIndex || storedHead.hash !== head.hash) {
    violations.push(`event ${head.eventIndex}: differs from the head that table firms records`);
  }
  return { head, expected, violations };
}
