import { randomUUID } from 'node:crypto';
import type { MutationType } from '@jurat/domain/mutations/schemas';
import {
  buildCaseCreate,
  buildDocumentCreate,
  buildInventoryItemCreate,
  buildMutation,
  buildNoteCreate,
  buildPartyCreate,
  buildPhotoCreate,
  buildReportFinalise,
  buildReportResolve,
  buildReportSave,
  buildVisitCreate,
} from '../helpers/mutationBuilders';

const COORDINATES = { lat: 51.45, lng: -2.59, accuracyM: 8 };

/** Returns a valid batch that creates a case with one row of each kind, and ends with a `type`. */
export function buildSampleBatch(type: MutationType, assigneeId: string): object[] {
  const currentTime = new Date().toISOString();
  const caseCreate = buildCaseCreate({ assigneeId });
  const caseId = caseCreate.payload.id;
  const note = buildNoteCreate({ caseId });
  const photo = buildPhotoCreate({ caseId, areaLabel: 'Kitchen' });
  const attachment = buildDocumentCreate({ caseId });
  const party = buildPartyCreate({ caseId });
  const visit = buildVisitCreate({
    caseId,
    arrivedAt: currentTime,
    presentPartyIds: [party.payload.id],
  });
  const item = buildInventoryItemCreate({ caseId });
  const report = buildReportSave({ caseId, photoIdsByNumber: { 1: photo.payload.id } });
  const nextDraft = { ...report.payload, baseRevision: report.id };
  const conflictingSave = buildReportSave({ ...report.payload, body: 'I attended at noon.' });
  const withdrawal = buildMutation('case.withdraw', { id: caseId, reason: 'Settled' });

  const finalMutations: Record<MutationType, object[]> = {
    'case.create': [buildCaseCreate()],
    'case.update': [buildMutation('case.update', caseCreate.payload)],
    'case.transition': [
      buildMutation('case.transition', {
        id: caseId,
        fromStatus: 'assigned',
        toStatus: 'on_site',
        comment: 'Arrived',
      }),
    ],
    'case.planVisit': [
      buildMutation('case.planVisit', { id: caseId, plannedVisitAt: currentTime }),
    ],
    'case.withdraw': [withdrawal],
    'case.reinstate': [withdrawal, buildMutation('case.reinstate', { id: caseId })],
    'note.create': [buildNoteCreate({ caseId })],
    'note.retract': [buildMutation('note.retract', { id: note.payload.id, caseId })],
    'photo.create': [buildPhotoCreate({ caseId, areaLabel: 'Hall', ...COORDINATES })],
    'photo.update': [
      buildMutation('photo.update', {
        id: photo.payload.id,
        caseId,
        caption: 'Wall',
        areaLabel: 'Hall',
      }),
    ],
    'photo.delete': [buildMutation('photo.delete', { id: photo.payload.id, caseId })],
    'document.create': [buildDocumentCreate({ caseId })],
    'document.delete': [buildMutation('document.delete', { id: attachment.payload.id, caseId })],
    'report.save': [buildReportSave(nextDraft)],
    'report.resolve': [
      conflictingSave,
      buildReportResolve({ ...nextDraft, conflictReportId: conflictingSave.id }),
    ],
    'report.discard': [
      buildMutation('report.discard', { id: report.payload.id, caseId, baseRevision: report.id }),
    ],
    'report.finalise': [
      buildReportFinalise({
        id: report.payload.id,
        caseId,
        baseRevision: report.id,
        photos: [photo.payload],
        documentIds: [attachment.payload.id],
        caseParties: [party.payload],
        visitIds: [visit.payload.id],
        inventoryItems: [item.payload],
      }),
    ],
    'party.create': [buildPartyCreate({ caseId })],
    'party.update': [buildMutation('party.update', party.payload)],
    'party.delete': [buildMutation('party.delete', { id: party.payload.id, caseId })],
    'visit.create': [
      buildVisitCreate({ ...visit.payload, id: randomUUID(), arrivalCoordinates: COORDINATES }),
    ],
    'visit.update': [buildMutation('visit.update', visit.payload)],
    'visit.end': [
      buildMutation('visit.end', {
        id: visit.payload.id,
        caseId,
        leftAt: currentTime,
        departureCoordinates: COORDINATES,
        enteredAfterwards: false,
      }),
    ],
    'visit.locate': [
      buildMutation('visit.locate', {
        id: visit.payload.id,
        caseId,
        field: 'arrivalCoordinates',
        coordinates: COORDINATES,
      }),
    ],
    'visit.retract': [buildMutation('visit.retract', { id: visit.payload.id, caseId })],
    'inventoryItem.create': [buildInventoryItemCreate({ caseId })],
    'inventoryItem.update': [buildMutation('inventoryItem.update', item.payload)],
    'inventoryItem.delete': [
      buildMutation('inventoryItem.delete', { id: item.payload.id, caseId }),
    ],
  };
  return [caseCreate, note, photo, attachment, party, visit, item, report, ...finalMutations[type]];
}
