import { getErrorDetail } from '@jurat/domain/errors';
import { pullAll, pushAcceptedMutations, pushCase } from '../../../test/helpers/apiClient';
import { listUploadFiles, syncAndUpload, takePhoto } from '../../../test/helpers/deviceMedia';
import { buildMutation } from '../../../test/helpers/mutationBuilders';
import { createJpeg } from '../../../test/helpers/sampleFiles';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import {
  addCase,
  addNote,
  readCaseRows,
  readQueueCounts,
  restartDevice,
  syncDevice,
} from '../../../test/helpers/testDevice';
import { runAllUploadAttempts } from '../../../test/helpers/uploadAttempts';
import { upsertTextDraft } from '../../database/textDrafts';
import { canSendItem, discardItem, listDependentItems, sendItem } from './queueActions';
import { loadQueueItems } from './queueItems';

const firm = setUpFakeServer();
let device;
let caseId;

beforeEach(async () => {
  device = await firm.createMemberDevice('officer');
  caseId = await pushCase(firm.admin, { assigneeId: device.session.store.memberId });
  await syncDevice(device);
});
afterEach(() => jest.restoreAllMocks());

const readItems = filterCaseId => loadQueueItems(device.session.store.database, filterCaseId);
const pullServerRows = async () => (await pullAll(firm.admin)).changes;

it('lists a new photo once, with its number and case', async () => {
  await takePhoto(device, caseId);

  expect(await readItems()).toMatchObject([
    { type: 'photo.create', state: 'pending', photoNumber: 1, caseRow: { id: caseId } },
  ]);
});

it('lists the items of one case', async () => {
  await addCase(device);
  await addNote(device, caseId, 'Door open');

  expect(await readItems(caseId)).toMatchObject([{ text: 'Door open' }]);
});

it('lists what goes with a discarded case', async () => {
  await addNote(device, await addCase(device), 'In the new case');
  await addNote(device, caseId, 'In another case');
  const items = await readItems();

  expect(listDependentItems(items, items[0])).toMatchObject([{ text: 'In the new case' }]);
});

describe('a failed upload', () => {
  let item;

  beforeEach(async () => {
    await takePhoto(device, caseId);
    const error = getErrorDetail('file_too_large');
    device.platform.network.stubNextResponse('/media', error.status, { error });
    await syncAndUpload(device);
    [item] = await readItems();
  });

  it('is discarded with its file and its photo', async () => {
    await discardItem(device.session, item);

    expect(await listUploadFiles(device)).toEqual([]);
    expect((await readCaseRows(device, caseId)).cases).toMatchObject([{ photoCount: 0 }]);
  });

  it('is not discarded once it has been requeued', async () => {
    await sendItem(device.session, item);

    await discardItem(device.session, item);

    expect(await listUploadFiles(device)).toHaveLength(1);
  });
});

describe('a gallery photo whose import was interrupted before its transaction', () => {
  beforeEach(async () => {
    device.platform.pickers.queuePhotos([{ content: await createJpeg() }]);
    const files = await device.platform.pickers.pickPhotos();
    await new Promise(resolve => {
      jest
        .spyOn(device.session.writer, 'commitMutations')
        .mockImplementation(() => new Promise(resolve));
      device.session.mediaImporter.importGalleryPhotos({ caseId, files });
    });
    jest.spyOn(device.session.mediaImporter, 'waitForImports').mockResolvedValue();
    device = await restartDevice(device);
    await runAllUploadAttempts(device);
  });

  it('is listed as a recovered file', async () => {
    expect(await readItems()).toMatchObject([{ kind: 'recoveredFile', state: 'failed', caseId }]);
  });

  it('is added to its case without a capture time', async () => {
    const [item] = await readItems();

    await sendItem(device.session, item);
    await syncAndUpload(device);

    expect((await pullServerRows()).photos).toMatchObject([
      { caseId, takenAt: null, mediaUrl: expect.any(String) },
    ]);
  });
});

describe('a text draft', () => {
  function storeDraft(kind, content) {
    return upsertTextDraft(device.session.store.database, { caseId, kind }, content);
  }

  async function createOrphanedDraft(kind, content) {
    await storeDraft(kind, content);
    const mutation = buildMutation('case.update', { id: caseId, assigneeId: null });
    await pushAcceptedMutations(firm.admin, [mutation]);
    await syncDevice(device);
    return (await readItems())[0];
  }

  const NOTE = { text: 'Meter reads 4821', siteObservation: true };
  const REPORT = { body: 'I attended.', aiAssisted: false, photoIdsByNumber: {} };

  it('is not listed while its editor can be opened', async () => {
    await storeDraft('note', NOTE);

    expect(await readItems()).toEqual([]);
  });

  it('counts as failed once its case is removed', async () => {
    const item = await createOrphanedDraft('note', NOTE);

    expect(item).toMatchObject({ text: NOTE.text, caseRow: undefined });
    expect(await readQueueCounts(device)).toEqual({ pendingCount: 0, failedCount: 1 });
  });

  it.each([
    ['note', 'notes', NOTE],
    ['report', 'reports', REPORT],
  ])('of a %s is sent to the removed case', async (kind, table, content) => {
    await sendItem(device.session, await createOrphanedDraft(kind, content));
    await syncDevice(device);

    expect((await pullServerRows())[table]).toMatchObject([content]);
    expect(await readItems()).toEqual([]);
  });

  it('is queued once after a double tap', async () => {
    const item = await createOrphanedDraft('note', NOTE);

    await Promise.all([sendItem(device.session, item), sendItem(device.session, item)]);

    expect(await readItems()).toMatchObject([{ kind: 'mutation' }]);
  });

  it('cannot be sent past its length limit', async () => {
    const item = await createOrphanedDraft('report', { ...REPORT, body: 'a'.repeat(60_001) });

    expect(canSendItem(item)).toBe(false);
  });

  it('can be discarded', async () => {
    await discardItem(device.session, await createOrphanedDraft('note', NOTE));

    expect(await readItems()).toEqual([]);
  });
});
