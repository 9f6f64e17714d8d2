import { createJpeg } from '../../../test/helpers/sampleFiles';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import { addCase, readCaseRows } from '../../../test/helpers/testDevice';
import { createCaptureQueue, hasUnsavedWork, listFailedCaptions } from './captureQueue';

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
  device.platform.files.setDiskFull(true);
  await queue.addCapture(request);
  device.platform.files.setDiskFull(false);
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
    expect(hasUnsavedWork(queue.state.getState())).toBe(true);

    await save;

    expect(hasUnsavedWork(queue.state.getState())).toBe(false);
  });

  it('lets the screen close after a failed save', async () => {
    await addCaptureOnFullDisk();

    expect(hasUnsavedWork(queue.state.getState())).toBe(false);
  });

  it('learns that a retry has saved the photo', async () => {
    await addCaptureOnFullDisk();

    await device.session.mediaImporter.retryUnsavedPhotos();

    expect(queue.state.getState().captures).toMatchObject([
      { photo: { photoNumber: 1 }, saveError: null },
    ]);
  });

  it('removes a photo that the user has discarded', async () => {
    const { unsavedPhotos, discardUnsavedPhoto } = device.session.mediaImporter;
    await addCaptureOnFullDisk();

    await discardUnsavedPhoto(unsavedPhotos.getState().photos[0].metadata.id);

    expect(queue.state.getState().captures).toEqual([]);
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

    await device.session.mediaImporter.retryUnsavedPhotos();
    await queue.state.getState().captures[0].saveLock.waitForUnlock();

    expect(await readPhotos()).toMatchObject([{ caption: 'Hall wall' }]);
  });

  it('reports the caption of a failed photo as failed', async () => {
    await addCaptureOnFullDisk();

    setLastCaptionDraft('Hall wall');

    expect(listFailedCaptions(queue.state.getState())).toHaveLength(1);
  });

  it('keeps a failed photo when its caption is discarded', async () => {
    await addCaptureOnFullDisk();
    setLastCaptionDraft('Hall wall');

    queue.discardFailedCaptions();
    await device.session.mediaImporter.retryUnsavedPhotos();

    expect(await readPhotos()).toMatchObject([{ caption: '' }]);
  });

  it('keeps a caption whose save failed', async () => {
    await queue.addCapture(await createRequest());
    setLastCaptionDraft('Hall wall');
    jest.spyOn(device.session.writer, 'commitMutation').mockRejectedValueOnce(new Error('ENOSPC'));

    await queue.saveCaptions();

    expect(listFailedCaptions(queue.state.getState())).toMatchObject([
      { captionDraft: 'Hall wall' },
    ]);
  });
});
