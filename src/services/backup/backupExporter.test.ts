import { readdirSync, writeFileSync } from 'node:fs';
import {
  computeSha256,
  fetchAuditEvents,
  pushAcceptedMutations,
  pushCase,
  requireSuccess,
  uploadMedia,
} from '../../../test/helpers/apiClient';
import { unpackBackup } from '../../../test/helpers/backupArchive';
import { addDocument, takePhoto } from '../../../test/helpers/deviceMedia';
import { pushPhotoRow } from '../../../test/helpers/mediaRows';
import { buildCaseCreate, buildMutation } from '../../../test/helpers/mutationBuilders';
import { createJpeg } from '../../../test/helpers/sampleFiles';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import {
  addCase,
  addNote,
  readCaseRows,
  restartDevice,
  syncDevice,
  waitForSessionTransitions,
} from '../../../test/helpers/testDevice';
import { dropRequest } from '../../../test/platform/testNetwork';
import { upsertTextDraft } from '../../database/textDrafts';
import { UNBOUNDED_DATE_RANGE } from '../../types/dateRange';
import { estimateBackup } from './estimateBackup';

const FULL_SCOPE = { dateRange: UNBOUNDED_DATE_RANGE, canDownload: true };

const firm = setUpFakeServer();
let device;

beforeEach(async () => {
  device = await firm.createAdminDevice();
});

function exportBackup(scope = {}, onProgress = () => {}) {
  return device.session.backupExporter.exportBackup({ ...FULL_SCOPE, ...scope }, onProgress);
}

async function exportAndUnpack(scope) {
  const { path } = await exportBackup(scope);
  return unpackBackup(path, `${device.platform.storage.rootDirectory}/unpacked`);
}

function listTemporaryEntries() {
  return readdirSync(device.platform.files.temporaryDirectory, { recursive: true });
}

/** Adds a case with a photo that is on the server and not on the phone. */
async function addRemotePhoto() {
  const photo = await pushPhotoRow(firm.admin, await pushCase(firm.admin), await createJpeg());
  await requireSuccess(uploadMedia(firm.admin, photo));
  await syncDevice(device);
  return photo;
}

async function cachePhoto({ caseId }, variant) {
  const { photos } = await readCaseRows(device, caseId);
  return device.session.mediaFiles.getMediaPath(photos[0], variant);
}

describe('contents', () => {
  it('downloads a photo that is not on the phone', async () => {
    const { content } = await addRemotePhoto();

    const { casesJson, readFile } = await exportAndUnpack();

    expect(readFile(casesJson.cases[0].photos[0].file)).toEqual(content);
  });

  it('has a checksum for each file, with documents of one label kept apart', async () => {
    const caseId = await addCase(device, { title: 'Leak' });
    await addDocument(device, caseId);
    await addDocument(device, caseId);

    expect((await exportAndUnpack()).verifyChecksums()).toEqual([
      'cases.json',
      'media/pending-001_leak/document-001_lease.pdf',
      'media/pending-001_leak/document-002_lease.pdf',
    ]);
  });

  it('holds a pending case and note', async () => {
    await addNote(device, await addCase(device), 'Porte "fermée"\n🏠');

    expect((await exportAndUnpack()).casesJson.cases).toMatchObject([
      { reference: null, syncState: 'local', notes: [{ text: 'Porte "fermée"\n🏠' }] },
    ]);
  });

  it('holds the unsent photo and unsaved draft of a case since removed', async () => {
    device = await firm.createMemberDevice('officer');
    const caseId = await pushCase(firm.admin, { assigneeId: device.session.account.memberId });
    await syncDevice(device);
    const { sha256 } = await takePhoto(device, caseId);
    await upsertTextDraft(
      device.session.store.database,
      { caseId, kind: 'note' },
      { text: 'Gate' },
    );
    await pushAcceptedMutations(firm.admin, [
      buildMutation('case.update', { id: caseId, assigneeId: firm.admin.member.id }),
    ]);
    await syncDevice(device);

    const { casesJson, readFile } = await exportAndUnpack();

    expect(casesJson).toMatchObject({
      cases: [],
      unsyncedWork: { drafts: [{ caseId, content: { text: 'Gate' } }] },
    });
    expect(computeSha256(readFile(casesJson.unsyncedWork.files[0].file))).toBe(sha256);
  });

  it('writes every case of several pages', async () => {
    await pushAcceptedMutations(
      firm.admin,
      Array.from({ length: 120 }, () => buildCaseCreate()),
    );
    await syncDevice(device);

    const { casesJson } = await exportAndUnpack();

    expect(new Set(casesJson.cases.map(caseRow => caseRow.id)).size).toBe(120);
  });

  it('keeps the cases created in the date range, bounds included', async () => {
    const mutations = ['2025-02-28', '2025-03-01', '2025-03-31', '2025-04-01'].map(date => ({
      ...buildCaseCreate(),
      occurredAt: `${date}T12:00:00Z`,
    }));
    await pushAcceptedMutations(firm.admin, mutations);
    await syncDevice(device);

    const { casesJson } = await exportAndUnpack({
      dateRange: { fromDate: '2025-03-01', toDate: '2025-03-31' },
    });

    expect(casesJson.cases.map(row => row.creationDate)).toEqual(['2025-03-01', '2025-03-31']);
  });

  it('leaves out the file of a deleted photo', async () => {
    const { id, caseId } = await addRemotePhoto();
    await device.session.writer.commitMutation('photo.delete', { id, caseId });

    expect((await exportAndUnpack()).filePaths).toEqual(['SHA256SUMS', 'cases.json']);
  });

  it("leaves out the firm's invite code", async () => {
    const { readFile } = await exportAndUnpack();

    expect(readFile('cases.json').toString()).not.toContain(firm.admin.firm.inviteCode);
  });
});

