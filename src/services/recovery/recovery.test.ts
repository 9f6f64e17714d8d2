import { readdirSync } from 'node:fs';
import { listUploadFiles } from '../../../test/helpers/deviceMedia';
import {
  createCorruptDevice,
  createDeviceWithPendingWork,
  PENDING_NOTE,
  restartWithCorruptTable,
  runRecovery,
} from '../../../test/helpers/recoveryDevices';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import {
  overwriteHeader,
  overwritePagesWith,
  restartWithDamage,
} from '../../../test/helpers/storeDamage';
import {
  addNote,
  addSyncedCase,
  readCaseRows,
  readQueueCounts,
  stopDevice,
  syncDevice,
  waitForSessionTransitions,
} from '../../../test/helpers/testDevice';
import { passesQuickCheck } from '../../database/salvage';
import { findTextDraft, upsertTextDraft } from '../../database/textDrafts';
import { getFailureCode } from '../failureCode';
import { createRuntime } from '../runtime';
import { loadQueueItems } from '../syncQueue/queueItems';

const SYNCED_NOTE = 'The meter read 04512';
const DISK_FULL_ERROR = new Error('database or disk is full');

const firm = setUpFakeServer();

async function readNoteTexts(device, caseId) {
  return (await readCaseRows(device, caseId)).notes.map(note => note.text).sort();
}

function listDamagedFiles({ platform }) {
  return readdirSync(platform.sqlite.databaseDirectory).filter(name => name.startsWith('damaged-'));
}

describe('an intact store', () => {
  it('downloads a row that the store lost', async () => {
    const device = await firm.createAdminDevice();
    const caseId = await addSyncedCase(device);
    await addNote(device, caseId, SYNCED_NOTE);
    await syncDevice(device);
    await device.session.store.database.execute('DELETE FROM notes');

    await runRecovery(device);

    expect(await readNoteTexts(device, caseId)).toEqual([SYNCED_NOTE]);
  });

  it('reports the cases downloaded and the items still queued', async () => {
    const { device } = await createDeviceWithPendingWork(firm.admin);

    expect(await runRecovery(device)).toMatchObject({
      status: 'succeeded',
      repair: null,
      receivedCaseCount: 1,
      queuedItemCount: 1,
    });
  });

  it.each(['/account', '/sync/push', '/sync/pull'])(
    'keeps pending work visible when %s fails',
    async path => {
      const { device, caseId } = await createDeviceWithPendingWork(firm.admin);
      device.platform.network.dropNextResponse(path);

      const { status } = await runRecovery(device);

      expect(status).toBe('failed');
      expect(await readNoteTexts(device, caseId)).toEqual([PENDING_NOTE]);
    },
  );

  it('gives way to the sign-in screen when the session has ended', async () => {
    const device = await firm.createAdminDevice();
    firm.server.expireSessions();

    await runRecovery(device);
    await waitForSessionTransitions(device);

    expect(device.runtime.recovery.state.getState().status).toBe('idle');
  });
});

describe('a store that fails quick_check', () => {
  it('is replaced by one that passes', async () => {
    const { device } = await createCorruptDevice(firm.admin);

    expect(await runRecovery(device)).toMatchObject({ status: 'succeeded', repair: 'complete' });
    expect(await passesQuickCheck(device.session.store.database)).toBe(true);
  });

  it('is left as it is while offline', async () => {
    const { device, caseId } = await createCorruptDevice(firm.admin);
    device.platform.connectivity.setConnected(false);

    await runRecovery(device);

    expect(await readNoteTexts(device, caseId)).toEqual([PENDING_NOTE]);
  });

  it('keeps an unsaved draft', async () => {
    const { device: intactDevice, caseId } = await createDeviceWithPendingWork(firm.admin);
    const draftKey = { caseId, kind: 'note' };
    await upsertTextDraft(intactDevice.session.store.database, draftKey, { text: 'Half a' });
    const device = await restartWithCorruptTable(intactDevice);

    await runRecovery(device);

    expect(await findTextDraft(device.session.store.database, draftKey)).toEqual({
      text: 'Half a',
    });
  });

  it('keeps a rejected note, visible in its case', async () => {
    const { device: intactDevice, caseId } = await createDeviceWithPendingWork(firm.admin);
    await intactDevice.session.store.database.execute(
      "UPDATE outbox SET state = 'rejected' WHERE type = 'note.create'",
    );
    const device = await restartWithCorruptTable(intactDevice);

    await runRecovery(device);

    expect(await readQueueCounts(device)).toMatchObject({ failedCount: 1 });
    expect(await readNoteTexts(device, caseId)).toEqual([PENDING_NOTE]);
  });

  it('salvages the outbox entries before and after a damaged page', async () => {
    const intactDevice = await firm.createAdminDevice();
    const caseId = await addSyncedCase(intactDevice);
    // Each of these notes fills most of a page.
    const [first, second, third] = ['1', '2', '3'].map(digit => digit.repeat(6000));
    await addNote(intactDevice, caseId, first);
    await addNote(intactDevice, caseId, second);
    await addNote(intactDevice, caseId, third);
    await intactDevice.session.store.database.execute('VACUUM');
    const device = await restartWithDamage(intactDevice, overwritePagesWith(second));

    const { repair } = await runRecovery(device);

    expect(repair).toBe('partial');
    expect(await readNoteTexts(device, caseId)).toEqual([first, third]);
  });
});

