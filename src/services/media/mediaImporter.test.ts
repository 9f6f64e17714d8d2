import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { describeFile } from '../../../test/helpers/apiClient';
import { listUploadFiles, takePhoto } from '../../../test/helpers/deviceMedia';
import { createJpeg } from '../../../test/helpers/sampleFiles';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import { addSyncedCase, readCaseRows, readQueueCounts } from '../../../test/helpers/testDevice';
import { getFailureCode } from '../failureCode';

const firm = setUpFakeServer();
const COORDINATES = { lat: 51.5, lng: -0.12, accuracyM: 6 };
const NO_COORDINATES = { lat: null, lng: null, accuracyM: null };
let device;
let caseId;

beforeEach(async () => {
  device = await firm.createAdminDevice();
  caseId = await addSyncedCase(device);
});

async function readStoredFile(photo) {
  return readFile(await device.session.mediaFiles.getMediaPath(photo, 'full'));
}

function captureContent(content) {
  return { capture: device.platform.files.writeTemporaryFile(content) };
}

async function importFromGallery(contents, options) {
  device.platform.pickers.queuePhotos(contents.map(content => ({ content })));
  const files = await device.platform.pickers.pickPhotos();
  return device.session.mediaImporter.importGalleryPhotos({ caseId, files, ...options });
}

describe('a camera photo', () => {
  it('is compressed and upright', async () => {
    const rotatedJpeg = await sharp(await createJpeg({ width: 3200, height: 100 }))
      .withMetadata({ orientation: 6 })
      .toBuffer();

    const photo = await takePhoto(device, caseId, captureContent(rotatedJpeg));

    const metadata = await sharp(await readStoredFile(photo)).metadata();
    expect(metadata).toMatchObject({ width: 80, height: 2560 });
  });

  it('records the size and hash of the stored file', async () => {
    const photo = await takePhoto(device, caseId);

    expect(photo).toMatchObject(describeFile(await readStoredFile(photo)));
  });

  it('counts as one pending item', async () => {
    await takePhoto(device, caseId);

    expect(await readQueueCounts(device)).toEqual({ pendingCount: 1, failedCount: 0 });
  });

  it.each([
    [60, COORDINATES],
    [61, NO_COORDINATES],
    [600, NO_COORDINATES],
    [-600, NO_COORDINATES],
  ])('with a location fix %d s old has %j', async (ageSeconds, expectedCoordinates) => {
    const takenAt = new Date('2026-03-02T09:00:00.000Z');
    const locationFix = { ...COORDINATES, timestamp: takenAt.getTime() - ageSeconds * 1000 };

    const photo = await takePhoto(device, caseId, { takenAt, locationFix });

    expect(photo).toMatchObject({ takenAt: takenAt.toISOString(), ...expectedCoordinates });
  });

  it('keeps its number when a later capture finishes first', async () => {
    const jpeg = await createJpeg();
    const secondCapture = captureContent(jpeg).capture;
    const firstCapture = secondCapture.then(() => captureContent(jpeg).capture);

    const photos = await Promise.all([
      takePhoto(device, caseId, { capture: firstCapture }),
      takePhoto(device, caseId, { capture: secondCapture }),
    ]);

    expect(photos).toMatchObject([{ photoNumber: 1 }, { photoNumber: 2 }]);
  });

  it('does not reuse the number of a deleted photo', async () => {
    const { id } = await takePhoto(device, caseId);
    await device.session.writer.commitMutation('photo.delete', { id, caseId });

    expect(await takePhoto(device, caseId)).toMatchObject({ photoNumber: 2 });
  });

  it('is kept uncompressed when compression fails', async () => {
    const jpeg = await createJpeg();
    jest.spyOn(device.platform.imageResizer, 'resizeToJpeg').mockRejectedValue(new Error('OOM'));

    const photo = await takePhoto(device, caseId, captureContent(jpeg));

    expect(await readStoredFile(photo)).toEqual(jpeg);
  });

  it('leaves no temporary file', async () => {
    const { files } = device.platform;

    await takePhoto(device, caseId);

    expect(await files.listDirectory(files.temporaryDirectory)).toEqual([]);
  });
});

describe('a camera photo whose upload row cannot be written', () => {
  let failureCode;

  beforeEach(async () => {
    const { database } = device.session.store;
    await database.execute(`CREATE TRIGGER fail_insert BEFORE INSERT ON uploads
      BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
    failureCode = await takePhoto(device, caseId).catch(getFailureCode);
    await database.execute('DROP TRIGGER fail_insert');
  });

  it('reports the full disk', () => {
    expect(failureCode).toBe('device_storage_full');
  });

  it('is neither counted nor queued', async () => {
    expect((await readCaseRows(device, caseId)).cases).toMatchObject([{ photoCount: 0 }]);
    expect(await readQueueCounts(device)).toEqual({ pendingCount: 0, failedCount: 0 });
  });

  it('leaves only its capture file', async () => {
    expect(await listUploadFiles(device)).toEqual([expect.stringMatching(/^capture_/)]);
  });

  it('is saved by a retry', async () => {
    await device.session.mediaImporter.retryUnsavedPhotos();

    expect((await readCaseRows(device, caseId)).photos).toMatchObject([{ photoNumber: 1 }]);
  });
});

describe('gallery photos', () => {
  it('have no capture time or coordinates', async () => {
    await importFromGallery([await createJpeg()]);

    expect((await readCaseRows(device, caseId)).photos).toMatchObject([
      { captureSource: 'gallery', takenAt: null, ...NO_COORDINATES },
    ]);
  });

  it.each(['png', 'webp', 'avif'])('are converted from %s to JPEG', async format => {
    const content = await sharp(await createJpeg())
      .toFormat(format)
      .toBuffer();

    const { photos } = await importFromGallery([content]);

    expect((await sharp(await readStoredFile(photos[0])).metadata()).format).toBe('jpeg');
  });

  it('continue past bad files, each of which has its cause', async () => {
    const jpeg = await createJpeg();

    const result = await importFromGallery([jpeg, '', jpeg.subarray(0, -9), 'plain text', jpeg]);

    expect(result.photos).toMatchObject([{ photoNumber: 1 }, { photoNumber: 2 }]);
    expect(result.failures.map(failure => getFailureCode(failure.error))).toEqual([
      'file_empty',
      'file_truncated',
      'file_type_unsupported',
    ]);
  });

  it('report a full disk when the resizer gives no cause', async () => {
    device.platform.files.setFreeBytes(0);
    jest.spyOn(device.platform.imageResizer, 'resizeToJpeg').mockRejectedValue(new Error('Failed'));

    const { failures } = await importFromGallery([await createJpeg()]);

    expect(getFailureCode(failures[0].error)).toBe('device_storage_full');
  });

  it('report progress after each file', async () => {
    const onProgress = jest.fn();

    await importFromGallery([await createJpeg(), ''], { onProgress });

    expect(onProgress.mock.calls).toEqual([[1], [2]]);
  });

  it('keep those saved before a cancellation', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    const result = await importFromGallery([await createJpeg(), await createJpeg()], options);

    expect(result).toMatchObject({ photos: [{ photoNumber: 1 }], failures: [] });
  });
});
