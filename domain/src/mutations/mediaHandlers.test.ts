import { applyTestMutation, OCCURRED_AT } from '../../../test/helpers/applyTestMutation';
import {
  buildDocumentCreate,
  buildMutation,
  buildPhotoCreate,
} from '../../../test/helpers/mutationBuilders';
import {
  buildDocument,
  buildFinalReport,
  buildPhoto,
  CASE_ID,
  CREATED_AT,
} from '../../../test/helpers/rowBuilders';
import { NO_CHANGE } from './handlerResult';

const caseId = CASE_ID;

it('keeps a proposed photo number that is free', () => {
  const { rows } = applyTestMutation(buildPhotoCreate({ caseId, photoNumber: 4 }));

  expect(rows.photos[0].photoNumber).toBe(4);
});

it('numbers a photo after the highest when its proposed number is taken', () => {
  const photos = [buildPhoto({ photoNumber: 1 }), buildPhoto({ photoNumber: 5 })];

  const { changes } = applyTestMutation(buildPhotoCreate({ caseId, photoNumber: 1 }), { photos });

  expect(changes.photos).toMatchObject([{ photoNumber: 6 }]);
});

it('never reuses the number of a deleted photo', () => {
  const photos = [buildPhoto({ photoNumber: 1, deletedAt: CREATED_AT })];

  const { changes } = applyTestMutation(buildPhotoCreate({ caseId, photoNumber: 1 }), { photos });

  expect(changes.photos).toMatchObject([{ photoNumber: 2 }]);
});

it('audits the previous caption', () => {
  const photo = buildPhoto({ caption: 'Hall' });
  const mutation = buildMutation('photo.update', { id: photo.id, caseId, caption: 'Landing' });

  const { auditEntries } = applyTestMutation(mutation, { photos: [photo] });

  expect(auditEntries[0].changes).toEqual([
    { field: 'caption', previousValue: 'Hall', value: 'Landing' },
  ]);
});

describe.each([
  ['photo', 'photos', 'photoCount', buildPhoto, buildPhotoCreate],
  ['document', 'documents', 'docCount', buildDocument, buildDocumentCreate],
])('a %s', (kind, table, counter, buildRow, buildCreate) => {
  function deleteRow(row, initialState) {
    const mutation = buildMutation(`${kind}.delete`, { id: row.id, caseId });
    return applyTestMutation(mutation, { [table]: [row], ...initialState });
  }

  it('is counted once created', () => {
    expect(applyTestMutation(buildCreate({ caseId })).rows.cases[0][counter]).toBe(1);
  });

  it('leaves a tombstone when deleted', () => {
    const row = buildRow();

    expect(deleteRow(row).rows[table]).toEqual([{ ...row, deletedAt: OCCURRED_AT }]);
  });

  it('is not counted once deleted', () => {
    const { rows } = deleteRow(buildRow(), { caseFields: { [counter]: 1 } });

    expect(rows.cases[0][counter]).toBe(0);
  });

  it('is deleted only once', () => {
    expect(deleteRow(buildRow({ deletedAt: CREATED_AT }))).toMatchObject(NO_CHANGE);
  });

  it('cannot be deleted while a final report includes it', () => {
    const row = buildRow();
    const reports = [buildFinalReport({ includedMediaIds: [row.id] })];

    expect(deleteRow(row, { reports }).code).toBe('media_in_final_report');
  });
});
