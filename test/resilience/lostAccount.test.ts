import { createFirmWithAdmin, joinAsMember, pushCase } from '../helpers/apiClient';
import { listUploadFiles, syncAndUpload, takePhoto } from '../helpers/deviceMedia';
import {
  addNote,
  addSyncedCase,
  createSignedInDevice,
  readCaseRows,
  readQueueCounts,
  syncDevice,
  waitForSessionTransitions,
} from '../helpers/testDevice';
import { setUpRestore } from './setUpRestore';

const { getServer, backUpDatabase, restoreDatabase } = setUpRestore();
let admin, officer, device, caseId, assignedCaseId;

// The officer joins after the backup. One note and one photo are accepted, and one of each is queued.
beforeEach(async () => {
  admin = await createFirmWithAdmin(getServer().url);
  await backUpDatabase();
  officer = await joinAsMember(admin);
  device = await createSignedInDevice(officer);
  caseId = await addSyncedCase(device, { assigneeId: officer.member.id });
  assignedCaseId = await pushCase(admin, { assigneeId: officer.member.id });
  await addNote(device, caseId, 'Accepted');
  await takePhoto(device, caseId);
  await syncAndUpload(device);
  await addNote(device, caseId, 'Queued');
  await takePhoto(device, caseId);
  await restoreDatabase();
  await device.session.syncEngine.runSync();
  await waitForSessionTransitions(device);
});

async function signUpAndJoin(email, { inviteCode }) {
  const { sessionManager } = device.runtime;
  await sessionManager.signUp({ email, password: officer.password, displayName: 'Samir Finch' });
  await sessionManager.joinFirm({ inviteCode });
}

async function readServerRows() {
  return readCaseRows(await createSignedInDevice(admin), caseId);
}

it('delivers the accepted and queued work of a member who joins again', async () => {
  await signUpAndJoin(officer.email, admin.firm);

  await syncAndUpload(device);

  const { memberId } = device.session.account;
  expect(await readServerRows()).toMatchObject({
    cases: [{ id: caseId, reference: expect.stringMatching(/-0001$/), assigneeId: memberId }],
    notes: [{ authorId: memberId }, { authorId: memberId }],
    photos: [{ mediaUrl: expect.any(String) }, { mediaUrl: expect.any(String) }],
  });
});

it('carries over no downloaded row', async () => {
  await signUpAndJoin(officer.email, admin.firm);

  expect((await readCaseRows(device, assignedCaseId)).cases).toEqual([]);
});

it('gives nothing to another e-mail address in the same firm', async () => {
  await signUpAndJoin('other@example.org', admin.firm);

  expect(await readQueueCounts(device)).toEqual({ pendingCount: 0, failedCount: 0 });
  expect(await listUploadFiles(device)).toEqual([]);
});

it('gives nothing to the same e-mail address in another firm', async () => {
  const otherAdmin = await createFirmWithAdmin(getServer().url);

  await signUpAndJoin(officer.email, otherAdmin.firm);

  expect(await readQueueCounts(device)).toEqual({ pendingCount: 0, failedCount: 0 });
  expect(await listUploadFiles(device)).toEqual([]);
});

it('delivers the work although another account used the phone in between', async () => {
  await signUpAndJoin('other@example.org', admin.firm);
  await device.runtime.sessionManager.signOut();

  await signUpAndJoin(officer.email, admin.firm);
  await syncDevice(device);

  expect((await readServerRows()).notes).toHaveLength(2);
});

it('completes an interrupted transfer in Recover', async () => {
  jest.spyOn(device.platform.sqlite, 'renameDatabase').mockRejectedValueOnce(new Error('EIO'));
  await signUpAndJoin(officer.email, admin.firm);

  await device.runtime.recovery.runRecovery();

  expect((await readServerRows()).notes).toHaveLength(2);
});

it('completes a transfer that a full disk interrupted when the user joins again', async () => {
  jest.spyOn(device.platform.sqlite, 'renameDatabase').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(signUpAndJoin(officer.email, admin.firm)).rejects.toThrow('ENOSPC');

  await device.runtime.sessionManager.joinFirm({ inviteCode: admin.firm.inviteCode });
  await device.session.syncEngine.runSync();

  expect((await readServerRows()).notes).toHaveLength(2);
});
