import type { Case, CaseType } from '../model/case';
import type { CaseParty, InventoryItem, Visit } from '../model/fieldRecords';
import type { Letterhead, Member } from '../model/firm';
import type { CaseDocument, Photo } from '../model/media';
import type { Report } from '../model/report';
import { findById, type RowSet } from '../model/rowSet';
import type { Payload } from '../mutations/schemas';

/** What the officer approved on the phone. */
export type ApprovedContent = Omit<
  Payload<'report.finalise'>,
  'id' | 'caseId' | 'baseRevision' | 'locale'
>;

export type SnapshotPhoto = Pick<
  Photo,
  | 'id'
  | 'photoNumber'
  | 'caption'
  | 'areaLabel'
  | 'captureSource'
  | 'takenAt'
  | 'createdAt'
  | 'lat'
  | 'lng'
  | 'accuracyM'
  | 'sha256'
>;

type SnapshotDocument = Pick<CaseDocument, 'id' | 'label' | 'mimeType' | 'sizeBytes' | 'sha256'>;

type SnapshotParty = Pick<CaseParty, 'id' | 'name' | 'role' | 'address' | 'phone'>;

export interface SnapshotVisit extends Pick<
  Visit,
  | 'id'
  | 'address'
  | 'arrivedAt'
  | 'arrivalCoordinates'
  | 'leftAt'
  | 'departureCoordinates'
  | 'enteredAfterwards'
  | 'outcome'
  | 'recipientCapacity'
> {
  presentPartyNames: string[];
  recipientName: string | null;
}

export type SnapshotInventoryItem = Pick<
  InventoryItem,
  'id' | 'description' | 'quantity' | 'serialNumber' | 'unitValue' | 'photoId'
>;

export interface SignOff {
  memberId: string;
  displayName: string;
  finalisedAt: string;
  receivedAt: string;
}

/** Everything that a report's PDF prints. A final report's snapshot never changes. */
export interface ReportSnapshot {
  formatVersion: 1;
  reportId: string;
  caseId: string;
  reference: string | null;
  version: number;
  caseType: CaseType;
  title: string;
  clientName: string;
  address: string;
  body: string;
  aiAssisted: boolean;
  letterhead: Letterhead;
  /** `null` in the snapshot of a draft, which is built for one PDF and not stored. */
  signOff: SignOff | null;
  photos: SnapshotPhoto[];
  documents: SnapshotDocument[];
  caseParties: SnapshotParty[];
  visits: SnapshotVisit[];
  inventoryItems: SnapshotInventoryItem[];
}

interface SnapshotInput {
  report: Report;
  approved: ApprovedContent;
  caseRow: Case;
  rows: RowSet;
  letterhead: Letterhead;
  members: Member[];
  receivedAt: string;
}

function buildPhotos({ approved, rows }: SnapshotInput): SnapshotPhoto[] {
  const photos = rows.photos.flatMap(photo => {
    const approvedPhoto = findById(approved.photos, photo.id);
    if (!approvedPhoto) {
      return [];
    }
    return {
      id: photo.id,
      photoNumber: photo.photoNumber,
      caption: approvedPhoto.caption,
      areaLabel: approvedPhoto.areaLabel,
      captureSource: photo.captureSource,
      takenAt: photo.takenAt,
      createdAt: photo.createdAt,
      lat: photo.lat,
      lng: photo.lng,
      accuracyM: photo.accuracyM,
      sha256: photo.sha256,
    };
  });
  return photos.sort((first, second) => first.photoNumber - second.photoNumber);
}

function buildDocuments({ approved, rows }: SnapshotInput): SnapshotDocument[] {
  return approved.documentIds
    .flatMap(documentId => findById(rows.documents, documentId) ?? [])
    .map(({ id, label, mimeType, sizeBytes, sha256 }) => ({
      id,
      label,
      mimeType,
      sizeBytes,
      sha256,
    }));
}

function buildVisits({ approved, rows }: SnapshotInput): SnapshotVisit[] {
  const parties: SnapshotParty[] = [...approved.caseParties, ...rows.caseParties];
  return rows.visits
    .filter(visit => approved.visitIds.includes(visit.id))
    .sort((first, second) => Date.parse(first.arrivedAt) - Date.parse(second.arrivedAt))
    .map(visit => ({
      id: visit.id,
      address: visit.address,
      arrivedAt: visit.arrivedAt,
      arrivalCoordinates: visit.arrivalCoordinates,
      leftAt: visit.leftAt,
      departureCoordinates: visit.departureCoordinates,
      enteredAfterwards: visit.enteredAfterwards,
      outcome: visit.outcome,
      recipientCapacity: visit.recipientCapacity,
      presentPartyNames: visit.presentPartyIds.flatMap(id => findById(parties, id)?.name ?? []),
      recipientName: findById(parties, visit.recipientPartyId)?.name ?? null,
    }));
}

function buildSignOff({ report, members, receivedAt }: SnapshotInput): SignOff | null {
  const signer = findById(members, report.finalisedBy);
  if (!signer || report.finalisedAt === null) {
    return null;
  }
  const { id: memberId, displayName } = signer;
  return { memberId, displayName, finalisedAt: report.finalisedAt, receivedAt };
}

/** Combines the approved content with what the server attests: reference, signer, hashes, times. */
export function buildReportSnapshot(input: SnapshotInput): ReportSnapshot {
  const { report, approved, caseRow } = input;
  const { name, address, phone, email, language, timeZone } = input.letterhead;
  return {
    formatVersion: 1,
    reportId: report.id,
    caseId: caseRow.id,
    reference: caseRow.reference,
    version: report.version,
    caseType: approved.caseFields.type ?? caseRow.type,
    title: approved.caseFields.title,
    clientName: approved.caseFields.clientName,
    address: approved.caseFields.address,
    body: approved.body,
    aiAssisted: report.aiAssisted,
    letterhead: { name, address, phone, email, language, timeZone },
    signOff: buildSignOff(input),
    photos: buildPhotos(input),
    documents: buildDocuments(input),
    caseParties: approved.caseParties,
    visits: buildVisits(input),
    inventoryItems: approved.inventoryItems,
  };
}
