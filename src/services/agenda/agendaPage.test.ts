/** @jest-environment ./test/jest/timeZoneEnvironment.js */
import { buildCase, buildVisit, MEMBER_ID } from '../../../test/helpers/rowBuilders';
import { createStoreDatabase } from '../../../test/helpers/storeDatabase';
import { loadAgendaPage } from './agendaPage';
import { loadDayCounts } from './dayCounts';

const TODAY = '2026-03-20';

beforeEach(() => setTimeZone('Europe/Paris'));

async function loadPage(rows, request = {}) {
  return loadAgendaPage(await createStoreDatabase(rows), {
    memberId: MEMBER_ID,
    today: TODAY,
    startDate: TODAY,
    overdueLimit: 10,
    limit: 10,
    ...request,
  });
}

const describeEntries = entries => entries.map(({ date, caseId }) => `${date} ${caseId}`);

describe('deadlines', () => {
  const cases = [
    buildCase({ id: 'later', dueDate: '2026-03-25', assigneeId: MEMBER_ID }),
    buildCase({ id: 'today', dueDate: TODAY, status: 'review' }),
    buildCase({ id: 'yesterday', dueDate: '2026-03-19' }),
    buildCase({ id: 'oldest', dueDate: '2026-03-11', status: 'drafting' }),
  ];

  it('lists overdue cases apart, oldest first', async () => {
    const { overdueEntries } = await loadPage({ cases });

    expect(describeEntries(overdueEntries)).toEqual(['2026-03-11 oldest', '2026-03-19 yesterday']);
  });

  it('counts the overdue cases that it does not load', async () => {
    expect(await loadPage({ cases }, { overdueLimit: 0 })).toMatchObject({
      overdueEntries: [],
      overdueCount: 2,
    });
  });

  it.each([
    [{}, ['2026-03-20 today', '2026-03-25 later']],
    [{ startDate: '2026-03-21' }, ['2026-03-25 later']],
    [{ assigneeId: MEMBER_ID }, ['2026-03-25 later']],
    [{ assigneeId: null }, ['2026-03-20 today']],
  ])('lists the days for %j', async (request, expected) => {
    expect(describeEntries((await loadPage({ cases }, request)).entries)).toEqual(expected);
  });

  it('lists an overdue case once when its own day is chosen', async () => {
    const page = await loadPage({ cases }, { startDate: '2026-03-19', limit: 1 });

    expect(page).toMatchObject({
      overdueEntries: [{ caseId: 'oldest' }],
      entries: [{ caseId: 'yesterday' }],
    });
  });

  it('reports the date at which the next page starts', async () => {
    expect((await loadPage({ cases }, { limit: 1 })).nextDate).toBe('2026-03-25');
  });
});

it.each([
  { status: 'closed' },
  { status: 'archived' },
  { withdrawnAt: '2026-03-12T09:00:00.000Z' },
])('omits a case with %j', async fields => {
  const cases = [
    buildCase({ id: 'overdue', dueDate: '2026-03-19', ...fields }),
    buildCase({ id: 'upcoming', plannedVisitAt: '2026-03-21T09:00:00.000Z', ...fields }),
  ];

  expect(await loadPage({ cases })).toMatchObject({ entries: [], overdueCount: 0 });
});

it('lists the visits of a day by time, before its deadlines', async () => {
  const cases = [
    buildCase({ id: 'deadline', dueDate: TODAY }),
    buildCase({ id: 'afternoon', dueDate: TODAY, plannedVisitAt: '2026-03-20T14:00:00.000Z' }),
    buildCase({ id: 'morning', dueDate: TODAY, plannedVisitAt: '2026-03-20T08:00:00.000Z' }),
  ];

  const { entries } = await loadPage({ cases });

  expect(entries.map(entry => entry.caseId)).toEqual(['morning', 'afternoon', 'deadline']);
});

it.each([
  ['Europe/Paris', '2026-03-23'],
  ['America/Los_Angeles', '2026-03-22'],
  ['Pacific/Noumea', '2026-03-23'],
])('in %s lists a visit on %s and leaves the due date as it is', async (timeZone, visitDate) => {
  setTimeZone(timeZone);
  const cases = [buildCase({ dueDate: '2026-04-01', plannedVisitAt: '2026-03-22T23:30:00.000Z' })];

  const { entries } = await loadPage({ cases });

  expect(entries.map(entry => entry.date)).toEqual([visitDate, '2026-04-01']);
});

it('lists the attempts of a service case without the retracted ones', async () => {
  const visits = [
    buildVisit({ outcome: 'no_answer' }),
    buildVisit({ outcome: 'refused', retractedAt: '2026-03-11T09:00:00.000Z' }),
  ];

  const { entries } = await loadPage({ cases: [buildCase({ type: 'service' })], visits });

  expect(entries[0].attempts).toMatchObject([{ outcome: 'no_answer' }]);
});

it('counts the deadlines and visits of each day up to the limit', async () => {
  const database = await createStoreDatabase({
    cases: [
      buildCase({ id: 'first', dueDate: TODAY, plannedVisitAt: '2026-03-20T23:30:00.000Z' }),
      buildCase({ id: 'second', dueDate: TODAY }),
      buildCase({ id: 'third', dueDate: TODAY }),
    ],
  });
  const period = { firstDate: TODAY, lastDate: '2026-03-21' };

  expect(await loadDayCounts(database, undefined, period, 2)).toEqual([
    { date: TODAY, deadlineCount: 2, visitCount: 0 },
    { date: '2026-03-21', deadlineCount: 0, visitCount: 1 },
  ]);
});
