import { pressButton, pressRow } from '../../test/e2e/support/commonSteps';
import { expect, test } from '../../test/e2e/support/fixtures';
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

test('activity by month', async ({ openDemoDevice, t }) => {
  const device = await openDemoDevice();
  await device.getByRole('tab', { name: t('navigation:Activity') }).click();
  await pressButton(device, t('activity:listMonths'));
  await captureScreen(device, 'activity-months');
  await device
    .getByRole('dialog')
    .getByRole('button', { name: /\d{4}, / })
    .nth(1)
    .click();
  await captureScreen(device, 'activity-list-month');
});

test('activity lists', async ({ openDemoDevice, t }) => {
  const device = await openDemoDevice();
  await device.getByRole('tab', { name: t('navigation:Activity') }).click();
  const closedTotal = device.getByRole('button', { name: `${t('activity:measure.closed')},` });
  const currentMonthText = await closedTotal.textContent();
  await device.getByRole('button', { name: t('common:controls.previousMonth') }).click();
  await expect(closedTotal).not.toHaveText(currentMonthText ?? '');
  await closedTotal.click();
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
