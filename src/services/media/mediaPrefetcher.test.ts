import {
  addDocument,
  listCacheFiles,
  syncAndUpload,
  takePhoto,
} from '../../../test/helpers/deviceMedia';
import { createPdf } from '../../../test/helpers/sampleFiles';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import { addCase, syncDevice } from '../../../test/helpers/testDevice';
import { createFileCache } from './fileCache';
import { createMediaFileProvider } from './mediaFileProvider';
import { createMediaPrefetcher } from './mediaPrefetcher';

const firm = setUpFakeServer();
let adminDevice;
let device;
let caseId;
let caseDocument;

beforeEach(async () => {
  device = await firm.createMemberDevice('clerk');
  adminDevice = await firm.createAdminDevice();
  caseId = await addCase(adminDevice, { assigneeId: device.session.store.memberId });
  caseDocument = await addDocument(adminDevice, caseId);
});

async function createSyncedPrefetcher(limitBytes) {
  await syncAndUpload(adminDevice);
  await syncDevice(device);
  const { platform, store, api } = device.session;
  const fileCache = createFileCache(platform, store, api, limitBytes);
  const mediaFiles = createMediaFileProvider(platform, store, api, fileCache);
  return createMediaPrefetcher(platform.files, store, fileCache, mediaFiles);
}

function countDownloads() {
  return device.platform.network.requests.filter(({ path }) => path.startsWith('/media/')).length;
}

it("fetches the documents and thumbnails of the member's open case", async () => {
  const photo = await takePhoto(adminDevice, caseId);
  const prefetcher = await createSyncedPrefetcher();

  await prefetcher.runPrefetch();

  const expectedFileNames = [`${caseDocument.id}.pdf`, `${photo.id}.thumbnail.jpg`];
  expect(await listCacheFiles(device)).toEqual(expectedFileNames.sort());
});

it.each([
  ["someone else's", 'case.update', { assigneeId: null }],
  ['withdrawn', 'case.withdraw', { reason: 'Duplicate' }],
])('skips a case that is %s', async (_description, type, fields) => {
  await adminDevice.session.writer.commitMutation(type, { id: caseId, ...fields });
  const prefetcher = await createSyncedPrefetcher();

  await prefetcher.runPrefetch();

  expect(countDownloads()).toBe(0);
});

it('stops at half of the cache, and downloads nothing on the next run', async () => {
  await Promise.all(Array.from({ length: 5 }, () => addDocument(adminDevice, caseId)));
  const prefetcher = await createSyncedPrefetcher(4 * createPdf().length);

  await prefetcher.runPrefetch();
  await prefetcher.runPrefetch();

  expect(countDownloads()).toBe(2);
});

it('does not request a refused file on the next run', async () => {
  const prefetcher = await createSyncedPrefetcher();
  device.platform.network.stubNextResponse(`/media/${caseDocument.id}`, 404);

  await prefetcher.runPrefetch();
  await prefetcher.runPrefetch();

  expect(countDownloads()).toBe(1);
});

it('resumes after a network failure', async () => {
  const prefetcher = await createSyncedPrefetcher();
  device.platform.network.dropNextRequest(`/media/${caseDocument.id}`);

  await prefetcher.runPrefetch();
  await prefetcher.runPrefetch();

  expect(await listCacheFiles(device)).toEqual([`${caseDocument.id}.pdf`]);
});

it('downloads nothing when the phone is short of space', async () => {
  const prefetcher = await createSyncedPrefetcher();
  device.platform.files.setFreeBytes(100 * 1024 * 1024);

  await prefetcher.runPrefetch();

  expect(countDownloads()).toBe(0);
});
