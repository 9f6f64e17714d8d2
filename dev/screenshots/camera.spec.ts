import { getDemoPhotoPath } from '../../test/e2e/support/demoPhotos';
import type { Device } from '../../test/e2e/support/device';
import { fillStorageAfterCapture } from '../../test/e2e/support/fillStorageAfterCapture';
import { test } from '../../test/e2e/support/fixtures';
import { captureScreen } from './support/captureScreen';

let device: Device;

const getButton = (name: string | RegExp) => device.getByRole('button', { name, exact: true });

test.beforeEach(async ({ openDemoDevice }) => {
  device = await openDemoDevice();
  await device.setAirplaneMode(true);
  await getButton(/Water damage/).click();
});

test('camera', async ({ t }) => {
  await getButton(t('media:addPhoto')).click();
  await captureScreen(device, 'camera-start');
  await device.getByRole('checkbox', { name: 'Flat 2' }).click();
  await getButton(t('camera:takePhoto')).click({ clickCount: 2 });
  await device.getByText(t('camera:savedCount', { count: 2 })).waitFor();
  await getButton(t('camera:viewLastPhoto')).locator('img').waitFor();
  await captureScreen(device, 'camera');
  await getButton(t('media:area.label')).click();
  await captureScreen(device, 'camera-new-area');
});

test('camera without location or storage', async ({ t }) => {
  await device.setPermission('location', 'blocked');
  await getButton(t('media:addPhoto')).click();
  await getButton(t('camera:location.turnOn')).click();
  await captureScreen(device, 'camera-no-location');
  await getButton(t('common:actions.continue')).click();
  await getButton(t('camera:takePhoto')).click();
  await getButton(t('camera:viewLastPhoto')).waitFor();
  await device.setStorageFull(true);
  await device.getByRole('textbox').fill('Coping stones');
  await getButton(t('common:actions.done')).click();
  await captureScreen(device, 'camera-unsaved');
  await getButton(t('camera:failure.stay')).click();
  await captureScreen(device, 'camera-save-failed');
});

test('camera photo waiting to be saved', async ({ t }) => {
  await getButton(t('media:addPhoto')).click();
  await fillStorageAfterCapture(device);
  await getButton(t('camera:takePhoto')).click();
  await getButton(t('camera:unsaved.view')).waitFor();
  await captureScreen(device, 'camera-photo-waiting');
  await getButton(t('common:actions.done')).click();
  await getButton(t('media:addNote')).waitFor();
  await captureScreen(device, 'case-photo-waiting');
  await getButton(t('camera:unsaved.view')).click();
  await captureScreen(device, 'photos-waiting');
  await getButton(new RegExp(t('camera:unsaved.discardLabel', { dateTime: '' }))).click();
  await captureScreen(device, 'photos-waiting-delete');
});

test('camera unavailable', async ({ t }) => {
  await device.route('**/*.jpg', route => route.abort());
  await getButton(t('media:addPhoto')).click();
  await captureScreen(device, 'camera-unavailable');
});

test('camera denied and gallery import', async ({ t }) => {
  const galleryButton = getButton(t('camera:pickFromGallery'));
  await device.setPermission('camera', 'blocked');
  await getButton(t('media:addPhoto')).click();
  await captureScreen(device, 'camera-denied');
  await device.pickFiles(galleryButton, [
    { name: 'IMG_2041.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(0) },
    { name: 'IMG_2042.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Plain text') },
  ]);
  await getButton(t('common:actions.continue')).waitFor();
  await captureScreen(device, 'gallery-failures');
  await getButton(t('common:actions.continue')).click();
  await device.pickFiles(galleryButton, Array(40).fill(getDemoPhotoPath('front-door.jpg')));
  await device.getByText(/^[1-9]\d* \w+ 40$/).waitFor();
  await captureScreen(device, 'gallery-progress');
});
