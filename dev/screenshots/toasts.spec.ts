import { openSettingsRow } from '../../test/e2e/support/accountSteps';
import { getButton, openCase, pressButton } from '../../test/e2e/support/commonSteps';
import { getDemoPhotoPath } from '../../test/e2e/support/demoPhotos';
import { test } from '../../test/e2e/support/fixtures';
import { captureScreen } from './support/captureScreen';

test('toast above a bottom bar', async ({ openDemoDevice, t }) => {
  const device = await openDemoDevice();
  await device.setAirplaneMode(true);
  await openCase(device, 'Water damage, second-floor flat');
  await pressButton(device, t('fieldRecords:visit.arrive'));
  await getButton(device, t('fieldRecords:visit.presentPrompt')).waitFor();
  await captureScreen(device, 'toast-case-detail', { includeToast: true });
});

test('toast above the camera controls', async ({ openDemoDevice, t }) => {
  const device = await openDemoDevice();
  await device.setAirplaneMode(true);
  await openCase(device, 'Water damage, second-floor flat');
  await pressButton(device, t('media:addPhoto'));
  const message = t('camera:import.addedCount', { count: 1 });
  const toast = device.getByRole('status').filter({ hasText: message });
  await captureScreen(device, 'toast-camera', {
    includeToast: true,
    async prepareVariant() {
      await toast.waitFor({ state: 'hidden' });
      await device.pickFiles(getButton(device, t('camera:pickFromGallery')), [
        getDemoPhotoPath('letterboxes.jpg'),
      ]);
      await toast.waitFor();
    },
  });
});

test('toast above the FAB', async ({ openDemoDevice, t }) => {
  const device = await openDemoDevice();
  await device.setAirplaneMode(true);
  await captureScreen(device, 'toast-cases', {
    includeToast: true,
    async prepareVariant() {
      await pressButton(device, t('cases:selection.start'));
      await device
        .getByRole('checkbox', { name: /\d{4}-\d{4}/ })
        .first()
        .click();
      await pressButton(device, t('cases:selection.reassign'));
      await device.getByRole('dialog').getByText('Priya Nair').click();
    },
  });
});

test('toast above the tab bar', async ({ openMemberDevice, t }) => {
  const device = await openMemberDevice('admin');
  await captureScreen(device, 'toast-settings', {
    includeToast: true,
    async prepareVariant() {
      await openSettingsRow(device, t('team:firm.title'));
      await device.getByRole('textbox', { name: t('team:firm.phone') }).pressSequentially('0117');
      await pressButton(device, t('common:actions.save'));
      await device.getByRole('tab', { name: t('navigation:Settings') }).waitFor();
    },
  });
});
