import { CREATED_AT } from '../../../test/helpers/rowBuilders';
import { getAllowedTransitions, isCaseOpen } from './transitions';

it.each([
  ['clerk', 'new', ['assigned']],
  ['clerk', 'assigned', ['on_site']],
  ['clerk', 'on_site', ['drafting']],
  ['clerk', 'drafting', ['review']],
  ['clerk', 'review', ['closed', 'drafting']],
  ['clerk', 'closed', ['archived']],
  ['admin', 'closed', ['archived']],
  ['admin', 'archived', []],
  ['officer', 'review', ['drafting']],
  ['officer', 'closed', []],
])('lets the role %s move a case from %s to %j', (role, status, expectedStatuses) => {
  expect(getAllowedTransitions(status, role)).toEqual(expectedStatuses);
});

it.each([
  [true, { status: 'review', withdrawnAt: null }],
  [false, { status: 'closed', withdrawnAt: null }],
  [false, { status: 'archived', withdrawnAt: null }],
  [false, { status: 'assigned', withdrawnAt: CREATED_AT }],
])('isCaseOpen returns %s for %j', (expected, caseRow) => {
  expect(isCaseOpen(caseRow)).toBe(expected);
});
