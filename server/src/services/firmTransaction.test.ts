import {
  createFirmWithAdmin,
  joinAsMember,
  pullAll,
  pushCase,
  pushMutations,
} from '../../../test/helpers/apiClient';
import { holdFirmLock } from '../../../test/helpers/databaseLocks';
import { buildCaseCreate, buildMutation } from '../../../test/helpers/mutationBuilders';
import { setUpTestServer } from '../../../test/helpers/setUpTestServer';
import { runFirmTransaction } from './firmTransaction';

const server = setUpTestServer();
let admin;

beforeEach(async () => {
  admin = await createFirmWithAdmin(server.url);
});

/** Runs `statement` as another instance would, while `sendRequest` waits for the firm's lock. */
async function runStatementDuringRequest(sendRequest, statement, values) {
  const lock = await holdFirmLock(server, admin.firm.id);
  const request = sendRequest();
  await lock.waitForBlockedConnection();
  await lock.client.query(statement, values);
  await lock.commit();
  return request;
}

it('rejects the push of a member deactivated while it waited', async () => {
  const { body } = await runStatementDuringRequest(
    () => admin.post('/sync/push', { mutations: [buildCaseCreate()] }),
    'UPDATE members SET active = false WHERE id = $1',
    [admin.member.id],
  );

  expect(body.error.code).toBe('member_deactivated');
});

it('applies the role that a member has once the lock is acquired', async () => {
  const clerk = await joinAsMember(admin, 'clerk');
  const mutation = buildMutation('case.update', { id: await pushCase(admin), title: 'Edited' });

  const [result] = await runStatementDuringRequest(
    () => pushMutations(clerk, [mutation]),
    "UPDATE members SET role = 'officer' WHERE id = $1",
    [clerk.member.id],
  );

  expect(result.error.code).toBe('case_forbidden');
});

it('keeps the last admin when another instance demotes the other one', async () => {
  const otherAdmin = await joinAsMember(admin, 'admin');

  const { body } = await runStatementDuringRequest(
    () => admin.patch(`/members/${admin.member.id}`, { role: 'clerk' }),
    "UPDATE members SET role = 'clerk' WHERE id = $1",
    [otherAdmin.member.id],
  );

  expect(body.error.code).toBe('last_admin');
});

it('serves another firm while more writes wait than the pool has connections', async () => {
  const otherAdmin = await createFirmWithAdmin(server.url);
  const lock = await holdFirmLock(server, admin.firm.id);
  const waitingWrites = Array.from({ length: server.pool.options.max + 1 }, () =>
    runFirmTransaction(server, admin.firm.id, async () => {}),
  );
  await lock.waitForBlockedConnection();

  const [result] = await pushMutations(otherAdmin, [buildCaseCreate()]);

  await lock.commit();
  await Promise.all(waitingWrites);
  expect(result.outcome).toBe('applied');
});

it("serves a pull while the firm's lock is held", async () => {
  const lock = await holdFirmLock(server, admin.firm.id);

  const { changes } = await pullAll(admin);

  await lock.commit();
  expect(changes.members).toEqual([admin.member]);
});
