import { brotliCompressSync, constants as zlibConstants, deflateSync, gzipSync } from 'node:zlib';
import { auditQuerySchema } from '@jurat/domain/api/audit';
import { MAX_PUSH_BYTES } from '@jurat/domain/api/sync';
import { DEFAULT_RATE_LIMITS } from '../../server/src/services/rateLimiter';
import { buildUploadForm, pullPage, signUpUser } from '../helpers/apiClient';
import { setUpTestServer } from '../helpers/setUpTestServer';
import { ACCESS_MATRIX } from './accessMatrix';
import { sampleCorruptions, sampleItems, stringifyCorrupted } from './malformedJson';
import { findServerErrors, sendRawRequest } from './rawRequests';
import { buildSampleRequest, createSampleFirm, STUB_MODEL } from './sampleRequests';

const ROUTES = Object.keys(ACCESS_MATRIX);
const BODY_ROUTES = ROUTES.filter(route => !route.startsWith('GET'));

const MALFORMED_URL_VALUES = [
  ...['', '%00', '%', '%ED%A0%80', '%FF', '..%2F..', '-1', '1e999', '2147483648', 'a'.repeat(8000)],
  ...['0000-01-01T00:00:00Z', '1900-01-01T00:00:00%2B23:59', '1&cursor=2&since=3&since[a]=4'],
];
const OVERSIZED_JSON = `${' '.repeat(MAX_PUSH_BYTES)}{}`;
const FAST_BROTLI = { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 4 } };
const UNREADABLE_BODIES = [
  ['{"a":', {}, 'malformed_request'],
  [Buffer.from([0x7b, 0xff, 0xfe, 0x7d]), {}, 'malformed_request'],
  ['{}', { 'Content-Type': 'application/json; charset=utf-99' }, 'malformed_request'],
  ['{}', { 'Content-Encoding': 'compress' }, 'malformed_request'],
  ['{}', { 'Content-Encoding': 'gzip' }, 'malformed_request'],
  [gzipSync(OVERSIZED_JSON), { 'Content-Encoding': 'gzip' }, 'request_too_large'],
  [deflateSync(OVERSIZED_JSON), { 'Content-Encoding': 'deflate' }, 'request_too_large'],
  [
    brotliCompressSync(OVERSIZED_JSON, FAST_BROTLI),
    { 'Content-Encoding': 'br' },
    'request_too_large',
  ],
  ['['.repeat(8000) + ']'.repeat(8000), {}, 'invalid_request'],
];

const NO_LIMIT = { maxAttemptCount: 1_000_000, windowSeconds: 60 };
const server = setUpTestServer({
  assistantModel: STUB_MODEL,
  rateLimits: Object.fromEntries(Object.keys(DEFAULT_RATE_LIMITS).map(name => [name, NO_LIMIT])),
});
let firm;

async function replaceFirm() {
  firm = await createSampleFirm(server.url);
}

beforeAll(replaceFirm);

it.each([
  ...ROUTES.filter(route => route.includes(':id')).map(route => route.replace(':id', 'VALUE')),
  ...ROUTES.filter(route => /^GET [^:]+$/.test(route)).map(route => `${route}?VALUE=1`),
  ...Object.keys(auditQuerySchema.shape).map(name => `GET /audit?${name}=VALUE`),
  'GET /sync/pull?since=VALUE',
  'GET /sync/pull?maxBytes=VALUE',
  'POST /sync/push?since=VALUE',
])('has no server error for a malformed value in %s', async template => {
  const [method, path] = template.split(' ');

  const failedInputs = await findServerErrors(MALFORMED_URL_VALUES, value =>
    sendRawRequest(firm.admin, { method, path: path.replace('VALUE', value) }),
  );

  expect(failedInputs).toEqual([]);
});

it.each(['-1', '0.5', '1e300', '9007199254740991', '0x10', '', '\0', '1:1'])(
  'has no server error for a pull cursor at position %j',
  async position => {
    const { cursor } = await pullPage(firm.admin);
    const fields = Buffer.from(cursor, 'base64url').toString().split(':');
    const since = Buffer.from(fields.with(-1, position).join(':')).toString('base64url');

    expect((await firm.admin.get(`/sync/pull?since=${since}`)).status).toBeLessThan(500);
  },
);

it.each([
  ['cut off', (bytes, offset) => bytes.subarray(0, offset)],
  ['given a NUL', (bytes, offset) => bytes.with(offset, 0)],
  ['given invalid UTF-8', (bytes, offset) => bytes.with(offset, 0xff)],
])('has no server error for a multipart body %s', async (_description, corruptBytes) => {
  const encodedForm = new Response(buildUploadForm(firm.photo));
  const headers = { 'Content-Type': encodedForm.headers.get('Content-Type') };
  const bytes = new Uint8Array(await encodedForm.arrayBuffer());

  const failedInputs = await findServerErrors(sampleItems([...bytes.keys()]), offset =>
    sendRawRequest(firm.admin, {
      method: 'POST',
      path: '/media',
      headers,
      body: corruptBytes(bytes, offset),
    }),
  );

  expect(failedInputs).toEqual([]);
});

describe.each(BODY_ROUTES)('%s', route => {
  // A request that is still valid can change the firm.
  beforeAll(replaceFirm);

  it('rejects each unreadable body with its cause', async () => {
    const request = await buildSampleRequest(route, firm);

    const errors = await Promise.all(
      UNREADABLE_BODIES.map(([body, headers]) =>
        sendRawRequest(firm.admin, { ...request, body, headers }),
      ),
    );

    expect(errors).toMatchObject(UNREADABLE_BODIES.map(([, , code]) => ({ code })));
  });

  it('has no server error for a malformed field', async () => {
    const corruptions = sampleCorruptions((await buildSampleRequest(route, firm)).body);
    const caller = route.startsWith('POST /firms') ? await signUpUser(server.url) : firm.admin;

    const failedInputs = await findServerErrors(corruptions, async corruption => {
      const request = await buildSampleRequest(route, firm);
      return sendRawRequest(caller, {
        ...request,
        body: stringifyCorrupted(request.body, corruption),
      });
    });

    expect(failedInputs).toEqual([]);
  });
});
