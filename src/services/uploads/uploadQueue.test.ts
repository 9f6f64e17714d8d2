import { getErrorDetail } from '@jurat/domain/errors';
import {
  addDocument,
  listCacheFiles,
  listUploadFiles,
  syncAndUpload,
  takePhoto,
} from '../../../test/helpers/deviceMedia';
import { createPdf } from '../../../test/helpers/sampleFiles';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import { addSyncedCase, readQueueCounts, syncDevice } from '../../../test/helpers/testDevice';
import { advanceClock, runAllUploadAttempts } from '../../../test/helpers/uploadAttempts';
import { dropRequest } from '../../../test/platform/testNetwork';
import { listUploads } from '../../database/uploads';
import { retryFailedItems } from '../syncQueue/failedItems';

const firm = setUpFakeServer();
let device;
let network;
let caseId;
let photo;

beforeEach(async () => {
  device = await firm.createAdminDevice();
  network = device.platform.network;
  caseId = await addSyncedCase(device);
  photo = await takePhoto(device, caseId);
});
afterEach(() => jest.restoreAllMocks());

const readUploads = () => listUploads(device.session.store.database);

function dropAllUploads() {
  network.setInterceptor((request, sendRequest) =>
    request.path === '/media' ? dropRequest(request) : sendRequest(),
  );
}

async function failUploadsByNetwork() {
  dropAllUploads();
  await runAllUploadAttempts(device);
  network.setInterceptor(null);
}

function refuseNextUpload(code) {
  const error = getErrorDetail(code);
  network.stubNextResponse('/media', error.status, { error });
}

async function reconnectDevice() {
  device.platform.connectivity.setConnected(false);
  await device.session.runBackgroundTasks();
  device.platform.connectivity.setConnected(true);
  await device.session.runBackgroundTasks();
}

it('waits until the server has accepted the row', async () => {
  await device.session.uploadQueue.runUploads();

  expect(network.listRequests('/media')).toEqual([]);
});

it("uploads from the OS's background task", async () => {
  await device.runtime.runBackgroundTask();

  expect(await readQueueCounts(device)).toEqual({ pendingCount: 0, failedCount: 0 });
});

it('moves a confirmed file to the cache', async () => {
  await syncAndUpload(device);

  expect(await listUploadFiles(device)).toEqual([]);
  expect(await listCacheFiles(device)).toEqual([`${photo.id}.jpg`]);
});

it.each([
  ['a Wi-Fi login page', '<html>Sign in</html>'],
  ['an empty object', {}],
  ['another id', { id: 'other', mediaUrl: '/media/other' }],
])('keeps the file after a 200 response with %s', async (_description, body) => {
  network.stubNextResponse('/media', 200, body);

  await syncAndUpload(device);

  expect(await listUploadFiles(device)).toHaveLength(1);
  expect(await readUploads()).toMatchObject([{ state: 'pending', attemptCount: 1 }]);
});

it('gives a larger file a longer timeout', async () => {
  await addDocument(device, caseId, Buffer.concat([createPdf(), Buffer.alloc(1024 * 1024)]));

  await syncAndUpload(device);

  const timeouts = network.listRequests('/media').map(request => request.config.timeout);
  expect(timeouts.sort()).toEqual([21_000, 85_000]);
});

it('never sends a photo that its author deleted before the upload', async () => {
  await device.session.writer.commitMutation('photo.delete', { id: photo.id, caseId });

  await syncAndUpload(device);

  expect(network.listRequests('/media')).toEqual([]);
  expect(await listUploadFiles(device)).toEqual([]);
});

describe('attempts', () => {
  it('makes no attempt during the backoff', async () => {
    advanceClock(0);
    network.dropNextRequest('/media');
    await syncAndUpload(device);

    await device.session.uploadQueue.runUploads();

    expect(network.listRequests('/media')).toHaveLength(1);
  });

  it('fails after three attempts and keeps the file', async () => {
    await failUploadsByNetwork();

    await syncAndUpload(device);

    expect(network.listRequests('/media')).toHaveLength(3);
    expect(await readUploads()).toMatchObject([
      { state: 'failed', errorCode: 'network_unreachable' },
    ]);
    expect(await listUploadFiles(device)).toHaveLength(1);
  });

  it('uses no attempt while the server is unreachable', async () => {
    await syncDevice(device);
    network.setInterceptor(dropRequest);

    await runAllUploadAttempts(device);

    expect(await readUploads()).toMatchObject([{ state: 'pending', attemptCount: 0 }]);
  });

  it('uses no attempt when the phone goes offline during the upload', async () => {
    network.interceptNextRequest('/media', request => {
      device.platform.connectivity.setConnected(false);
      return dropRequest(request);
    });

    await runAllUploadAttempts(device);

    expect(await readUploads()).toMatchObject([{ state: 'pending', attemptCount: 0 }]);
  });

  it('fails a refused file at once, and sends the others', async () => {
    await Promise.all([takePhoto(device, caseId), takePhoto(device, caseId)]);
    refuseNextUpload('file_type_unsupported');

    await syncAndUpload(device);

    expect(await readUploads()).toMatchObject([
      { state: 'failed', errorCode: 'file_type_unsupported' },
    ]);
  });

  it('names a missing local file as the cause', async () => {
    await device.platform.files.deletePath(`${device.session.store.directory}/uploads`);

    await syncAndUpload(device);

    expect(await readUploads()).toMatchObject([
      { state: 'failed', errorCode: 'local_file_missing' },
    ]);
  });
});

describe('a failed upload', () => {
  it('is sent on reconnection if the network caused the failure', async () => {
    await failUploadsByNetwork();

    await reconnectDevice();

    expect(await readUploads()).toEqual([]);
  });

  it('stays failed on reconnection if the server refused it', async () => {
    refuseNextUpload('file_too_large');
    await syncAndUpload(device);

    await reconnectDevice();

    expect(await readUploads()).toMatchObject([{ state: 'failed' }]);
  });

  it('is the only one that its Retry requeues', async () => {
    await takePhoto(device, caseId);
    await failUploadsByNetwork();

    await retryFailedItems(device.session, { rowId: photo.id });

    expect(await readUploads()).toMatchObject([
      { state: 'pending', attemptCount: 0 },
      { state: 'failed' },
    ]);
  });

  it('is sent with the others after Retry all', async () => {
    await takePhoto(device, caseId);
    await failUploadsByNetwork();

    await retryFailedItems(device.session);
    await syncAndUpload(device);

    expect(await readUploads()).toEqual([]);
  });
});
