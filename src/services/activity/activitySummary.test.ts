/** @jest-environment ./test/jest/timeZoneEnvironment.js */
import {
  buildCase,
  buildFinalReport,
  buildPhoto,
  buildReport,
  CREATED_AT,
  MEMBER_ID,
} from '../../../test/helpers/rowBuilders';
import { createStoreDatabase } from '../../../test/helpers/storeDatabase';
import { MEASURES } from '../../types/activity';
import { loadActivityList } from './activityList';
import { loadActivitySummary } from './activitySummary';

const FEBRUARY = '2026-02-10T09:00:00.000Z';
const ROWS = {
  cases: [
    buildCase({ assigneeId: MEMBER_ID, status: 'drafting' }),
    buildCase({ id: 'withdrawn', withdrawnAt: CREATED_AT }),
    buildCase({ id: 'closed', status: 'closed', createdAt: FEBRUARY, closedAt: CREATED_AT }),
    buildCase({ id: 'archived', status: 'archived', closedAt: '2026-03-30T09:00:00.000Z' }),
    buildCase({ id: 'updatedSince', status: 'closed', createdAt: FEBRUARY, closedAt: FEBRUARY }),
  ],
  reports: [
    buildFinalReport({ finalisedAt: FEBRUARY }),
    buildFinalReport({ version: 2 }),
    buildReport({ version: 3 }),
  ],
  photos: [buildPhoto(), buildPhoto({ caseId: 'closed' }), buildPhoto({ deletedAt: CREATED_AT })],
};

beforeEach(() => setTimeZone('Europe/Paris'));

async function loadMarch(measure, rows = ROWS) {
  return loadActivitySummary(await createStoreDatabase(rows), '2026-03', measure);
}

const getCounts = scopeCounts => scopeCounts.map(({ count }) => count);

it('counts each measure in the month and in the previous one', async () => {
  expect((await loadMarch('closed')).totals).toMatchObject([
    { scope: { measure: 'opened' }, count: 3, previousCount: 2 },
    { scope: { measure: 'closed' }, count: 2, previousCount: 1 },
    { scope: { measure: 'reports' }, count: 1, previousCount: 1 },
    { scope: { measure: 'photos' }, count: 2, previousCount: 0 },
  ]);
});

it('counts closed and archived cases in the week of their closing', async () => {
  expect(getCounts((await loadMarch('closed')).weeks)).toEqual([0, 0, 1, 0, 0, 1]);
});

it('counts by assignee, highest first', async () => {
  expect((await loadMarch('opened')).assignees).toMatchObject([
    { scope: { assigneeId: null }, count: 2 },
    { scope: { assigneeId: MEMBER_ID }, count: 1 },
  ]);
});

it('ends the twelve-month trend at the chosen month', async () => {
  expect(getCounts((await loadMarch('opened')).trend)).toEqual([...Array(10).fill(0), 2, 3]);
});

it('leaves a withdrawn case out of the open cases', async () => {
  expect(getCounts((await loadMarch('opened')).statuses)).toEqual([0, 0, 0, 1, 0]);
});

it.each([
  ['Europe/Paris', '2026-02-28T22:59:59.999Z', 0],
  ['Europe/Paris', '2026-02-28T23:00:00.000Z', 1],
  ['Europe/Paris', '2026-03-31T21:59:59.999Z', 1],
  ['Europe/Paris', '2026-03-31T22:00:00.000Z', 0],
  ['America/Los_Angeles', '2026-04-01T06:59:59.999Z', 1],
  ['Pacific/Noumea', '2026-03-31T13:00:00.000Z', 0],
])('in %s counts a closing at %s as %d in March', async (timeZone, closedAt, expectedCount) => {
  setTimeZone(timeZone);

  const { trend } = await loadMarch('closed', {
    cases: [buildCase({ status: 'closed', closedAt })],
  });

  expect(trend.at(-1).count).toBe(expectedCount);
});

it.each(MEASURES)('lists as many items as each card and bar counts for %s', async measure => {
  const database = await createStoreDatabase(ROWS);
  const { totals, weeks, assignees, trend, statuses } = await loadActivitySummary(
    database,
    '2026-03',
    measure,
  );
  const scopeCounts = [...totals, ...weeks, ...assignees, ...trend, ...statuses];

  const lists = await Promise.all(
    scopeCounts.map(({ scope }) =>
      loadActivityList(database, { memberId: MEMBER_ID, scope, limit: 10 }),
    ),
  );

  expect(lists.map(list => list.rows.length)).toEqual(getCounts(scopeCounts));
});
