import { test } from '../../test/e2e/support/fixtures';
import { captureScreen } from './support/captureScreen';

test('agenda', async ({ openDemoDevice, t }) => {
  const device = await openDemoDevice();
  await device.getByRole('tab', { name: t('navigation:Agenda') }).click();
  await captureScreen(device, 'agenda-reminder-prompt');
  await device.getByRole('button', { name: t('reminders:permission.dismiss') }).click();
  await captureScreen(device, 'agenda');
  await device.mouse.wheel(0, 650);
  await captureScreen(device, 'agenda-days');
  await device.getByRole('button', { name: t('agenda:nextWeek') }).click();
  await device.getByRole('button', { name: t('agenda:showMonth') }).click();
  await captureScreen(device, 'agenda-month');
});

test('empty agenda', async ({ openMemberDevice, t }) => {
  const device = await openMemberDevice('officer');
  await device.setAirplaneMode(true);
  await device.getByRole('tab', { name: t('navigation:Agenda') }).click();
  await captureScreen(device, 'agenda-empty');
});

test('reminder settings', async ({ openMemberDevice, t }) => {
  const device = await openMemberDevice('officer');
  await device.setPermission('notifications', 'blocked');
  await device.getByRole('tab', { name: t('navigation:Settings') }).click();
  await device.getByRole('button', { name: t('reminders:title') }).click();
  await captureScreen(device, 'reminders-blocked');
  await device.setLifecycleState('background');
  await device.setPermission('notifications', 'granted');
  await device.setLifecycleState('active');
  await captureScreen(device, 'reminders');
});
