import { OFFICER, OTHER_OFFICER } from '../../../test/helpers/applyTestMutation';
import { buildCase } from '../../../test/helpers/rowBuilders';
import { getWriteAccess } from './access';

const receivedAt = '2026-03-31T12:00:00.000Z';
const THIRTY_DAYS_EARLIER = '2026-03-01T12:00:00.000Z';
const OVER_THIRTY_DAYS_EARLIER = '2026-03-01T11:59:59.999Z';

it.each([
  ['full', null],
  ['evidence_only', THIRTY_DAYS_EARLIER],
  ['none', OVER_THIRTY_DAYS_EARLIER],
])('gives %s access to a visible case whose archivedAt is %s', (expectedAccess, archivedAt) => {
  const input = { actor: OFFICER, caseRow: buildCase({ archivedAt }), removedAt: null, receivedAt };

  expect(getWriteAccess(input)).toBe(expectedAccess);
});

it.each([
  ['none', null],
  ['evidence_only', THIRTY_DAYS_EARLIER],
  ['none', OVER_THIRTY_DAYS_EARLIER],
])('gives %s access to an invisible case when removedAt is %s', (expectedAccess, removedAt) => {
  const input = { actor: OTHER_OFFICER, caseRow: buildCase(), removedAt, receivedAt };

  expect(getWriteAccess(input)).toBe(expectedAccess);
});

it('gives full access to a member who has regained the case', () => {
  const removedAt = OVER_THIRTY_DAYS_EARLIER;

  expect(getWriteAccess({ actor: OFFICER, caseRow: buildCase(), removedAt, receivedAt })).toBe(
    'full',
  );
});

it('starts no second grace period when a member loses an archived case', () => {
  const caseRow = buildCase({ archivedAt: OVER_THIRTY_DAYS_EARLIER });
  const input = { actor: OTHER_OFFICER, caseRow, removedAt: receivedAt, receivedAt };

  expect(getWriteAccess(input)).toBe('none');
});
