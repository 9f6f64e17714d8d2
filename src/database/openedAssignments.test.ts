import { subDays } from 'date-fns/subDays';
import { buildCase, CASE_ID, MEMBER_ID } from '../../test/helpers/rowBuilders';
import { createStoreDatabase } from '../../test/helpers/storeDatabase';
import { upsertCases } from './cases';
import {
  deleteOrphanedAssignments,
  isNewlyAssigned,
  markAssignmentOpened,
} from './openedAssignments';
import { deleteRowSet } from './rowSets';

const NOW = new Date().toISOString();
const ASSIGNED_CASE = buildCase({
  status: 'assigned',
  assigneeId: MEMBER_ID,
  assignedBy: 'clerk',
  assignedAt: subDays(NOW, 1).toISOString(),
});

async function createDatabaseWithOpenedCase() {
  const database = await createStoreDatabase({ cases: [ASSIGNED_CASE] });
  await markAssignmentOpened(database, CASE_ID);
  return database;
}

it.each([
  ['assigned by a colleague yesterday', true, {}],
  ['taken on by the member', false, { assignedBy: MEMBER_ID }],
  ['assigned to a colleague', false, { assigneeId: 'colleague' }],
  [
    'assigned a week before the first sign-in',
    false,
    { assignedAt: subDays(NOW, 7).toISOString() },
  ],
  ['closed', false, { status: 'closed', closedAt: NOW }],
  ['withdrawn', false, { withdrawnAt: NOW }],
])('for a case %s, isNewlyAssigned is %s', async (_, expected, overrides) => {
  const database = await createStoreDatabase({ cases: [{ ...ASSIGNED_CASE, ...overrides }] });

  expect(await isNewlyAssigned(database, MEMBER_ID, CASE_ID)).toBe(expected);
});

it('removes the mark once the case is opened', async () => {
  const database = await createDatabaseWithOpenedCase();

  expect(await isNewlyAssigned(database, MEMBER_ID, CASE_ID)).toBe(false);
});

it('marks an opened case again after a new assignment', async () => {
  const database = await createDatabaseWithOpenedCase();

  await upsertCases(database, [{ ...ASSIGNED_CASE, assignedAt: NOW }]);

  expect(await isNewlyAssigned(database, MEMBER_ID, CASE_ID)).toBe(true);
});

it('deletes the record of a case that left the store', async () => {
  const database = await createDatabaseWithOpenedCase();
  await deleteRowSet(database, [CASE_ID]);

  await deleteOrphanedAssignments(database);

  expect(await database.execute('SELECT * FROM opened_assignments')).toEqual([]);
});
