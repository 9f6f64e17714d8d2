import type { Device } from '../../test/e2e/support/device';
import { expect, test } from '../../test/e2e/support/fixtures';
import { pushCase } from '../../test/helpers/apiClient';
import { captureScreen } from './support/captureScreen';

/** Overwrites each database page that holds `text`. */
async function damagePages(device: Device, text: string): Promise<void> {
  await device.evaluate(async damagedText => {
    const pageSize = 4096;
    const directories = [await navigator.storage.getDirectory()];
    for (const directory of directories) {
      for await (const handle of directory.values()) {
        if (handle.kind === 'directory') {
          directories.push(handle);
          continue;
        }
        const content = new Uint8Array(await (await handle.getFile()).arrayBuffer());
        for (const { index } of new TextDecoder('latin1')
          .decode(content)
          .matchAll(new RegExp(damagedText, 'g'))) {
          const pageOffset = index - (index % pageSize);
          content.fill(0xff, pageOffset, pageOffset + pageSize);
        }
        await new Blob([content]).stream().pipeTo(await handle.createWritable());
      }
    }
  }, text);
}

async function relaunchWithDamagedPages(device: Device, text: string): Promise<void> {
  const appUrl = device.url();
  await device.goto(new URL('/api/health', appUrl).href);
  // The files stay locked until the browser has terminated the app's SQLite worker.
  await expect(() => damagePages(device, text)).toPass();
  await device.goto(appUrl);
}

test('crash', async ({ firmAdmin, openMemberDevice, t }) => {
  await pushCase(firmAdmin, { title: 'Leak at Quay Street' });
  const device = await openMemberDevice('clerk');
  await relaunchWithDamagedPages(device, 'Leak at Quay Street');
  await device.getByText(t('recovery:crash.title')).waitFor();
  await captureScreen(device, 'crash');
  await device.getByRole('button', { name: t('recovery:title') }).click();
  await device.getByText(t('recovery:outcome.rebuilt')).waitFor();
  await captureScreen(device, 'recover-rebuilt');
});

test('store that cannot be opened', async ({ openMemberDevice, t }) => {
  const device = await openMemberDevice('officer');
  // A schema page other than the first: the preview cannot rename a file that has no SQLite header.
  await relaunchWithDamagedPages(device, 'CREATE TABLE text_drafts');
  await device.getByText(t('auth:storeDamaged.title')).waitFor();
  await captureScreen(device, 'store-damaged');
  await device.getByRole('button', { name: t('recovery:title') }).click();
  await device.getByText(t('recovery:outcome.partlyRebuilt')).waitFor();
  await captureScreen(device, 'recover-partly-rebuilt');
});

test('launch without readable preferences', async ({ openMemberDevice, t }) => {
  const device = await openMemberDevice('officer');
  await relaunchWithDamagedPages(device, 'isInstalled');
  await device.getByText(t('auth:startFailed.title')).waitFor();
  await captureScreen(device, 'start-failed');
});
