import { createFirmWithAdmin, joinAsMember, pullAll } from '../../../test/helpers/apiClient';
import { setUpTestServer } from '../../../test/helpers/setUpTestServer';

const server = setUpTestServer();
let admin;

beforeEach(async () => {
  admin = await createFirmWithAdmin(server.url);
});

it.each(['not-an-id', '6f1c1c0e-55a2-4c0b-9d0e-0c1f0a7b9e11'])('finds no member %s', async id => {
  const response = await admin.patch(`/members/${id}`, { role: 'clerk' });

  expect(response).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } });
});

it('forbids an officer to promote themselves', async () => {
  const officer = await joinAsMember(admin);

  const response = await officer.patch(`/members/${officer.member.id}`, { role: 'admin' });

  expect(response).toMatchObject({ status: 403, body: { error: { code: 'role_forbidden' } } });
});

it('keeps one of two admins who demote each other concurrently', async () => {
  const otherAdmin = await joinAsMember(admin, 'admin');

  const responses = await Promise.all([
    admin.patch(`/members/${otherAdmin.member.id}`, { role: 'clerk' }),
    otherAdmin.patch(`/members/${admin.member.id}`, { role: 'clerk' }),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 403]);
});

it('keeps one of two admins who deactivate themselves concurrently', async () => {
  const otherAdmin = await joinAsMember(admin, 'admin');

  const responses = await Promise.all([
    admin.patch(`/members/${admin.member.id}`, { active: false }),
    otherAdmin.patch(`/members/${otherAdmin.member.id}`, { active: false }),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
});

it.each([
  ['clerk', 'admin', expect.any(String)],
  ['admin', 'clerk', null],
])('updates the invite code of a %s who becomes %s', async (previousRole, role, inviteCode) => {
  const colleague = await joinAsMember(admin, previousRole);
  const { cursor } = await pullAll(colleague);

  await admin.patch(`/members/${colleague.member.id}`, { role });

  expect((await pullAll(colleague, cursor)).changes.firms).toEqual([{ ...admin.firm, inviteCode }]);
});

it('tells an admin when a member last synced', async () => {
  const officer = await joinAsMember(admin);
  const syncTime = new Date().toISOString();
  server.setCurrentTime(syncTime);
  await pullAll(officer);

  const { body } = await admin.get('/members');

  expect(body.members[1]).toMatchObject({ id: officer.member.id, lastSyncedAt: syncTime });
});

describe.each(['reset-code', 'deletion'])('POST /members/:id/%s', action => {
  let officer;

  beforeEach(async () => {
    officer = await joinAsMember(admin);
    await officer.post('/account/deletion-request', { password: officer.password });
  });

  it('is forbidden to a clerk', async () => {
    const clerk = await joinAsMember(admin, 'clerk');

    expect((await clerk.post(`/members/${officer.member.id}/${action}`)).status).toBe(403);
  });

  it("does not find another firm's member", async () => {
    const otherAdmin = await createFirmWithAdmin(server.url);

    expect((await otherAdmin.post(`/members/${officer.member.id}/${action}`)).status).toBe(404);
  });
});
