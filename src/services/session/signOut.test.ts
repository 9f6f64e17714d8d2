import { readdirSync, readFileSync } from 'node:fs';
import { joinAsMember, pullAll, pushCase } from '../../../test/helpers/apiClient';
import { syncAndUpload, takePhoto } from '../../../test/helpers/deviceMedia';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import {
  addNote,
  addSyncedCase,
  createSignedInDevice,
  readCaseRows,
  readQueueCounts,
  restartDevice,
  signInDevice,
  syncDevice,
  waitForSessionTransitions,
} from '../../../test/helpers/testDevice';

const firm = setUpFakeServer();
const CLIENT_NAME = 'Northgate Supplies';
const NOTE_TEXT = 'Shutter was down';

async function createDeviceWithPendingNote(member = firm.admin) {
  const device = await createSignedInDevice(member);
  const caseId = await addSyncedCase(device, { clientName: CLIENT_NAME });
  await addNote(device, caseId, NOTE_TEXT);
  return { device, caseId };
}

async function contactServer(device) {
  await device.session.syncEngine.runSync();
  await waitForSessionTransitions(device);
}

function readDatabaseFiles({ platform }) {
  const { databaseDirectory } = platform.sqlite;
  return readdirSync(databaseDirectory)
    .map(fileName => readFileSync(`${databaseDirectory}/${fileName}`, 'latin1'))
    .join('');
}

it('deletes the store at sign-out when nothing is pending', async () => {
  const { device } = await createDeviceWithPendingNote();
  await syncDevice(device);

  await device.runtime.sessionManager.signOut();

  expect(readDatabaseFiles(device)).not.toContain(CLIENT_NAME);
});

it('deletes the synced data at sign-out when work is pending', async () => {
  const { device } = await createDeviceWithPendingNote();

  await device.runtime.sessionManager.signOut();

  expect(readDatabaseFiles(device)).not.toContain(CLIENT_NAME);
});

it('deletes the tokens at sign-out', async () => {
  const device = await firm.createAdminDevice();

  await device.runtime.sessionManager.signOut();

  expect(device.platform.storage.secrets.size).toBe(0);
});

it('sends work that was pending at sign-out after the next sign-in', async () => {
  const { device } = await createDeviceWithPendingNote();
  await device.runtime.sessionManager.signOut();

  await signInDevice(device, firm.admin);
  await syncDevice(device);

  expect((await pullAll(firm.admin)).changes.notes).toMatchObject([{ text: NOTE_TEXT }]);
});

it('keeps the whole store through an expired session', async () => {
  const { device, caseId } = await createDeviceWithPendingNote();
  firm.server.expireSessions();
  await contactServer(device);

  await signInDevice(device, firm.admin);

  expect(await readCaseRows(device, caseId)).toMatchObject({
    cases: [{ clientName: CLIENT_NAME }],
    notes: [{ text: NOTE_TEXT }],
  });
});

it('shows the next account nothing of the previous one', async () => {
  const { device, caseId } = await createDeviceWithPendingNote();
  const colleague = await joinAsMember(firm.admin);
  firm.server.expireSessions();
  await contactServer(device);

  await signInDevice(device, colleague);

  expect(await readCaseRows(device, caseId)).toMatchObject({ cases: [], notes: [] });
  expect(await readQueueCounts(device)).toMatchObject({ pendingCount: 0 });
});

it('leaves no synced data in the files of a revoked device', async () => {
  const { device } = await createDeviceWithPendingNote();
  firm.server.revokeDevices();

  await contactServer(device);

  expect(readDatabaseFiles(device)).not.toContain(CLIENT_NAME);
});

it('retries a failed deletion at the next contact of a revoked device', async () => {
  const { device } = await createDeviceWithPendingNote();
  firm.server.revokeDevices();
  jest.spyOn(device.platform.sqlite, 'openDatabase').mockRejectedValueOnce(new Error('ENOSPC'));
  await contactServer(device);

  await device.runtime.runBackgroundTask();

  expect(readDatabaseFiles(device)).not.toContain(CLIENT_NAME);
});

