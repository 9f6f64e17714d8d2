import { takePhoto } from '../../../test/helpers/deviceMedia';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import { addSyncedCase } from '../../../test/helpers/testDevice';
import { listSendableExports } from '../../database/pendingExports';
import { shareMedia } from './shareFile';

const firm = setUpFakeServer();
let device;
let photo;

beforeEach(async () => {
  device = await firm.createAdminDevice();
  photo = await takePhoto(device, await addSyncedCase(device));
});

const listExports = () => listSendableExports(device.session.store.database);

it('records a shared photo as an export', async () => {
  await shareMedia(device.session, photo, 'Photo 1');

  expect(await listExports()).toMatchObject([{ kind: 'media', caseId: photo.caseId }]);
});

it('records no export when the file cannot be copied', async () => {
  jest.spyOn(device.platform.files, 'copyFile').mockRejectedValue(new Error('ENOSPC'));

  await expect(shareMedia(device.session, photo, 'Photo 1')).rejects.toThrow('ENOSPC');

  expect(await listExports()).toEqual([]);
});
