import { fetchAuditEvents, pushCase } from '../helpers/apiClient';
import { getButton } from './support/commonSteps';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { pinchOutwards } from './support/pinchOutwards';
import { uploadDemoPhotos } from './support/uploadDemoPhotos';

const VIEWPORT_WIDTH = 390;

let device: Device;

async function measurePhotoWidth() {
  const box = await device.getByRole('img', { name: 'Photo 2' }).boundingBox();
  return box?.width;
}

async function deleteDisplayedPhoto() {
  await getButton(device, 'Delete').click();
  await device.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
}

test.beforeEach(async ({ firmAdmin, openMemberDevice }) => {
  const caseId = await pushCase(firmAdmin, { title: 'Water damage', type: 'finding' });
  await uploadDemoPhotos(firmAdmin, caseId, [
    'front-door.jpg',
    'wall-crack.jpg',
    'floor-tiles.jpg',
  ]);
  device = await openMemberDevice('admin', { reducedMotion: 'reduce' });
  await getButton(device, /Water damage/).click();
  await getButton(device, /^Photo 2,/).click();
  await expect(getButton(device, 'Share')).toBeEnabled();
});

test('acceptance check 6: shows 2 photos on both devices after one of 3 is deleted', async ({
  firmAdmin,
  openMemberDevice,
}) => {
  const clerkDevice = await openMemberDevice('clerk');
  await clerkDevice.getByRole('button', { name: /Water damage/ }).click();
  await expect(clerkDevice.getByText('· 3 photos ·')).toBeVisible();

  await deleteDisplayedPhoto();
  await getButton(device, 'Close').click();
  await expect
    .poll(() => fetchAuditEvents(firmAdmin))
    .toContainEqual(expect.objectContaining({ action: 'photo.deleted' }));
  await clerkDevice.runBackgroundTask();

  await expect(device.getByText('· 2 photos ·')).toBeVisible();
  await expect(clerkDevice.getByText('· 2 photos ·')).toBeVisible();
});

test('shows the next photo after a deletion', async () => {
  await deleteDisplayedPhoto();

  await expect(device.getByText('2 of 2')).toBeVisible();
  await expect(device.getByRole('img', { name: 'Photo 3' })).toBeInViewport();
});

test('swipes to the next photo', async () => {
  await device.mouse.move(350, 350);
  await device.mouse.down();
  await device.mouse.move(30, 350, { steps: 8 });
  await device.mouse.up();

  await expect(device.getByRole('heading', { name: 'Photo 3' })).toBeVisible();
});

test('zooms on a double tap', async () => {
  await device.mouse.dblclick(195, 350, { delay: 30 });

  await expect.poll(measurePhotoWidth).toBeGreaterThan(2 * VIEWPORT_WIDTH);
});

test('zooms on a pinch', async () => {
  await pinchOutwards(device, { x: 195, y: 350 });

  await expect.poll(measurePhotoWidth).toBeGreaterThan(VIEWPORT_WIDTH);
});

test('shows an edited caption and area in the grid', async () => {
  await getButton(device, /No location|±/).click();
  await device.getByRole('textbox', { name: 'Caption' }).fill('Crack above the door');
  await device.getByRole('checkbox', { name: 'Kitchen' }).click();

  await getButton(device, 'Save').click();
  await getButton(device, 'Close').click();

  await expect(getButton(device, /^Photo 2, Crack above the door/)).toBeVisible();
  await expect(device.getByRole('heading', { name: 'Kitchen · 1' })).toBeVisible();
});

test('records a shared photo as an export', async ({ firmAdmin }) => {
  const { fileName } = await device.receiveSharedFile(getButton(device, 'Share'));

  expect(fileName).toMatch(/^\d{4}-0001 Photo 2\.jpg$/);
  await expect
    .poll(() => fetchAuditEvents(firmAdmin))
    .toContainEqual(expect.objectContaining({ action: 'export' }));
});
