import axios from 'axios';
import { createApiClient, createFirmWithAdmin, pullPage, pushCase } from '../helpers/apiClient';
import { startFakeServer } from './startFakeServer';

const DRAFT_REQUEST = { caseType: 'finding', notes: ['Door was locked'] };

let server;
let admin;
beforeEach(async () => {
  server = await startFakeServer();
  admin = await createFirmWithAdmin(server.baseUrl);
});
afterEach(() => server.close());

it('requires a refresh after expireAccessTokens', async () => {
  server.expireAccessTokens();

  const expiredResponse = await admin.get('/account');
  const { body: tokens } = await admin.post('/auth/refresh', admin.tokens);
  const renewedResponse = await createApiClient(server.baseUrl, tokens.accessToken).get('/account');

  expect([expiredResponse.status, renewedResponse.status]).toEqual([401, 200]);
});

it('ends a pull page at the size that was set', async () => {
  await pushCase(admin);
  server.setPullPageSize(2);

  expect(await pullPage(admin)).toMatchObject({
    changes: { firms: [admin.firm], members: [admin.member], cases: [] },
    hasMore: true,
  });
});

it('answers with the suggestion that was set', async () => {
  server.assistant.suggestion = 'The door was locked.';

  const { body } = await admin.post('/ai/draft', DRAFT_REQUEST);

  expect(body).toEqual({ suggestion: 'The door was locked.' });
});

it('fails an assistant request on demand', async () => {
  server.assistant.mode = 'failure';

  const { body } = await admin.post('/ai/draft', DRAFT_REQUEST);

  expect(body.error.code).toBe('assistant_unavailable');
});

it('leaves an assistant request unanswered on demand', async () => {
  server.assistant.mode = 'timeout';
  const headers = { Authorization: `Bearer ${admin.tokens.accessToken}` };

  const request = axios.post(`${server.baseUrl}/ai/draft`, DRAFT_REQUEST, {
    headers,
    proxy: false,
    timeout: 100,
  });

  await expect(request).rejects.toMatchObject({ code: 'ECONNABORTED' });
});
