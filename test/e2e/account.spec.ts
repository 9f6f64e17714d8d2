import { joinAsMember, pushAcceptedMutations, pushCase, signUpUser } from '../helpers/apiClient';
import { buildNoteCreate } from '../helpers/mutationBuilders';
import { openSettingsRow } from './support/accountSteps';
import { expect, test } from './support/fixtures';

const NEW_PASSWORD = 'a different password';

test('changes the display name', async ({ openMemberDevice }) => {
  const device = await openMemberDevice('officer');
  await openSettingsRow(device, 'Samir Finch');

  await device.getByRole('textbox', { name: 'Full name' }).fill('Samir Hart');
  await device.getByRole('button', { name: 'Save' }).click();

  await expect(device.getByRole('button', { name: 'Samir Hart' })).toBeVisible();
});

test("resets a forgotten password with an admin's code", async ({
  firmAdmin,
  openDevice,
  openMemberDevice,
}) => {
  const { email } = await joinAsMember(firmAdmin);
  const admin = await openMemberDevice('admin');
  await openSettingsRow(admin, 'Team');
  await admin.getByRole('button', { name: 'Samir Finch' }).click();
  await admin.getByRole('button', { name: 'Reset password' }).click();
  await admin.getByRole('button', { name: 'Issue code' }).click();
  const resetCode = await admin.getByText(/^\w{4} \w{4} \w{4}$/).innerText();
  const officer = await openDevice('iPhone');

  await officer.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await officer.getByRole('button', { name: 'Forgot password?' }).click();
  await officer.getByRole('textbox', { name: 'Reset code' }).fill(resetCode);
  await officer.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await officer.getByRole('button', { name: 'Set password and sign in' }).click();

  await expect(officer.getByRole('tab', { name: 'Cases' })).toBeVisible();
});

test('revokes a lost phone after a password change has signed it out', async ({
  firmAdmin,
  openDevice,
  openMemberDevice,
}) => {
  const lostDevice = await openDevice('iPhone');
  await lostDevice.signIn(firmAdmin);
  const device = await openMemberDevice('admin');
  await openSettingsRow(device, 'Security');
  await device.getByRole('button', { name: 'Change password' }).click();
  await device.getByRole('textbox', { name: 'Current password' }).fill(firmAdmin.password);
  await device.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await device.getByRole('button', { name: 'Change password' }).click();
  await expect(device.getByText('Password changed')).toBeVisible();
  await lostDevice.runBackgroundTask();
  await expect(lostDevice.getByText('Your session has expired')).toBeVisible();

  await device.getByRole('button', { name: 'Revoke iPhone' }).click();
  await device.getByRole('button', { name: 'Revoke', exact: true }).click();
  await expect(device.getByText('iPhone no longer has access')).toBeVisible();
  await lostDevice.reload();

  await expect(lostDevice.getByText('This phone was signed out from another device')).toBeVisible();
});

test('shows "Former member" on another device after a deletion', async ({ openMemberDevice }) => {
  const officer = await openMemberDevice('officer');
  const caseId = await pushCase(officer.account, { title: 'Party wall' });
  await pushAcceptedMutations(officer.account, [buildNoteCreate({ caseId })]);
  await openSettingsRow(officer, 'Request deletion');
  await officer.getByText('What is deleted').waitFor();
  await officer.getByRole('button', { name: 'Request deletion' }).click();
  await officer.getByRole('textbox', { name: 'Password' }).fill(officer.account.password);
  await officer.getByRole('button', { name: 'Confirm' }).click();
  await expect(officer.getByText('Your request is open')).toBeVisible();

  const admin = await openMemberDevice('admin');
  await openSettingsRow(admin, '1 deletion request');
  await admin.getByRole('button', { name: 'Samir Finch' }).click();
  await admin.getByRole('button', { name: 'Complete deletion now' }).click();
  await admin.getByRole('button', { name: 'Delete', exact: true }).click();

  await admin.getByRole('button', { name: 'Back', exact: true }).click();
  await admin.getByRole('tab', { name: 'Cases' }).click();
  await admin.getByRole('button', { name: 'Party wall' }).click();
  await admin.getByRole('tab', { name: 'Notes' }).click();
  await expect(admin.getByText('Former member')).toBeVisible();
  await expect(admin.getByText('Samir Finch')).toHaveCount(0);
  await officer.runBackgroundTask();
  await expect(officer.getByText('Your account has been deleted')).toBeVisible();
});

test('deletes the account of a user who has no firm', async ({ apiUrl, openDevice }) => {
  const { email, password } = await signUpUser(apiUrl);
  const device = await openDevice('iPhone');
  await device.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await device.getByRole('textbox', { name: 'Password' }).fill(password);
  await device.getByRole('button', { name: 'Sign in' }).click();

  await device.getByRole('button', { name: email }).click();
  await device.getByRole('button', { name: 'Delete my account' }).click();
  await device.getByRole('textbox', { name: 'Password' }).fill(password);
  await device.getByRole('button', { name: 'Confirm' }).click();

  await expect(device.getByText('Your account has been deleted')).toBeVisible();
});
