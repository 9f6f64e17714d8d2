import { randomUUID } from 'node:crypto';
import { buildPartyCreate } from '../../../test/helpers/mutationBuilders';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import { addCase, readCaseRows } from '../../../test/helpers/testDevice';
import { recordAttempt } from './attemptRecording';

const firm = setUpFakeServer();
let device;
let caseId;

beforeEach(async () => {
  device = await firm.createAdminDevice();
  caseId = await addCase(device, { type: 'service' });
});

function saveAttempt(fields) {
  return recordAttempt(device.session, {
    id: randomUUID(),
    caseId,
    address: '',
    arrivedAt: new Date().toISOString(),
    arrivalCoordinates: null,
    enteredAfterwards: false,
    outcome: 'left_with_person',
    recipient: { name: 'Helene Price' },
    recipientCapacity: 'Spouse',
    ...fields,
  });
}

it.each([
  ['left_with_person', 'other'],
  ['served_in_person', 'addressee'],
  ['refused', 'addressee'],
])('adds the recipient of outcome %s as a party with role %s', async (outcome, role) => {
  await saveAttempt({ outcome });

  const { caseParties, visits } = await readCaseRows(device, caseId);
  expect(caseParties).toMatchObject([
    { id: visits[0].recipientPartyId, name: 'Helene Price', role },
  ]);
});

it('reuses a party whose name differs only by case and accents', async () => {
  const { payload } = buildPartyCreate({ caseId, name: 'Hélène PRICE' });
  await device.session.writer.commitMutation('party.create', payload);

  await saveAttempt();

  expect(await readCaseRows(device, caseId)).toMatchObject({
    caseParties: [{ id: payload.id }],
    visits: [{ recipientPartyId: payload.id }],
  });
});

it('adds no party when the attempt is rejected', async () => {
  await expect(saveAttempt({ recipientCapacity: 'x'.repeat(121) })).rejects.toMatchObject({
    code: 'invalid_request',
  });

  expect((await readCaseRows(device, caseId)).caseParties).toEqual([]);
});
