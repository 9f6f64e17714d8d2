import { createApiClient, createFirmWithAdmin, signUpUser } from '../../../test/helpers/apiClient';
import { setUpTestServer } from '../../../test/helpers/setUpTestServer';
import { startTestServer } from '../../../test/helpers/startTestServer';

const ACCOUNT_LIMIT = { maxAttemptCount: 2, windowSeconds: 900 };
const IP_LIMIT = { maxAttemptCount: 3, windowSeconds: 900 };
const rateLimits = {
  signUpsPerIp: IP_LIMIT,
  failedLoginsPerAccountAndIp: ACCOUNT_LIMIT,
  failedLoginsPerIp: IP_LIMIT,
  failedJoinsPerAccount: ACCOUNT_LIMIT,
  failedJoinsPerIp: IP_LIMIT,
};

const server = setUpTestServer({ rateLimits });
let user;
let colleague;
let inviteCode;

beforeAll(async () => {
  user = await signUpUser(server.url);
  colleague = await signUpUser(server.url);
  inviteCode = (await createFirmWithAdmin(server.url)).firm.inviteCode;
});

beforeEach(() => server.pool.query('DELETE FROM rate_limits'));

function logIn({ email, password }, baseUrl = server.url) {
  return createApiClient(baseUrl).post('/auth/login', { email, password });
}

function failLogins({ email }, attemptCount) {
  return Promise.all(
    Array.from({ length: attemptCount }, () => logIn({ email, password: 'incorrect' })),
  );
}

function failJoins(client, attemptCount) {
  return Promise.all(
    Array.from({ length: attemptCount }, () =>
      client.post('/firms/join', { inviteCode: '00000000' }),
    ),
  );
}

describe('sign-in', () => {
  it('counts each of several concurrent failures', async () => {
    const responses = await failLogins(user, 4);

    expect(responses.map(({ status }) => status).sort()).toEqual([401, 401, 429, 429]);
  });

  it("rejects the correct password past the account's limit", async () => {
    await failLogins(user, 2);

    expect((await logIn(user)).body.error.code).toBe('rate_limited');
  });

  it('says when to retry', async () => {
    await failLogins(user, 2);

    expect((await logIn(user)).headers.get('Retry-After')).toMatch(/^[1-9]\d*$/);
  });

  it('accepts the account again once the window has expired', async () => {
    await failLogins(user, 3);

    await server.pool.query('UPDATE rate_limits SET expire = 0');

    expect((await logIn(user)).status).toBe(200);
  });

  it('does not count successes', async () => {
    await logIn(user);
    await logIn(user);
    await logIn(user);

    expect((await logIn(user)).status).toBe(200);
  });

  it("accepts a colleague at a blocked account's IP address", async () => {
    await failLogins(user, 5);

    expect((await logIn(colleague)).status).toBe(200);
  });

  it('limits the failures of one IP address across accounts', async () => {
    await failLogins(user, 2);
    await failLogins({ email: 'unknown@example.org' }, 1);

    expect((await logIn(colleague)).status).toBe(429);
  });

  it('shares the count between instances', async () => {
    const otherInstance = await startTestServer({ pool: server.pool, rateLimits });
    await failLogins(user, 2);

    const response = await logIn(user, otherInstance.url);

    await otherInstance.close();
    expect(response.status).toBe(429);
  });

  it('stores no e-mail or IP address', async () => {
    await failLogins(user, 1);

    const { rows } = await server.pool.query('SELECT key FROM rate_limits');

    expect(rows).toEqual(Array(2).fill({ key: expect.stringMatching(/^\w+(:[0-9a-f]{64})+$/) }));
  });
});

describe('invite codes', () => {
  it("rejects the correct code past the account's limit", async () => {
    await failJoins(user, 2);

    expect((await user.post('/firms/join', { inviteCode })).status).toBe(429);
  });

  it('limits the failures of one IP address across accounts', async () => {
    await failJoins(user, 2);
    await failJoins(colleague, 1);

    expect((await colleague.post('/firms/join', { inviteCode })).status).toBe(429);
  });
});

it('limits the sign-ups of one IP address', async () => {
  await Promise.all(Array.from({ length: 3 }, () => signUpUser(server.url)));

  await expect(signUpUser(server.url)).rejects.toThrow('rate_limited');
});
