import { MAX_PULL_BYTES, MAX_PULL_ROW_COUNT } from '@jurat/domain/api/sync';
import { listRowIds } from '@jurat/domain/model/rowSet';
import {
  createFirmWithAdmin,
  joinAsMember,
  pullAll,
  pullPage,
  pushAcceptedMutations,
  pushCase,
} from '../../../test/helpers/apiClient';
import { holdFirmLock } from '../../../test/helpers/databaseLocks';
import { buildCaseCreate, buildNoteCreate } from '../../../test/helpers/mutationBuilders';
import { setUpTestServer } from '../../../test/helpers/setUpTestServer';
import { findMemberSyncState } from '../queries/members';
import { saveCaseRows } from './caseRows';

const server = setUpTestServer();
let admin;

/** Returns the mutations of a case and 9 notes. */
function buildTenRows(text) {
  const caseCreate = buildCaseCreate();
  const caseId = caseCreate.payload.id;
  return [caseCreate, ...Array.from({ length: 9 }, () => buildNoteCreate({ caseId, text }))];
}

describe('a firm with 5,500 small rows', () => {
  beforeAll(async () => {
    admin = await createFirmWithAdmin(server.url);
    const buildBatch = () => Array.from({ length: 50 }, () => buildTenRows('Locked')).flat();
    await Promise.all(Array.from({ length: 11 }, () => pushAcceptedMutations(admin, buildBatch())));
  });

  it('ends a page at 5,000 rows across tables', async () => {
    const page = await pullPage(admin);

    expect(listRowIds(page.changes)).toHaveLength(MAX_PULL_ROW_COUNT);
  });

  it('sends the remaining rows on the next page', async () => {
    const { changes } = await pullAll(admin);

    expect(changes.cases.length + changes.notes.length).toBe(5_500);
  });

  it('needs one page for an officer who sees none of them', async () => {
    const officer = await joinAsMember(admin);

    expect(await pullPage(officer)).toMatchObject({ changes: { notes: [] }, hasMore: false });
  });
});

describe('a new firm', () => {
  beforeEach(async () => {
    server.setCurrentTime('2026-03-02T09:00:00Z');
    admin = await createFirmWithAdmin(server.url);
  });

  it.each([
    ['multibyte', '🏠'],
    ['JSON-escaped', '\u0001'],
  ])('fills a page of %s text to just under 4 MB', async (_description, character) => {
    const text = character.repeat(10_000);
    await Promise.all(
      Array.from({ length: 12 }, () => pushAcceptedMutations(admin, buildTenRows(text))),
    );

    const byteCount = Buffer.byteLength(JSON.stringify(await pullPage(admin)));

    expect(byteCount).toBeLessThanOrEqual(MAX_PULL_BYTES);
    expect(byteCount).toBeGreaterThan(0.98 * MAX_PULL_BYTES);
  });

  it('reads a page from one snapshot while a write commits', async () => {
    await pushCase(admin, { title: 'Original' });
    const [caseRow] = (await pullAll(admin)).changes.cases;
    const { client, waitForBlockedConnection, commit } = await holdFirmLock(server, admin.firm.id);
    await client.query('LOCK TABLE cases');
    await saveCaseRows({ client, firm: admin.firm }, { cases: [{ ...caseRow, title: 'Edited' }] });
    const pendingPage = pullPage(admin);
    await waitForBlockedConnection();
    await commit();

    const page = await pendingPage;
    const nextPage = await pullPage(admin, page.cursor);

    expect(page.changes.cases).toMatchObject([{ title: 'Original' }]);
    expect(nextPage.changes.cases).toMatchObject([{ title: 'Edited' }]);
  });

  it('answers a current cursor without reading row_changes', async () => {
    const { cursor } = await pullAll(admin);
    const lock = await holdFirmLock(server, admin.firm.id);
    await lock.client.query('LOCK TABLE row_changes');

    const page = await pullPage(admin, cursor);

    await lock.commit();
    expect(page).toMatchObject({ cursor, hasMore: false, resetRequired: false });
  });

  it.each([
    ['from another restore epoch', 'restore_epoch = gen_random_uuid()'],
    ['ahead of the server', 'last_change_seq = last_change_seq - 1'],
  ])('restarts from zero for a cursor %s', async (_description, assignment) => {
    const { cursor } = await pullAll(admin);
    await server.pool.query(`UPDATE firms SET ${assignment} WHERE id = $1`, [admin.firm.id]);

    const page = await pullPage(admin, cursor);

    expect(page).toMatchObject({ resetRequired: true, changes: { firms: [admin.firm] } });
  });

  it.each([
    ['09:04', '09:00'],
    ['09:05', '09:05'],
  ])('after pulls at 09:00 and %s, records %s as the last sync', async (time, expectedTime) => {
    const { cursor } = await pullAll(admin);
    server.setCurrentTime(`2026-03-02T${time}:00Z`);

    await pullPage(admin, cursor);

    const { lastSyncedAt } = await findMemberSyncState(server.pool, admin.member.userId);
    expect(lastSyncedAt).toBe(`2026-03-02T${expectedTime}:00.000Z`);
  });
});
