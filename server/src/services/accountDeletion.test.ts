import { buildReportTemplate } from '@jurat/domain/reports/reportTemplate';
import { readdirSync } from 'node:fs';
import {
  computeSha256,
  createFirmWithAdmin,
  fetchAuditEvents,
  joinAsMember,
  pullAll,
  pushAcceptedMutations,
  pushCase,
  signUpUser,
} from '../../../test/helpers/apiClient';
import {
  buildNoteCreate,
  buildReportFinalise,
  buildReportSave,
} from '../../../test/helpers/mutationBuilders';
import { setUpTestServer } from '../../../test/helpers/setUpTestServer';
import { createSignedInDevice, waitForSessionTransitions } from '../../../test/helpers/testDevice';
import { verifyFirm } from '../integrity/verifyFirm';

const REQUEST_TIME = '2026-03-12T15:00:00.000Z';

const server = setUpTestServer();
let admin;

beforeEach(async () => {
  server.setCurrentTime(REQUEST_TIME);
  admin = await createFirmWithAdmin(server.url);
});

function requestDeletion(user, password = user.password) {
  return user.post('/account/deletion-request', { password });
}

async function deleteMember(user) {
  await requestDeletion(user);
  await admin.post(`/members/${user.member.id}/deletion`);
}

/** Returns the name of every table with a row that contains one of `texts`. */
async function listTablesContaining(texts) {
  const { rows } = await server.pool.query(
    `WITH tables AS MATERIALIZED (SELECT tablename FROM pg_tables WHERE schemaname = 'public')
     SELECT tablename FROM tables
     WHERE query_to_xml(format('TABLE %I', tablename), false, false, '')::text ILIKE ANY ($1)
     ORDER BY tablename`,
    [texts.map(text => `%${text}%`)],
  );
  return rows.map(row => row.tablename);
}

describe('a request', () => {
  it('is open, with a deadline 30 days later', async () => {
    await requestDeletion(admin);

    expect((await admin.get('/account/deletion-request')).body.deletionRequest).toMatchObject({
      userId: admin.member.userId,
      requestedAt: REQUEST_TIME,
      deadlineAt: '2026-04-11T15:00:00.000Z',
      state: 'open',
    });
  });

  it('needs the correct password', async () => {
    expect((await requestDeletion(admin, 'incorrect')).body.error.code).toBe('incorrect_password');
  });

  it('is audited once when sent twice', async () => {
    await Promise.all([requestDeletion(admin), requestDeletion(admin)]);

    expect(await fetchAuditEvents(admin)).toMatchObject([
      { action: 'member.deletion_requested' },
      { action: 'firm.created' },
    ]);
  });

  it('is shown to admins with its deadline', async () => {
    const officer = await joinAsMember(admin);

    await requestDeletion(officer);

    expect((await admin.get('/members')).body.members[0]).toMatchObject({
      id: officer.member.id,
      deletionDeadlineAt: '2026-04-11T15:00:00.000Z',
    });
  });

  it('is required before an admin can delete an active member', async () => {
    const { member } = await joinAsMember(admin);

    expect((await admin.post(`/members/${member.id}/deletion`)).status).toBe(404);
  });

  it('is not required to delete a deactivated member', async () => {
    const { member, email } = await joinAsMember(admin);
    await admin.patch(`/members/${member.id}`, { active: false });

    await admin.post(`/members/${member.id}/deletion`);

    expect(await listTablesContaining([email])).toEqual([]);
  });

  it('deletes a user without a firm at once', async () => {
    const user = await signUpUser(server.url);

    await requestDeletion(user);

    expect(await listTablesContaining([user.email])).toEqual([]);
  });
});

