import { pressButton, pressRow } from '../../test/e2e/support/commonSteps';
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
  await pressRow(device, `${t('activity:measure.closed')},`);
  await captureScreen(device, 'activity-list-closed');
  await pressButton(device, t('common:actions.back'));
  await pressRow(device, `${t('activity:measure.reports')},`);
  await captureScreen(device, 'activity-list-reports');
  await pressButton(device, t('common:actions.back'));
  await pressRow(device, `${t('activity:measure.photos')},`);
  await captureScreen(device, 'activity-list-photos');
});

test('empty activity', async ({ openMemberDevice, t }) => {
  const device = await openMemberDevice('officer');
  await device.getByRole('tab', { name: t('navigation:Activity') }).click();
  await captureScreen(device, 'activity-empty');
  await device.getByRole('button', { name: t('activity:measure.photos') }).click();
  await captureScreen(device, 'activity-list-empty');
});
