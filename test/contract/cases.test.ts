import {
  createFirmWithAdmin,
  fetchAuditEvents,
  joinAsMember,
  pullAll,
  pushAcceptedMutations,
  pushCase,
  pushMutations,
} from '../helpers/apiClient';
import { buildCaseCreate, buildMutation } from '../helpers/mutationBuilders';
import { describeContract, logInAgain, START_TIME } from './describeContract';

async function pullCases(client) {
  return (await pullAll(client)).changes.cases;
}

async function pullReferences(client) {
  return (await pullCases(client)).map(caseRow => caseRow.reference).sort();
}

function buildTransition(id, fromStatus, toStatus) {
  return buildMutation('case.transition', { id, fromStatus, toStatus });
}

describeContract(context => {
  it('issues references without gaps to concurrent pushes', async () => {
    const rejectedCreate = buildCaseCreate({ dueDate: '2020-01-01' });
    const mutations = [buildCaseCreate(), rejectedCreate, buildCaseCreate(), buildCaseCreate()];

    await Promise.all(mutations.map(mutation => pushMutations(context.admin, [mutation])));

    expect(await pullReferences(context.admin)).toEqual(['2026-0001', '2026-0002', '2026-0003']);
  });

  it('numbers each firm from 1', async () => {
    await pushCase(await createFirmWithAdmin(context.server.baseUrl));

    await pushCase(context.admin);

    expect(await pullReferences(context.admin)).toEqual(['2026-0001']);
  });

  it('numbers each year from 1', async () => {
    await pushCase(context.admin);
    context.server.setTime('2027-01-01T00:00:00.000Z');
    const admin = await logInAgain(context.admin);

    await pushCase(admin);

    expect(await pullReferences(admin)).toEqual(['2026-0001', '2027-0001']);
  });

  it.each([
    ['2026-03-10T09:00:00+01:00', '2026-03-10T08:00:00.000Z'],
    ['2031-03-10T09:00:00+01:00', START_TIME],
  ])('stores occurredAt %s as createdAt %s', async (occurredAt, createdAt) => {
    await pushAcceptedMutations(context.admin, [{ ...buildCaseCreate(), occurredAt }]);

    expect(await pullCases(context.admin)).toMatchObject([{ createdAt }]);
  });

  it('merges edits to different fields', async () => {
    const clerk = await joinAsMember(context.admin, 'clerk');
    const id = await pushCase(context.admin);

    await pushMutations(context.admin, [buildMutation('case.update', { id, title: 'Flood' })]);
    await pushMutations(clerk, [buildMutation('case.update', { id, clientName: 'Ms Okafor' })]);

    expect(await pullCases(clerk)).toMatchObject([{ title: 'Flood', clientName: 'Ms Okafor' }]);
  });

  it("keeps the edit that arrives last, whatever the phone's clock says", async () => {
    const id = await pushCase(context.admin);
    const lastEdit = buildMutation('case.update', { id, title: 'Last to arrive' });

    await pushMutations(context.admin, [buildMutation('case.update', { id, title: 'Flood' })]);
    await pushMutations(context.admin, [{ ...lastEdit, occurredAt: '2026-01-01T00:00:00Z' }]);

    expect(await pullCases(context.admin)).toMatchObject([{ title: 'Last to arrive' }]);
  });

  it('audits a transition once when two devices make it', async () => {
    const id = await pushCase(context.admin);
    await pushAcceptedMutations(context.admin, [buildTransition(id, 'new', 'assigned')]);

    await pushAcceptedMutations(context.admin, [buildTransition(id, 'new', 'assigned')]);

    expect(await fetchAuditEvents(context.admin, id)).toMatchObject([
      { action: 'case.status_changed' },
      { action: 'case.created' },
    ]);
  });

  it('rejects a transition from a status that the case does not have', async () => {
    const id = await pushCase(context.admin);

    const results = await pushMutations(context.admin, [buildTransition(id, 'review', 'closed')]);

    expect(results).toMatchObject([{ error: { status: 422, code: 'stale_status' } }]);
  });

  it('rejects an officer who closes a case in review', async () => {
    const officer = await joinAsMember(context.admin);
    const id = await pushCase(officer, { assigneeId: officer.member.id });
    await pushAcceptedMutations(officer, [
      buildTransition(id, 'assigned', 'on_site'),
      buildTransition(id, 'on_site', 'drafting'),
      buildTransition(id, 'drafting', 'review'),
    ]);

    const results = await pushMutations(officer, [buildTransition(id, 'review', 'closed')]);

    expect(results).toMatchObject([{ error: { status: 403, code: 'role_forbidden' } }]);
  });
});