describe('the last admin', () => {
  it('cannot request deletion while the firm has other members', async () => {
    await joinAsMember(admin);

    expect((await requestDeletion(admin)).body.error.code).toBe('last_admin');
  });

  it('is one of two who request deletion concurrently', async () => {
    const otherAdmin = await joinAsMember(admin, 'admin');

    const responses = await Promise.all([requestDeletion(admin), requestDeletion(otherAdmin)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  it.each([{ role: 'clerk' }, { active: false }])(
    'cannot become %j when the other admin has an open request',
    async changes => {
      await requestDeletion(await joinAsMember(admin, 'admin'));

      const { body } = await admin.patch(`/members/${admin.member.id}`, changes);

      expect(body.error.code).toBe('last_admin');
    },
  );
});

describe("a firm's only member", () => {
  it('leaves no working invite code', async () => {
    await deleteMember(admin);

    await expect(joinAsMember(admin)).rejects.toThrow('invalid_invite_code');
  });

  it('cannot create an invite code after requesting deletion', async () => {
    await requestDeletion(admin);

    expect((await admin.post('/firm/invite-code')).body.error.code).toBe('last_admin');
  });
});

describe('a completed deletion', () => {
  it('leaves personal data in no table but report_snapshots', async () => {
    const details = { displayName: 'Zenobia Quillfeather', deviceName: 'Fairphone of Zenobia' };
    const officer = await joinAsMember(admin, 'officer', details);
    const { email, member } = officer;
    await pushAcceptedMutations(officer, [
      buildReportFinalise({ caseId: await pushCase(officer) }),
    ]);
    await officer.post('/auth/login', { email, password: 'incorrect' });
    const { resetCode } = (await admin.post(`/members/${member.id}/reset-code`)).body;
    const personalTexts = [
      'Zenobia',
      'Quillfeather',
      email,
      ...[email, member.userId, resetCode].map(computeSha256),
    ];
    expect(await listTablesContaining(personalTexts)).toEqual([
      'members',
      'password_reset_codes',
      'rate_limits',
      'report_snapshots',
      'sessions',
      'users',
    ]);

    await deleteMember(officer);

    expect(await listTablesContaining(personalTexts)).toEqual(['report_snapshots']);
  });

  it("leaves no name in a colleague's draft that the template wrote from the member's note", async () => {
    const officer = await joinAsMember(admin, 'officer', { displayName: 'Ignatius Thistlewood' });
    const caseId = await pushCase(officer);
    await pushAcceptedMutations(officer, [buildNoteCreate({ caseId, siteObservation: true })]);
    const { changes: rows } = await pullAll(admin);
    const { firm, member } = admin;
    const body = buildReportTemplate({ caseRow: rows.cases[0], rows, firm, officerId: member.id });
    await pushAcceptedMutations(admin, [buildReportSave({ caseId, body })]);

    await deleteMember(officer);

    expect(body).toContain('Recorded by');
    expect(await listTablesContaining(['Thistlewood'])).toEqual([]);
  });

  it("keeps the member's records, under an anonymous member", async () => {
    const officer = await joinAsMember(admin);
    const { cursor } = await pullAll(admin);
    await pushAcceptedMutations(officer, [buildNoteCreate({ caseId: await pushCase(officer) })]);

    await deleteMember(officer);

    const { id } = officer.member;
    expect((await pullAll(admin, cursor)).changes).toMatchObject({
      members: [{ id, userId: null, displayName: '', active: false, deletedAt: REQUEST_TIME }],
      notes: [{ authorId: id }],
    });
  });

  it.each([
    ['access token', user => user.get('/sync/pull')],
    ['refresh token', user => user.post('/auth/refresh', user.tokens)],
  ])("answers the user's %s with account_deleted", async (_name, sendRequest) => {
    await deleteMember(admin);

    expect(await sendRequest(admin)).toMatchObject({
      status: 401,
      body: { error: { code: 'account_deleted' } },
    });
  });

  it("removes the store and credentials from the user's phone at its next contact", async () => {
    const device = await createSignedInDevice(admin);
    const { sqlite, storage } = device.platform;
    await deleteMember(admin);
    expect(readdirSync(sqlite.databaseDirectory).join()).toContain(admin.member.id);

    await device.session.syncEngine.runSync();
    await waitForSessionTransitions(device);

    expect(readdirSync(sqlite.databaseDirectory).join()).not.toContain(admin.member.id);
    expect(storage.secrets.size).toBe(0);
  });

  it('leaves the audit chain and report snapshots valid', async () => {
    await pushAcceptedMutations(admin, [buildReportFinalise({ caseId: await pushCase(admin) })]);

    await deleteMember(admin);

    expect(await verifyFirm(server.dependencies, admin.firm.id)).toMatchObject({
      reportCount: 1,
      violations: [],
    });
  });

  it('lets the e-mail address sign up again', async () => {
    await deleteMember(admin);

    const newUser = await signUpUser(server.url, { email: admin.email });

    expect((await newUser.get('/account')).body).toEqual({ firm: null, member: null });
  });
});
