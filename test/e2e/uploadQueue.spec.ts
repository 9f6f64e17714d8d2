import { pullAll, pushCase, type ApiClient } from '../helpers/apiClient';
import { getDemoPhotoPath } from './support/demoPhotos';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';

const UPLOAD_URL = '**/media';
/** Longer than the backoffs between an upload's three attempts. */
const ALL_ATTEMPTS_TIMEOUT_MS = 30_000;

let device: Device;

async function listUploadedPhotos(client: ApiClient) {
  return (await pullAll(client)).changes.photos.filter(photo => photo.mediaUrl !== null);
}

test.beforeEach(async ({ firmAdmin, openMemberDevice }) => {
  await pushCase(firmAdmin, { title: 'Flooded basement', assigneeId: firmAdmin.member.id });
  device = await openMemberDevice('admin');
  await device.setAirplaneMode(true);
  await device.getByRole('button', { name: 'Flooded basement' }).click();
  await device.getByRole('button', { name: 'Add photo' }).click();
  await device.pickFiles(device.getByRole('button', { name: 'Pick from gallery' }), [
    getDemoPhotoPath('wall-crack.jpg'),
    getDemoPhotoPath('floor-tiles.jpg'),
  ]);
  await device.getByText('2 photos added').waitFor();
  await device.reload();
  await device.getByRole('button', { name: 'Offline · 2 pending' }).click();
});

test('sends photos that were queued before a relaunch on reconnection', async ({ firmAdmin }) => {
  await device.setAirplaneMode(false);

  await expect(device.getByText('Nothing waiting')).toBeVisible();
  expect(await listUploadedPhotos(firmAdmin)).toHaveLength(2);
});

test('fails uploads after their attempts, and sends them on "Retry all"', async ({ firmAdmin }) => {
  await device.route(UPLOAD_URL, route => route.fulfill({ status: 503, json: {} }));
  await device.setAirplaneMode(false);
  await expect(device.getByText('Failed · 2')).toBeVisible({ timeout: ALL_ATTEMPTS_TIMEOUT_MS });

  await device.unroute(UPLOAD_URL);
  await device.getByRole('button', { name: 'Retry all' }).click();

  await expect.poll(() => listUploadedPhotos(firmAdmin)).toHaveLength(2);
});

test("prefetches thumbnails on the member's other phone", async ({ firmAdmin, openDevice }) => {
  await device.setAirplaneMode(false);
  await device.getByText('Nothing waiting').waitFor();
  const otherDevice = await openDevice('iPhone');
  const responseUrls: string[] = [];
  otherDevice.on('response', response => responseUrls.push(response.url()));

  await otherDevice.signIn(firmAdmin);

  await expect.poll(() => responseUrls.filter(url => url.endsWith('/thumbnail'))).toHaveLength(2);
});
