import type { Page } from '@playwright/test';
import { pushAcceptedMutations, pushCase, pullAll } from '../helpers/apiClient';
import { buildCaseCreate, buildNoteCreate } from '../helpers/mutationBuilders';
import { expect, test } from './support/fixtures';

function getCaseCard(device: Page, title: string) {
  return device.getByRole('button', { name: title });
}

async function submitNewCase(device: Page, title: string) {
  await device.getByRole('button', { name: 'New case' }).click();
  await device.getByRole('textbox', { name: 'Title' }).fill(title);
  await device.getByRole('button', { name: 'Save case' }).click();
}

test('acceptance check 2: a 2-character title shows an error and saves nothing', async ({
  openMemberDevice,
}) => {
  const device = await openMemberDevice('admin');

  await submitNewCase(device, 'Wa');

  await expect(device.getByText('Use 3 to 120 characters.')).toBeVisible();
  await device.getByRole('button', { name: 'Close' }).click();
  await device.getByRole('button', { name: 'Discard' }).click();
  await expect(device.getByRole('heading', { name: 'No cases yet' })).toBeVisible();
  expect((await pullAll(device.account)).changes.cases).toEqual([]);
});

test('acceptance check 3: a case and note made offline sync on reconnecting', async ({
  openMemberDevice,
}) => {
  const device = await openMemberDevice('officer');
  const card = getCaseCard(device, 'Water damage');
  await device.setAirplaneMode(true);

  await submitNewCase(device, 'Water damage');
  await device.getByRole('tab', { name: 'Notes' }).click();
  await device.getByRole('button', { name: 'Add note' }).last().click();
  await device.getByRole('textbox', { name: 'Note' }).fill('The ceiling is damp');
  await device.getByRole('button', { name: 'Save note' }).click();
  // The closing editor stays in the page, hidden, until its animation ends.
  await expect(device.getByLabel('Note', { exact: true })).toHaveCount(0);
  await expect(device.getByText('The ceiling is damp')).toBeVisible();
  await device.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(card).toContainText('pending');
  await expect(card).toHaveAccessibleName(/Local, not synced yet/);

  await device.setAirplaneMode(false);

  await expect(card).toContainText(/\d{4}-0001/);
  await expect(card).toHaveAccessibleName(/Synced/);
  expect((await pullAll(device.account)).changes.notes).toHaveLength(1);
});

test('finds a case by words from its client and a note, and shows the note', async ({
  firmAdmin,
  openMemberDevice,
}) => {
  const caseId = await pushCase(firmAdmin, { title: 'Party wall', clientName: 'Hélène Lefèvre' });
  await pushCase(firmAdmin, { title: 'Serve notice', clientName: 'Hélène Lefèvre' });
  await pushAcceptedMutations(firmAdmin, [buildNoteCreate({ caseId, text: 'Crack by the gate' })]);
  const device = await openMemberDevice('clerk');

  await device.getByRole('searchbox').fill('CRACK lefevre');

  await expect(getCaseCard(device, 'Party wall')).toContainText('Note · Crack by the gate');
  await expect(getCaseCard(device, 'Serve notice')).toBeHidden();
});

test('reassigns several cases, each marked for its officer until opened', async ({
  firmAdmin,
  openMemberDevice,
}) => {
  await pushCase(firmAdmin, { title: 'Party wall' });
  await pushCase(firmAdmin, { title: 'Serve notice' });
  await pushCase(firmAdmin, { title: 'Shop inventory' });
  const officer = await openMemberDevice('officer');
  const clerk = await openMemberDevice('clerk');

  await getCaseCard(clerk, 'Party wall').click({ delay: 800 });
  await clerk.getByRole('checkbox', { name: 'Serve notice' }).click();
  await clerk.getByRole('button', { name: 'Reassign' }).click();
  await clerk.getByRole('radio', { name: 'Samir Finch' }).click();
  await expect(clerk.getByText('2 cases assigned to Samir Finch')).toBeVisible();
  await expect(getCaseCard(clerk, 'Serve notice')).toHaveAccessibleName(/Synced Samir Finch/);
  await officer.reload();

  await expect(getCaseCard(officer, 'Party wall')).toContainText('Newly assigned to you');
  await expect(getCaseCard(officer, 'Shop inventory')).toBeHidden();

  await getCaseCard(officer, 'Party wall').click();
  await expect(officer.getByRole('heading', { name: 'Party wall' })).toBeVisible();
  await officer.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(getCaseCard(officer, 'Party wall')).not.toContainText('Newly assigned to you');
  await expect(getCaseCard(officer, 'Serve notice')).toContainText('Newly assigned to you');
});

test('loads further pages while the list scrolls', async ({ firmAdmin, openMemberDevice }) => {
  await pushAcceptedMutations(
    firmAdmin,
    Array.from({ length: 70 }, () => buildCaseCreate()),
  );
  await pushCase(firmAdmin, { title: 'Last deadline', dueDate: '2999-12-31' });
  const device = await openMemberDevice('clerk');
  await device.getByRole('button', { name: 'Water damage' }).first().hover();

  await expect(async () => {
    await device.mouse.wheel(0, 5000);
    await expect(getCaseCard(device, 'Last deadline')).toBeInViewport({ timeout: 300 });
  }).toPass();
});
