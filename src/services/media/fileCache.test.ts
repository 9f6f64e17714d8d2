import { pushAcceptedMutations, pushCase } from '../../../test/helpers/apiClient';
import { listCacheFiles, syncAndUpload, takePhoto } from '../../../test/helpers/deviceMedia';
import { buildMutation } from '../../../test/helpers/mutationBuilders';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import { syncDevice } from '../../../test/helpers/testDevice';
import { advanceClock } from '../../../test/helpers/uploadAttempts';
import { createFileCache } from './fileCache';

const LIMIT_BYTES = 250;
const firm = setUpFakeServer();
let device;
let caseId;
let fileCache;

beforeEach(async () => {
  device = await firm.createMemberDevice('officer');
  const { platform, store, api } = device.session;
  caseId = await pushCase(firm.admin, { assigneeId: store.memberId });
  await syncDevice(device);
  fileCache = createFileCache(platform, store, api, LIMIT_BYTES);
});
afterEach(() => jest.restoreAllMocks());

async function addFile(fileName, sizeBytes = 100) {
  const path = await device.platform.files.writeTemporaryFile(Buffer.alloc(sizeBytes));
  await fileCache.addFile({ fileName, caseId }, path);
  advanceClock(120_000);
}

describe('at the size limit', () => {
  beforeEach(async () => {
    await addFile('a');
    await addFile('b');
  });

  it('evicts the least recently used file', async () => {
    await fileCache.findFile('a');

    await addFile('c');

    expect(await listCacheFiles(device)).toEqual(['a', 'c']);
  });

  it('skips retained files', async () => {
    fileCache.retainFiles(['a']);

    await addFile('c');

    expect(await listCacheFiles(device)).toEqual(['a', 'c']);
  });

  it('keeps a new file that alone exceeds the limit', async () => {
    await addFile('c', LIMIT_BYTES + 1);

    expect(await listCacheFiles(device)).toEqual(['c']);
  });
});

it('runs at most four downloads at once', async () => {
  const activeUrls = new Set();
  const activeCounts = [];
  jest.spyOn(device.platform.files, 'hasFile').mockResolvedValue(false);
  jest.spyOn(device.session.api, 'downloadFile').mockImplementation(async download => {
    activeCounts.push(activeUrls.add(download.url).size);
    await device.platform.files.writeFile(download.destinationPath, 'x');
    activeUrls.delete(download.url);
  });

  await Promise.all(
    [...'abcdefgh'].map(name => fileCache.getDownloadPath({ caseId, fileName: name, url: name })),
  );

  expect(Math.max(...activeCounts)).toBe(4);
});

describe('obsolete files', () => {
  let photo;

  beforeEach(async () => {
    photo = await takePhoto(device, caseId);
    await syncAndUpload(device);
    await device.session.mediaFiles.getMediaPath(photo, 'thumbnail');
    await addFile('report.pdf');
  });

  function unassignCase() {
    const mutation = buildMutation('case.update', { id: caseId, assigneeId: null });
    return pushAcceptedMutations(firm.admin, [mutation]);
  }

  it('deletes only the files of a deleted photo', async () => {
    await pushAcceptedMutations(firm.admin, [
      buildMutation('photo.delete', { id: photo.id, caseId }),
    ]);

    await device.session.runBackgroundTasks();

    expect(await listCacheFiles(device)).toEqual(['report.pdf']);
  });

  it('deletes every file of a removed case', async () => {
    await unassignCase();

    await device.session.runBackgroundTasks();

    expect(await listCacheFiles(device)).toEqual([]);
  });

  it('deletes every file of a case that a full sync no longer brings', async () => {
    await unassignCase();
    await device.session.syncEngine.runFullSync();

    await fileCache.deleteObsoleteFiles();

    expect(await listCacheFiles(device)).toEqual([]);
  });
});
