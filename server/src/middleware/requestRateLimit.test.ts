import { createApiClient, createFirmWithAdmin, signUpUser } from '../../../test/helpers/apiClient';
import { setUpTestServer } from '../../../test/helpers/setUpTestServer';
import { startTestServer } from '../../../test/helpers/startTestServer';

const server = setUpTestServer({
  rateLimits: { requestsPerAccount: { maxAttemptCount: 2, windowSeconds: 900 } },
});
let admin;

beforeAll(async () => {
  admin = await createFirmWithAdmin(server.url);
  await admin.get('/sync/pull');
});

it('rejects a request over the limit, with the seconds to wait', async () => {
  const { status, headers } = await admin.get('/sync/pull');

  expect(status).toBe(429);
  expect(headers.get('Retry-After')).toMatch(/^[1-9]\d*$/);
});

it('does not limit another account at the same address', async () => {
  const colleague = await signUpUser(server.url);

  expect((await colleague.get('/account')).status).toBe(200);
});

it('writes nothing to the database for a few requests', async () => {
  const { rows } = await server.pool.query(
    "SELECT key FROM rate_limits WHERE starts_with(key, 'requestsPerAccount')",
  );

  expect(rows).toEqual([]);
});

describe('an account that exceeds its limit across two instances', () => {
  const rateLimits = { requestsPerAccount: { maxAttemptCount: 150, windowSeconds: 900 } };
  let instances;

  beforeAll(async () => {
    const startInstance = () => startTestServer({ pool: server.pool, rateLimits });
    instances = [await startInstance(), await startInstance()];
  });

  afterAll(() => Promise.all(instances.map(instance => instance.close())));

  function sendRequests({ url }, { tokens }, requestCount) {
    const client = createApiClient(url, tokens.accessToken);
    return Promise.all(Array.from({ length: requestCount }, () => client.get('/account')));
  }

  it('is rejected by an instance that has seen fewer requests', async () => {
    const user = await signUpUser(server.url);
    await sendRequests(instances[0], user, 100);
    await sendRequests(instances[1], user, 100);

    const [response] = await sendRequests(instances[1], user, 1);

    expect(response.status).toBe(429);
  });
});
