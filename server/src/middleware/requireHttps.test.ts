import supertest from 'supertest';
import { setUpTestServer } from '../../../test/helpers/setUpTestServer';
import { createApp } from '../app';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1'];
const PROXY_HEADERS = { 'X-Forwarded-Proto': 'https', 'X-Forwarded-For': '203.0.113.7' };

const server = setUpTestServer({
  rateLimits: { refreshesPerIp: { maxAttemptCount: 1, windowSeconds: 900 } },
});

beforeEach(() => server.pool.query('DELETE FROM rate_limits'));

function createClient(trustedProxies = LOOPBACK_ADDRESSES) {
  return supertest(createApp(server.dependencies, { trustedProxies }));
}

async function sendRefresh(forwardedFor) {
  const { body } = await createClient()
    .post('/auth/refresh')
    .set({ ...PROXY_HEADERS, 'X-Forwarded-For': forwardedFor })
    .send({ refreshToken: 'unknown' });
  return body.error.code;
}

it('answers /health over plain HTTP', async () => {
  expect((await createClient().get('/health')).status).toBe(200);
});

it.each([
  [{}, 'HTTPS is required'],
  [{ ...PROXY_HEADERS, 'X-Forwarded-Proto': 'http' }, 'HTTPS is required'],
  [{ 'X-Forwarded-Proto': 'https' }, 'X-Forwarded-For'],
  [{ ...PROXY_HEADERS, 'X-Forwarded-For': '203.0.113.7:50123' }, 'without a port'],
])('refuses a request with the headers %j', async (headers, expectedMessage) => {
  const { body } = await createClient().get('/account').set(headers);

  expect(body.error.message).toContain(expectedMessage);
});

it('ignores the headers of a proxy that is not declared', async () => {
  const { body } = await createClient(['192.0.2.1']).get('/account').set(PROXY_HEADERS);

  expect(body.error.message).toContain('HTTPS is required');
});

it('limits two clients behind the proxy separately', async () => {
  await sendRefresh('203.0.113.7');

  expect(await sendRefresh('203.0.113.8')).toBe('unauthenticated');
});

it('ignores the addresses that a client puts in X-Forwarded-For', async () => {
  await sendRefresh('198.51.100.1, 203.0.113.7');

  expect(await sendRefresh('198.51.100.2, 127.0.0.1, 203.0.113.7')).toBe('rate_limited');
});