describe('missing files', () => {
  it.each([
    ['thumbnail', { fileCount: 0, remoteFileCount: 1 }],
    ['full', { fileCount: 1, remoteFileCount: 0 }],
  ])('predicts an offline backup when the %s picture is cached', async (variant, expected) => {
    await cachePhoto(await addRemotePhoto(), variant);

    const scope = { ...FULL_SCOPE, canDownload: false };

    expect(await estimateBackup(device.session.store.database, scope)).toMatchObject(expected);
  });

  it('lists a file that cannot be downloaded offline', async () => {
    await addRemotePhoto();

    const { readFile } = await exportAndUnpack({ canDownload: false });

    expect(readFile('MISSING.txt').toString()).toMatch(
      /^not_downloaded {2}media\/.+\/photo-001_kitchen-ceiling\.jpg\n$/,
    );
  });

  it("marks a file that is still on a colleague's phone", async () => {
    await pushPhotoRow(firm.admin, await pushCase(firm.admin), await createJpeg());
    await syncDevice(device);

    expect((await exportAndUnpack()).casesJson.cases[0].photos).toMatchObject([
      { file: null, missingReason: 'not_uploaded' },
    ]);
  });

  it('marks a cached file whose content has changed', async () => {
    writeFileSync(await cachePhoto(await addRemotePhoto(), 'full'), 'damaged');

    expect((await exportAndUnpack()).casesJson.cases[0].photos).toMatchObject([
      { file: null, missingReason: 'damaged' },
    ]);
  });

  it('retries a dropped download', async () => {
    const { id } = await addRemotePhoto();
    device.platform.network.dropNextRequest(`/media/${id}`);

    expect(await exportBackup()).toMatchObject({ fileCount: 1, missingFileCount: 0 });
  });

  it('completes without the remote files when the connection is lost', async () => {
    await addRemotePhoto();
    device.platform.network.setInterceptor(dropRequest);

    expect(await exportBackup()).toMatchObject({ caseCount: 1, missingFileCount: 1 });
  });
});

describe('running', () => {
  it('reports the progress of both stages', async () => {
    await addRemotePhoto();
    const onProgress = jest.fn();

    await exportBackup({}, onProgress);

    expect(onProgress).toHaveBeenCalledWith({ stage: 'collecting', fraction: 0.5 });
    expect(onProgress).toHaveBeenLastCalledWith({ stage: 'archiving', fraction: 1 });
  });

  it('refuses to start without enough free space', async () => {
    device.platform.files.setFreeBytes(1024);

    await expect(exportBackup()).rejects.toThrow('ENOSPC');
  });

  it.each(['collecting', 'archiving'])('leaves no file when cancelled while %s', async stage => {
    await addRemotePhoto();
    const { cancelExport } = device.session.backupExporter;

    const backup = await exportBackup({}, progress => progress.stage === stage && cancelExport());

    expect(backup).toBeNull();
    expect(listTemporaryEntries()).toEqual([]);
  });

  it('does not audit a cancelled export', async () => {
    await exportBackup({}, device.session.backupExporter.cancelExport);

    await device.session.runBackgroundTasks();

    expect(await fetchAuditEvents(firm.admin)).toMatchObject([{ action: 'firm.created' }]);
  });
});

describe('temporary files', () => {
  it('keeps only the latest archive', async () => {
    await addRemotePhoto();
    const { path } = await exportBackup();
    await device.platform.files.moveFile(path, `${path}.previous`);

    const { fileName } = await exportBackup();

    expect(listTemporaryEntries()).toEqual(['backup', `backup/${fileName}`]);
  });

  it('deletes the archive at sign-out', async () => {
    await exportBackup();

    await device.runtime.sessionManager.signOut();

    expect(listTemporaryEntries()).toEqual([]);
  });

  it('deletes the archive at the next launch', async () => {
    await exportBackup();

    await restartDevice(device);

    expect(listTemporaryEntries()).toEqual([]);
  });

  it('leaves nothing when the device is revoked during an export', async () => {
    await addRemotePhoto();
    await device.platform.files.writeTemporaryFile('A shared report', '.pdf');
    firm.server.revokeDevices();

    await exportBackup();
    await waitForSessionTransitions(device);

    expect(listTemporaryEntries()).toEqual([]);
  });
});
