import { randomUUID } from 'node:crypto';
import type { MutationResult } from '@jurat/domain/api/sync';
import { canViewCase } from '@jurat/domain/cases/permissions';
import {
  serializeAuditEntry,
  type AuditEvent,
  type NewAuditEvent,
} from '@jurat/domain/model/audit';
import type { Firm, Member } from '@jurat/domain/model/firm';
import {
  createEmptyRowSet,
  listRowIds,
  mergeRowSets,
  type RowSet,
} from '@jurat/domain/model/rowSet';
import type { CaseRemoval, StoredSnapshot } from '@jurat/domain/sync/pushState';
import { computeSha256 } from '../helpers/apiClient';

interface FakeRemoval extends CaseRemoval {
  id: string;
  removedAt: string;
}

/** Everything that the fake stores for one firm. */
export interface FakeFirm {
  firm: Firm;
  members: Member[];
  rows: RowSet;
  removals: FakeRemoval[];
  auditEvents: AuditEvent[];
  snapshots: StoredSnapshot[];
  /** By the id of a row, member, removal or the firm, the sequence number of its last change. */
  changeSeqById: Map<string, number>;
  lastChangeSeq: number;
  scopeEpochByMemberId: Map<string, number>;
  resultsByMemberId: Map<string, MutationResult[]>;
  lastReferenceNumberByYear: Map<number, number>;
  contentByMediaId: Map<string, Buffer>;
}

export function createFakeFirm(firm: Firm): FakeFirm {
  return {
    firm,
    members: [],
    rows: createEmptyRowSet(),
    removals: [],
    auditEvents: [],
    snapshots: [],
    changeSeqById: new Map([[firm.id, 1]]),
    lastChangeSeq: 1,
    scopeEpochByMemberId: new Map(),
    resultsByMemberId: new Map(),
    lastReferenceNumberByYear: new Map(),
    contentByMediaId: new Map(),
  };
}

export function markChanged(fakeFirm: FakeFirm, id: string): void {
  fakeFirm.lastChangeSeq += 1;
  fakeFirm.changeSeqById.set(id, fakeFirm.lastChangeSeq);
}

export function writeRows(fakeFirm: FakeFirm, changedRows: Partial<RowSet>): void {
  fakeFirm.rows = mergeRowSets([fakeFirm.rows, changedRows]);
  listRowIds(changedRows).forEach(id => markChanged(fakeFirm, id));
}

export function recordRemoval(fakeFirm: FakeFirm, removal: CaseRemoval, removedAt: string): void {
  const id = `${removal.caseId}/${removal.memberId}`;
  const otherRemovals = fakeFirm.removals.filter(existing => existing.id !== id);
  fakeFirm.removals = [...otherRemovals, { ...removal, id, removedAt }];
  markChanged(fakeFirm, id);
}

export function listRemovals(fakeFirm: FakeFirm, member: Member): FakeRemoval[] {
  return fakeFirm.removals.filter(removal => removal.memberId === member.id);
}

export function getRemovedAtByCaseId(fakeFirm: FakeFirm, member: Member): Map<string, string> {
  return new Map(
    listRemovals(fakeFirm, member).map(({ caseId, removedAt }) => [caseId, removedAt]),
  );
}

export function listVisibleCaseIds(fakeFirm: FakeFirm, member: Member): string[] {
  return fakeFirm.rows.cases.filter(caseRow => canViewCase(member, caseRow)).map(({ id }) => id);
}

export function getFirmForMember({ firm }: FakeFirm, member: Member): Firm {
  return member.role === 'admin' ? firm : { ...firm, inviteCode: null };
}

export function appendAuditEvent(
  fakeFirm: FakeFirm,
  event: Pick<NewAuditEvent, 'actorId' | 'entry' | 'receivedAt'> &
    Partial<NewAuditEvent & { id: string }>,
): void {
  const content = {
    id: event.id ?? randomUUID(),
    firmId: fakeFirm.firm.id,
    eventIndex: fakeFirm.auditEvents.length + 1,
    caseId: event.caseId ?? null,
    actorId: event.actorId,
    at: event.at ?? event.receivedAt,
    receivedAt: event.receivedAt,
    receivedAfterAccessEnded: event.receivedAfterAccessEnded ?? false,
    ...serializeAuditEntry(event.entry),
  };
  const hash = computeSha256(JSON.stringify([fakeFirm.auditEvents.at(-1)?.hash, content]));
  fakeFirm.auditEvents.push({ ...content, hash });
}
