import { pressRow } from '../../test/e2e/support/commonSteps';
import type { Device } from '../../test/e2e/support/device';
import { test } from '../../test/e2e/support/fixtures';
import { captureScreen } from './support/captureScreen';

test.describe('from the Settings tab', () => {
  let device: Device;

  test.beforeEach(async ({ openDemoDevice, t }) => {
    device = await openDemoDevice();
    await device.getByRole('tab', { name: t('navigation:Settings') }).click();
  });

  test('settings', async ({ t }) => {
    await captureScreen(device, 'settings');
    await pressRow(device, t('settings:appearance.title'));
    await captureScreen(device, 'settings-appearance');
    await device.getByRole('radio', { name: t('settings:sameAsPhone') }).click();
    await device.getByText(/^Jurat \d/).scrollIntoViewIfNeeded();
    await captureScreen(device, 'settings-end');
    await pressRow(device, t('settings:signOut.action'));
    await captureScreen(device, 'sign-out');
  });

  test('sign-out with pending work', async ({ t }) => {
    await device.route('**/sync/push*', route => route.abort());
    await device.getByRole('tab', { name: t('navigation:Cases') }).click();
    await pressRow(device, 'Water damage, second-floor flat');
    await pressRow(device, t('media:addNote'));
    await device.getByRole('textbox', { name: t('notes:editor.label') }).fill('Door was locked');
    await pressRow(device, t('notes:editor.save'));
    await pressRow(device, t('common:actions.back'));
    await device.getByRole('tab', { name: t('navigation:Settings') }).click();
    await pressRow(device, t('settings:signOut.action'));
    await device.getByText(t('settings:signOut.unsyncedTitle')).waitFor();
    await device.getByRole('status').waitFor({ state: 'hidden' });
    await captureScreen(device, 'sign-out-pending');
  });

  test('backup', async ({ t }) => {
    await pressRow(device, t('backup:title'));
    await captureScreen(device, 'backup');
    await device.route('**/media/*', () => {});
    await pressRow(device, t('backup:title'));
    await captureScreen(device, 'backup-progress');
    await pressRow(device, t('common:actions.cancel'));
    await device.unrouteAll();
    await device.setStorageFull(true);
    await device.getByRole('alert').waitFor();
    await captureScreen(device, 'backup-no-space');
    await device.setStorageFull(false);
    await device.setAirplaneMode(true);
    await device.getByRole('alert').waitFor({ state: 'hidden' });
    await captureScreen(device, 'backup-offline');
    await pressRow(device, t('backup:title'));
    await device.getByRole('button', { name: t('backup:result.share') }).waitFor();
    await captureScreen(device, 'backup-ready');
  });

  test('recover', async ({ t }) => {
    await pressRow(device, t('recovery:title'));
    await captureScreen(device, 'recover');
    await device.route('**/account', route => route.abort(), { times: 1 });
    await pressRow(device, t('recovery:title'));
    await captureScreen(device, 'recover-failed');
    await device.route(
      '**/sync/pull*',
      async route => {
        await captureScreen(device, 'recover-progress');
        await route.continue();
      },
      { times: 1 },
    );
    await pressRow(device, t('recovery:tryAgain'));
    await device.getByText(t('recovery:outcome.succeeded')).waitFor();
    await captureScreen(device, 'recover-done');
  });

  test('audit trail', async ({ t }) => {
    await device.setAirplaneMode(true);
    await pressRow(device, t('auditTrail:title'));
    await captureScreen(device, 'audit-trail-offline');
    await Promise.all([device.waitForResponse('**/audit'), device.setAirplaneMode(false)]);
    await captureScreen(device, 'audit-trail');
    await device.getByRole('button', { name: t('auditTrail:filter.dates'), exact: true }).click();
    await device.getByRole('radio', { name: t('dateRange:preset.lastMonth') }).click();
    await captureScreen(device, 'audit-trail-dates');
    await pressRow(device, t('common:actions.done'));
    await pressRow(device, t('auditTrail:filter.category'));
    await captureScreen(device, 'audit-trail-categories');
    await device.getByRole('radio', { name: t('auditTrail:category.accounts') }).click();
    await captureScreen(device, 'audit-trail-empty');
  });

  test('app lock', async ({ t }) => {
    await device.setPasscodeMode('refuses');
    await device.reload();
    await device.getByText(t('lock:title')).waitFor();
    await captureScreen(device, 'lock');
  });
});
