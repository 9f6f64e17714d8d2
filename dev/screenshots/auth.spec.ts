import { test } from '../../test/e2e/support/fixtures';
import { signUpUser } from '../../test/helpers/apiClient';
import { captureScreen } from './support/captureScreen';

test('sign-in', async ({ openDevice, t }) => {
  const device = await openDevice('iPhone');
  await device.getByLabel(t('auth:email')).fill('amara@example.org');
  await device.getByLabel(t('auth:password'), { exact: true }).fill('wrong password');
  await captureScreen(device, 'auth-sign-in');

  await device.getByRole('button', { name: t('auth:signIn') }).click();
  await device.getByText(t('errors:invalid_credentials')).waitFor();
  await captureScreen(device, 'auth-sign-in-failed');

  await device.setAirplaneMode(true);
  await device.getByRole('button', { name: t('auth:signIn') }).click();
  await captureScreen(device, 'auth-sign-in-offline');
  await device.setAirplaneMode(false);

  await device.getByRole('button', { name: t('auth:resetPassword.link') }).click();
  await captureScreen(device, 'auth-reset-password');
  await device.getByRole('button', { name: t('actions.back') }).click();

  await device.getByRole('button', { name: t('auth:server.change') }).click();
  await captureScreen(device, 'auth-server');
});

test('sign-up', async ({ openDevice, t }) => {
  const device = await openDevice('iPhone');
  await device.getByRole('button', { name: t('auth:intent.create') }).click();
  await captureScreen(device, 'auth-sign-up');
  await device.getByRole('button', { name: t('auth:signUp.submit') }).click();
  await captureScreen(device, 'auth-sign-up-invalid');
});

test('firm set-up', async ({ apiUrl, openDevice, t }) => {
  const { email, password } = await signUpUser(apiUrl);
  const device = await openDevice('iPhone');
  await device.getByLabel(t('auth:email')).fill(email);
  await device.getByLabel(t('auth:password'), { exact: true }).fill(password);
  await device.getByRole('button', { name: t('auth:signIn') }).click();
  await device.getByText(t('auth:joinFirm.title')).waitFor();
  await captureScreen(device, 'auth-join-firm');
  await device.getByRole('button', { name: t('auth:switchIntent.create') }).click();
  await captureScreen(device, 'auth-create-firm');
});

test('expired session', async ({ firmAdmin, openMemberDevice, t }) => {
  const device = await openMemberDevice('admin');
  await firmAdmin.post('/account/password', {
    currentPassword: firmAdmin.password,
    newPassword: 'another password',
  });
  await device.reload();
  await device.getByText(t('auth:unsentWorkKept')).waitFor();
  await captureScreen(device, 'auth-session-expired');
});

test('removed access', async ({ firmAdmin, openMemberDevice, t }) => {
  const device = await openMemberDevice('officer');
  await firmAdmin.patch(`/members/${device.account.member.id}`, { active: false });
  await device.runBackgroundTask();
  await device.getByRole('button', { name: t('auth:signIn') }).waitFor();
  await captureScreen(device, 'auth-access-removed');
});
