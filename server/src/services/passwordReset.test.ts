import { addMinutes } from 'date-fns/addMinutes';
import {
  computeSha256,
  createApiClient,
  createFirmWithAdmin,
  fetchAuditEvents,
  joinAsMember,
} from '../../../test/helpers/apiClient';
import { setUpTestServer } from '../../../test/helpers/setUpTestServer';

const ISSUE_TIME = '2026-03-02T09:00:00.000Z';
const NEW_PASSWORD = 'a different password';
const LIMIT = { maxAttemptCount: 2, windowSeconds: 900 };

const server = setUpTestServer({
  rateLimits: { failedResetsPerAccountAndIp: LIMIT, resetCodesPerMember: LIMIT },
});
let admin;
let colleague;
let resetCode;

function issueCode({ member } = colleague) {
  return admin.post(`/members/${member.id}/reset-code`);
}

function resetPassword(overrides = {}) {
  const request = { email: colleague.email, resetCode, password: NEW_PASSWORD, ...overrides };
  return createApiClient(server.url).post('/auth/password-reset', request);
}

beforeEach(async () => {
  server.setCurrentTime(ISSUE_TIME);
  admin = await createFirmWithAdmin(server.url);
  colleague = await joinAsMember(admin, 'admin');
  resetCode = (await issueCode()).body.resetCode;
});

it('lets the new password sign in', async () => {
  await resetPassword();

  const response = await colleague.post('/auth/login', {
    email: colleague.email,
    password: NEW_PASSWORD,
  });

  expect(response.status).toBe(200);
});

it('signs the requesting device in', async () => {
  const { accessToken } = (await resetPassword()).body;

  expect((await createApiClient(server.url, accessToken).get('/account')).body.member).toEqual(
    colleague.member,
  );
});

it("expires the user's other sessions", async () => {
  await resetPassword();

  expect((await colleague.get('/account')).body.error.code).toBe('unauthenticated');
});

it('accepts the code in lower case and with spaces', async () => {
  const typedCode = `${resetCode.slice(0, 4)} ${resetCode.slice(4)} `.toLowerCase();

  expect((await resetPassword({ resetCode: typedCode })).status).toBe(200);
});

it('accepts only one of two concurrent uses', async () => {
  const responses = await Promise.all([resetPassword(), resetPassword()]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
});

it.each([
  [59, 200],
  [60, 422],
])('answers a code that is %i minutes old with %i', async (minutes, expectedStatus) => {
  server.setCurrentTime(addMinutes(ISSUE_TIME, minutes));

  expect((await resetPassword()).status).toBe(expectedStatus);
});

it.each([
  ["another user's", () => admin.email],
  ['an unknown', () => 'nobody@example.org'],
])('refuses the code with %s e-mail address', async (_name, getEmail) => {
  expect((await resetPassword({ email: getEmail() })).body.error.code).toBe('invalid_reset_code');
});

it.each([
  ['a newer one is issued', () => issueCode()],
  [
    'its issuer is demoted',
    () => colleague.patch(`/members/${admin.member.id}`, { role: 'clerk' }),
  ],
  [
    'its issuer is deactivated',
    () => colleague.patch(`/members/${admin.member.id}`, { active: false }),
  ],
  [
    'its issuer resets their own password',
    async () => {
      const { body } = await colleague.post(`/members/${admin.member.id}/reset-code`);
      await resetPassword({ email: admin.email, resetCode: body.resetCode });
    },
  ],
  [
    'its holder is deactivated',
    () => admin.patch(`/members/${colleague.member.id}`, { active: false }),
  ],
  [
    'its holder changes their password',
    () =>
      colleague.post('/account/password', {
        currentPassword: colleague.password,
        newPassword: NEW_PASSWORD,
      }),
  ],
])('cancels the code when %s', async (_name, sendRequest) => {
  await sendRequest();

  expect((await resetPassword()).body.error.code).toBe('invalid_reset_code');
});

it('stores only the hash of the code', async () => {
  const { rows } = await server.pool.query(
    'SELECT code_hash FROM password_reset_codes WHERE user_id = $1',
    [colleague.member.userId],
  );

  expect(rows).toEqual([{ code_hash: computeSha256(resetCode) }]);
});

it('audits the issue and the use', async () => {
  await resetPassword();

  expect((await fetchAuditEvents(admin)).slice(0, 2)).toMatchObject([
    { action: 'account.password_reset', actorId: colleague.member.id },
    { action: 'account.reset_code_issued', actorId: admin.member.id },
  ]);
});

it('limits wrong codes', async () => {
  await resetPassword({ resetCode: '000000000000' });
  await resetPassword({ resetCode: '000000000000' });

  expect((await resetPassword()).status).toBe(429);
});

it('limits the codes that an admin issues', async () => {
  await issueCode();

  expect((await issueCode()).status).toBe(429);
});

it('forbids an admin a code for their own account', async () => {
  expect((await issueCode(admin)).status).toBe(403);
});

it('issues no code for a deactivated member', async () => {
  await admin.patch(`/members/${colleague.member.id}`, { active: false });

  expect((await issueCode()).body.error.code).toBe('member_inactive');
});
