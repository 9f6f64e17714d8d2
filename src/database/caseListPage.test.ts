import { buildCase, MEMBER_ID } from '../../test/helpers/rowBuilders';
import { createStoreDatabase } from '../../test/helpers/storeDatabase';
import { loadCaseListPage, MAX_FILTER_COUNT } from './caseListPage';

const TODAY = '2026-03-20';

const CASES = [
  buildCase({
    id: 'overdue',
    dueDate: '2026-03-19',
    createdAt: '2026-03-02',
    updatedAt: '2026-03-09',
  }),
  buildCase({
    id: 'review',
    status: 'review',
    dueDate: TODAY,
    createdAt: '2026-03-01',
    updatedAt: '2026-03-08',
    assigneeId: MEMBER_ID,
  }),
  buildCase({
    id: 'upcoming',
    dueDate: '2026-03-21',
    createdAt: '2026-03-03',
    updatedAt: '2026-03-07',
  }),
  buildCase({ id: 'closed', status: 'closed', dueDate: '2026-03-01' }),
  buildCase({ id: 'withdrawn', dueDate: '2026-03-02', withdrawnAt: '2026-03-02T09:00:00.000Z' }),
];

async function loadPage({ cases = CASES, filter = {}, ...request } = {}) {
  return loadCaseListPage(await createStoreDatabase({ cases }), {
    memberId: MEMBER_ID,
    filter: { status: 'open', searchTerms: [], ...filter },
    sort: 'dueDate',
    limit: 10,
    today: TODAY,
    ...request,
  });
}

function getCaseIds(page) {
  return page.items.map(item => item.summary.id);
}

it.each([
  [{ status: 'open' }, ['overdue', 'review', 'upcoming']],
  [{ status: 'new' }, ['overdue', 'upcoming']],
  [{ status: 'withdrawn' }, ['withdrawn']],
  [{ status: 'all' }, ['closed', 'withdrawn', 'overdue', 'review', 'upcoming']],
  [{ assigneeId: MEMBER_ID }, ['review']],
  [{ assigneeId: null }, ['overdue', 'upcoming']],
  [{ status: 'all', overdueOn: TODAY }, ['overdue']],
])('filters by %j', async (filter, expectedIds) => {
  expect(getCaseIds(await loadPage({ filter }))).toEqual(expectedIds);
});

it.each([
  ['newest', ['upcoming', 'overdue', 'review']],
  ['oldest', ['review', 'overdue', 'upcoming']],
  ['updated', ['overdue', 'review', 'upcoming']],
])('sorts by %s across statuses', async (sort, expectedIds) => {
  expect(getCaseIds(await loadPage({ sort }))).toEqual(expectedIds);
});

it.each([
  [2, true],
  [3, false],
])('with a limit of %i on 3 cases, sets hasMore to %s', async (limit, hasMore) => {
  expect(await loadPage({ limit })).toMatchObject({ hasMore });
});

it('counts what each quick filter would keep', async () => {
  const { counts } = await loadPage();

  expect(counts).toEqual({ current: 3, overdue: 1, unassigned: 2, review: 1 });
});

it('keeps the quick filter counts while one of them is on', async () => {
  const { counts } = await loadPage({ filter: { status: 'review' } });

  expect(counts).toEqual({ current: 1, overdue: 1, unassigned: 2, review: 1 });
});

it('limits the overdue and review counts to the chosen assignee', async () => {
  const { counts } = await loadPage({ filter: { assigneeId: MEMBER_ID } });

  expect(counts).toMatchObject({ overdue: 0, review: 1 });
});

it('stops counting just past the maximum', async () => {
  const cases = Array.from({ length: 1200 }, (_, index) => buildCase({ id: String(index) }));

  const { counts } = await loadPage({ cases });

  expect(counts.current).toBe(MAX_FILTER_COUNT + 1);
});
