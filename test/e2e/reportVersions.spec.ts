import { randomUUID } from 'node:crypto';
import { pullAll, pushAcceptedMutations, pushCase, type TestMember } from '../helpers/apiClient';
import {
  buildMutation,
  buildPhotoCreate,
  buildReportFinalise,
  buildReportSave,
} from '../helpers/mutationBuilders';
import { getButton } from './support/commonSteps';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { getReportInput, openReportsSection } from './support/reportSteps';

async function pushSecondVersionDraft(admin: TestMember) {
  const caseId = await pushCase(admin);
  const finalisation = buildReportFinalise({ caseId, body: 'The wall is dry.' });
  const save = buildReportSave({
    caseId,
    body: 'The wall is damp.',
    baseRevision: finalisation.id,
  });
  await pushAcceptedMutations(admin, [finalisation, save]);
  return { id: save.payload.id, caseId, baseRevision: save.id };
}

async function openReportVersion(device: Device, version: number): Promise<void> {
  await openReportsSection(device);
  await device.getByRole('button', { name: `Report v${version}` }).click();
}

test('discards the draft of a second version', async ({ firmAdmin, openMemberDevice }) => {
  await pushSecondVersionDraft(firmAdmin);
  const device = await openMemberDevice('admin');
  await openReportsSection(device);

  await getButton(device, 'Discard draft v2').click();
  await getButton(device, 'Discard').click();

  await expect(getButton(device, 'Add version 2')).toBeVisible();
});

test('restores an earlier text as the draft', async ({ firmAdmin, openMemberDevice }) => {
  const draft = await pushSecondVersionDraft(firmAdmin);
  await pushAcceptedMutations(firmAdmin, [buildMutation('report.discard', draft)]);
  const device = await openMemberDevice('admin');
  await openReportVersion(device, 2);

  await getButton(device, 'Use this text').click();
  await device.getByRole('dialog').getByRole('button', { name: 'Use this text' }).click();

  await expect(getReportInput(device)).toHaveValue('The wall is damp.');
});

test('sets aside a conflict draft that competes with no report', async ({
  firmAdmin,
  openMemberDevice,
}) => {
  const caseId = await pushCase(firmAdmin);
  await pushAcceptedMutations(firmAdmin, [buildReportSave({ caseId, baseRevision: randomUUID() })]);
  const device = await openMemberDevice('admin');
  await openReportsSection(device);
  await getButton(device, 'Compare').click();

  await getButton(device, 'Set this text aside').click();

  await expect(device.getByText('Earlier texts')).toBeVisible();
  await device.runBackgroundTask();
  expect((await pullAll(firmAdmin)).changes.cases).toMatchObject([{ hasConflict: false }]);
});

test('shows a final report as it was signed off', async ({ firmAdmin, openMemberDevice }) => {
  const caseId = await pushCase(firmAdmin, { type: 'finding' });
  const photo = buildPhotoCreate({ caseId, caption: 'Approved caption' });
  await pushAcceptedMutations(firmAdmin, [
    photo,
    buildReportFinalise({ caseId, photos: [photo.payload] }),
    buildMutation('photo.update', { id: photo.payload.id, caseId, caption: 'Later caption' }),
    buildMutation('case.update', { id: caseId, type: 'service' }),
  ]);
  const device = await openMemberDevice('admin');

  await openReportVersion(device, 1);

  await expect(device.getByRole('heading', { name: 'Report of findings' })).toBeVisible();
  await expect(device.getByText('Approved caption')).toBeVisible();
});

test('shares a PDF after a first download was cancelled', async ({
  firmAdmin,
  openMemberDevice,
}) => {
  await pushSecondVersionDraft(firmAdmin);
  const device = await openMemberDevice('admin');
  await openReportVersion(device, 1);
  await device.route('**/reports/*/pdf', () => {}, { times: 1 });
  await Promise.all([
    device.waitForRequest('**/reports/*/pdf'),
    getButton(device, 'Open PDF').click(),
  ]);

  await getButton(device, 'Cancel').click();
  await device.receiveSharedFile(getButton(device, 'Share PDF'));

  expect(await device.getSystemRequests()).toMatchObject([{ kind: 'shareFile' }]);
});
