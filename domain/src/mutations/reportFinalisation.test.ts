import { randomUUID } from 'node:crypto';
import {
  applyTestMutation,
  CLERK,
  OCCURRED_AT,
  OFFICER,
  RECEIVED_AT,
} from '../../../test/helpers/applyTestMutation';
import { buildReportFinalise, buildReportSave } from '../../../test/helpers/mutationBuilders';
import {
  buildDocument,
  buildPhoto,
  buildReport,
  buildVisit,
  CASE_ID,
  CREATED_AT,
} from '../../../test/helpers/rowBuilders';

const body = 'The ceiling is stained (Photo 1).';
const draft = buildReport({ aiAssisted: true });
const citedPhoto = buildPhoto({ photoNumber: 1 });
const uncitedPhoto = buildPhoto({ photoNumber: 2 });
const caseDocument = buildDocument();

function finaliseDraft(fields, initialState) {
  const photos = [citedPhoto, uncitedPhoto];
  const mutation = buildReportFinalise({
    id: draft.id,
    caseId: CASE_ID,
    baseRevision: draft.revision,
    body,
    photos,
    documentIds: [caseDocument.id],
    ...fields,
  });
  return applyTestMutation(mutation, {
    reports: [draft],
    photos,
    documents: [caseDocument],
    ...initialState,
  });
}

it('locks the approved text in the name of the officer', () => {
  expect(finaliseDraft().rows.reports).toMatchObject([
    { status: 'final', version: 1, body, finalisedBy: OFFICER.id, finalisedAt: OCCURRED_AT },
  ]);
});

it('records the included media', () => {
  const { rows } = finaliseDraft();

  expect(rows.reports[0].includedMediaIds).toEqual([
    citedPhoto.id,
    uncitedPhoto.id,
    caseDocument.id,
  ]);
});

it('finalises a report that was never saved', () => {
  const { rows } = finaliseDraft({ baseRevision: null }, { reports: [] });

  expect(rows.reports).toMatchObject([{ status: 'final', version: 1 }]);
});

it('rejects a clerk', () => {
  expect(finaliseDraft({}, { actor: CLERK }).code).toBe('role_forbidden');
});

it('keeps the approved text as a conflict draft when baseRevision is stale', () => {
  const { rows } = finaliseDraft({ baseRevision: randomUUID() });

  expect(rows.reports).toMatchObject([
    draft,
    { draftState: 'conflict', body, finaliseFailure: 'stale_revision' },
  ]);
});

it.each([
  ['final report', draft.revision],
  ['conflict draft', randomUUID()],
])('carries aiAssisted over to the %s', (_description, baseRevision) => {
  expect(finaliseDraft({ baseRevision }).changes.reports).toMatchObject([{ aiAssisted: true }]);
});

it.each([
  ['a cited photo was renumbered', { photos: [{ ...citedPhoto, photoNumber: 3 }, uncitedPhoto] }],
  ['a photo was deleted', { photos: [citedPhoto, { ...uncitedPhoto, deletedAt: CREATED_AT }] }],
  ['a document was deleted', { documents: [{ ...caseDocument, deletedAt: CREATED_AT }] }],
])('keeps the approved text as the draft when %s', (_description, initialState) => {
  expect(finaliseDraft({}, initialState)).toMatchObject({
    outcome: 'conflict',
    rows: { reports: [{ draftState: 'current', body, finaliseFailure: 'media_changed' }] },
  });
});

it('finalises although an uncited photo was renumbered', () => {
  const { rows } = finaliseDraft({}, { photos: [citedPhoto, { ...uncitedPhoto, photoNumber: 3 }] });

  expect(rows.reports[0].status).toBe('final');
});

it('keeps the approved text as the draft when a visit was retracted before the sign-off', () => {
  const visit = buildVisit({ retractedAt: CREATED_AT });

  const { rows } = finaliseDraft({ visitIds: [visit.id] }, { visits: [visit] });

  expect(rows.reports).toMatchObject([
    { status: 'draft', body, finaliseFailure: 'visit_retracted' },
  ]);
});

it('finalises although a visit was retracted after the sign-off', () => {
  const visit = buildVisit({ retractedAt: RECEIVED_AT });

  const { rows } = finaliseDraft({ visitIds: [visit.id] }, { visits: [visit] });

  expect(rows.reports[0].status).toBe('final');
});

it('flags the case after a failed finalisation', () => {
  expect(finaliseDraft({}, { photos: [] }).rows.cases[0].hasConflict).toBe(true);
});

it('clears the flag of a failed finalisation at the next save', () => {
  const failedRows = finaliseDraft({}, { photos: [] }).rows;
  const baseRevision = failedRows.reports[0].revision;
  const mutation = buildReportSave({ id: draft.id, caseId: CASE_ID, baseRevision });

  expect(applyTestMutation(mutation, failedRows).rows.cases[0].hasConflict).toBe(false);
});
