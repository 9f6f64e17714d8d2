import type { CaseStatus } from './case';
import type { ServiceOutcome } from './fieldRecords';
import type { Role } from './firm';
import type { MediaKind } from './media';
import type { FinaliseFailure } from './report';

export const EXPORT_KINDS = ['backup', 'activity_csv', 'report_pdf', 'media'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export interface FieldChange {
  field: string;
  previousValue: unknown;
  value: unknown;
}

/** What an event records. Members appear by id only, so that deleting a user changes no event. */
export type AuditEntry =
  | { action: 'case.created'; title: string; assigneeId: string | null }
  | { action: 'case.updated'; changes: FieldChange[] }
  | { action: 'case.reassigned'; previousAssigneeId: string | null; assigneeId: string | null }
  | {
      action: 'case.status_changed';
      fromStatus: CaseStatus;
      toStatus: CaseStatus;
      comment?: string;
    }
  | { action: 'case.visit_planned'; plannedVisitAt: string | null }
  | { action: 'case.withdrawn'; reason: string }
  | { action: 'case.reinstated' }
  | { action: 'note.created'; noteId: string; siteObservation: boolean }
  | { action: 'note.retracted'; noteId: string }
  | { action: 'photo.created'; photoId: string; photoNumber: number; sha256: string }
  | { action: 'photo.updated'; photoId: string; photoNumber: number; changes: FieldChange[] }
  | { action: 'photo.deleted'; photoId: string; photoNumber: number }
  | { action: 'document.created'; documentId: string; label: string; sha256: string }
  | { action: 'document.deleted'; documentId: string; label: string }
  | { action: 'media.uploaded'; mediaId: string; kind: MediaKind; sha256: string }
  | { action: 'report.created'; reportId: string; version: number }
  | { action: 'report.edited'; reportId: string; version: number }
  | { action: 'report.suggestion_accepted'; reportId: string; version: number }
  | { action: 'report.conflict_detected'; reportId: string; version: number }
  | { action: 'report.conflict_resolved'; reportId: string; version: number }
  | { action: 'report.discarded'; reportId: string; version: number }
  | { action: 'report.finalise_failed'; reportId: string; version: number; cause: FinaliseFailure }
  | { action: 'report.finalised'; reportId: string; version: number; snapshotSha256: string | null }
  | { action: 'party.created'; partyId: string; name: string }
  | { action: 'party.updated'; partyId: string; name: string; changes: FieldChange[] }
  | { action: 'party.deleted'; partyId: string; name: string }
  | {
      action: 'visit.created';
      visitId: string;
      arrivedAt: string;
      enteredAfterwards: boolean;
      outcome: ServiceOutcome | null;
    }
  | { action: 'visit.ended'; visitId: string; leftAt: string }
  | { action: 'visit.updated'; visitId: string; changes: FieldChange[] }
  | { action: 'visit.retracted'; visitId: string }
  | { action: 'inventory_item.created'; itemId: string; description: string }
  | {
      action: 'inventory_item.updated';
      itemId: string;
      description: string;
      changes: FieldChange[];
    }
  | { action: 'inventory_item.deleted'; itemId: string; description: string }
  | { action: 'assistant.requested'; assistantAction: 'draft' | 'restructure' | 'rephrase' }
  | { action: 'export'; kind: ExportKind; caseCount?: number; version?: number }
  | { action: 'firm.created' }
  | { action: 'firm.updated'; fields: string[] }
  | { action: 'firm.invite_code_renewed' }
  | { action: 'firm.restored' }
  | { action: 'member.joined' }
  | { action: 'member.renamed' }
  | { action: 'member.role_changed'; memberId: string; previousRole: Role; role: Role }
  | { action: 'member.deactivated'; memberId: string }
  | { action: 'member.reactivated'; memberId: string }
  | { action: 'member.deletion_requested' }
  | { action: 'member.deleted'; memberId: string }
  | { action: 'account.password_changed' }
  | { action: 'account.reset_code_issued'; memberId: string }
  | { action: 'account.password_reset' }
  | { action: 'account.device_revoked' };

export type AuditAction = AuditEntry['action'];

/** An event before the server appends it to the firm's hash chain. */
export interface NewAuditEvent {
  caseId: string | null;
  /** `null` when the server or its operator acted. */
  actorId: string | null;
  entry: AuditEntry;
  /** The device's time, capped at `receivedAt`. */
  at: string;
  receivedAt: string;
  receivedAfterAccessEnded: boolean;
}

export interface AuditEvent extends Omit<NewAuditEvent, 'entry'> {
  id: string;
  firmId: string;
  /** The event's index in the firm's chain, from 1. */
  eventIndex: number;
  action: AuditAction;
  /** The JSON of the entry's fields other than `action`. */
  detail: string;
  hash: string;
}

export function serializeAuditEntry(entry: AuditEntry): Pick<AuditEvent, 'action' | 'detail'> {
  const { action, ...detail } = entry;
  return { action, detail: JSON.stringify(detail) };
}

export function parseAuditEntry(event: Pick<AuditEvent, 'action' | 'detail'>): AuditEntry {
  return { ...JSON.parse(event.detail), action: event.action };
}
