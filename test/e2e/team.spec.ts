import { pullAll, pushCase } from '../helpers/apiClient';
import { openSettingsRow, signUpAndCreateFirm } from './support/accountSteps';
import { expect, test } from './support/fixtures';

test('acceptance check 1: a new firm has no cases, and its creator is admin', async ({
  openDevice,
}) => {
  const device = await openDevice('iPhone');

  await signUpAndCreateFirm(device, 'Olivia Marlow');

  await expect(device.getByRole('heading', { name: 'No cases yet' })).toBeVisible();
  await openSettingsRow(device, 'Team');
  await expect(device.getByRole('button', { name: 'Olivia Marlow (you)' })).toContainText('Admin');
});

test('deactivates a member and reassigns their open cases', async ({
  firmAdmin,
  openMemberDevice,
}) => {
  const officer = await openMemberDevice('officer');
  await pushCase(firmAdmin, { assigneeId: officer.account.member.id });
  await pushCase(firmAdmin, { assigneeId: officer.account.member.id });
  const admin = await openMemberDevice('admin');
  await openSettingsRow(admin, 'Team');
  await admin.getByRole('button', { name: 'Samir Finch' }).click();

  await admin.getByRole('button', { name: 'Deactivate member' }).click();
  await expect(admin.getByRole('dialog', { name: 'Deactivate' })).toContainText(
    /Last synced.+ at \d\d:\d\d/,
  );
  await admin.getByRole('button', { name: 'Deactivate', exact: true }).click();
  await admin.getByRole('radio', { name: 'Olivia Marlow' }).click();

  const assigneeId = firmAdmin.member.id;
  await expect
    .poll(async () => (await pullAll(firmAdmin)).changes.cases)
    .toMatchObject([{ assigneeId }, { assigneeId }]);
  await officer.runBackgroundTask();
  await expect(officer.getByText('An admin has ended your access')).toBeVisible();
});

test('deletes the account of a deactivated member', async ({ firmAdmin, openMemberDevice }) => {
  const officer = await openMemberDevice('officer');
  await firmAdmin.patch(`/members/${officer.account.member.id}`, { active: false });
  await officer.runBackgroundTask();
  await expect(officer.getByText('if you ask, delete your account')).toBeVisible();
  const admin = await openMemberDevice('admin');
  await openSettingsRow(admin, 'Team');
  await admin.getByRole('button', { name: 'Samir Finch' }).click();

  await admin.getByRole('button', { name: 'Delete account' }).click();
  await admin.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(admin.getByText('The account has been deleted')).toBeVisible();
  await officer.runBackgroundTask();
  await expect(officer.getByText('Your account has been deleted')).toBeVisible();
});

test("opens a member's cases from their sheet", async ({ firmAdmin, openMemberDevice }) => {
  await pushCase(firmAdmin, { title: 'Party wall', assigneeId: firmAdmin.member.id });
  await pushCase(firmAdmin, { title: 'Serve notice' });
  const device = await openMemberDevice('admin');
  await openSettingsRow(device, 'Team');
  await device.getByRole('button', { name: 'Olivia Marlow (you)' }).click();

  await device.getByRole('button', { name: 'View cases' }).click();

  await expect(device.getByRole('button', { name: 'Party wall' })).toBeVisible();
  await expect(device.getByRole('button', { name: 'Serve notice' })).toBeHidden();
});

test('shares the invite code after renewing it', async ({ firmAdmin, openMemberDevice }) => {
  const device = await openMemberDevice('admin');
  await openSettingsRow(device, 'Team');

  await device.getByRole('button', { name: 'New code' }).click();
  await device.getByRole('button', { name: 'Replace' }).click();
  await device.getByRole('button', { name: 'Share' }).click();

  const [firm] = (await pullAll(firmAdmin)).changes.firms;
  const [shareRequest] = await device.getSystemRequests();
  expect(firm?.inviteCode).not.toBe(firmAdmin.firm.inviteCode);
  expect(shareRequest?.content.replaceAll(' ', '')).toContain(firm?.inviteCode);
});

test('saves firm details without undoing a concurrent change', async ({
  firmAdmin,
  openMemberDevice,
}) => {
  const device = await openMemberDevice('admin');
  await openSettingsRow(device, 'Firm details');
  await device.getByRole('button', { name: 'Time zone' }).click();
  await device.getByRole('searchbox').fill('noumea');
  await device.getByRole('radio', { name: 'Pacific / Noumea' }).click();
  await firmAdmin.patch('/firm', { phone: '26 12 34' });

  await device.getByRole('button', { name: 'Save' }).click();

  await expect(device.getByText('Firm details saved')).toBeVisible();
  expect((await pullAll(firmAdmin)).changes.firms).toMatchObject([
    { timeZone: 'Pacific/Noumea', phone: '26 12 34' },
  ]);
});
