import { fetchAuditEvents, pushAcceptedMutations, pushCase } from '../../../test/helpers/apiClient';
import { buildMutation, buildNoteCreate } from '../../../test/helpers/mutationBuilders';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import { addCase, addNote, syncDevice } from '../../../test/helpers/testDevice';
import { insertAuditEvents, listAuditEvents } from '../../database/auditEvents';
import { deleteSyncedRows } from '../../database/storeContents';
import { downloadCaseEvents } from './downloadCaseEvents';
import { listHistoryEvents } from './historyEvents';

const firm = setUpFakeServer();

/** Returns an officer's device, on which a case with three audit events has been synced. */
async function setUpCase() {
  const device = await firm.createMemberDevice('officer');
  const { store, api } = device.session;
  const caseId = await pushCase(firm.admin, { assigneeId: store.memberId });
  await pushAcceptedMutations(firm.admin, [
    buildNoteCreate({ caseId }),
    buildNoteCreate({ caseId }),
  ]);
  await syncDevice(device);
  return {
    device,
    caseId,
    network: device.platform.network,
    downloadEvents: () => downloadCaseEvents(store, api, caseId),
    listStoredEvents: () => listAuditEvents(store.database, caseId),
    async removeAccess() {
      await pushAcceptedMutations(firm.admin, [
        buildMutation('case.update', { id: caseId, assigneeId: null }),
      ]);
      await syncDevice(device);
    },
  };
}

async function listActionsAndStates({ session: { store } }, caseId) {
  const events = await listHistoryEvents(store.database, store.memberId, caseId);
  return events.map(event => [event.entry.action, event.queueState]);
}

describe('downloadCaseEvents', () => {
  it('stores every page', async () => {
    const { caseId, downloadEvents, listStoredEvents } = await setUpCase();
    const expectedEvents = await fetchAuditEvents(firm.admin, caseId);
    firm.server.setPullPageSize(1);

    await downloadEvents();

    expect(await listStoredEvents()).toEqual(expectedEvents);
  });

  it('stops at the page that holds the latest stored event', async () => {
    const { caseId, network, downloadEvents, listStoredEvents } = await setUpCase();
    await downloadEvents();
    await pushAcceptedMutations(firm.admin, [buildNoteCreate({ caseId })]);
    firm.server.setPullPageSize(2);

    await downloadEvents();

    expect(network.listRequests('/audit')).toHaveLength(2);
    expect(await listStoredEvents()).toHaveLength(4);
  });

  it('leaves no gap after a download that failed on its second page', async () => {
    const { network, downloadEvents, listStoredEvents } = await setUpCase();
    firm.server.setPullPageSize(1);
    network.interceptNextRequest('/audit', (_request, sendRequest) => sendRequest());
    network.dropNextRequest('/audit');
    await expect(downloadEvents()).rejects.toThrow('network_unreachable');

    await downloadEvents();

    expect(await listStoredEvents()).toHaveLength(3);
  });

  it('stores each event once when two downloads overlap', async () => {
    const { downloadEvents, listStoredEvents } = await setUpCase();

    await Promise.all([downloadEvents(), downloadEvents()]);

    expect(await listStoredEvents()).toHaveLength(3);
  });

  it('replaces stored events that a restored server no longer has', async () => {
    const { device, caseId, downloadEvents, listStoredEvents } = await setUpCase();
    const serverEvents = await fetchAuditEvents(firm.admin, caseId);
    await insertAuditEvents(device.session.store.database, [{ ...serverEvents[0], hash: 'lost' }]);

    await downloadEvents();

    expect(await listStoredEvents()).toEqual(serverEvents);
  });

  it('stores nothing for a case that is removed during the download', async () => {
    const { network, downloadEvents, listStoredEvents, removeAccess } = await setUpCase();
    network.interceptNextRequest('/audit', async (_request, sendRequest) => {
      const response = await sendRequest();
      await removeAccess();
      return response;
    });

    await downloadEvents();

    expect(await listStoredEvents()).toEqual([]);
  });
});

describe('stored events', () => {
  it('are deleted when the member loses the case', async () => {
    const { downloadEvents, listStoredEvents, removeAccess } = await setUpCase();
    await downloadEvents();

    await removeAccess();

    expect(await listStoredEvents()).toEqual([]);
  });

  it('are deleted with the synced rows', async () => {
    const { device, downloadEvents, listStoredEvents } = await setUpCase();
    await downloadEvents();

    await device.session.store.runWrite(deleteSyncedRows);

    expect(await listStoredEvents()).toEqual([]);
  });
});

describe('listHistoryEvents', () => {
  it('lists the changes to a case that was never synced as pending, newest first', async () => {
    const device = await firm.createAdminDevice();
    const caseId = await addCase(device);
    await addNote(device, caseId, 'Door was locked');

    expect(await listActionsAndStates(device, caseId)).toEqual([
      ['note.created', 'pending'],
      ['case.created', 'pending'],
    ]);
  });

  it('lists a change once when its event is downloaded before the pull', async () => {
    const device = await firm.createAdminDevice();
    const { store, api, syncEngine } = device.session;
    const caseId = await addCase(device);
    device.platform.network.dropNextRequest('/sync/pull');
    await syncEngine.runSync();

    await downloadCaseEvents(store, api, caseId);

    expect(await listActionsAndStates(device, caseId)).toEqual([['case.created', undefined]]);
  });
});
