import { randomUUID } from 'node:crypto';
import { createFirmWithAdmin } from '../../../test/helpers/apiClient';
import { buildReportFinalise } from '../../../test/helpers/mutationBuilders';
import { setUpTestServer } from '../../../test/helpers/setUpTestServer';

const server = setUpTestServer();
let admin;

beforeAll(async () => {
  admin = await createFirmWithAdmin(server.url);
});

it.each([
  ['16 levels', JSON.parse('['.repeat(17) + ']'.repeat(17))],
  ['150000 values', Array(150_001).fill(0)],
  ['30000 objects and arrays', Array(30_000).fill({})],
])('names the limit of %s', async (expectedMessage, requestBody) => {
  const { body } = await admin.post('/sync/push', requestBody);

  expect(body.error.message).toContain(expectedMessage);
});

it('accepts a 2 MB push of the shortest valid list items', async () => {
  const photos = Array(1850).fill({ id: randomUUID(), photoNumber: 1, caption: '', areaLabel: '' });
  const mutations = Array(12).fill(buildReportFinalise({ caseId: randomUUID(), photos }));

  expect((await admin.post('/sync/push', { mutations })).status).toBe(200);
});
