import { verifyFirm } from '../../server/src/integrity/verifyFirm';
import { createFirmWithAdmin, describeFile, joinAsMember, uploadMedia } from '../helpers/apiClient';
import { buildPhotoCreate, buildReportFinalise } from '../helpers/mutationBuilders';
import { createJpeg } from '../helpers/sampleFiles';
import {
  addDraft,
  addNote,
  addSyncedCase,
  createSignedInDevice,
  readCaseRows,
  readQueueCounts,
  saveDraft,
  signInDevice,
  syncDevice,
  waitForSessionTransitions,
} from '../helpers/testDevice';
import { setUpRestore } from './setUpRestore';

const { getServer, backUpDatabase, loadBackup, rollBackDatabase, restoreDatabase } = setUpRestore();
let admin, officer, adminDevice, officerDevice;

beforeEach(async () => {
  admin = await createFirmWithAdmin(getServer().url);
  officer = await joinAsMember(admin);
  adminDevice = await createSignedInDevice(admin);
  officerDevice = await createSignedInDevice(officer);
});

async function signInAgainAndSync(device, member) {
  await device.session.syncEngine.runSync();
  await waitForSessionTransitions(device);
  await signInDevice(device, member);
  await syncDevice(device);
}

async function commitAndSync(device, type, payload) {
  await device.session.writer.commitMutation(type, payload);
  await syncDevice(device);
}

async function readServerRows(caseId) {
  return readCaseRows(await createSignedInDevice(admin), caseId);
}

async function addPhotoRow(caseId) {
  const content = await createJpeg();
  const { payload } = buildPhotoCreate({ caseId, ...describeFile(content) });
  await commitAndSync(officerDevice, 'photo.create', payload);
  return { id: payload.id, caseId, kind: 'photo', content };
}

it('revokes every token', async () => {
  await backUpDatabase();

  await restoreDatabase();

  expect((await admin.get('/account')).body.error.code).toBe('unauthenticated');
});

it('still tells the phone of a deactivated member to delete its data', async () => {
  await admin.patch(`/members/${officer.member.id}`, { active: false });
  await backUpDatabase();

  await restoreDatabase();

  expect((await officer.get('/account')).body.error.code).toBe('device_revoked');
});

it('refuses to load a dump over existing data', async () => {
  await backUpDatabase();

  await expect(loadBackup()).rejects.toThrow('must name an empty database');
});

describe('a case created after the backup', () => {
  let caseId, reference;

  beforeEach(async () => {
    await backUpDatabase();
    caseId = await addSyncedCase(adminDevice, { assigneeId: officer.member.id });
    await syncDevice(officerDevice);
    await addNote(officerDevice, caseId, 'Door was locked');
    await syncDevice(officerDevice);
    [{ reference }] = (await readCaseRows(adminDevice, caseId)).cases;
    await restoreDatabase();
  });

  it('comes back with its reference', async () => {
    await signInAgainAndSync(adminDevice, admin);

    expect((await readServerRows(caseId)).cases).toMatchObject([{ reference }]);
  });

  it('does not lose its reference to a new case', async () => {
    await signInAgainAndSync(officerDevice, officer);

    const newCaseId = await addSyncedCase(officerDevice);

    expect((await readServerRows(newCaseId)).cases[0].reference).toMatch(/-0101$/);
  });

  it('keeps a colleague’s note queued until it has come back', async () => {
    await signInAgainAndSync(officerDevice, officer);

    expect(await readQueueCounts(officerDevice)).toEqual({ pendingCount: 1, failedCount: 0 });
  });

  it('receives the note of a colleague who returned first', async () => {
    await signInAgainAndSync(officerDevice, officer);
    await signInAgainAndSync(adminDevice, admin);

    await syncDevice(officerDevice);

    expect((await readServerRows(caseId)).notes).toMatchObject([{ text: 'Door was locked' }]);
  });
});

it('shows no conflict with its own resent saves before the pull that follows them', async () => {
  await backUpDatabase();
  const caseId = await addSyncedCase(adminDevice, { assigneeId: officer.member.id });
  await syncDevice(officerDevice);
  const draft = await addDraft(officerDevice, caseId, 'I attended');
  await syncDevice(officerDevice);
  await saveDraft(officerDevice, draft, 'I attended the flat');
  await syncDevice(officerDevice);
  await rollBackDatabase();
  await addNote(officerDevice, caseId, 'Door was locked');
  officerDevice.platform.network.dropNextRequest('/sync/pull');

  await officerDevice.session.syncEngine.runSync();

  expect((await readCaseRows(officerDevice, caseId)).reports).toMatchObject([
    { body: 'I attended the flat' },
  ]);
});

it('keeps showing a lost case whose resend is still queued after the pull', async () => {
  await backUpDatabase();
  const caseId = await addSyncedCase(officerDevice);
  await rollBackDatabase();
  officerDevice.platform.network.stubNextResponse('/sync/push', 200, { results: [] });

  await syncDevice(officerDevice);

  expect((await readCaseRows(officerDevice, caseId)).cases).toHaveLength(1);
});

