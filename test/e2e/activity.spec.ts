import { readFile } from 'node:fs/promises';
import { pushCaseInStatus } from '../helpers/pushCaseInStatus';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ firmAdmin }) => {
  await pushCaseInStatus(firmAdmin, 'closed', { title: 'Party wall' });
  await pushCaseInStatus(firmAdmin, 'closed', { title: 'Notice to quit' });
  await pushCaseInStatus(firmAdmin, 'review', { title: 'Water damage' });
});

test('acceptance check 11: the Closed card counts and lists two closed cases', async ({
  openMemberDevice,
}) => {
  const device = await openMemberDevice('admin');
  await device.getByRole('tab', { name: 'Activity' }).click();

  await device.getByRole('button', { name: /^Closed, 2,/ }).click();

  await expect(device.getByRole('button', { name: /\d{4}-\d{4}/ })).toHaveText([
    /Notice to quit/,
    /Party wall/,
  ]);
});

test('lists the cases of a month in the twelve-month trend', async ({ openMemberDevice }) => {
  const device = await openMemberDevice('admin');
  await device.getByRole('tab', { name: 'Activity' }).click();
  await device.getByRole('button', { name: 'List the twelve months' }).click();

  await device.getByRole('button', { name: /\d{4}, 2$/ }).click();

  await expect(device.getByRole('heading', { name: '2 cases' })).toBeVisible();
});

test('shares the month as a CSV file while offline', async ({ openMemberDevice }) => {
  const device = await openMemberDevice('clerk');
  await device.setAirplaneMode(true);
  await device.getByRole('tab', { name: 'Activity' }).click();

  const file = await device.receiveSharedFile(
    device.getByRole('button', { name: 'Share this month' }),
  );

  expect(await readFile(file.path, 'utf8')).toContain('"Olivia Marlow",3,2,0,0');
});
