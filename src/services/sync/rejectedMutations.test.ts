import { getErrorDetail } from '@jurat/domain/errors';
import { pushAcceptedMutations } from '../../../test/helpers/apiClient';
import { buildMutation } from '../../../test/helpers/mutationBuilders';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import {
  addCase,
  addDraft,
  addNote,
  addSyncedCase,
  readCaseRows,
  readQueueCounts,
  saveDraft,
  syncDevice,
} from '../../../test/helpers/testDevice';
import { listQueuedEntries } from '../../database/outbox';
import { discardMutation, retryMutation } from './rejectedMutations';

const firm = setUpFakeServer();

async function rejectFirstQueuedMutation(device) {
  const [entry] = await listQueuedEntries(device.session.store.database);
  const result = {
    id: entry.mutation.id,
    outcome: 'rejected',
    error: getErrorDetail('role_forbidden'),
  };
  device.platform.network.stubNextResponse('/sync/push', 200, { results: [result] });
  await syncDevice(device);
  return entry;
}

async function createDeviceWithStaleTransition() {
  const device = await firm.createAdminDevice();
  const id = await addSyncedCase(device, { assigneeId: firm.admin.member.id });
  const transition = { id, fromStatus: 'assigned', toStatus: 'on_site' };
  await pushAcceptedMutations(firm.admin, [
    buildMutation('case.transition', transition),
    buildMutation('case.transition', { id, fromStatus: 'on_site', toStatus: 'drafting' }),
  ]);
  await device.session.writer.commitMutation('case.transition', transition);
  return { device, caseId: id };
}

it('stores the message of a rejection', async () => {
  const { device } = await createDeviceWithStaleTransition();

  await syncDevice(device);

  expect(await listQueuedEntries(device.session.store.database)).toMatchObject([
    { state: 'rejected', errorMessage: 'Someone else changed the status of this case first.' },
  ]);
});

it('rolls a rejected edit back to the server copy without a pull', async () => {
  const { device, caseId } = await createDeviceWithStaleTransition();
  device.platform.network.dropNextRequest('/sync/pull');

  await device.session.syncEngine.runSync();

  expect((await readCaseRows(device, caseId)).cases).toMatchObject([{ status: 'assigned' }]);
});

it('keeps a rejected note in its case', async () => {
  const device = await firm.createAdminDevice();
  const caseId = await addSyncedCase(device);
  await addNote(device, caseId, 'Door was locked');

  await rejectFirstQueuedMutation(device);

  expect((await readCaseRows(device, caseId)).notes).toMatchObject([{ text: 'Door was locked' }]);
});

it('holds back a note whose case was rejected', async () => {
  const device = await firm.createAdminDevice();
  const caseId = await addCase(device);
  await rejectFirstQueuedMutation(device);
  await addNote(device, caseId, 'Door was locked');

  await syncDevice(device);

  expect(device.platform.network.listRequests('/sync/push')).toHaveLength(1);
  expect(await readQueueCounts(device)).toEqual({ pendingCount: 1, failedCount: 1 });
});

it('retries under a new mutation id', async () => {
  const device = await firm.createAdminDevice();
  await addCase(device);
  const { sequence, mutation } = await rejectFirstQueuedMutation(device);

  await retryMutation(device.session, sequence);

  const [retriedEntry] = await listQueuedEntries(device.session.store.database);
  expect(retriedEntry.mutation.id).not.toBe(mutation.id);
});

it('sends a held-back note after its case is retried', async () => {
  const device = await firm.createAdminDevice();
  const caseId = await addCase(device);
  await addNote(device, caseId, 'Door was locked');
  const { sequence } = await rejectFirstQueuedMutation(device);

  await retryMutation(device.session, sequence);
  await syncDevice(device);

  expect((await readCaseRows(await firm.createAdminDevice(), caseId)).notes).toHaveLength(1);
});

it('makes no conflict of a save that follows a retried one', async () => {
  const device = await firm.createAdminDevice();
  const draft = await addDraft(device, await addSyncedCase(device), 'I attended');
  const { sequence } = await rejectFirstQueuedMutation(device);
  await saveDraft(device, draft, 'I attended the flat');

  await retryMutation(device.session, sequence);
  await syncDevice(device);

  const { reports } = await readCaseRows(device, draft.caseId);
  expect(reports).toMatchObject([{ body: 'I attended the flat', draftState: 'current' }]);
});

it('discards a rejected case together with its notes', async () => {
  const device = await firm.createAdminDevice();
  const caseId = await addCase(device);
  await addNote(device, caseId, 'Door was locked');
  const { sequence } = await rejectFirstQueuedMutation(device);

  await discardMutation(device.session, sequence);

  expect(await readCaseRows(device, caseId)).toMatchObject({ cases: [], notes: [] });
  expect(await readQueueCounts(device)).toEqual({ pendingCount: 0, failedCount: 0 });
});

it('keeps a pending note when a rejected edit of its case is discarded', async () => {
  const { device, caseId } = await createDeviceWithStaleTransition();
  await syncDevice(device);
  await addNote(device, caseId, 'Door was locked');
  const [{ sequence }] = await listQueuedEntries(device.session.store.database);

  await discardMutation(device.session, sequence);

  expect(await readQueueCounts(device)).toEqual({ pendingCount: 1, failedCount: 0 });
});