describe('a case in the backup', () => {
  let id;

  beforeEach(async () => {
    id = await addSyncedCase(adminDevice, { assigneeId: officer.member.id });
    await syncDevice(officerDevice);
    await backUpDatabase();
  });

  it('keeps the newer edit when the older one is resent last', async () => {
    await commitAndSync(officerDevice, 'case.update', {
      id,
      title: 'Older',
      address: '2 Elm Court',
    });
    await commitAndSync(adminDevice, 'case.update', { id, title: 'Newer' });
    await restoreDatabase();

    await signInAgainAndSync(adminDevice, admin);
    await signInAgainAndSync(officerDevice, officer);

    expect((await readServerRows(id)).cases).toMatchObject([
      { title: 'Newer', address: '2 Elm Court' },
    ]);
  });

  it('reaches its last status when the transitions are resent out of order', async () => {
    await commitAndSync(officerDevice, 'case.transition', {
      id,
      fromStatus: 'assigned',
      toStatus: 'on_site',
    });
    await syncDevice(adminDevice);
    await commitAndSync(adminDevice, 'case.transition', {
      id,
      fromStatus: 'on_site',
      toStatus: 'drafting',
    });
    await restoreDatabase();

    await signInAgainAndSync(adminDevice, admin);
    await signInAgainAndSync(officerDevice, officer);
    await syncDevice(adminDevice);

    expect((await readServerRows(id)).cases).toMatchObject([{ status: 'drafting' }]);
  });

  it('gets its final report back from an officer whose reassignment came back first', async () => {
    await commitAndSync(
      officerDevice,
      'report.finalise',
      buildReportFinalise({ caseId: id }).payload,
    );
    await commitAndSync(adminDevice, 'case.update', { id, assigneeId: null });
    await restoreDatabase();

    await signInAgainAndSync(adminDevice, admin);
    await signInAgainAndSync(officerDevice, officer);

    expect((await readServerRows(id)).reports).toMatchObject([{ status: 'final' }]);
  });

  it('makes no conflict of a pending save that builds on a lost one', async () => {
    const draft = await addDraft(officerDevice, id, 'I attended');
    await syncDevice(officerDevice);
    await restoreDatabase();
    await saveDraft(officerDevice, draft, 'I attended the flat');

    await signInAgainAndSync(officerDevice, officer);

    expect((await readServerRows(id)).reports).toMatchObject([{ body: 'I attended the flat' }]);
  });

  it('serves a photo uploaded after the backup without a second upload', async () => {
    const photo = await addPhotoRow(id);
    await uploadMedia(officer, photo);
    await restoreDatabase();

    await signInAgainAndSync(officerDevice, officer);

    expect((await readServerRows(id)).photos).toMatchObject([{ mediaUrl: `/media/${photo.id}` }]);
  });

  it('passes the integrity check once a photo has come back', async () => {
    await uploadMedia(officer, await addPhotoRow(id));
    await restoreDatabase();

    await signInAgainAndSync(officerDevice, officer);

    expect(await verifyFirm(getServer().dependencies, admin.firm.id)).toMatchObject({
      fileCount: 1,
      violations: [],
    });
  });

  it('does not link a row to a file that was uploaded for another row', async () => {
    await uploadMedia(officer, await addPhotoRow(id));
    const rowWithSameHash = await addPhotoRow(id);
    await restoreDatabase();

    await signInAgainAndSync(officerDevice, officer);

    expect((await readServerRows(id)).photos[1]).toMatchObject({
      id: rowWithSameHash.id,
      mediaUrl: null,
    });
  });

  it('gets a note back from a phone whose cursor is ahead of a rolled-back server', async () => {
    await addNote(officerDevice, id, 'Door was locked');
    await syncDevice(officerDevice);
    await rollBackDatabase();

    await syncDevice(officerDevice);

    expect((await readServerRows(id)).notes).toHaveLength(1);
  });
});

it('accepts the notes of an assignee whose assignment a newer one superseded', async () => {
  const id = await addSyncedCase(adminDevice);
  const secondAdminDevice = await createSignedInDevice(admin);
  await backUpDatabase();
  await commitAndSync(adminDevice, 'case.update', { id, assigneeId: officer.member.id });
  await addNote(officerDevice, id, 'Door was locked');
  await syncDevice(officerDevice);
  await commitAndSync(secondAdminDevice, 'case.update', { id, assigneeId: admin.member.id });
  await restoreDatabase();

  await signInAgainAndSync(secondAdminDevice, admin);
  await signInAgainAndSync(adminDevice, admin);
  await signInAgainAndSync(officerDevice, officer);

  expect((await readServerRows(id)).notes).toHaveLength(1);
});

it('links a row in the backup to its file uploaded afterwards', async () => {
  const photo = await addPhotoRow(await addSyncedCase(officerDevice));
  await backUpDatabase();
  await uploadMedia(officer, photo);

  await restoreDatabase();

  expect((await readServerRows(photo.caseId)).photos).toMatchObject([
    { mediaUrl: `/media/${photo.id}` },
  ]);
});

it('does not duplicate a note that the backup holds', async () => {
  const caseId = await addSyncedCase(officerDevice);
  await addNote(officerDevice, caseId, 'Door was locked');
  await syncDevice(officerDevice);
  await backUpDatabase();
  await restoreDatabase();

  await signInAgainAndSync(officerDevice, officer);

  expect((await readServerRows(caseId)).notes).toHaveLength(1);
  expect(await readQueueCounts(officerDevice)).toEqual({ pendingCount: 0, failedCount: 0 });
});
