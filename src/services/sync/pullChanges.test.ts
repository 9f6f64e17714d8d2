import { pullAll, pushAcceptedMutations, pushCase } from '../../../test/helpers/apiClient';
import {
  buildDocumentCreate,
  buildInventoryItemCreate,
  buildMutation,
  buildNoteCreate,
  buildPartyCreate,
  buildPhotoCreate,
  buildReportFinalise,
  buildVisitCreate,
} from '../../../test/helpers/mutationBuilders';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import {
  addNote,
  readCaseRows,
  readQueueCounts,
  syncDevice,
} from '../../../test/helpers/testDevice';

const firm = setUpFakeServer();

function dropSecondPullPage({ platform }) {
  firm.server.setPullPageSize(1);
  platform.network.interceptNextRequest('/sync/pull', (_request, sendRequest) => sendRequest());
  platform.network.dropNextRequest('/sync/pull');
}

function runDuringNextPull({ platform }, callback) {
  platform.network.interceptNextRequest('/sync/pull', async (_request, sendRequest) => {
    await callback();
    return sendRequest();
  });
}

async function createOfficerWhoLostCase() {
  const device = await firm.createMemberDevice('officer');
  const caseId = await pushCase(firm.admin, { assigneeId: device.session.account.memberId });
  await pushAcceptedMutations(firm.admin, [buildNoteCreate({ caseId })]);
  await syncDevice(device);
  await pushAcceptedMutations(firm.admin, [
    buildMutation('case.update', { id: caseId, assigneeId: null }),
  ]);
  return { device, caseId };
}

async function createDemotedClerk() {
  const device = await firm.createMemberDevice('clerk');
  const { memberId } = device.session.account;
  const ownCaseId = await pushCase(firm.admin, { assigneeId: memberId });
  const otherCaseId = await pushCase(firm.admin);
  await syncDevice(device);
  await firm.admin.patch(`/members/${memberId}`, { role: 'officer' });
  return { device, ownCaseId, otherCaseId };
}

it('stores every kind of row exactly as the server sent it', async () => {
  const caseId = await pushCase(firm.admin);
  const coordinates = { lat: 48.856613, lng: -2.352222, accuracyM: 4.5 };
  await pushAcceptedMutations(firm.admin, [
    buildNoteCreate({ caseId, text: 'L’été "100%" 🧱\n{"a":1}' }),
    buildPhotoCreate({ caseId, caption: '007', ...coordinates }),
    buildDocumentCreate({ caseId }),
    buildReportFinalise({ caseId }),
    buildPartyCreate({ caseId }),
    buildVisitCreate({ caseId, arrivalCoordinates: coordinates }),
    buildInventoryItemCreate({ caseId, unitValue: { cents: 9_000_000_001, currency: 'EUR' } }),
  ]);

  const device = await firm.createAdminDevice();

  const { firms, members, ...serverRows } = (await pullAll(firm.admin)).changes;
  expect(await readCaseRows(device, caseId)).toEqual(serverRows);
  expect(device.session.initialFirmContext).toMatchObject({ firm: firms[0], members });
});

it('resumes an interrupted pull after the last page that it wrote', async () => {
  const device = await firm.createAdminDevice();
  await pushCase(firm.admin);
  await pushCase(firm.admin);
  dropSecondPullPage(device);
  await device.session.syncEngine.runSync();

  await syncDevice(device);

  expect(device.session.syncEngine.status.getState().receivedCaseCount).toBe(1);
});

it('stores a note that arrives before its case', async () => {
  const caseId = await pushCase(firm.admin);
  await pushAcceptedMutations(firm.admin, [
    buildNoteCreate({ caseId }),
    buildMutation('case.update', { id: caseId, title: 'Roof leak' }),
  ]);
  firm.server.setPullPageSize(1);

  const device = await firm.createAdminDevice();

  expect((await readCaseRows(device, caseId)).notes).toHaveLength(1);
});