describe('a store that cannot be opened', () => {
  it('says that unsynced work may be lost', async () => {
    const device = await restartWithDamage(await firm.createAdminDevice(), overwriteHeader);

    expect(await runRecovery(device)).toMatchObject({ status: 'succeeded', repair: 'partial' });
  });

  it('lists a photo whose rows were lost in the sync queue', async () => {
    const { device: intactDevice, photo } = await createDeviceWithPendingWork(firm.admin);
    const device = await restartWithDamage(intactDevice, overwriteHeader);

    await runRecovery(device);

    expect(await loadQueueItems(device.session.store.database)).toMatchObject([
      { upload: { id: photo.id, sha256: photo.sha256 } },
    ]);
  });

  it('keeps a photo whose rows were lost through a sign-out', async () => {
    const { device } = await createDeviceWithPendingWork(firm.admin);
    await device.session.store.database.execute('DELETE FROM outbox');
    await device.session.store.database.execute('DELETE FROM uploads');
    const { platform, session } = device;

    await device.runtime.sessionManager.signOut();

    expect(await listUploadFiles({ platform, session })).toHaveLength(1);
  });
});

describe('a full disk', () => {
  it('is not reported as damage at launch', async () => {
    const device = await firm.createAdminDevice();
    await stopDevice(device);
    const { preferences, sessionManager } = createRuntime(device.platform);
    await preferences.loadValues();
    jest.spyOn(device.platform.sqlite, 'openDatabase').mockRejectedValue(DISK_FULL_ERROR);

    await sessionManager.start();

    expect(sessionManager.state.getState().status).toBe('start_failed');
  });

  it('fails Recover with its own error, and keeps pending work', async () => {
    const { device, caseId } = await createDeviceWithPendingWork(firm.admin);
    jest.spyOn(device.session.store.database, 'runTransaction').mockRejectedValue(DISK_FULL_ERROR);

    const { error } = await runRecovery(device);

    expect(getFailureCode(error)).toBe('device_storage_full');
    expect(await readNoteTexts(device, caseId)).toEqual([PENDING_NOTE]);
  });
});

describe('the damaged file', () => {
  it('is kept after the rebuild', async () => {
    const { device } = await createCorruptDevice(firm.admin);

    await runRecovery(device);

    expect(listDamagedFiles(device)).toHaveLength(1);
  });

  it('is deleted with the store at sign-out', async () => {
    const device = await restartWithCorruptTable(await firm.createAdminDevice());
    await runRecovery(device);

    await device.runtime.sessionManager.signOut();

    expect(listDamagedFiles(device)).toEqual([]);
  });

  it('is deleted when Recover finds that the device is revoked', async () => {
    const device = await restartWithDamage(await firm.createAdminDevice(), overwriteHeader);
    firm.server.revokeDevices();

    await runRecovery(device);
    await waitForSessionTransitions(device);

    expect(
      readdirSync(device.platform.sqlite.databaseDirectory).filter(
        name => !name.startsWith('device.'),
      ),
    ).toEqual([]);
  });

  it('is deleted when a device with pending work is revoked', async () => {
    const { device } = await createCorruptDevice(firm.admin);
    await runRecovery(device);
    firm.server.revokeDevices();

    await device.session.syncEngine.runSync();
    await waitForSessionTransitions(device);

    expect(listDamagedFiles(device)).toEqual([]);
  });
});