it('sends the pending work of a deactivated member after reactivation', async () => {
  const officer = await joinAsMember(firm.admin);
  const { device } = await createDeviceWithPendingNote(officer);
  await firm.admin.patch(`/members/${officer.member.id}`, { active: false });
  await contactServer(device);
  await firm.admin.patch(`/members/${officer.member.id}`, { active: true });

  await signInDevice(device, officer);
  await syncDevice(device);

  expect((await pullAll(firm.admin)).changes.notes).toMatchObject([{ text: NOTE_TEXT }]);
});

it('deletes synced data when a member deactivated while signed out tries to sign in', async () => {
  const officer = await joinAsMember(firm.admin);
  const { device } = await createDeviceWithPendingNote(officer);
  await firm.admin.patch(`/members/${officer.member.id}`, { active: false });
  firm.server.expireSessions();
  await contactServer(device);

  await expect(signInDevice(device, officer)).rejects.toMatchObject({ code: 'member_deactivated' });

  expect(readDatabaseFiles(device)).not.toContain(CLIENT_NAME);
});

describe('the store of an expired session, when another account signs in', () => {
  let device, caseId, colleague, cacheDirectory;

  beforeEach(async () => {
    caseId = await pushCase(firm.admin, { clientName: CLIENT_NAME });
    colleague = await joinAsMember(firm.admin);
    device = await firm.createAdminDevice();
    ({ cacheDirectory } = device.session.store);
    await takePhoto(device, caseId);
    await syncAndUpload(device);
    await takePhoto(device, caseId);
    await addNote(device, caseId, NOTE_TEXT);
    firm.server.expireSessions();
    await contactServer(device);
  });

  it('loses its downloaded rows', async () => {
    await signInDevice(device, colleague);

    expect(readDatabaseFiles(device)).not.toContain(CLIENT_NAME);
  });

  it('loses its cached files', async () => {
    await signInDevice(device, colleague);

    expect(await device.platform.files.listDirectory(cacheDirectory)).toEqual([]);
  });

  it('loses its downloaded rows although the new account has no firm', async () => {
    const request = { email: 'new@example.org', password: colleague.password, displayName: 'Ada' };

    await device.runtime.sessionManager.signUp(request);

    expect(readDatabaseFiles(device)).not.toContain(CLIENT_NAME);
  });

  it('loses its downloaded rows at the next launch if the deletion failed', async () => {
    jest.spyOn(device.platform.sqlite, 'openDatabase').mockRejectedValueOnce(new Error('ENOSPC'));
    await signInDevice(device, colleague);

    await restartDevice(device);

    expect(readDatabaseFiles(device)).not.toContain(CLIENT_NAME);
  });

  it('delivers each pending and accepted item once when its owner returns', async () => {
    await signInDevice(device, colleague);
    await device.runtime.sessionManager.signOut();

    await signInDevice(device, firm.admin);
    await syncAndUpload(device);

    expect(await readCaseRows(device, caseId)).toMatchObject({
      notes: [{ text: NOTE_TEXT }],
      photos: [{ mediaUrl: expect.any(String) }, { mediaUrl: expect.any(String) }],
    });
    expect(await readQueueCounts(device)).toEqual({ pendingCount: 0, failedCount: 0 });
  });
});

describe('a session that has expired but is still known to the server', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await createDeviceWithPendingNote());
    Object.assign(firm.server.state.sessions.at(-1), { hasAccessExpired: true, refreshTokens: [] });
    await contactServer(device);
  });

  it('keeps its synced data', async () => {
    await device.runtime.runBackgroundTask();

    expect(readDatabaseFiles(device)).toContain(CLIENT_NAME);
  });

  it('loses its synced data once the device is revoked', async () => {
    firm.server.revokeDevices();

    await device.runtime.runBackgroundTask();

    expect(readDatabaseFiles(device)).not.toContain(CLIENT_NAME);
  });

  it('is ended by the next sign-in', async () => {
    const expiredSession = firm.server.state.sessions.at(-1);

    await signInDevice(device, firm.admin);

    expect(firm.server.state.sessions).not.toContain(expiredSession);
  });
});
