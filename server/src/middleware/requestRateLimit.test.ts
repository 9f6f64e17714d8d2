import { createFirmWithAdmin, signUpUser } from '../../../test/helpers/apiClient';
import { setUpTestServer } from '../../../test/helpers/setUpTestServer';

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

it('keeps its counts out of the database', async () => {
  const { rows } = await server.pool.query(
    "SELECT key FROM rate_limits WHERE starts_with(key, 'requestsPerAccount')",
  );

  expect(rows).toEqual([]);
});
