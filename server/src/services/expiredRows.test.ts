import { addDays } from 'date-fns/addDays';
import { createFirmWithAdmin, joinAsMember, pushCase } from '../../../test/helpers/apiClient';
import { startTestServer } from '../../../test/helpers/startTestServer';
import { runMaintenance } from '../maintenance';

let server, admin, officer;

beforeEach(async () => {
  server = await startTestServer();
  admin = await createFirmWithAdmin(server.url);
  officer = await joinAsMember(admin);
});

afterEach(() => server.close());

function runMaintenanceAfterDays(dayCount) {
  server.setCurrentTime(addDays(new Date(), dayCount));
  return runMaintenance(server.dependencies);
}

async function countRows() {
  const { rows } = await server.pool.query(
    `SELECT
       (SELECT count(*) FROM sessions) AS sessions,
       (SELECT count(*) FROM session_tokens) AS tokens,
       (SELECT count(*) FROM password_reset_codes) AS "resetCodes",
       (SELECT count(*) FROM rate_limits) AS "rateLimits",
       (SELECT count(*) FROM mutation_results) AS "mutationResults"`,
  );
  return rows[0];
}

async function getPullErrorCode(member) {
  return (await member.get('/sync/pull')).body.error.code;
}

it.each([
  [0, { sessions: 2, tokens: 2, resetCodes: 1, rateLimits: 4, mutationResults: 1 }],
  [364, { sessions: 2, tokens: 2, resetCodes: 0, rateLimits: 0, mutationResults: 1 }],
  [366, { sessions: 0, tokens: 0, resetCodes: 0, rateLimits: 0, mutationResults: 1 }],
])('after %i idle days leaves %j', async (dayCount, expectedRowCounts) => {
  await pushCase(officer);
  await admin.post(`/members/${officer.member.id}/reset-code`);

  await runMaintenanceAfterDays(dayCount);

  expect(await countRows()).toEqual(expectedRowCounts);
});

it('still tells a revoked phone so, years later', async () => {
  const [device] = (await officer.get('/account/devices')).body.devices;
  await officer.delete(`/account/devices/${device.id}`);

  await runMaintenanceAfterDays(1000);

  expect(await getPullErrorCode(officer)).toBe('device_revoked');
});

it('still tells the phone of a deactivated member so, years later', async () => {
  await admin.patch(`/members/${officer.member.id}`, { active: false });

  await runMaintenanceAfterDays(1000);

  expect(await getPullErrorCode(officer)).toBe('member_deactivated');
});

it('still tells the phone of a deleted user so, years later', async () => {
  await officer.post('/account/deletion-request', { password: officer.password });

  await runMaintenanceAfterDays(1000);

  expect(await getPullErrorCode(officer)).toBe('account_deleted');
});
