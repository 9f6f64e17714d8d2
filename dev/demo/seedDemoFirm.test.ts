import { CASE_STATUSES, CASE_TYPES } from '@jurat/domain/model/case';
import { createApiClient, pullAll, requireSuccess, signUpUser } from '../../test/helpers/apiClient';
import { startTestServer } from '../../test/helpers/startTestServer';
import { AMARA, PRIYA } from './demoAccounts';
import { seedDemoFirm } from './seedDemoFirm';

const SEED_TIMEOUT_MS = 120_000;

let server;

beforeEach(async () => {
  server = await startTestServer();
});

afterEach(() => server.close());

function logInAsAdmin() {
  return createApiClient(server.url).post('/auth/login', AMARA);
}

it(
  'seeds cases of every type and status without a rejection',
  async () => {
    await seedDemoFirm(server.dependencies);

    const { accessToken } = await requireSuccess(logInAsAdmin());
    const { changes } = await pullAll(createApiClient(server.url, accessToken));
    expect(new Set(changes.cases.map(caseRow => caseRow.type))).toEqual(new Set(CASE_TYPES));
    expect(new Set(changes.cases.map(caseRow => caseRow.status))).toEqual(new Set(CASE_STATUSES));
  },
  SEED_TIMEOUT_MS,
);

it('leaves no account when it fails part-way', async () => {
  await server.pool.query('ALTER TABLE cases ADD CONSTRAINT reject_every_row CHECK (false)');

  await expect(seedDemoFirm(server.dependencies)).rejects.toThrow('reject_every_row');

  expect((await logInAsAdmin()).body.error.code).toBe('invalid_credentials');
});

it('does not seed again when only the admin’s account is missing', async () => {
  await signUpUser(server.url, PRIYA);

  await seedDemoFirm(server.dependencies);

  expect((await logInAsAdmin()).body.error.code).toBe('invalid_credentials');
});
