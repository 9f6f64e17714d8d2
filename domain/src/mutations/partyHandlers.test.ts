import { applyTestMutation, OCCURRED_AT, OFFICER } from '../../../test/helpers/applyTestMutation';
import { buildMutation, buildPartyCreate } from '../../../test/helpers/mutationBuilders';
import { buildParty, CASE_ID, CREATED_AT } from '../../../test/helpers/rowBuilders';
import { NO_CHANGE } from './handlerResult';

function applyToParty(type, party, fields) {
  const mutation = buildMutation(type, { id: party.id, caseId: CASE_ID, ...fields });
  return applyTestMutation(mutation, { caseParties: [party] });
}

it('adds a party to the case', () => {
  const mutation = buildPartyCreate({ caseId: CASE_ID, role: 'debtor' });

  const { rows } = applyTestMutation(mutation);

  expect(rows.caseParties).toMatchObject([{ ...mutation.payload, authorId: OFFICER.id }]);
});

it('changes only the fields that an update carries', () => {
  const party = buildParty();

  const { rows } = applyToParty('party.update', party, { role: 'witness' });

  expect(rows.caseParties).toEqual([{ ...party, role: 'witness' }]);
});

it('does nothing when an update changes no value', () => {
  const party = buildParty({ role: 'witness' });

  expect(applyToParty('party.update', party, { role: 'witness' })).toMatchObject(NO_CHANGE);
});

it('leaves a tombstone for a deleted party', () => {
  expect(applyToParty('party.delete', buildParty()).rows.caseParties[0].deletedAt).toBe(
    OCCURRED_AT,
  );
});

it('keeps a party deleted when an update arrives later', () => {
  const party = buildParty({ deletedAt: CREATED_AT });

  const { rows } = applyToParty('party.update', party, { role: 'witness' });

  expect(rows.caseParties[0].deletedAt).toBe(CREATED_AT);
});
