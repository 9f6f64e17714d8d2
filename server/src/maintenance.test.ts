import { addHours } from 'date-fns/addHours';
import { createFirmWithAdmin } from '../../test/helpers/apiClient';
import { setUpTestServer } from '../../test/helpers/setUpTestServer';
import { runMaintenance } from './maintenance';

const REQUEST_TIME = '2026-03-12T15:00:00.000Z';

const server = setUpTestServer();
let admin;

beforeEach(async () => {
  server.setCurrentTime(REQUEST_TIME);
  admin = await createFirmWithAdmin(server.url);
  await admin.post('/account/deletion-request', { password: admin.password });
  server.logLines.length = 0;
});

async function listDeletionEvents() {
  const { rows } = await server.pool.query(
    "SELECT actor_id FROM audit_events WHERE firm_id = $1 AND action = 'member.deleted'",
    [admin.firm.id],
  );
  return rows;
}

it.each([
  [28, 'open'],
  [29, 'done'],
])('leaves a deletion request that is %i days old %s', async (dayCount, expectedState) => {
  server.setCurrentTime(addHours(REQUEST_TIME, dayCount * 24));

  await runMaintenance(server.dependencies);

  const { rows } = await server.pool.query(
    'SELECT state FROM deletion_requests WHERE user_id = $1',
    [admin.member.userId],
  );
  expect(rows).toEqual([{ state: expectedState }]);
});

it('completes a request once when two runs overlap', async () => {
  server.setCurrentTime(addHours(REQUEST_TIME, 30 * 24));

  await Promise.all([runMaintenance(server.dependencies), runMaintenance(server.dependencies)]);

  expect(await listDeletionEvents()).toEqual([{ actor_id: null }]);
  expect(server.logLines.join()).not.toContain('Maintenance job failed');
});

it('logs a job that fails instead of rejecting', async () => {
  const pool = { query: () => Promise.reject(new Error('Connection refused')) };

  await runMaintenance({ ...server.dependencies, pool });

  expect(server.logLines.join()).toContain('"jobName":"completeDueDeletionRequests"');
});
