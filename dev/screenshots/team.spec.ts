import { openSettingsRow } from '../../test/e2e/support/accountSteps';
import { test } from '../../test/e2e/support/fixtures';
import { joinAsMember, pushCase } from '../../test/helpers/apiClient';
import { TOM } from '../demo/demoAccounts';
import { captureScreen } from './support/captureScreen';

test('team', async ({ openDemoDevice, t }) => {
  const device = await openDemoDevice();
  await openSettingsRow(device, t('team:title'));
  await captureScreen(device, 'team');

  await device.getByRole('button', { name: TOM.displayName }).click();
  await captureScreen(device, 'team-member');

  await device.getByRole('button', { name: t('team:resetCode.action') }).click();
  await captureScreen(device, 'team-reset-code');
  await device.getByRole('button', { name: t('team:resetCode.issue') }).click();
  await captureScreen(device, 'team-reset-code-issued');
  await device.getByRole('button', { name: t('actions.done') }).click();

  await device.setAirplaneMode(true);
  await device.getByRole('button', { name: TOM.displayName }).click();
  await captureScreen(device, 'team-offline');
});

test('departures', async ({ firmAdmin, openMemberDevice, t }) => {
  const officer = await joinAsMember(firmAdmin);
  await pushCase(firmAdmin, { assigneeId: officer.member.id });
  await officer.get('/sync/pull');
  const clerk = await joinAsMember(firmAdmin, 'clerk', { displayName: 'Clara Benoit' });
  await clerk.post('/account/deletion-request', { password: clerk.password });
  const device = await openMemberDevice('admin');
  await openSettingsRow(device, t('team:title'));

  await device.getByRole('button', { name: clerk.member.displayName }).click();
  await captureScreen(device, 'team-deletion-request');
  await device.getByRole('button', { name: t('team:deletion.action') }).click();
  await captureScreen(device, 'team-complete-deletion');
  await device.getByRole('button', { name: t('actions.cancel') }).click();

  await device.getByRole('button', { name: officer.member.displayName }).click();
  await device.getByRole('button', { name: t('team:deactivation.action') }).click();
  await captureScreen(device, 'team-deactivate');
  await device.getByRole('button', { name: t('team:deactivation.confirm'), exact: true }).click();
  await device.getByText(t('team:reassignment.title', { count: 1 })).waitFor();
  await captureScreen(device, 'team-reassign');
  await device.getByRole('radio', { name: firmAdmin.member.displayName }).click();
  await captureScreen(device, 'team-sections');
  await device.getByRole('button', { name: officer.member.displayName }).click();
  await captureScreen(device, 'team-member-deactivated');
});

test('firm details', async ({ openDemoDevice, t }) => {
  const device = await openDemoDevice();
  await openSettingsRow(device, t('team:firm.title'));
  await captureScreen(device, 'team-firm-details');
  await device.getByRole('button', { name: t('team:timeZone.label') }).click();
  await device.getByRole('searchbox').fill('par');
  await captureScreen(device, 'team-time-zone');
});
