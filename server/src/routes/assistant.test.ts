import { once } from 'node:events';
import {
  createApiClient,
  createFirmWithAdmin,
  fetchAuditEvents,
  joinAsMember,
  pushCase,
  signUpUser,
  type TestMember,
} from '../../../test/helpers/apiClient';
import { setUpTestServer } from '../../../test/helpers/setUpTestServer';
import type { AssistantTask } from '../assistant/assistantModel';

const REQUEST = {
  caseType: 'finding',
  notes: ['Damp cellar'],
  captions: ['Stain'],
  body: 'wet wall',
  selection: 'wet',
};
const UNAVAILABLE = { status: 502, body: { error: { code: 'assistant_unavailable' } } };

const generateSuggestion = jest.fn<Promise<string>, [AssistantTask, AbortSignal]>();
const server = setUpTestServer({
  assistantModel: { generateSuggestion },
  rateLimits: { assistantRequestsPerMember: { maxAttemptCount: 1, windowSeconds: 600 } },
});
let admin: TestMember;

beforeEach(async () => {
  generateSuggestion.mockReset().mockResolvedValue('The cellar was damp.');
  admin = await createFirmWithAdmin(server.url, { language: 'fr' });
});

afterEach(() => jest.restoreAllMocks());

async function rejectOnAbort(_task: AssistantTask, signal: AbortSignal): Promise<string> {
  await once(signal, 'abort');
  throw signal.reason;
}

it.each(['draft', 'restructure', 'rephrase'])('returns a suggestion from /ai/%s', async action => {
  const { body } = await admin.post(`/ai/${action}`, REQUEST);

  expect(body).toEqual({ suggestion: 'The cellar was damp.' });
});

it("gives the model the action, the firm's language and the material", async () => {
  await admin.post('/ai/restructure', REQUEST);

  expect(generateSuggestion.mock.lastCall?.[0]).toMatchObject({
    action: 'restructure',
    language: 'fr',
    promptContext: { notes: [{ text: 'Damp cellar' }], body: 'wet wall' },
  });
});

it('does not give the model the case id', async () => {
  const caseId = await pushCase(admin);

  await admin.post('/ai/draft', { ...REQUEST, caseId });

  expect(JSON.stringify(generateSuggestion.mock.lastCall)).not.toContain(caseId);
});

it('audits the request without its content', async () => {
  const caseId = await pushCase(admin);

  await admin.post('/ai/draft', { ...REQUEST, caseId });

  expect(await fetchAuditEvents(admin, caseId)).toContainEqual(
    expect.objectContaining({
      action: 'assistant.requested',
      actorId: admin.member.id,
      detail: '{"assistantAction":"draft"}',
    }),
  );
});

describe('access', () => {
  it('requires an access token', async () => {
    expect((await createApiClient(server.url).post('/ai/draft', REQUEST)).status).toBe(401);
  });

  it('forbids a user without a firm', async () => {
    const user = await signUpUser(server.url);

    expect((await user.post('/ai/draft', REQUEST)).status).toBe(403);
  });

  it('does not find a case that the member cannot see', async () => {
    const caseId = await pushCase(admin);
    const officer = await joinAsMember(admin);

    expect((await officer.post('/ai/draft', { ...REQUEST, caseId })).status).toBe(404);
  });

  it("limits a member's request rate", async () => {
    await admin.post('/ai/draft', REQUEST);

    expect((await admin.post('/ai/rephrase', REQUEST)).status).toBe(429);
  });

  it("does not count a member's requests against a colleague", async () => {
    const officer = await joinAsMember(admin);
    await admin.post('/ai/draft', REQUEST);

    expect((await officer.post('/ai/draft', REQUEST)).status).toBe(200);
  });
});

describe('invalid requests', () => {
  it.each([
    ['draft', { caseType: 'divorce' }],
    ['restructure', { body: ' ' }],
    ['rephrase', { selection: undefined }],
  ])('rejects /ai/%s with %p', async (action, overrides) => {
    expect((await admin.post(`/ai/${action}`, { ...REQUEST, ...overrides })).status).toBe(422);
  });

  it('rejects a request over the length limit', async () => {
    const { body } = await admin.post('/ai/draft', { ...REQUEST, notes: ['a'.repeat(120_000)] });

    expect(body).toMatchObject({ error: { code: 'assistant_request_too_large' } });
  });
});

describe('model failures', () => {
  it('reports that no model is configured', async () => {
    jest.replaceProperty(server.dependencies, 'assistantModel', null);

    const { body } = await admin.post('/ai/draft', REQUEST);

    expect(body).toMatchObject({ error: { code: 'assistant_not_configured' } });
  });

  it('treats empty output as a failure', async () => {
    generateSuggestion.mockResolvedValue(' \n');

    expect(await admin.post('/ai/draft', REQUEST)).toMatchObject(UNAVAILABLE);
  });

  it('fails when the model exceeds its timeout', async () => {
    jest.replaceProperty(server.dependencies, 'modelTimeoutMs', 100);
    generateSuggestion.mockImplementation(rejectOnAbort);

    expect(await admin.post('/ai/draft', REQUEST)).toMatchObject(UNAVAILABLE);
  });

  it('aborts the model when the client cancels', async () => {
    const controller = new AbortController();
    generateSuggestion.mockImplementation((task, signal) => {
      controller.abort();
      return rejectOnAbort(task, signal);
    });

    const request = fetch(`${server.url}/ai/draft`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${admin.tokens.accessToken}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(REQUEST),
      signal: controller.signal,
    });
    await Promise.allSettled([request]);

    await expect(generateSuggestion.mock.results[0]?.value).rejects.toMatchObject({
      name: 'AbortError',
    });
  });

  it('logs a failure without content', async () => {
    generateSuggestion.mockRejectedValue(new Error('Cannot process "Damp cellar"'));

    await admin.post('/ai/draft', REQUEST);

    expect(server.logLines.join('')).toContain('The assistant model failed');
    expect(server.logLines.join('')).not.toContain('cellar');
  });
});
