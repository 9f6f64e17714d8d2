import {
  joinAsMember,
  pullAll,
  pushCase,
  pushMutations,
  TEST_PASSWORD,
} from '../helpers/apiClient';
import { buildCaseCreate } from '../helpers/mutationBuilders';
import { buildErrorResponse, describeContract } from './describeContract';

const DEACTIVATED = buildErrorResponse(403, 'member_deactivated');

describeContract(context => {
  const updateMember = ({ member }, update, requester = context.admin) =>
    requester.patch(`/members/${member.id}`, update);

  it('rejects a role change by a clerk', async () => {
    const clerk = await joinAsMember(context.admin, 'clerk');

    const response = await updateMember(clerk, { role: 'admin' }, clerk);

    expect(response).toMatchObject(buildErrorResponse(403, 'role_forbidden'));
  });

  it.each([{ role: 'clerk' }, { active: false }])('rejects %j for the last admin', async update => {
    expect(await updateMember(context.admin, update)).toMatchObject(
      buildErrorResponse(422, 'last_admin'),
    );
  });

  it('lets an admin give up the role once there is another', async () => {
    await joinAsMember(context.admin, 'admin');

    const { body } = await updateMember(context.admin, { role: 'clerk' });

    expect(body).toEqual({ member: { ...context.admin.member, role: 'clerk' } });
  });

  it('restarts the pull of a promoted member, so that they receive older cases', async () => {
    const caseId = await pushCase(context.admin);
    const officer = await joinAsMember(context.admin);
    const { cursor } = await pullAll(officer);

    await updateMember(officer, { role: 'clerk' });

    expect(await pullAll(officer, cursor)).toMatchObject({
      resetRequired: true,
      changes: { cases: [{ id: caseId }] },
    });
  });

  it('restarts the pull of a demoted member without the cases that they lost', async () => {
    await pushCase(context.admin);
    const clerk = await joinAsMember(context.admin, 'clerk');
    const { cursor } = await pullAll(clerk);

    await updateMember(clerk, { role: 'officer' });

    expect(await pullAll(clerk, cursor)).toMatchObject({
      resetRequired: true,
      changes: { cases: [] },
    });
  });

  it("keeps a colleague's cursor valid across a role change", async () => {
    const { cursor } = await pullAll(context.admin);

    await joinAsMember(context.admin, 'clerk');

    expect((await pullAll(context.admin, cursor)).resetRequired).toBe(false);
  });

  it("ends a deactivated member's access at once", async () => {
    const officer = await joinAsMember(context.admin);

    await updateMember(officer, { active: false });

    expect(await officer.get('/sync/pull')).toMatchObject(DEACTIVATED);
    expect(await officer.get('/account')).toMatchObject(DEACTIVATED);
  });

  it("rejects a deactivated member's refresh token", async () => {
    const officer = await joinAsMember(context.admin);
    await updateMember(officer, { active: false });

    expect(await officer.post('/auth/refresh', officer.tokens)).toMatchObject(DEACTIVATED);
  });

  it("rejects a deactivated member's sign-in", async () => {
    const officer = await joinAsMember(context.admin);
    await updateMember(officer, { active: false });

    const response = await officer.post('/auth/login', {
      email: officer.email,
      password: TEST_PASSWORD,
    });

    expect(response).toMatchObject(DEACTIVATED);
  });

  it("accepts a reactivated member's pending mutations", async () => {
    const officer = await joinAsMember(context.admin);
    const mutations = [buildCaseCreate()];
    await updateMember(officer, { active: false });
    await officer.post('/sync/push', { mutations });

    await updateMember(officer, { active: true });

    expect(await pushMutations(officer, mutations)).toMatchObject([{ outcome: 'applied' }]);
  });

  it("lists the members' e-mail addresses for an admin", async () => {
    const { admin } = context;

    const { body } = await admin.get('/members');

    expect(body.members).toEqual([
      { id: admin.member.id, email: admin.email, lastSyncedAt: null, deletionDeadlineAt: null },
    ]);
  });
});
