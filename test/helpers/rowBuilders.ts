import { randomUUID } from 'node:crypto';
import type { Case } from '@jurat/domain/model/case';
import type { CaseParty, InventoryItem, Visit } from '@jurat/domain/model/fieldRecords';
import type { Firm, Member } from '@jurat/domain/model/firm';
import type { CaseDocument, Photo } from '@jurat/domain/model/media';
import type { Note } from '@jurat/domain/model/note';
import type { Report } from '@jurat/domain/model/report';
import { createEmptyRowSet, type RowSet } from '@jurat/domain/model/rowSet';
import {
  buildCaseCreate,
  buildDocumentCreate,
  buildInventoryItemCreate,
  buildNoteCreate,
  buildPartyCreate,
  buildPhotoCreate,
  buildVisitCreate,
} from './mutationBuilders';

// Without overrides the rows fit together: one firm, one officer, and that officer's case.
// Each child row gets a new id.

export const FIRM_ID = '00000000-0000-4000-8000-00000000f001';
export const MEMBER_ID = '00000000-0000-4000-8000-00000000a001';
export const CASE_ID = '00000000-0000-4000-8000-00000000c001';
export const CREATED_AT = '2026-03-10T09:00:00.000Z';

const AUTHORSHIP = { authorId: MEMBER_ID, createdAt: CREATED_AT };

export function buildFirm(overrides: Partial<Firm> = {}): Firm {
  return {
    id: FIRM_ID,
    name: 'Marlow & Finch',
    address: '2 Corn Street, Bristol',
    phone: '0117 496 0100',
    email: 'office@example.org',
    language: 'en',
    timeZone: 'UTC',
    currency: 'EUR',
    inviteCode: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    id: MEMBER_ID,
    firmId: FIRM_ID,
    userId: randomUUID(),
    displayName: 'Olivia Marlow',
    role: 'officer',
    active: true,
    deletedAt: null,
    ...overrides,
  };
}

export function buildCase(overrides: Partial<Case> = {}): Case {
  return {
    ...buildCaseCreate({ id: CASE_ID }).payload,
    firmId: FIRM_ID,
    reference: '2026-0001',
    plannedVisitAt: null,
    assignedAt: null,
    assignedBy: null,
    status: 'new',
    reviewComment: null,
    reviewCommentBy: null,
    photoCount: 0,
    docCount: 0,
    hasConflict: false,
    createdBy: MEMBER_ID,
    creationDate: '2026-03-10',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    closedAt: null,
    archivedAt: null,
    withdrawnAt: null,
    withdrawalReason: null,
    formerDetails: [],
    ...overrides,
  };
}

export function buildNote(overrides: Partial<Note> = {}): Note {
  const { payload } = buildNoteCreate({ caseId: CASE_ID });
  return { ...payload, ...AUTHORSHIP, retractedAt: null, ...overrides };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const { payload } = buildPhotoCreate({ caseId: CASE_ID, takenAt: CREATED_AT });
  return {
    ...payload,
    ...AUTHORSHIP,
    areaLabel: '',
    mediaUrl: null,
    deletedAt: null,
    ...overrides,
  };
}

export function buildDocument(overrides: Partial<CaseDocument> = {}): CaseDocument {
  const { payload } = buildDocumentCreate({ caseId: CASE_ID });
  return { ...payload, ...AUTHORSHIP, mediaUrl: null, deletedAt: null, ...overrides };
}

/** Builds the current draft of version 1. */
export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    id: randomUUID(),
    caseId: CASE_ID,
    version: 1,
    body: 'I attended the property.',
    status: 'draft',
    draftState: 'current',
    aiAssisted: false,
    photoIdsByNumber: {},
    revision: randomUUID(),
    updatedBy: MEMBER_ID,
    updatedAt: CREATED_AT,
    finaliseFailure: null,
    finalisedBy: null,
    finalisedAt: null,
    includedMediaIds: [],
    approvedLabels: null,
    snapshotSha256: null,
    ...overrides,
  };
}

export function buildFinalReport(overrides: Partial<Report> = {}): Report {
  return buildReport({
    status: 'final',
    draftState: null,
    finalisedBy: MEMBER_ID,
    finalisedAt: CREATED_AT,
    snapshotSha256: 'cd'.repeat(32),
    ...overrides,
  });
}

export function buildParty(overrides: Partial<CaseParty> = {}): CaseParty {
  const { payload } = buildPartyCreate({ caseId: CASE_ID });
  return { ...payload, ...AUTHORSHIP, deletedAt: null, ...overrides };
}

export function buildVisit(overrides: Partial<Visit> = {}): Visit {
  const { payload } = buildVisitCreate({ caseId: CASE_ID, arrivedAt: CREATED_AT });
  return { ...payload, ...AUTHORSHIP, departureCoordinates: null, retractedAt: null, ...overrides };
}

export function buildInventoryItem(overrides: Partial<InventoryItem> = {}): InventoryItem {
  const { payload } = buildInventoryItemCreate({ caseId: CASE_ID });
  return { ...payload, ...AUTHORSHIP, deletedAt: null, ...overrides };
}

export function buildRowSet(rows: Partial<RowSet> = {}): RowSet {
  return { ...createEmptyRowSet(), ...rows };
}
