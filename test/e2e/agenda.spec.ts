import { pushAcceptedMutations, pushCase } from '../helpers/apiClient';
import { buildCaseCreate } from '../helpers/mutationBuilders';
import { expect, test } from './support/fixtures';

test('opens the case of a pressed reminder', async ({ firmAdmin, openMemberDevice }) => {
  await pushCase(firmAdmin, { title: 'Party wall', assigneeId: firmAdmin.member.id });
  const device = await openMemberDevice('admin');
  await device.getByRole('tab', { name: 'Agenda' }).click();
  await device.getByRole('button', { name: 'Turn on reminders' }).click();
  await expect.poll(device.getNotifications).toHaveLength(2);
  const [reminder] = await device.getNotifications();

  await device.pressNotification(reminder?.id ?? '');

  await expect(device.getByRole('heading', { name: 'Party wall' })).toBeVisible();
});

test('moves the reminders to the local time that the user sets', async ({
  firmAdmin,
  openMemberDevice,
}) => {
  await pushCase(firmAdmin, { dueDate: '2099-06-30', assigneeId: firmAdmin.member.id });
  const device = await openMemberDevice('admin', { timezoneId: 'Pacific/Noumea' });
  await device.setPermission('notifications', 'granted');
  await device.getByRole('tab', { name: 'Settings' }).click();
  await device.getByRole('button', { name: 'Deadline reminders' }).click();

  await device.getByLabel('Reminder time').fill('06:45');

  await expect
    .poll(device.getNotifications)
    .toMatchObject([
      { timestamp: Date.parse('2099-06-29T06:45+11:00') },
      { timestamp: Date.parse('2099-06-30T06:45+11:00') },
    ]);
});

test('loads later days as the Agenda scrolls', async ({ firmAdmin, openMemberDevice }) => {
  await pushAcceptedMutations(
    firmAdmin,
    Array.from({ length: 35 }, () => buildCaseCreate()),
  );
  await pushCase(firmAdmin, { dueDate: '2099-07-01' });
  const device = await openMemberDevice('clerk', { timezoneId: 'America/Los_Angeles' });
  await device.getByRole('tab', { name: 'Agenda' }).click();
  await device.getByRole('heading', { name: 'Tuesday 30 June 2099' }).hover();
  const lastHeading = device.getByRole('heading', { name: 'Wednesday 1 July 2099 · 1' });

  await expect(async () => {
    await device.mouse.wheel(0, 3000);
    await expect(lastHeading).toBeVisible({ timeout: 500 });
  }).toPass();
});
