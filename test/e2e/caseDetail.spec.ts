import { joinAsMember, pullAll, pushCase } from '../helpers/apiClient';
import { SAMPLE_CASE_FIELDS } from '../helpers/mutationBuilders';
import { pushCaseInStatus } from '../helpers/pushCaseInStatus';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';

/** The relaunch syncs at once, instead of at the next interval. */
async function relaunchAndOpenCase(device: Device) {
  await device.reload();
  await device.getByRole('button', { name: SAMPLE_CASE_FIELDS.title }).click();
}

test('acceptance check 10: an officer has no Close button on a case in review', async ({
  firmAdmin,
  openMemberDevice,
}) => {
  const officer = await openMemberDevice('officer');
  const clerk = await openMemberDevice('clerk');
  await pushCaseInStatus(firmAdmin, 'review', { assigneeId: officer.account.member.id });

  await relaunchAndOpenCase(officer);
  await relaunchAndOpenCase(clerk);

  await expect(clerk.getByRole('button', { name: 'Close', exact: true })).toBeVisible();
  await expect(officer.getByRole('img', { name: 'Step 5 of 6' })).toBeVisible();
  await expect(officer.getByRole('button', { name: 'Close' })).toHaveCount(0);
});

test('shows the officer the comment with which a clerk sent a case back', async ({
  firmAdmin,
  openMemberDevice,
}) => {
  const officer = await openMemberDevice('officer');
  await pushCaseInStatus(firmAdmin, 'review', { assigneeId: officer.account.member.id });
  const clerk = await openMemberDevice('clerk');
  await relaunchAndOpenCase(clerk);

  await clerk.getByRole('button', { name: 'Send back' }).click();
  await clerk.getByRole('textbox', { name: 'Comment' }).fill('Add the meter reading.');
  await clerk.getByRole('button', { name: 'Send back' }).click();
  await expect
    .poll(async () => (await pullAll(firmAdmin)).changes.cases[0]?.status)
    .toBe('drafting');
  await relaunchAndOpenCase(officer);

  await expect(
    officer.getByText('Sent back by Clara Benoit. Add the meter reading.'),
  ).toBeVisible();
  await officer.getByRole('tab', { name: 'History' }).click();
  await expect(officer.getByText('Clara Benoit sent the case back to drafting')).toBeVisible();
});

test('opens the Reports section when drafting starts', async ({ firmAdmin, openMemberDevice }) => {
  await pushCaseInStatus(firmAdmin, 'on_site');
  const device = await openMemberDevice('admin');
  await device.getByRole('button', { name: SAMPLE_CASE_FIELDS.title }).click();

  await device.getByRole('button', { name: 'Start drafting' }).click();

  await expect(device.getByRole('button', { name: 'Add report' })).toBeVisible();
});

test('hands the address to the maps app', async ({ firmAdmin, openMemberDevice }) => {
  await pushCase(firmAdmin);
  const clerk = await openMemberDevice('clerk');
  await clerk.getByRole('button', { name: SAMPLE_CASE_FIELDS.title }).click();

  await clerk.getByRole('button', { name: 'Directions' }).click();

  await expect
    .poll(clerk.getSystemRequests)
    .toMatchObject([{ kind: 'openDirections', content: SAMPLE_CASE_FIELDS.address }]);
});

test('assigns a new case to the chosen officer', async ({ firmAdmin, openMemberDevice }) => {
  const { member } = await joinAsMember(firmAdmin);
  await pushCase(firmAdmin);
  const clerk = await openMemberDevice('clerk');
  await clerk.getByRole('button', { name: SAMPLE_CASE_FIELDS.title }).click();

  await clerk.getByRole('button', { name: 'Assign', exact: true }).click();
  await clerk.getByRole('radio', { name: member.displayName }).click();

  await expect
    .poll(async () => (await pullAll(firmAdmin)).changes.cases)
    .toMatchObject([{ status: 'assigned', assigneeId: member.id }]);
});

test('keeps a typed note through a relaunch', async ({ firmAdmin, openMemberDevice }) => {
  const text = 'The tenant refused entry to the cellar.';
  const device = await openMemberDevice('officer');
  await pushCaseInStatus(firmAdmin, 'on_site', { assigneeId: device.account.member.id });
  await relaunchAndOpenCase(device);
  await device.getByRole('tab', { name: 'Notes' }).click();
  await device.getByRole('button', { name: 'Add note' }).click();
  await device.getByRole('textbox', { name: 'Note' }).fill(text);
  await expect(device.getByText('Draft kept.')).toBeVisible();

  await relaunchAndOpenCase(device);
  await device.getByRole('tab', { name: 'Notes' }).click();
  await device.getByRole('button', { name: 'Unsaved note' }).click();

  await expect(device.getByRole('textbox', { name: 'Note' })).toHaveValue(text);
  await device.getByRole('button', { name: 'Save note' }).click();
  await expect(device.getByRole('button', { name: 'Note actions' })).toBeVisible();
  await expect(device.getByRole('button', { name: 'Unsaved note' })).toHaveCount(0);
});
