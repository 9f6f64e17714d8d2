import { createFirmWithAdmin, pushCase } from '../../../test/helpers/apiClient';
import { buildNoteCreate } from '../../../test/helpers/mutationBuilders';
import { setUpTestServer } from '../../../test/helpers/setUpTestServer';

const CONFIDENTIAL_TEXT = 'Whitlock';

const server = setUpTestServer();
let admin;

beforeAll(async () => {
  admin = await createFirmWithAdmin(server.url);
});

it('logs the method, route and status of a request', async () => {
  await admin.patch(`/members/${admin.member.id}`, {});

  expect(JSON.parse(server.logLines.at(-1))).toMatchObject({
    req: { method: 'PATCH' },
    res: { route: '/members/:id', statusCode: 200 },
  });
});

it('logs no credentials', () => {
  const { email, password, tokens } = admin;

  expect(server.logLines.join()).not.toMatch(
    new RegExp([email, password, tokens.accessToken, tokens.refreshToken].join('|')),
  );
});

it('logs no path or query string', async () => {
  await admin.get(`/${CONFIDENTIAL_TEXT}?name=${CONFIDENTIAL_TEXT}`);

  expect(server.logLines.join()).not.toContain(CONFIDENTIAL_TEXT);
});

describe('a database error whose message quotes a note', () => {
  let response;

  beforeAll(async () => {
    const caseId = await pushCase(admin);
    await server.pool.query('ALTER TABLE notes ADD CHECK (text::integer > 0)');
    const text = `${CONFIDENTIAL_TEXT} was\n    at ${CONFIDENTIAL_TEXT} House`;
    response = await admin.post('/sync/push', { mutations: [buildNoteCreate({ caseId, text })] });
  });

  it('gives the client a generic message', () => {
    expect(response.body).toEqual({
      error: { code: 'internal_error', message: 'The server had a problem. Try again shortly.' },
    });
  });

  it('is logged with its code and stack frames', () => {
    expect(JSON.parse(server.logLines.at(-1)).err).toMatchObject({
      code: '22P02',
      stackFrames: expect.arrayContaining([expect.stringContaining('upsertNotes')]),
    });
  });

  it.each([CONFIDENTIAL_TEXT, 'INSERT INTO'])('is logged without "%s"', text => {
    expect(server.logLines.join()).not.toContain(text);
  });
});
