import { ADMIN, CLERK, OFFICER, OTHER_OFFICER } from '../../../test/helpers/applyTestMutation';
import { buildCase } from '../../../test/helpers/rowBuilders';
import { canViewCase } from './permissions';

it.each([
  ['its creator', OFFICER],
  ['a clerk', CLERK],
  ['an admin', ADMIN],
])('shows an unassigned case to %s', (_description, actor) => {
  expect(canViewCase(actor, buildCase())).toBe(true);
});

it('shows a case to its assignee', () => {
  expect(canViewCase(OTHER_OFFICER, buildCase({ assigneeId: OTHER_OFFICER.id }))).toBe(true);
});

it('hides a case from any other officer', () => {
  expect(canViewCase(OTHER_OFFICER, buildCase())).toBe(false);
});
