import { CASE_STATUSES, CASE_TYPES } from '@jurat/domain/model/case';
import { createApiClient, pullAll, requireSuccess } from '../../test/helpers/apiClient';
import { startTestServer } from '../../test/helpers/startTestServer';
import { AMARA } from './demoAccounts';
import { seedDemoFirm } from './seedDemoFirm';

const SEED_TIMEOUT_MS = 120_000;

let server;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.close());

it(
  'seeds cases of every type and status without a rejection',
  async () => {
    await seedDemoFirm(server.dependencies);

    const tokens = await requireSuccess(createApiClient(server.url).post('/auth/login', AMARA));
    const { changes } = await pullAll(createApiClient(server.url, tokens.accessToken));
    expect(new Set(changes.cases.map(caseRow => caseRow.type))).toEqual(new Set(CASE_TYPES));
    expect(new Set(changes.cases.map(caseRow => caseRow.status))).toEqual(new Set(CASE_STATUSES));
  },
  SEED_TIMEOUT_MS,
);
