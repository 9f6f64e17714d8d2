import { pullAll, pushAcceptedMutations, pushCase } from '../helpers/apiClient';
import { buildNoteCreate, buildReportSave } from '../helpers/mutationBuilders';
import { getButton } from './support/commonSteps';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { getReportInput, openReportsSection, selectReportText } from './support/reportSteps';

const BODY = 'I knocked twice.\n\nbig stain on the ceiling';

let device: Device;

test.beforeEach(async ({ firmAdmin, openMemberDevice }) => {
  const caseId = await pushCase(firmAdmin);
  await pushAcceptedMutations(firmAdmin, [
    buildNoteCreate({
      caseId,
      text: 'Harbour Lettings left a key. Crack of 12 mm in the hall.',
      siteObservation: true,
    }),
    buildReportSave({ caseId, body: BODY }),
  ]);
  device = await openMemberDevice('admin');
  await openReportsSection(device);
  await getButton(device, 'Continue draft').click();
});

test('acceptance check 7: a suggestion changes the report only once it is accepted', async ({
  firmAdmin,
}) => {
  await getButton(device, 'Draft from case material').click();
  await expect(device.getByRole('dialog', { name: 'Suggestion' })).toContainText('12 mm');
  await expect(device.getByLabel('Report text')).toHaveValue(BODY);
  await device.runBackgroundTask();
  expect((await pullAll(firmAdmin)).changes.reports).toMatchObject([
    { body: BODY, aiAssisted: false },
  ]);

  await getButton(device, 'Accept').click();

  await expect(getReportInput(device)).toHaveValue(/12 mm/);
  await expect(device.getByText('Draft saved')).toBeVisible();
  await device.runBackgroundTask();
  expect((await pullAll(firmAdmin)).changes.reports).toMatchObject([{ aiAssisted: true }]);
});

test('acceptance check 8: a timeout says that the assistant is unavailable and changes nothing', async () => {
  await device.setAssistantTimeout(true);

  await getButton(device, 'Restructure').click();

  await expect(device.getByText('Assistant unavailable, try again')).toBeVisible({
    timeout: 35_000,
  });
  await expect(getReportInput(device)).toHaveValue(BODY);
});

test('leaves the report unchanged when a suggestion is discarded', async () => {
  await getButton(device, 'Draft from case material').click();

  await getButton(device, 'Discard').click();

  await expect(device.getByRole('dialog', { name: 'Suggestion' })).toBeHidden();
  await expect(getReportInput(device)).toHaveValue(BODY);
});

test('rephrases only the selection', async () => {
  await selectReportText(device, 'big stain on the ceiling');

  await getButton(device, 'Rephrase selection').click();
  await getButton(device, 'Accept').click();

  await expect(getReportInput(device)).toHaveValue(/^I knocked twice\.\n\n(?!big ).*stain/);
});

test('disables the assistant while offline', async () => {
  await device.setAirplaneMode(true);

  await expect(device.getByText('Needs connection')).toBeVisible();
  await expect(getButton(device, 'Draft from case material')).toBeDisabled();
});

test('shows the request as it was sent, without the name of the client', async () => {
  const sentRequest = device.waitForRequest('**/ai/draft');
  await getButton(device, 'Draft from case material').click();
  const requestJson = JSON.stringify((await sentRequest).postDataJSON(), null, 2);

  await getButton(device, 'See what was sent').click();
  await device.getByRole('radio', { name: 'Exact request' }).click();

  await expect(device.getByRole('dialog', { name: 'What was sent' })).toContainText(requestJson);
  expect(requestJson).not.toContain('Harbour');
});
