import { randomUUID } from 'node:crypto';
import { createApiClient, createFirmWithAdmin, pushCase } from '../../test/helpers/apiClient';
import { setUpTestServer } from '../../test/helpers/setUpTestServer';

const BODY_ROUTES = [
  ['POST', '/sync/push'],
  ['POST', '/audit'],
  ['PATCH', '/members/6f1c1c0e-55a2-4c0b-9d0e-0c1f0a7b9e11'],
  ['POST', '/firms'],
  ['POST', '/firms/join'],
  ['POST', '/auth/signup'],
  ['POST', '/auth/login'],
  ['POST', '/auth/refresh'],
];

const server = setUpTestServer();
let admin;

beforeAll(async () => {
  admin = await createFirmWithAdmin(server.url);
});

describe('responses', () => {
  it('reports health without a token', async () => {
    const response = await createApiClient(server.url).get('/health');

    expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
  });

  it.each([
    ['Cache-Control', 'no-store'],
    ['X-Content-Type-Options', 'nosniff'],
  ])('sets %s to %s', async (headerName, expectedValue) => {
    const { headers } = await admin.get('/account');

    expect(headers.get(headerName)).toBe(expectedValue);
  });

  it('compresses a large body', async () => {
    await pushCase(admin, { description: 'Damp wall. '.repeat(200) });

    const { headers } = await admin.get('/sync/pull');

    expect(headers.get('Content-Encoding')).toMatch(/^(gzip|br)$/);
  });

  it('answers an unknown route with not_found', async () => {
    const response = await admin.get('/unknown');

    expect(response).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } });
  });
});

describe('malformed input', () => {
  it.each([
    ['truncated JSON', '{"mutations": [', {}, 'malformed_request'],
    [
      'an unknown charset',
      '{}',
      { 'Content-Type': 'application/json; charset=x' },
      'malformed_request',
    ],
    ['a false Content-Encoding', '{}', { 'Content-Encoding': 'gzip' }, 'malformed_request'],
    ['another Content-Type', 'mutations', { 'Content-Type': 'text/plain' }, 'invalid_request'],
    ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000), {}, 'invalid_request'],
  ])('rejects a body with %s', async (_description, body, headers, expectedCode) => {
    const response = await fetch(`${server.url}/sync/push`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${admin.tokens.accessToken}`,
        'Content-Type': 'application/json',
        ...headers,
      },
      body,
    });

    expect((await response.json()).error.code).toBe(expectedCode);
  });

  it.each(BODY_ROUTES)('rejects an array as the body of %s %s', async (method, path) => {
    const response = await admin.sendRequest(method, path, []);

    expect(response).toMatchObject({ status: 422, body: { error: { code: 'invalid_request' } } });
  });

  it.each([
    '/sync/pull?since=%00',
    '/sync/pull?since=a&since=b',
    `/sync/pull?since=${btoa(`${randomUUID()}:${randomUUID()}:0:1e300`)}`,
    '/audit?caseId=1',
    '/audit?cursor=99999999999',
  ])('rejects invalid query %#', async path => {
    const response = await admin.get(path);

    expect(response).toMatchObject({ status: 422, body: { error: { code: 'invalid_request' } } });
  });

  it.each([
    ['/auth/login', { email: 'olivia\0@example.org', password: 'password' }],
    ['/auth/login', { email: 'olivia@example.org', password: 'password', deviceName: '\0' }],
    ['/firms', { name: 'Marlow\0' }],
    ['/firms/join', { inviteCode: 'ABCDEFG\0' }],
  ])('rejects NUL in %s %j', async (path, body) => {
    const response = await admin.post(path, body);

    expect(response).toMatchObject({ status: 422, body: { error: { code: 'invalid_request' } } });
  });

  it('rejects invalid percent-encoding in a path', async () => {
    const response = await admin.patch('/members/%E0%A4%A', {});

    expect(response).toMatchObject({ status: 400, body: { error: { code: 'malformed_request' } } });
  });

  it('rejects a sign-in body over 16 KB', async () => {
    const response = await admin.post('/auth/login', { password: 'a'.repeat(17 * 1024) });

    expect(response).toMatchObject({ status: 413, body: { error: { code: 'request_too_large' } } });
  });
});
