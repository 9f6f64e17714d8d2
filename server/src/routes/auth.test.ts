import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import {
  computeSha256,
  createApiClient,
  createFirmWithAdmin,
  joinAsMember,
  signUpUser,
} from '../../../test/helpers/apiClient';
import { setUpTestServer } from '../../../test/helpers/setUpTestServer';

const SIGN_UP_TIME = '2026-03-02T09:00:00.000Z';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  server.setCurrentTime(SIGN_UP_TIME);
  user = await signUpUser(server.url, { deviceName: 'Pixel 9' });
});

function refreshTokens({ refreshToken }) {
  return createApiClient(server.url).post('/auth/refresh', { refreshToken });
}

async function getStoredAccount() {
  const { rows } = await server.pool.query(
    `SELECT * FROM users
     JOIN sessions ON user_id = users.id
     JOIN session_tokens ON session_id = sessions.id
     WHERE email = $1`,
    [user.email],
  );
  return rows[0];
}

describe('stored credentials', () => {
  it('hashes the password with Argon2id', async () => {
    expect((await getStoredAccount()).password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1/);
  });

  it('hashes both tokens', async () => {
    expect(await getStoredAccount()).toMatchObject({
      access_token_hash: computeSha256(user.tokens.accessToken),
      refresh_token_hash: computeSha256(user.tokens.refreshToken),
    });
  });
});

describe('sessions', () => {
  it('records the device name', async () => {
    expect((await getStoredAccount()).device_name).toBe('Pixel 9');
  });

  it.each([
    [4, SIGN_UP_TIME],
    [5, '2026-03-02T09:05:00.000Z'],
  ])('after a request %i minutes later, was last seen at %s', async (minutes, expectedTime) => {
    server.setCurrentTime(addMinutes(SIGN_UP_TIME, minutes));

    await user.get('/account');

    expect((await getStoredAccount()).last_seen_at).toBe(expectedTime);
  });

  it.each([
    ['access token', () => user.get('/account')],
    ['refresh token', () => refreshTokens(user.tokens)],
  ])("answers a revoked device's expired %s with device_revoked", async (_name, sendRequest) => {
    const { session_id: sessionId } = await getStoredAccount();
    await server.pool.query('UPDATE sessions SET revoked_at = now() WHERE id = $1', [sessionId]);
    server.setCurrentTime(addDays(SIGN_UP_TIME, 365));

    const response = await sendRequest();

    expect(response).toMatchObject({ status: 401, body: { error: { code: 'device_revoked' } } });
  });

  it('signs out with an expired access token', async () => {
    server.setCurrentTime(addDays(SIGN_UP_TIME, 1));

    await user.post('/auth/logout');

    expect((await refreshTokens(user.tokens)).status).toBe(401);
  });

  it("keeps the user's other device signed in after a sign-out", async () => {
    const { email, password } = user;
    const otherLogin = await user.post('/auth/login', { email, password });

    await user.post('/auth/logout');

    expect((await refreshTokens(otherLogin.body)).status).toBe(200);
  });
});

describe('tokens', () => {
  it.each([
    [59, 200],
    [60, 401],
  ])('answers an access token that is %i minutes old with %i', async (minutes, expectedStatus) => {
    server.setCurrentTime(addMinutes(SIGN_UP_TIME, minutes));

    expect((await user.get('/account')).status).toBe(expectedStatus);
  });

  it.each([
    [89, 200],
    [91, 401],
  ])('answers a refresh token that is %i days old with %i', async (days, expectedStatus) => {
    server.setCurrentTime(addDays(SIGN_UP_TIME, days));

    expect((await refreshTokens(user.tokens)).status).toBe(expectedStatus);
  });

  it('rejects a refresh token as a bearer token', async () => {
    const response = await createApiClient(server.url, user.tokens.refreshToken).get('/account');

    expect(response.status).toBe(401);
  });

  it('keeps a new pair valid when a delayed duplicate of its request arrives', async () => {
    const { body: receivedTokens } = await refreshTokens(user.tokens);

    await refreshTokens(user.tokens);

    expect((await refreshTokens(receivedTokens)).status).toBe(200);
  });

  it('invalidates the pair of a lost response once another is used', async () => {
    const { body: lostTokens } = await refreshTokens(user.tokens);
    const { body: receivedTokens } = await refreshTokens(user.tokens);

    await refreshTokens(receivedTokens);

    expect((await refreshTokens(lostTokens)).status).toBe(401);
  });

  it("rejects a deactivated member's refresh token", async () => {
    const admin = await createFirmWithAdmin(server.url);
    const officer = await joinAsMember(admin);
    await admin.patch(`/members/${officer.member.id}`, { active: false });

    const { body } = await refreshTokens(officer.tokens);

    expect(body.error.code).toBe('member_deactivated');
  });
});
