import {
  computeSha256,
  createFirmWithAdmin,
  fetchAuditEvents,
  joinAsMember,
  pushCase,
} from '../../../test/helpers/apiClient';
import { setUpTestServer } from '../../../test/helpers/setUpTestServer';
import { getAuditChainHead } from '../queries/firms';
import { computeAuditHash } from './auditChain';

const server = setUpTestServer();
let admin;
let events;

beforeAll(async () => {
  admin = await createFirmWithAdmin(server.url);
  await Promise.all([
    pushCase(admin, { title: 'Dégât des eaux "B" \\ 🏠' }),
    pushCase(admin),
    joinAsMember(admin, 'clerk'),
    admin.post('/audit', { action: 'export', occurredAt: '1900-01-01T00:00:00.5+02:00' }),
    createFirmWithAdmin(server.url),
  ]);
  events = (await fetchAuditEvents(admin)).reverse();
});

it('gives the events of concurrent requests consecutive indexes in their firm', () => {
  expect(events.map(event => event.eventIndex)).toEqual([1, 2, 3, 4, 5, 6]);
});

it('hashes the first event in the documented format', () => {
  const { firmId, id, actorId, at, hash } = events[0];

  expect(hash).toBe(
    computeSha256(
      `["","${firmId}",1,"${id}",null,"${actorId}","firm.created","{}","${at}","${at}",false]`,
    ),
  );
});

it('links each event to the previous one', () => {
  const previousHashes = ['', ...events.map(event => event.hash)];

  const expectedHashes = events.map((event, index) =>
    computeAuditHash(previousHashes[index], event),
  );

  expect(events.map(event => event.hash)).toEqual(expectedHashes);
});

it('records the newest event as the head of the chain', async () => {
  const { eventIndex, hash } = events.at(-1);

  expect(await getAuditChainHead(server.pool, admin.firm.id)).toEqual({ eventIndex, hash });
});

it.each([
  "UPDATE audit_events SET detail = '{}'",
  'DELETE FROM audit_events',
  'TRUNCATE audit_events',
  "UPDATE report_snapshots SET snapshot_json = '{}'",
  'DELETE FROM report_snapshots',
  'TRUNCATE report_snapshots',
  'TRUNCATE firms CASCADE',
])('has PostgreSQL reject %s', async statement => {
  await expect(server.pool.query(statement)).rejects.toThrow('is append-only');
});
