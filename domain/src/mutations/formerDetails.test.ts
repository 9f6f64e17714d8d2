import { applyTestMutation } from '../../../test/helpers/applyTestMutation';
import { buildMutation } from '../../../test/helpers/mutationBuilders';
import { buildParty, CASE_ID } from '../../../test/helpers/rowBuilders';

it('records the client name that an update replaces', () => {
  const mutation = buildMutation('case.update', {
    id: CASE_ID,
    title: 'Leak',
    clientName: 'Okafor',
  });

  const { rows } = applyTestMutation(mutation, { caseFields: { clientName: 'Ocafor' } });

  expect(rows.cases[0].formerDetails).toEqual([{ partyId: null, kind: 'name', value: 'Ocafor' }]);
});

it('records the address of a party that an update replaces', () => {
  const party = buildParty({ address: '9 Elm Close' });
  const mutation = buildMutation('party.update', { id: party.id, caseId: CASE_ID, address: '' });

  const { rows } = applyTestMutation(mutation, { caseParties: [party] });

  expect(rows.cases[0].formerDetails).toEqual([
    { partyId: party.id, kind: 'address', value: '9 Elm Close' },
  ]);
});
