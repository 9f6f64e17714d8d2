import {
  computeSha256,
  createFirmWithAdmin,
  pullAll,
  pushAcceptedMutations,
  pushCase,
} from '../../../test/helpers/apiClient';
import {
  buildCaseCreate,
  buildInventoryItemCreate,
  buildPhotoCreate,
  buildReportFinalise,
} from '../../../test/helpers/mutationBuilders';
import { setUpTestServer } from '../../../test/helpers/setUpTestServer';
import { setLastReferenceNumber } from '../queries/referenceCounters';

const server = setUpTestServer();
let admin;

beforeEach(async () => {
  server.setCurrentTime('2026-03-02T09:00:00Z');
  admin = await createFirmWithAdmin(server.url);
});

it('issues references past 9999', async () => {
  await setLastReferenceNumber(server.pool, admin.firm.id, 2026, 9_999);

  await pushCase(admin);

  expect((await pullAll(admin)).changes.cases).toMatchObject([{ reference: '2026-10000' }]);
});

it('stores nothing of a push whose last write fails', async () => {
  const maxInteger = 2 ** 31 - 1;
  await setLastReferenceNumber(server.pool, admin.firm.id, 2026, maxInteger);

  const response = await admin.post('/sync/push', { mutations: [buildCaseCreate()] });

  expect(response.status).toBe(500);
  expect((await pullAll(admin)).changes.cases).toEqual([]);
});

it("stores a report's snapshot as the exact text that its hash covers", async () => {
  const caseId = await pushCase(admin);
  await pushAcceptedMutations(admin, [
    buildReportFinalise({ caseId, body: '« Été » \\ "🏠"\r\n' }),
  ]);
  const [report] = (await pullAll(admin)).changes.reports;

  const { rows } = await server.pool.query(
    'SELECT snapshot_json FROM report_snapshots WHERE report_id = $1',
    [report.id],
  );

  expect(computeSha256(rows[0].snapshot_json)).toBe(report.snapshotSha256);
});

it.each([
  ['photos', { takenAt: '1900-01-01T00:00:00.000Z', lat: Number.MIN_VALUE }, buildPhotoCreate],
  ['photos', { takenAt: '9998-12-31T23:59:59.999Z', accuracyM: 1e308 }, buildPhotoCreate],
  [
    'inventoryItems',
    { unitValue: { cents: 10_000_000_000, currency: 'EUR' } },
    buildInventoryItemCreate,
  ],
  ['inventoryItems', { description: "'); -- \\u0000 $1 {}" }, buildInventoryItemCreate],
])('returns a row of %s with %j unchanged', async (tableName, fields, buildCreate) => {
  const caseId = await pushCase(admin);

  await pushAcceptedMutations(admin, [buildCreate({ caseId, ...fields })]);

  expect((await pullAll(admin)).changes[tableName]).toMatchObject([fields]);
});
