import {
  AFTER_REMOVAL,
  applyTestMutation,
  OCCURRED_AT,
  OTHER_OFFICER,
} from '../../../test/helpers/applyTestMutation';
import {
  buildCaseCreate,
  buildDocumentCreate,
  buildInventoryItemCreate,
  buildMutation,
  buildNoteCreate,
  buildPartyCreate,
  buildPhotoCreate,
  buildReportFinalise,
  buildReportSave,
  buildVisitCreate,
} from '../../../test/helpers/mutationBuilders';
import { buildNote, buildPhoto, buildReport, CASE_ID } from '../../../test/helpers/rowBuilders';

const caseId = CASE_ID;
const AFTER_ARCHIVING = { caseFields: { status: 'archived', archivedAt: OCCURRED_AT } };
const caseUpdate = buildMutation('case.update', { id: caseId, title: 'Flood' });

it('rejects a child whose case is missing', () => {
  expect(applyTestMutation(buildNoteCreate({ caseId }), { cases: [] }).code).toBe('case_not_found');
});

it('rejects a member who never had access', () => {
  const result = applyTestMutation(buildNoteCreate({ caseId }), { actor: OTHER_OFFICER });

  expect(result.code).toBe('case_forbidden');
});

it('rejects a second case.create with the same case id', () => {
  expect(applyTestMutation(buildCaseCreate({ id: caseId })).code).toBe('duplicate_id');
});

it('rejects a note.create that would overwrite a note', () => {
  const note = buildNote();

  const result = applyTestMutation(buildNoteCreate({ caseId, id: note.id }), { notes: [note] });

  expect(result.code).toBe('duplicate_id');
});

it.each([
  'note.retract',
  'photo.update',
  'photo.delete',
  'document.delete',
  'party.update',
  'party.delete',
  'visit.update',
  'visit.retract',
  'inventoryItem.update',
  'inventoryItem.delete',
])('rejects %s when its row is missing', type => {
  const mutation = buildMutation(type, { id: buildNote().id, caseId });

  expect(applyTestMutation(mutation).code).toBe('item_not_found');
});

it('leaves the case row out of the changes when no derived value differs', () => {
  expect(applyTestMutation(buildReportSave({ caseId })).changes.cases).toBeUndefined();
});

it('recomputes counters that have drifted from the rows', () => {
  const initialState = { caseFields: { photoCount: 7, docCount: 3 }, photos: [buildPhoto()] };

  const { rows } = applyTestMutation(buildReportSave({ caseId }), initialState);

  expect(rows.cases).toMatchObject([{ photoCount: 1, docCount: 0 }]);
});

it.each([buildNoteCreate, buildPartyCreate, buildInventoryItemCreate])(
  'keeps the counters of a case whose photos were not loaded for %p',
  buildCreate => {
    const { rows } = applyTestMutation(buildCreate({ caseId }), { caseFields: { photoCount: 7 } });

    expect(rows.cases).toMatchObject([{ photoCount: 7 }]);
  },
);

describe.each([
  ['the member lost the case', AFTER_REMOVAL, 'case_forbidden'],
  ['the case was archived', AFTER_ARCHIVING, 'case_archived'],
])('after %s', (_description, initialState, expectedCode) => {
  it.each([
    buildNoteCreate({ caseId }),
    buildPhotoCreate({ caseId }),
    buildDocumentCreate({ caseId }),
    buildPartyCreate({ caseId }),
    buildVisitCreate({ caseId }),
    buildInventoryItemCreate({ caseId }),
  ])('accepts $type as late evidence', mutation => {
    const result = applyTestMutation(mutation, initialState);

    expect(result).toMatchObject({ outcome: 'applied', receivedAfterAccessEnded: true });
  });

  it("accepts a caption for the member's own photo", () => {
    const photo = buildPhoto();
    const mutation = buildMutation('photo.update', { id: photo.id, caseId, caption: 'Hall' });

    const { rows } = applyTestMutation(mutation, { ...initialState, photos: [photo] });

    expect(rows.photos[0].caption).toBe('Hall');
  });

  it("rejects a caption for a colleague's photo", () => {
    const photo = buildPhoto({ authorId: OTHER_OFFICER.id });
    const mutation = buildMutation('photo.update', { id: photo.id, caseId, caption: 'Hall' });

    const result = applyTestMutation(mutation, { ...initialState, photos: [photo] });

    expect(result.code).toBe(expectedCode);
  });

  it('rejects a deletion', () => {
    const photo = buildPhoto();
    const mutation = buildMutation('photo.delete', { id: photo.id, caseId });

    const result = applyTestMutation(mutation, { ...initialState, photos: [photo] });

    expect(result.code).toBe(expectedCode);
  });

  it('rejects a case edit', () => {
    expect(applyTestMutation(caseUpdate, initialState).code).toBe(expectedCode);
  });

  it.each([
    ['a save', buildReportSave],
    ['a finalisation', buildReportFinalise],
  ])('keeps %s as a conflict draft beside the current one', (_name, buildReportMutation) => {
    const draft = buildReport();
    const mutation = buildReportMutation({
      id: draft.id,
      caseId,
      baseRevision: draft.revision,
      body: 'Late text',
    });

    const { rows } = applyTestMutation(mutation, { ...initialState, reports: [draft] });

    expect(rows.reports).toMatchObject([draft, { draftState: 'conflict', body: 'Late text' }]);
  });
});
