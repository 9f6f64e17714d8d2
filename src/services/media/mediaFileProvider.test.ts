import sharp from 'sharp';
import { listCacheFiles, syncAndUpload, takePhoto } from '../../../test/helpers/deviceMedia';
import { createJpeg } from '../../../test/helpers/sampleFiles';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import { addSyncedCase, readCaseRows } from '../../../test/helpers/testDevice';
import { getFailureCode } from '../failureCode';
import { shareMedia } from './shareFile';

const firm = setUpFakeServer();
let authorDevice;
let localPhoto;

beforeEach(async () => {
  authorDevice = await firm.createAdminDevice();
  const jpeg = await createJpeg({ width: 800, height: 600 });
  const capture = authorDevice.platform.files.writeTemporaryFile(jpeg);
  localPhoto = await takePhoto(authorDevice, await addSyncedCase(authorDevice), { capture });
});

describe('a photo that is not uploaded', () => {
  it('has a thumbnail made on the phone', async () => {
    const path = await authorDevice.session.mediaFiles.getMediaPath(localPhoto, 'thumbnail');

    expect(await sharp(path).metadata()).toMatchObject({ width: 400, height: 300 });
  });

  it('is its own thumbnail on a full disk', async () => {
    authorDevice.platform.files.setDiskFull(true);

    const path = await authorDevice.session.mediaFiles.getMediaPath(localPhoto, 'thumbnail');

    expect(await authorDevice.platform.files.hashFile(path)).toBe(localPhoto.sha256);
  });

  it('is shared under a readable file name', async () => {
    await shareMedia(authorDevice.session, localPhoto, '../Entrée: 1/2');

    expect(authorDevice.platform.sharing.sharedFiles).toMatchObject([
      { path: expect.stringMatching(/\/Entrée 1 2\.jpg$/), mimeType: 'image/jpeg' },
    ]);
  });

  it('leaves no shared copy after a sign-out', async () => {
    const { files, sharing } = authorDevice.platform;
    await shareMedia(authorDevice.session, localPhoto, 'Photo 1');

    await authorDevice.runtime.sessionManager.signOut();

    expect(await files.hasFile(sharing.sharedFiles[0].path)).toBe(false);
  });
});

describe("a colleague's uploaded photo", () => {
  let device;
  let mediaFiles;
  let photo;

  beforeEach(async () => {
    await syncAndUpload(authorDevice);
    device = await firm.createMemberDevice('clerk');
    mediaFiles = device.session.mediaFiles;
    [photo] = (await readCaseRows(device, localPhoto.caseId)).photos;
  });

  it('is downloaded once for concurrent callers', async () => {
    await Promise.all([
      mediaFiles.getMediaPath(photo, 'full'),
      mediaFiles.getMediaPath(photo, 'full'),
    ]);

    expect(device.platform.network.listRequests(photo.mediaUrl)).toHaveLength(1);
  });

  it('opens offline after one download', async () => {
    await mediaFiles.getMediaPath(photo, 'full');
    device.platform.connectivity.setConnected(false);

    const path = await mediaFiles.getMediaPath(photo, 'full');

    expect(await device.platform.files.hashFile(path)).toBe(photo.sha256);
  });

  it('is not cached when the downloaded bytes have another hash', async () => {
    device.platform.network.stubNextResponse(photo.mediaUrl, 200, '<html>Sign in</html>');

    await expect(mediaFiles.getMediaPath(photo, 'full')).rejects.toMatchObject({
      code: 'file_truncated',
    });
    expect(await listCacheFiles(device)).toEqual([]);
  });

  it('names a full disk as the cause of a failed download', async () => {
    device.platform.files.setDiskFull(true);

    const failureCode = await mediaFiles.getMediaPath(photo, 'full').catch(getFailureCode);

    expect(failureCode).toBe('device_storage_full');
  });

  it('is copied for a backup without entering the cache', async () => {
    const destinationPath = `${device.platform.files.temporaryDirectory}/copy.jpg`;

    await mediaFiles.copyMediaFile(photo, destinationPath);

    expect(await device.platform.files.hashFile(destinationPath)).toBe(photo.sha256);
    expect(await listCacheFiles(device)).toEqual([]);
  });
});
