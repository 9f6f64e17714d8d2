import {
  createFirmWithAdmin,
  fetchAuditEvents,
  joinAsMember,
  pullAll,
  signUpUser,
} from '../../../test/helpers/apiClient';
import { setUpTestServer } from '../../../test/helpers/setUpTestServer';

const server = setUpTestServer();
let admin;

beforeEach(async () => {
  admin = await createFirmWithAdmin(server.url);
});

it.each([
  ['PATCH', '/firm', { name: 'Benoit & Co' }],
  ['POST', '/firm/invite-code', {}],
  ['GET', '/members', undefined],
])('forbids %s %s to a clerk', async (method, path, body) => {
  const clerk = await joinAsMember(admin, 'clerk');

  const response = await clerk.sendRequest(method, path, body);

  expect(response).toMatchObject({ status: 403, body: { error: { code: 'role_forbidden' } } });
});

describe('firm details', () => {
  it("reach a colleague's next pull", async () => {
    const officer = await joinAsMember(admin);
    const { cursor } = await pullAll(officer);
    const changes = {
      address: '4 rue de Sèze\nNouméa',
      language: 'fr',
      timeZone: 'Pacific/Noumea',
      currency: 'XPF',
    };

    await admin.patch('/firm', changes);

    expect((await pullAll(officer, cursor)).changes.firms).toEqual([
      { ...officer.firm, ...changes },
    ]);
  });

  it('audit only the fields that changed', async () => {
    await admin.patch('/firm', { name: admin.firm.name, phone: '0117 496 0120' });

    expect((await fetchAuditEvents(admin))[0]).toMatchObject({
      action: 'firm.updated',
      detail: '{"fields":["phone"]}',
    });
  });

  it.each([
    [' Office@Example.org ', 'office@example.org'],
    [' ', ''],
  ])('store the e-mail address %j as %j', async (email, expectedEmail) => {
    expect((await admin.patch('/firm', { email })).body.firm.email).toBe(expectedEmail);
  });

  it.each([
    { name: ' ' },
    { email: 'office' },
    { timeZone: 'Europe/Bristol' },
    { currency: 'euro' },
  ])('refuse %j', async changes => {
    expect((await admin.patch('/firm', changes)).body.error.code).toBe('invalid_request');
  });

  it('do not include the invite code', async () => {
    const { body } = await admin.patch('/firm', { name: 'Marlow & Co', inviteCode: 'AAAAAAAA' });

    expect(body.firm.inviteCode).toBe(admin.firm.inviteCode);
  });
});

describe('a new invite code', () => {
  it('lets a user join', async () => {
    const user = await signUpUser(server.url);
    const { inviteCode } = (await admin.post('/firm/invite-code')).body.firm;

    expect((await user.post('/firms/join', { inviteCode })).body.firm.id).toBe(admin.firm.id);
  });

  it('ends the previous one', async () => {
    await admin.post('/firm/invite-code');

    await expect(joinAsMember(admin)).rejects.toThrow('invalid_invite_code');
  });
});
