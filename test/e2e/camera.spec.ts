import { readFileSync } from 'node:fs';
import { pullAll, pushCase, type ApiClient } from '../helpers/apiClient';
import { getButton } from './support/commonSteps';
import { getDemoPhotoPath } from './support/demoPhotos';
import type { Device } from './support/device';
import { fillStorageAfterCapture } from './support/fillStorageAfterCapture';
import { expect, test } from './support/fixtures';
import { pinchOutwards } from './support/pinchOutwards';

const JPEG = readFileSync(getDemoPhotoPath('front-door.jpg'));

let device: Device;

async function fetchPhotos(client: ApiClient) {
  const { photos } = (await pullAll(client)).changes;
  return photos.sort((first, second) => first.photoNumber - second.photoNumber);
}

test.beforeEach(async ({ firmAdmin, openMemberDevice }) => {
  await pushCase(firmAdmin, { title: 'Water damage', type: 'finding' });
  device = await openMemberDevice('admin');
  await getButton(device, /Water damage/).click();
});

test('acceptance check 4: explains a denied camera, with settings and the gallery', async () => {
  await device.setPermission('camera', 'blocked');

  await getButton(device, 'Add photo').click();

  await expect(device.getByText('Camera access is off')).toBeVisible();
  await expect(getButton(device, 'Open settings')).toBeVisible();
  await expect(getButton(device, 'Pick from gallery')).toBeVisible();
});

test('starts the camera on return from the settings with permission', async () => {
  await device.setPermission('camera', 'blocked');
  await getButton(device, 'Add photo').click();
  await getButton(device, 'Open settings').click();

  await device.setLifecycleState('background');
  await device.setPermission('camera', 'granted');
  await device.setLifecycleState('active');

  await expect(getButton(device, 'Take photo')).toBeEnabled();
});

test('acceptance check 5: saves a photo as "No location" when location is denied', async ({
  firmAdmin,
}) => {
  await device.setPermission('location', 'blocked');
  await getButton(device, 'Add photo').click();

  await getButton(device, 'Take photo').click();
  await getButton(device, 'Done').click();

  await expect(getButton(device, /^Photo 1,/)).toContainText('No location');
  await expect.poll(() => fetchPhotos(firmAdmin)).toMatchObject([{ lat: null }]);
});

test('attaches the displayed coordinates to a photo', async ({ firmAdmin }) => {
  await getButton(device, 'Add photo').click();
  await expect(device.getByText('Location ±6 m')).toBeVisible();

  await getButton(device, 'Take photo').click();

  await expect.poll(() => fetchPhotos(firmAdmin)).toMatchObject([{ lat: 51.45064, accuracyM: 6 }]);
});

test('gives each photo of a series its own caption and area', async ({ firmAdmin }) => {
  const captionInput = device.getByRole('textbox', { name: 'Caption of the last photo' });
  await getButton(device, 'Add photo').click();

  await device.getByRole('checkbox', { name: 'Kitchen' }).click();
  await getButton(device, 'Take photo').click();
  await captionInput.fill('Cracked tiles');
  await getButton(device, 'Take photo').click();
  await getButton(device, 'Area').click();
  await device.getByRole('textbox', { name: 'Area' }).fill(' Boiler  room ');
  await getButton(device, 'Use area').click();
  await getButton(device, 'Take photo').click();
  await captionInput.fill('Leaking valve');
  await getButton(device, 'Done').click();

  await expect
    .poll(() => fetchPhotos(firmAdmin))
    .toMatchObject([
      { caption: 'Cracked tiles', areaLabel: 'Kitchen' },
      { caption: '', areaLabel: 'Kitchen' },
      { caption: 'Leaking valve', areaLabel: 'Boiler room' },
    ]);
});

test('zooms the camera on a pinch', async () => {
  await getButton(device, 'Add photo').click();
  await getButton(device, 'Take photo').hover();

  await pinchOutwards(device, { x: 195, y: 300 });

  await expect(device.getByRole('radio', { checked: true })).not.toHaveText('1×');
});

test('does not count a photo taken on a full phone', async () => {
  await getButton(device, 'Add photo').click();
  await device.setStorageFull(true);

  await getButton(device, 'Take photo').click();

  await expect(device.getByRole('alert')).toContainText('run out of storage');
  await expect(device.getByRole('heading', { name: 'Add photo' })).toBeVisible();
});

test('saves a photo after a relaunch if the phone was full when it was taken', async ({
  firmAdmin,
}) => {
  await getButton(device, 'Add photo').click();
  await expect(device.getByText('Location ±6 m')).toBeVisible();
  await fillStorageAfterCapture(device);
  await getButton(device, 'Take photo').click();
  await expect(device.getByRole('alert')).toContainText('1 photo is waiting to be saved');

  await device.reload();
  await device.setStorageFull(false);

  await expect.poll(() => fetchPhotos(firmAdmin)).toMatchObject([{ lat: 51.45064, accuracyM: 6 }]);
});

test('imports the valid gallery photos and says why the others were not added', async () => {
  await getButton(device, 'Add photo').click();

  await device.pickFiles(getButton(device, 'Pick from gallery'), [
    { name: 'empty.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(0) },
    { name: 'Façade côté rue.JPG', mimeType: 'image/jpeg', buffer: JPEG },
    { name: 'truncated.jpg', mimeType: 'image/jpeg', buffer: JPEG.subarray(0, 5000) },
  ]);

  await expect(device.getByText('This file is empty.')).toBeVisible();
  await expect(device.getByText('This file is incomplete or damaged.')).toBeVisible();
  await getButton(device, 'Continue').click();
  await getButton(device, 'Done').click();
  await expect(device.getByRole('button', { name: /^Photo \d/ })).toHaveText([/Imported/]);
});

test('keeps the photos already imported when an import is cancelled', async () => {
  await getButton(device, 'Add photo').click();
  await device.pickFiles(
    getButton(device, 'Pick from gallery'),
    Array(150).fill(getDemoPhotoPath('front-door.jpg')),
  );
  await expect(device.getByText(/^[1-9]\d* of 150$/)).toBeVisible();

  await getButton(device, 'Cancel').click();

  await expect(device.getByRole('heading', { name: /^(?!150)\d+ photos? saved$/ })).toBeVisible();
});
