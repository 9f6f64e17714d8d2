import {
  fetchAuditEvents,
  pullAll,
  pushAcceptedMutations,
  pushCase,
} from '../../../test/helpers/apiClient';
import { listUploadFiles, syncAndUpload, takePhoto } from '../../../test/helpers/deviceMedia';
import { buildMutation } from '../../../test/helpers/mutationBuilders';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import {
  addSyncedCase,
  readQueueCounts,
  restartDevice,
  signInDevice,
  startDevice,
  stopDevice,
  syncDevice,
} from '../../../test/helpers/testDevice';
import { runAllUploadAttempts } from '../../../test/helpers/uploadAttempts';
import { dropRequest } from '../../../test/platform/testNetwork';
import { moveTestStorage } from '../../../test/platform/testStorage';
import { discardItem } from '../syncQueue/queueActions';
import { loadQueueItems } from '../syncQueue/queueItems';

const firm = setUpFakeServer();
let device;
let caseId;

beforeEach(async () => {
  device = await firm.createAdminDevice();
  caseId = await addSyncedCase(device);
});
afterEach(() => jest.restoreAllMocks());

async function countUploadedPhotos() {
  const { changes } = await pullAll(firm.admin);
  return changes.photos.filter(photo => photo.mediaUrl !== null).length;
}

function disconnectAfterUploads(uploadCount) {
  const { network, connectivity } = device.platform;
  network.setInterceptor((request, sendRequest) => {
    connectivity.setConnected(network.listRequests('/media').length <= uploadCount);
    return connectivity.isConnected() ? sendRequest() : dropRequest(request);
  });
}

it('sends only the other 60 when the connection drops after 90 of 150 and the app restarts', async () => {
  await Promise.all(Array.from({ length: 150 }, () => takePhoto(device, caseId)));
  disconnectAfterUploads(90);
  await device.session.runBackgroundTasks();

  const restartedDevice = await restartDevice(device);
  await syncAndUpload(restartedDevice);

  expect(restartedDevice.platform.network.listRequests('/media')).toHaveLength(60);
  expect(await countUploadedPhotos()).toBe(150);
}, 120_000);

it('makes no duplicate after a lost response', async () => {
  await takePhoto(device, caseId);
  device.platform.network.dropNextResponse('/media');

  await runAllUploadAttempts(device);

  const auditEvents = await fetchAuditEvents(firm.admin, caseId);
  expect(device.platform.network.listRequests('/media')).toHaveLength(2);
  expect(auditEvents.filter(event => event.action === 'media.uploaded')).toHaveLength(1);
  expect(await countUploadedPhotos()).toBe(1);
});

it('sends queued photos after the base directory changes', async () => {
  await takePhoto(device, caseId);
  await stopDevice(device);

  await syncAndUpload(
    await startDevice(device.serverUrl, moveTestStorage(device.platform.storage)),
  );

  expect(await countUploadedPhotos()).toBe(1);
});

it('sends a file whose upload row was lost', async () => {
  await takePhoto(device, caseId);
  await device.session.store.database.execute('DELETE FROM uploads');

  await syncAndUpload(await restartDevice(device));

  expect(await countUploadedPhotos()).toBe(1);
});

it('never deletes an unrecognised file in the upload directory', async () => {
  await takePhoto(device, caseId);
  await device.platform.files.writeFile(`${device.session.store.directory}/uploads/a.jpg`, 'x');

  const restartedDevice = await restartDevice(device);
  await syncAndUpload(restartedDevice);

  expect(await listUploadFiles(restartedDevice)).toEqual(['a.jpg']);
});

it('sends queued photos after a sign-out and a new sign-in', async () => {
  await takePhoto(device, caseId);
  await syncDevice(device);
  await device.runtime.sessionManager.signOut();

  await signInDevice(device, firm.admin);
  await syncAndUpload(device);

  expect(await countUploadedPhotos()).toBe(1);
});

it('sends the photos of a case that was reassigned in the meantime', async () => {
  const officerDevice = await firm.createMemberDevice('officer');
  const id = await pushCase(firm.admin, { assigneeId: officerDevice.session.store.memberId });
  await syncDevice(officerDevice);
  await takePhoto(officerDevice, id);
  await pushAcceptedMutations(firm.admin, [buildMutation('case.update', { id, assigneeId: null })]);

  await syncAndUpload(officerDevice);

  expect(await countUploadedPhotos()).toBe(1);
});

describe('a photo whose file a power cut has emptied', () => {
  beforeEach(async () => {
    await takePhoto(device, caseId);
    const [fileName] = await listUploadFiles(device);
    await device.platform.files.writeText(
      `${device.session.store.directory}/uploads/${fileName}`,
      '',
    );
    device = await restartDevice(device);
  });

  it('counts as failed before any sync', async () => {
    expect(await readQueueCounts(device)).toMatchObject({ failedCount: 1 });
  });

  it('is listed with the cause', async () => {
    const [item] = await loadQueueItems(device.session.store.database);

    expect(item).toMatchObject({ photoNumber: 1, upload: { errorCode: 'local_file_damaged' } });
  });

  it('leaves the photo count right once it is discarded', async () => {
    const [item] = await loadQueueItems(device.session.store.database);

    await discardItem(device.session, item);
    await syncAndUpload(device);

    expect((await pullAll(firm.admin)).changes.cases).toMatchObject([{ photoCount: 0 }]);
  });
});
