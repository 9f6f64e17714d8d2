import {
  buildCaseCreate,
  buildNoteCreate,
  buildReportSave,
} from '../../../test/helpers/mutationBuilders';
import { CASE_ID } from '../../../test/helpers/rowBuilders';
import { parsePushBatch } from './pushBatch';

it('rejects an invalid mutation with a message that names the field', () => {
  const mutation = buildCaseCreate({ title: 'ab' });

  expect(parsePushBatch([mutation]).items[0].invalidResult).toEqual({
    id: mutation.id,
    outcome: 'rejected',
    error: {
      status: 422,
      code: 'invalid_request',
      message: 'payload.title: Use 3 to 120 characters.',
    },
  });
});

it.each([null, 'text', { id: 7 }])('rejects %j under an empty id', input => {
  expect(parsePushBatch([input]).items[0].invalidResult).toMatchObject({
    id: '',
    outcome: 'rejected',
  });
});

it('lists each case once', () => {
  const mutations = [buildCaseCreate({ id: CASE_ID }), buildNoteCreate({ caseId: CASE_ID })];

  expect(parsePushBatch(mutations).caseIds).toEqual([CASE_ID]);
});

it('lists both ids that a saved draft could take', () => {
  const mutation = buildReportSave({ caseId: CASE_ID });

  expect(parsePushBatch([mutation]).rowIds).toEqual([mutation.payload.id, mutation.id]);
});

it('needs no other row of a case that only gains a note', () => {
  expect(parsePushBatch([buildNoteCreate({ caseId: CASE_ID })]).fullyReadCaseIds).toEqual([]);
});

it('needs every row of a case that gains a note and a draft', () => {
  const mutations = [buildNoteCreate({ caseId: CASE_ID }), buildReportSave({ caseId: CASE_ID })];

  expect(parsePushBatch(mutations).fullyReadCaseIds).toEqual([CASE_ID]);
});
