import { joinAsMember, pullAll, signUpUser } from '../helpers/apiClient';
import { buildErrorResponse, describeContract, START_TIME } from './describeContract';

describeContract(context => {
  const createUser = () => signUpUser(context.server.baseUrl);

  it('reports no firm before the user has joined one', async () => {
    const user = await createUser();

    expect((await user.get('/account')).body).toMatchObject({ firm: null, member: null });
  });

  it('rejects a pull before the user has joined a firm', async () => {
    const user = await createUser();

    expect(await user.get('/sync/pull')).toMatchObject(buildErrorResponse(403, 'firm_required'));
  });

  it('makes the creator of a firm its admin', async () => {
    const user = await createUser();

    const { body } = await user.post('/firms', { name: 'Étude Morel' });

    expect(body).toMatchObject({
      firm: {
        name: 'Étude Morel',
        inviteCode: expect.stringMatching(/^[A-Z\d]{8}$/),
        createdAt: START_TIME,
      },
      member: { firmId: body.firm.id, role: 'admin', active: true },
    });
  });

  it('admits the holder of an invite code as an officer', async () => {
    const { id: firmId, inviteCode } = context.admin.firm;
    const user = await createUser();

    const { body } = await user.post('/firms/join', {
      inviteCode: ` ${inviteCode.toLowerCase()} `,
    });

    expect(body.member).toMatchObject({ firmId, role: 'officer' });
  });

  it('rejects an unknown invite code', async () => {
    const user = await createUser();

    const response = await user.post('/firms/join', { inviteCode: 'ZZZZZZZZ' });

    expect(response).toMatchObject(buildErrorResponse(422, 'invalid_invite_code'));
  });

  it('rejects a second firm for one user', async () => {
    const response = await context.admin.post('/firms', { name: 'Second firm' });

    expect(response).toMatchObject(buildErrorResponse(409, 'already_member'));
  });

  it.each(['officer', 'clerk'])('never sends the invite code to the role %s', async role => {
    const member = await joinAsMember(context.admin, role);

    const responses = [member.firm, await member.get('/account'), await pullAll(member)];

    expect(JSON.stringify(responses)).not.toContain(context.admin.firm.inviteCode);
  });

  it('sends a new member to their colleagues', async () => {
    const { cursor } = await pullAll(context.admin);
    const officer = await joinAsMember(context.admin);

    const { changes } = await pullAll(context.admin, cursor);

    expect(changes.members).toEqual([officer.member]);
  });
});
