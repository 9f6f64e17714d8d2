import { test } from '../../test/e2e/support/fixtures';
import { captureScreen } from './support/captureScreen';

test('activity', async ({ openDemoDevice, t }) => {
  const device = await openDemoDevice();
  await device.getByRole('tab', { name: t('navigation:Activity') }).click();
  await device.getByRole('button', { name: t('common:controls.previousMonth') }).click();
  await captureScreen(device, 'activity');
  await device.mouse.wheel(0, 760);
  await captureScreen(device, 'activity-trend');

  const name = t('activity:currentMeasure', { measure: t('activity:measure.closed') });
  await device.getByRole('button', { name }).last().click();
  await captureScreen(device, 'activity-measure');
});

test('activity lists', async ({ openDemoDevice, t }) => {
  const device = await openDemoDevice();
  await device.getByRole('tab', { name: t('navigation:Activity') }).click();
  await device.getByRole('button', { name: t('common:controls.previousMonth') }).click();
  for (const measure of ['closed', 'reports', 'photos'] as const) {
    await device.getByRole('button', { name: `${t(`activity:measure.${measure}`)},` }).click();
    await captureScreen(device, `activity-list-${measure}`);
    await device.getByRole('button', { name: t('common:actions.back'), exact: true }).click();
  }
});

test('empty activity', async ({ openMemberDevice, t }) => {
  const device = await openMemberDevice('officer');
  await device.getByRole('tab', { name: t('navigation:Activity') }).click();
  await captureScreen(device, 'activity-empty');
  await device.getByRole('button', { name: t('activity:measure.photos') }).click();
  await captureScreen(device, 'activity-list-empty');
});
