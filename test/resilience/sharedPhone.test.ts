import { createFirmWithAdmin, joinAsMember } from '../helpers/apiClient';
import { syncAndUpload, takePhoto } from '../helpers/deviceMedia';
import {
  addNote,
  addSyncedCase,
  createSignedInDevice,
  readCaseRows,
  signInDevice,
  syncDevice,
  waitForSessionTransitions,
} from '../helpers/testDevice';
import { setUpRestore } from './setUpRestore';

const { getServer, backUpDatabase, restoreDatabase } = setUpRestore();
let admin, device, caseId, reference;

async function restoreAndExpireSession() {
  await restoreDatabase();
  await device.session.syncEngine.runSync();
  await waitForSessionTransitions(device);
}

async function readServerRows() {
  return readCaseRows(await createSignedInDevice(admin), caseId);
}

// The restore loses the admin's accepted work, and a colleague uses the phone before they return.
beforeEach(async () => {
  admin = await createFirmWithAdmin(getServer().url);
  const colleague = await joinAsMember(admin);
  device = await createSignedInDevice(admin);
  await backUpDatabase();
  caseId = await addSyncedCase(device);
  await addNote(device, caseId, 'Door was locked');
  await takePhoto(device, caseId);
  await syncAndUpload(device);
  [{ reference }] = (await readCaseRows(device, caseId)).cases;
  await restoreAndExpireSession();
  await signInDevice(device, colleague);
  await device.runtime.sessionManager.signOut();
  await signInDevice(device, admin);
});

it('resends the accepted work, with the reference of its case', async () => {
  await syncDevice(device);

  expect(await readServerRows()).toMatchObject({
    cases: [{ reference }],
    notes: [{ text: 'Door was locked' }],
    photos: [{ mediaUrl: expect.any(String) }],
  });
});

it('keeps the reference through a second restore that precedes the first pull', async () => {
  device.platform.network.dropNextResponse('/sync/pull');
  await device.session.syncEngine.runSync();
  await restoreAndExpireSession();

  await signInDevice(device, admin);
  await syncDevice(device);

  expect((await readServerRows()).cases).toMatchObject([{ reference }]);
});