it('replays an edit made during a pull over the pulled row', async () => {
  const id = await pushCase(firm.admin);
  const device = await firm.createAdminDevice();
  await pushAcceptedMutations(firm.admin, [
    buildMutation('case.update', { id, address: '2 Elm Court' }),
  ]);
  runDuringNextPull(device, () =>
    device.session.writer.commitMutation('case.update', { id, title: 'Roof leak' }),
  );

  await syncDevice(device);

  const { cases } = await readCaseRows(device, id);
  expect(cases).toMatchObject([{ title: 'Roof leak', address: '2 Elm Court' }]);
});

it("shows a colleague's note on a case with a queued edit after an interrupted pull", async () => {
  const caseId = await pushCase(firm.admin);
  const device = await firm.createAdminDevice();
  await pushAcceptedMutations(firm.admin, [
    buildNoteCreate({ caseId }),
    buildNoteCreate({ caseId }),
  ]);
  await device.session.writer.commitMutation('case.update', { id: caseId, title: 'Roof leak' });
  dropSecondPullPage(device);
  await device.session.syncEngine.runSync();

  await syncDevice(device);

  expect((await readCaseRows(device, caseId)).notes).toHaveLength(2);
});

it('keeps no server copy once every mutation is confirmed', async () => {
  const caseId = await pushCase(firm.admin);
  const device = await firm.createAdminDevice();
  await addNote(device, caseId, 'Door was locked');

  await syncDevice(device);

  expect(await device.session.store.database.execute('SELECT id FROM server_copies')).toEqual([]);
});

it('does not notify screens when nothing is new', async () => {
  const device = await firm.createAdminDevice();
  const listener = jest.fn();
  device.session.store.subscribe(listener);

  await syncDevice(device);

  expect(listener).not.toHaveBeenCalled();
});

it('deletes the rows of a case that was reassigned', async () => {
  const { device, caseId } = await createOfficerWhoLostCase();

  await syncDevice(device);

  expect(await readCaseRows(device, caseId)).toMatchObject({ cases: [], notes: [] });
});

it('keeps a queued note when its case is removed', async () => {
  const { device, caseId } = await createOfficerWhoLostCase();
  runDuringNextPull(device, () => addNote(device, caseId, 'Late note'));

  await syncDevice(device);

  expect(await readQueueCounts(device)).toEqual({ pendingCount: 1, failedCount: 0 });
});

it('delivers a note saved after its case was removed from the phone', async () => {
  const { device, caseId } = await createOfficerWhoLostCase();
  await syncDevice(device);
  const noteId = await addNote(device, caseId, 'Late note');

  await syncDevice(device);

  const { notes } = (await pullAll(firm.admin)).changes;
  expect(notes).toContainEqual(expect.objectContaining({ id: noteId }));
});

it('keeps only the visible cases after a role change', async () => {
  const { device, ownCaseId, otherCaseId } = await createDemotedClerk();

  await syncDevice(device);

  expect((await readCaseRows(device, ownCaseId)).cases).toHaveLength(1);
  expect((await readCaseRows(device, otherCaseId)).cases).toEqual([]);
});

it('deletes no stale row before the last page of a reset', async () => {
  const { device, ownCaseId } = await createDemotedClerk();
  dropSecondPullPage(device);

  await device.session.syncEngine.runSync();

  expect((await readCaseRows(device, ownCaseId)).cases).toHaveLength(1);
});

it('delivers a note added to a lost case in the middle of a reset', async () => {
  const { device, otherCaseId } = await createDemotedClerk();
  await device.session.store.database.execute("UPDATE members SET role = 'officer'");
  const noteId = await addNote(device, otherCaseId, 'Late note');

  await syncDevice(device);

  expect((await pullAll(firm.admin)).changes.notes).toMatchObject([{ id: noteId }]);
});

it('replaces a row that the server does not have in a full sync', async () => {
  const caseId = await pushCase(firm.admin);
  const note = buildNoteCreate({ caseId });
  await pushAcceptedMutations(firm.admin, [note]);
  const device = await firm.createAdminDevice();
  await device.session.store.database.execute("UPDATE notes SET id = 'unknown'");

  await device.session.syncEngine.runFullSync();

  expect((await readCaseRows(device, caseId)).notes).toMatchObject([{ id: note.payload.id }]);
});
