import { createJpeg } from '../../../test/helpers/sampleFiles';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import { addCase, readCaseRows } from '../../../test/helpers/testDevice';
import { getFailureCode } from '../failureCode';
import { createCaptureQueue, hasUnsavedCaptures, listFailedCaptures } from './captureQueue';

const firm = setUpFakeServer();
let device;
let caseId;
let queue;

beforeEach(async () => {
  device = await firm.createAdminDevice();
  caseId = await addCase(device);
  queue = createCaptureQueue(device.session);
});

async function createRequest() {
  const path = await device.platform.files.writeTemporaryFile(await createJpeg(), '.jpg');
  return { caseId, capture: Promise.resolve(path), takenAt: new Date(), locationFix: null };
}

async function addCaptureOnFullDisk() {
  const request = await createRequest();
  jest.spyOn(device.platform.files, 'moveFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await queue.addCapture(request);
  return request;
}

function setLastCaptionDraft(captionDraft) {
  queue.setCaptionDraft(queue.state.getState().captures.at(-1).id, captionDraft);
}

async function readPhotos() {
  return (await readCaseRows(device, caseId)).photos;
}

describe('photos', () => {
  it('reports unsaved work until the photo is stored', async () => {
    const save = queue.addCapture(await createRequest());
    expect(hasUnsavedCaptures(queue.state.getState())).toBe(true);

    await save;

    expect(hasUnsavedCaptures(queue.state.getState())).toBe(false);
  });

  it('keeps the cause of a failed save', async () => {
    await addCaptureOnFullDisk();

    const [capture] = listFailedCaptures(queue.state.getState());

    expect(getFailureCode(capture.saveError)).toBe('device_storage_full');
  });

  it('saves a retried photo with its original capture time', async () => {
    const { takenAt } = await addCaptureOnFullDisk();

    await queue.retryFailedSaves();

    expect(await readPhotos()).toMatchObject([{ takenAt: takenAt.toISOString() }]);
  });

  it('saves one photo when a retry is requested twice', async () => {
    await addCaptureOnFullDisk();

    await Promise.all([queue.retryFailedSaves(), queue.retryFailedSaves()]);

    expect(await readPhotos()).toHaveLength(1);
  });

  it('deletes the temporary file of a discarded photo', async () => {
    const { files } = device.platform;
    await addCaptureOnFullDisk();

    await queue.discardFailedSaves();

    expect(await files.listDirectory(files.temporaryDirectory)).toEqual([]);
  });

  it('offers no retry when the camera produced no file', async () => {
    const cameraError = new Error('Capture failed');

    await queue.addCapture({ ...(await createRequest()), capture: Promise.reject(cameraError) });

    expect(queue.state.getState()).toEqual({ captures: [], runningSaveCount: 0, cameraError });
  });
});

describe('captions', () => {
  it('attaches a caption to its own photo when the next capture overlaps the save', async () => {
    const [firstRequest, secondRequest] = [await createRequest(), await createRequest()];
    const firstSave = queue.addCapture(firstRequest);
    setLastCaptionDraft('Hall wall');

    await Promise.all([firstSave, queue.saveCaptions(), queue.addCapture(secondRequest)]);

    expect(await readPhotos()).toMatchObject([
      { photoNumber: 1, caption: 'Hall wall' },
      { photoNumber: 2, caption: '' },
    ]);
  });

  it('saves the caption of a failed photo with its retry', async () => {
    await addCaptureOnFullDisk();
    setLastCaptionDraft('Hall wall');
    await queue.saveCaptions();

    await queue.retryFailedSaves();

    expect(await readPhotos()).toMatchObject([{ caption: 'Hall wall' }]);
  });

  it('keeps a caption whose save failed', async () => {
    await queue.addCapture(await createRequest());
    setLastCaptionDraft('Hall wall');
    jest.spyOn(device.session.writer, 'commitMutation').mockRejectedValueOnce(new Error('ENOSPC'));

    await queue.saveCaptions();

    expect(listFailedCaptures(queue.state.getState())).toMatchObject([
      { captionDraft: 'Hall wall' },
    ]);
  });
});
