import { joinAsMember, pushAcceptedMutations } from '../../../test/helpers/apiClient';
import {
  addDocument,
  listCacheFiles,
  syncAndUpload,
  takePhoto,
} from '../../../test/helpers/deviceMedia';
import {
  buildInventoryItemCreate,
  buildMutation,
  buildNoteCreate,
  buildPartyCreate,
  buildReportSave,
  buildVisitCreate,
} from '../../../test/helpers/mutationBuilders';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import {
  addCase,
  addSyncedCase,
  createSignedInDevice,
  readCaseRows,
  signInDevice,
  waitForSessionTransitions,
} from '../../../test/helpers/testDevice';
import { markAssignmentOpened } from '../../database/openedAssignments';
import { downloadCaseEvents } from '../history/downloadCaseEvents';

const firm = setUpFakeServer();

async function createCaseWithEveryRecord(caseFields) {
  const device = await firm.createAdminDevice();
  const caseId = await addSyncedCase(device, caseFields);
  await takePhoto(device, caseId);
  await addDocument(device, caseId);
  await syncAndUpload(device);
  await pushAcceptedMutations(firm.admin, [
    buildNoteCreate({ caseId }),
    buildReportSave({ caseId }),
    buildPartyCreate({ caseId }),
    buildVisitCreate({ caseId }),
    buildInventoryItemCreate({ caseId }),
  ]);
  return caseId;
}

/** Returns a device on which `member` has opened the case, its history and its photo. */
async function createDeviceWithOpenedCase(member, caseId) {
  const device = await createSignedInDevice(member);
  const { api, mediaFiles, store } = device.session;
  const { photos } = await readCaseRows(device, caseId);
  await markAssignmentOpened(store.database, caseId);
  await downloadCaseEvents(store, api, caseId);
  await mediaFiles.getMediaPath(photos[0], 'full');
  return device;
}

async function listTablesContaining({ session }, text) {
  const { database } = session.store;
  const tables = await database.execute("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const tableNames = tables.map(table => table.name);
  const contents = await Promise.all(
    tableNames.map(name => database.execute(`SELECT * FROM ${name}`)),
  );
  return tableNames.filter((_name, index) => JSON.stringify(contents[index]).includes(text));
}

it('leaves a reassigned case in no table or cached file', async () => {
  const officer = await joinAsMember(firm.admin);
  const caseId = await createCaseWithEveryRecord({ assigneeId: officer.member.id });
  const device = await createDeviceWithOpenedCase(officer, caseId);
  await pushAcceptedMutations(firm.admin, [
    buildMutation('case.update', { id: caseId, assigneeId: null }),
  ]);

  await device.session.runBackgroundTasks();

  expect(await listTablesContaining(device, caseId)).toEqual([]);
  expect(await listCacheFiles(device)).toEqual([]);
});

it("leaves a colleague's case in no table or cached file after a demotion", async () => {
  const clerk = await joinAsMember(firm.admin, 'clerk');
  const caseId = await createCaseWithEveryRecord();
  const device = await createDeviceWithOpenedCase(clerk, caseId);
  await firm.admin.patch(`/members/${clerk.member.id}`, { role: 'officer' });

  await device.session.runBackgroundTasks();

  expect(await listTablesContaining(device, caseId)).toEqual([]);
  expect(await listCacheFiles(device)).toEqual([]);
});

it('leaves the invite code in no table after the demotion of an admin', async () => {
  const device = await firm.createMemberDevice('admin');
  const { inviteCode } = firm.admin.firm;
  expect(await listTablesContaining(device, inviteCode)).toEqual(['firms']);
  await firm.admin.patch(`/members/${device.session.store.memberId}`, { role: 'clerk' });

  await device.session.runBackgroundTasks();

  expect(await listTablesContaining(device, inviteCode)).toEqual([]);
});

it('leaves a synced case in no table or cached file of a revoked device with pending work', async () => {
  const clerk = await joinAsMember(firm.admin, 'clerk');
  const caseId = await createCaseWithEveryRecord({ assigneeId: clerk.member.id });
  const device = await createDeviceWithOpenedCase(clerk, caseId);
  await addCase(device);
  firm.server.revokeDevices();

  await device.session.syncEngine.runSync();
  await waitForSessionTransitions(device);

  await signInDevice(device, clerk);
  expect(await listTablesContaining(device, caseId)).toEqual([]);
  expect(await listCacheFiles(device)).toEqual([]);
});
