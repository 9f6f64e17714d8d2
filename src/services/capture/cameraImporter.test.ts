import { joinAsMember, pullAll } from '../../../test/helpers/apiClient';
import { listUploadFiles, takePhoto } from '../../../test/helpers/deviceMedia';
import { runRecovery } from '../../../test/helpers/recoveryDevices';
import { createJpeg } from '../../../test/helpers/sampleFiles';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import {
  interruptStorage,
  overwriteHeader,
  restartWithDamage,
} from '../../../test/helpers/storeDamage';
import {
  addSyncedCase,
  readCaseRows,
  restartDevice,
  signInDevice,
} from '../../../test/helpers/testDevice';
import { getFailureCode } from '../failureCode';

const TAKEN_AT = new Date('2026-03-02T09:00:00.123Z');
const COORDINATES = { lat: 51.45064, lng: -2.59, accuracyM: 6 };
const REQUEST = {
  takenAt: TAKEN_AT,
  locationFix: { ...COORDINATES, timestamp: TAKEN_AT.getTime() },
  areaLabel: 'Boiler room',
};
const EXPECTED_PHOTO = {
  ...COORDINATES,
  captureSource: 'camera',
  takenAt: TAKEN_AT.toISOString(),
  areaLabel: 'Boiler room',
  mediaUrl: expect.any(String),
};

const firm = setUpFakeServer();
let device;
let caseId;

beforeEach(async () => {
  device = await firm.createAdminDevice();
  caseId = await addSyncedCase(device);
});

function listUnsavedPhotos() {
  return device.session.mediaImporter.unsavedPhotos.getState().photos;
}

async function readPhotos() {
  await device.session.mediaImporter.waitForImports();
  return (await readCaseRows(device, caseId)).photos;
}

async function syncAndFetchPhotos() {
  await device.runtime.runBackgroundTask();
  return (await pullAll(firm.admin)).changes.photos;
}

describe('a photo taken on a full disk', () => {
  beforeEach(async () => {
    const { files } = device.platform;
    const capture = Promise.resolve(await files.writeTemporaryFile(await createJpeg()));
    files.setDiskFull(true);
    await takePhoto(device, caseId, { ...REQUEST, capture }).catch(() => undefined);
    files.setDiskFull(false);
  });

  it('reaches the server with its metadata after a restart', async () => {
    device = await restartDevice(device);

    expect(await syncAndFetchPhotos()).toMatchObject([{ ...EXPECTED_PHOTO, caseId }]);
  });

  it('survives a sign-out', async () => {
    await device.runtime.sessionManager.signOut();

    await signInDevice(device, firm.admin);

    expect(await syncAndFetchPhotos()).toMatchObject([EXPECTED_PHOTO]);
  });

  it('survives the replacement of a damaged database', async () => {
    device = await restartWithDamage(device, overwriteHeader);

    await runRecovery(device);

    expect(await syncAndFetchPhotos()).toMatchObject([EXPECTED_PHOTO]);
  });

  it('is hidden from another account', async () => {
    await device.runtime.sessionManager.signOut();

    await signInDevice(device, await joinAsMember(firm.admin));

    expect(listUnsavedPhotos()).toEqual([]);
  });

  it('stays listed with its cause while the disk is full', async () => {
    device = await restartDevice(device);
    device.platform.files.setDiskFull(true);

    await device.session.mediaImporter.retryUnsavedPhotos();

    expect(getFailureCode(listUnsavedPhotos()[0].saveError)).toBe('device_storage_full');
  });

  it('is not decoded again while the disk is full', async () => {
    const resizeSpy = jest.spyOn(device.platform.imageResizer, 'resizeToJpeg');
    device.platform.files.setDiskFull(true);

    await device.session.mediaImporter.retryUnsavedPhotos();

    expect(resizeSpy).not.toHaveBeenCalled();
  });

  it('is saved once by two overlapping retries', async () => {
    const { retryUnsavedPhotos } = device.session.mediaImporter;

    await Promise.all([retryUnsavedPhotos(), retryUnsavedPhotos()]);

    expect(await listUploadFiles(device)).toEqual([expect.stringMatching(/^photo_/)]);
    expect(listUnsavedPhotos()).toEqual([]);
  });

  it('does not return after it is discarded', async () => {
    await device.session.mediaImporter.discardUnsavedPhoto(listUnsavedPhotos()[0].metadata.id);

    device = await restartDevice(device);

    expect(listUnsavedPhotos()).toEqual([]);
  });

  describe('while the app is open and offline', () => {
    let stopTasks;

    async function startTasksOnFullDisk() {
      device.platform.files.setDiskFull(true);
      stopTasks = device.session.startAutomaticTasks();
      await device.session.mediaImporter.waitForImports();
      device.platform.files.setDiskFull(false);
    }

    beforeEach(() => {
      jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
      device.platform.connectivity.setConnected(false);
    });

    afterEach(() => {
      stopTasks();
      jest.useRealTimers();
    });

    it('is saved at launch', async () => {
      stopTasks = device.session.startAutomaticTasks();

      expect(await readPhotos()).toHaveLength(1);
    });

    it('is saved on return to the foreground', async () => {
      await startTasksOnFullDisk();
      device.platform.lifecycle.setState('background');

      device.platform.lifecycle.setState('active');

      expect(await readPhotos()).toHaveLength(1);
    });

    it('is saved within 30 seconds', async () => {
      await startTasksOnFullDisk();

      jest.advanceTimersByTime(30_000);

      expect(await readPhotos()).toHaveLength(1);
    });
  });
});

it.each([1, 2, 3, 4])(
  'saves a photo once if the app ends after %i file operations',
  async limit => {
    interruptStorage(device, limit);
    await takePhoto(device, caseId, REQUEST).catch(() => undefined);

    device = await restartDevice(device);

    expect(await syncAndFetchPhotos()).toMatchObject([EXPECTED_PHOTO]);
    expect(await listUploadFiles(device)).toEqual([]);
  },
);

it('saves a photo once if the app ends just before its rows are committed', async () => {
  interruptStorage(device, 3);
  jest.spyOn(device.session.writer, 'commitMutations').mockRejectedValue(new Error('Interrupted'));
  await takePhoto(device, caseId, REQUEST).catch(() => undefined);

  device = await restartDevice(device);

  expect(await syncAndFetchPhotos()).toMatchObject([EXPECTED_PHOTO]);
});

it('retries a photo whose file could not be moved into the store', async () => {
  const moveSpy = jest.spyOn(device.platform.files, 'moveFile').mockRejectedValue(new Error('EIO'));
  await takePhoto(device, caseId, REQUEST).catch(() => undefined);

  moveSpy.mockRestore();

  expect(await syncAndFetchPhotos()).toMatchObject([EXPECTED_PHOTO]);
});
