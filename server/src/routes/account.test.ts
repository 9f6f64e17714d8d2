import { addDays } from 'date-fns/addDays';
import {
  createApiClient,
  createFirmWithAdmin,
  fetchAuditEvents,
  joinAsMember,
  pullAll,
} from '../../../test/helpers/apiClient';
import { setUpTestServer } from '../../../test/helpers/setUpTestServer';

const NEW_PASSWORD = 'a different password';

const server = setUpTestServer({
  rateLimits: { failedPasswordChecksPerAccount: { maxAttemptCount: 2, windowSeconds: 900 } },
});
let admin;
let tablet;
let tabletTokens;
let tabletPath;

function logIn(password, deviceName) {
  return admin.post('/auth/login', { email: admin.email, password, deviceName });
}

function changePassword(currentPassword = admin.password, newPassword = NEW_PASSWORD) {
  return admin.post('/account/password', { currentPassword, newPassword });
}

async function listDevices() {
  return (await admin.get('/account/devices')).body.devices;
}

beforeEach(async () => {
  admin = await createFirmWithAdmin(server.url);
  tabletTokens = (await logIn(admin.password, 'iPad Air')).body;
  tablet = createApiClient(server.url, tabletTokens.accessToken);
  tabletPath = `/account/devices/${(await listDevices())[1].id}`;
});

it.each([
  ['member.renamed', () => admin.patch('/account', { displayName: 'Olivia Hart' })],
  ['account.password_changed', () => changePassword()],
  ['account.device_revoked', () => admin.delete(tabletPath)],
])('audits %s without personal details', async (action, sendRequest) => {
  await sendRequest();

  expect((await fetchAuditEvents(admin))[0]).toMatchObject({
    action,
    actorId: admin.member.id,
    detail: '{}',
  });
});

describe('a new display name', () => {
  it("reaches a colleague's next pull", async () => {
    const officer = await joinAsMember(admin);
    const { cursor } = await pullAll(officer);

    await admin.patch('/account', { displayName: ' Olivia  Hart ' });

    expect((await pullAll(officer, cursor)).changes.members).toEqual([
      { ...admin.member, displayName: 'Olivia Hart' },
    ]);
  });

  it('cannot be blank', async () => {
    expect((await admin.patch('/account', { displayName: ' ' })).status).toBe(422);
  });
});

describe('a password change', () => {
  it('lets the new password sign in', async () => {
    await changePassword();

    expect((await logIn(NEW_PASSWORD)).status).toBe(200);
  });

  it('ends the previous password', async () => {
    await changePassword();

    expect((await logIn(admin.password)).status).toBe(401);
  });

  it('keeps the requesting device signed in', async () => {
    await changePassword();

    expect((await admin.get('/account')).status).toBe(200);
  });

  it.each([
    ['access token', () => tablet.get('/account')],
    ['refresh token', () => tablet.post('/auth/refresh', tabletTokens)],
  ])("expires another device's %s without revoking it", async (_name, sendRequest) => {
    await changePassword();

    expect((await sendRequest()).body.error.code).toBe('unauthenticated');
  });

  it('marks the other devices in the list', async () => {
    await changePassword();

    expect(await listDevices()).toMatchObject([
      { isCurrent: true, isSignInRequired: false },
      { isCurrent: false, isSignInRequired: true, deviceName: 'iPad Air' },
    ]);
  });

  it('answers a wrong current password with 422', async () => {
    expect(await changePassword('incorrect')).toMatchObject({
      status: 422,
      body: { error: { code: 'incorrect_password' } },
    });
  });

  it('limits wrong current passwords', async () => {
    await changePassword('incorrect');
    await changePassword('incorrect');

    expect((await changePassword()).status).toBe(429);
  });

  it('rejects a short new password', async () => {
    expect((await changePassword(admin.password, 'short')).body.error.code).toBe('invalid_request');
  });
});

describe('revoking a device', () => {
  it('removes it from the list', async () => {
    await admin.delete(tabletPath);

    expect(await listDevices()).toMatchObject([{ isCurrent: true }]);
  });

  it('works after a password change', async () => {
    await changePassword();

    await admin.delete(tabletPath);

    expect((await tablet.get('/account')).body.error.code).toBe('device_revoked');
  });

  it('is still reported to it after a password change and a year', async () => {
    await admin.delete(tabletPath);
    await changePassword();
    server.setCurrentTime(addDays(new Date(), 365));

    expect((await tablet.get('/account')).body.error.code).toBe('device_revoked');
  });

  it("does not find another user's", async () => {
    const colleague = await joinAsMember(admin, 'admin');

    expect((await colleague.delete(tabletPath)).status).toBe(404);
  });
});
