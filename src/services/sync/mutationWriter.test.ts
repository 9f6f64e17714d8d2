import { buildNoteCreate } from '../../../test/helpers/mutationBuilders';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import {
  addCase,
  addDraft,
  addNote,
  addSyncedCase,
  readCaseRows,
  readQueueCounts,
  restartDevice,
  saveDraft,
  syncDevice,
} from '../../../test/helpers/testDevice';

const firm = setUpFakeServer();

it('shows a new case at once, without a reference', async () => {
  const device = await firm.createAdminDevice();

  const caseId = await addCase(device, { title: 'Boundary wall' });

  const { cases } = await readCaseRows(device, caseId);
  expect(cases).toMatchObject([{ title: 'Boundary wall', reference: null }]);
});

it('keeps queued mutations through a restart', async () => {
  const device = await firm.createAdminDevice();
  await addNote(device, await addCase(device), 'Door was locked');

  const restartedDevice = await restartDevice(device);

  expect(await readQueueCounts(restartedDevice)).toEqual({ pendingCount: 2, failedCount: 0 });
});

it('queues nothing for an invalid payload', async () => {
  const device = await firm.createAdminDevice();

  await expect(addCase(device, { title: 'Wa' })).rejects.toMatchObject({ code: 'invalid_request' });

  expect(await readQueueCounts(device)).toMatchObject({ pendingCount: 0 });
});

it('refuses a mutation that the role does not allow', async () => {
  const device = await firm.createMemberDevice('officer');
  const id = await addCase(device);

  const commit = device.session.writer.commitMutation('case.withdraw', { id, reason: 'Duplicate' });

  await expect(commit).rejects.toMatchObject({ code: 'role_forbidden' });
});

it('commits none of several mutations when one fails', async () => {
  const device = await firm.createAdminDevice();
  const caseId = await addSyncedCase(device);

  const commit = device.session.writer.commitMutations(async queueMutation => {
    await queueMutation('note.create', buildNoteCreate({ caseId }).payload);
    await queueMutation('note.create', buildNoteCreate({ caseId, text: '' }).payload);
  });

  await expect(commit).rejects.toThrow();
  expect((await readCaseRows(device, caseId)).notes).toEqual([]);
});

it('coalesces report saves that have not been sent', async () => {
  const device = await firm.createAdminDevice();
  const draft = await addDraft(device, await addSyncedCase(device), 'I attended');

  await saveDraft(device, draft, 'I attended the flat');

  expect(await readQueueCounts(device)).toMatchObject({ pendingCount: 1 });
});

it('sends the latest text of coalesced saves', async () => {
  const device = await firm.createAdminDevice();
  const draft = await addDraft(device, await addSyncedCase(device), 'I attended');
  await saveDraft(device, draft, 'I attended the flat');

  await syncDevice(device);

  const { reports } = await readCaseRows(await firm.createAdminDevice(), draft.caseId);
  expect(reports).toMatchObject([{ body: 'I attended the flat', draftState: 'current' }]);
});

it('does not edit a save whose response was lost', async () => {
  const device = await firm.createAdminDevice();
  const draft = await addDraft(device, await addSyncedCase(device), 'I attended');
  device.platform.network.dropNextResponse('/sync/push');
  await device.session.syncEngine.runSync();
  await saveDraft(device, draft, 'I attended the flat');

  await syncDevice(device);

  const { reports } = await readCaseRows(await firm.createAdminDevice(), draft.caseId);
  expect(reports).toMatchObject([{ body: 'I attended the flat', draftState: 'current' }]);
});
