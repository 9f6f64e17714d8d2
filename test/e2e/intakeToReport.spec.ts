import { openSettingsRow, signUpAndCreateFirm, signUpAndJoinFirm } from './support/accountSteps';
import { getButton } from './support/commonSteps';
import { getDemoPhotoPath } from './support/demoPhotos';
import { expect, test } from './support/fixtures';
import { getReportInput } from './support/reportSteps';

const CASE_TITLE = 'Water damage at Mill Lane';
const NOTE_TEXT = 'The tenant let me in at nine.';
const REPORT_BODY = 'The kitchen ceiling is damp (Photo 1).';
const FIRST_REFERENCE = /\d{4}-0001/;

test('takes a case from intake to a finalised report, offline first, on two devices', async ({
  openDevice,
}) => {
  test.slow();
  const officer = await openDevice('iPhone');
  const clerk = await openDevice('Pixel 9');

  await test.step('the officer creates a firm and goes offline', async () => {
    await signUpAndCreateFirm(officer, 'Olivia Marlow');
    await expect(officer.getByRole('heading', { name: 'No cases yet' })).toBeVisible();
    await officer.setAirplaneMode(true);
  });

  await test.step('creates a case with a photo and a note', async () => {
    await getButton(officer, 'New case').click();
    await officer.getByRole('textbox', { name: 'Title' }).fill(CASE_TITLE);
    await getButton(officer, 'Save case').click();

    await getButton(officer, 'Add photo').click();
    await officer.pickFiles(getButton(officer, 'Pick from gallery'), [
      getDemoPhotoPath('damp-ceiling.jpg'),
    ]);
    await getButton(officer, 'Done').click();
    await expect(officer.getByRole('button', { name: /^Photo 1,/ })).toBeVisible();

    await getButton(officer, 'Add note').click();
    await officer.getByRole('textbox', { name: 'Note' }).fill(NOTE_TEXT);
    await getButton(officer, 'Save note').click();
  });

  await test.step('writes and finalises the report', async () => {
    await officer.getByRole('tab', { name: 'Reports' }).click();
    await getButton(officer, 'Add report').click();
    await getReportInput(officer).fill(REPORT_BODY);
    await getButton(officer, 'Finalise').click();
    await officer
      .getByRole('dialog')
      .getByRole('button', { name: 'Finalise', exact: true })
      .click();
    await expect(officer.getByText('Locked, waiting for sync').last()).toBeVisible();
  });

  await test.step('the case gets its reference on reconnecting', async () => {
    await officer.reload();
    const caseCard = officer.getByRole('button', { name: CASE_TITLE });
    await expect(caseCard).toContainText('pending');
    await officer.setAirplaneMode(false);
    await expect(caseCard).toContainText(FIRST_REFERENCE);
    await expect(caseCard).toHaveAccessibleName(/Synced/);
  });

  await test.step('a colleague joins by invite code and is made clerk', async () => {
    await openSettingsRow(officer, 'Team');
    const inviteCode = await officer.getByText(/^[A-Z\d]{4} [A-Z\d]{4}$/).innerText();
    await signUpAndJoinFirm(clerk, 'Clara Benoit', inviteCode);
    await expect(clerk.getByRole('heading', { name: 'No cases yet' })).toBeVisible();

    await getButton(officer, 'Back').click();
    await openSettingsRow(officer, 'Team');
    await officer.getByRole('button', { name: 'Clara Benoit' }).click();
    await officer.getByRole('radio', { name: 'Clerk' }).click();
    await expect(officer.getByText('Clara Benoit is now a clerk')).toBeVisible();
  });

  await test.step('the clerk sees the case, photo, note and final report', async () => {
    await openSettingsRow(clerk, 'Sync now');
    await clerk.getByRole('tab', { name: 'Cases' }).click();
    const caseCard = clerk.getByRole('button', { name: CASE_TITLE });
    await expect(caseCard).toContainText(FIRST_REFERENCE);
    await caseCard.click();

    const thumbnail = clerk.getByRole('button', { name: /^Photo 1,/ }).locator('img');
    await expect(thumbnail).not.toHaveJSProperty('naturalWidth', 0);
    await clerk.getByRole('tab', { name: 'Notes' }).click();
    await expect(clerk.getByText(NOTE_TEXT)).toBeVisible();
    await clerk.getByRole('tab', { name: 'Reports' }).click();
    await clerk.getByRole('button', { name: 'Report v1' }).click();
    await expect(clerk.getByText('Finalised by Olivia Marlow').last()).toBeVisible();
    await expect(clerk.getByText(REPORT_BODY).last()).toBeVisible();
  });
});
