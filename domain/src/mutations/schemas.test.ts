import {
  buildCaseCreate,
  buildDocumentCreate,
  buildInventoryItemCreate,
  buildMutation,
  buildNoteCreate,
  buildPhotoCreate,
  buildReportFinalise,
  buildReportSave,
  buildVisitCreate,
} from '../../../test/helpers/mutationBuilders';
import { CASE_ID } from '../../../test/helpers/rowBuilders';
import { MAX_MEDIA_BYTES } from '../model/media';
import { mutationSchema } from './schemas';

const caseId = CASE_ID;

it.each([
  ['titleLength', buildCaseCreate({ title: 'ab' })],
  ['invalidDate', buildCaseCreate({ dueDate: '2026-02-30' })],
  ['invalidDate', buildCaseCreate({ dueDate: '0000-01-01' })],
  ['required', buildNoteCreate({ caseId, text: ' \n ' })],
  ['longTextTooLong', buildNoteCreate({ caseId, text: 'a'.repeat(10_001) })],
  ['reportTooLong', buildReportSave({ caseId, body: 'a'.repeat(60_001) })],
  ['required', buildReportFinalise({ caseId, body: '\n' })],
  ['fileEmpty', buildPhotoCreate({ caseId, sizeBytes: 0 })],
  ['fileTooLarge', buildDocumentCreate({ caseId, sizeBytes: MAX_MEDIA_BYTES + 1 })],
  ['invalidQuantity', buildInventoryItemCreate({ caseId, quantity: 1.5 })],
  ['departureBeforeArrival', buildVisitCreate({ caseId, leftAt: '2020-01-01T00:00:00Z' })],
  ['required', buildMutation('case.withdraw', { id: caseId, reason: '' })],
])('reports %s for invalid mutation %#', (expectedKey, mutation) => {
  expect(mutationSchema.safeParse(mutation).error.issues).toMatchObject([{ message: expectedKey }]);
});

it.each([
  buildNoteCreate({ caseId, text: 'a'.repeat(10_000) }),
  buildReportSave({ caseId, body: 'a'.repeat(60_000) }),
  buildDocumentCreate({ caseId, sizeBytes: MAX_MEDIA_BYTES }),
])('accepts $type at its limit', mutation => {
  expect(mutationSchema.safeParse(mutation).success).toBe(true);
});

it('compares the times of a visit across UTC offsets', () => {
  const times = { arrivedAt: '2026-10-25T02:45:00+02:00', leftAt: '2026-10-25T02:15:00+01:00' };

  expect(mutationSchema.safeParse(buildVisitCreate({ caseId, ...times })).success).toBe(true);
});

it('drops fields that only the server may set', () => {
  const mutation = buildMutation('case.update', { id: caseId, status: 'closed', reference: '1' });

  expect(mutationSchema.parse(mutation).payload).toEqual({ id: caseId });
});

it('converts ids to lower case', () => {
  const mutation = buildNoteCreate({ caseId: caseId.toUpperCase() });

  expect(mutationSchema.parse(mutation).payload.caseId).toBe(caseId);
});
