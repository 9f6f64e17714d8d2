import { openSettingsRow } from '../../test/e2e/support/accountSteps';
import { test } from '../../test/e2e/support/fixtures';
import { captureScreen } from './support/captureScreen';

test('account', async ({ openDemoDevice, t }) => {
  const device = await openDemoDevice();
  await openSettingsRow(device, 'Amara Okafor');
  await captureScreen(device, 'account');
  await device.getByRole('button', { name: t('actions.close'), exact: true }).click();

  await device.getByRole('button', { name: t('account:deletion.title') }).click();
  await captureScreen(device, 'account-deletion-last-admin');
});

test('security', async ({ openMemberDevice, t }) => {
  const device = await openMemberDevice('officer');
  const { email, password } = device.account;
  await device.account.post('/auth/login', { email, password, deviceName: 'iPad Air' });
  await openSettingsRow(device, t('account:security'));
  await captureScreen(device, 'account-security');

  await device
    .getByRole('button', { name: t('account:devices.revokeNamed', { name: 'iPad Air' }) })
    .click();
  await captureScreen(device, 'account-revoke-device');
  await device.getByRole('button', { name: t('actions.cancel') }).click();

  await device.getByRole('button', { name: t('account:password.change') }).click();
  await device.setAirplaneMode(true);
  await captureScreen(device, 'account-change-password-offline');
});

test('deletion request', async ({ openMemberDevice, t }) => {
  const device = await openMemberDevice('officer');
  await openSettingsRow(device, t('account:deletion.title'));
  await captureScreen(device, 'account-deletion');

  await device.getByRole('button', { name: t('account:deletion.title') }).click();
  await device.getByLabel(t('auth:password'), { exact: true }).fill(device.account.password);
  await captureScreen(device, 'account-deletion-confirm');
  await device.getByRole('button', { name: t('account:deletion.confirm') }).click();
  await device.getByText(t('account:deletion.openTitle')).waitFor();
  await captureScreen(device, 'account-deletion-open');
});
