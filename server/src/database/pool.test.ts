import { createFirmWithAdmin, pushMutations } from '../../../test/helpers/apiClient';
import { holdFirmLock } from '../../../test/helpers/databaseLocks';
import { buildCaseCreate } from '../../../test/helpers/mutationBuilders';
import { setUpTestServer } from '../../../test/helpers/setUpTestServer';
import { createLogger } from '../logger';
import { createPool } from './pool';

const server = setUpTestServer();

describe('a pool on a server with another time zone and date style', () => {
  let pool;

  beforeAll(() => {
    const url = new URL(server.databaseUrl);
    url.searchParams.set('options', '-c TimeZone=Pacific/Noumea -c DateStyle=German');
    pool = createPool(url.href, createLogger('silent'));
  });

  afterAll(() => pool.end());

  it.each([
    ["timestamptz '2026-03-02 10:00+01'", '2026-03-02T09:00:00.000Z'],
    ["timestamptz '2026-03-02 09:00:00.5Z'", '2026-03-02T09:00:00.500Z'],
    ["timestamptz '2026-03-02 09:00:00.012345Z'", '2026-03-02T09:00:00.012Z'],
    ["date '2026-03-02'", '2026-03-02'],
    ["bigint '10000000000'", 10_000_000_000],
  ])('reads %s as %j', async (literal, expectedValue) => {
    const { rows } = await pool.query(`SELECT ${literal} AS value`);

    expect(rows).toEqual([{ value: expectedValue }]);
  });

  it('replaces an idle connection that was terminated', async () => {
    const { rows } = await pool.query('SELECT pg_backend_pid() AS pid');
    const connectionRemoved = new Promise(resolve => pool.once('remove', resolve));
    await server.pool.query('SELECT pg_terminate_backend($1)', [rows[0].pid]);
    await connectionRemoved;

    expect((await pool.query('SELECT 1')).rowCount).toBe(1);
  });
});

it('applies the retry of a push whose connection was terminated', async () => {
  const admin = await createFirmWithAdmin(server.url);
  const mutations = [buildCaseCreate()];
  const lock = await holdFirmLock(server, admin.firm.id);
  const interruptedPush = admin.post('/sync/push', { mutations });
  const processId = await lock.waitForBlockedConnection();
  await lock.client.query('SELECT pg_terminate_backend($1)', [processId]);
  const { status } = await interruptedPush;
  await lock.commit();

  const [result] = await pushMutations(admin, mutations);

  expect(status).toBe(500);
  expect(result.outcome).toBe('applied');
});
