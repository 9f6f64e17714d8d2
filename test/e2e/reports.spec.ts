import { readFile } from 'node:fs/promises';
import { pullAll, pushAcceptedMutations, pushCase, type TestMember } from '../helpers/apiClient';
import {
  buildMutation,
  buildPhotoCreate,
  buildReportFinalise,
  buildReportSave,
} from '../helpers/mutationBuilders';
import { countPdfImages, readPdfText } from '../helpers/pdfReader';
import { pushCaseInStatus } from '../helpers/pushCaseInStatus';
import { getButton } from './support/commonSteps';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { getReportInput, openReportsSection } from './support/reportSteps';
import { uploadDemoPhotos } from './support/uploadDemoPhotos';

async function pushDraft(admin: TestMember, body: string): Promise<string> {
  const caseId = await pushCase(admin);
  await pushAcceptedMutations(admin, [buildReportSave({ caseId, body })]);
  return caseId;
}

async function openDraft(device: Device): Promise<void> {
  await openReportsSection(device);
  await getButton(device, 'Continue draft').click();
  await expect(getReportInput(device)).toBeVisible();
}

async function openFinaliseSheet(device: Device): Promise<void> {
  await getButton(device, 'Finalise').click();
  await expect(device.getByRole('dialog', { name: /Finalise version/ })).toBeVisible();
}

test('acceptance check 9: editing a final report starts version 2 and leaves version 1 as it is', async ({
  firmAdmin,
  openMemberDevice,
}) => {
  const caseId = await pushCase(firmAdmin);
  await pushAcceptedMutations(firmAdmin, [
    buildReportFinalise({ caseId, body: 'The wall is dry.' }),
  ]);
  const device = await openMemberDevice('admin');
  await openReportsSection(device);
  await device.getByRole('button', { name: /Report v1/ }).click();
  await expect(device.getByText('Finalised by Olivia Marlow')).toBeVisible();
  await expect(getReportInput(device)).toBeHidden();

  await getButton(device, 'Edit').click();
  await getReportInput(device).fill('The wall is damp.');
  await expect(device.getByText('Draft saved')).toBeVisible();
  await device.runBackgroundTask();

  const { reports } = (await pullAll(firmAdmin)).changes;
  expect(reports.sort((first, second) => first.version - second.version)).toMatchObject([
    { version: 1, status: 'final', body: 'The wall is dry.' },
    { version: 2, status: 'draft', body: 'The wall is damp.' },
  ]);
});

test('keeps typed text through a relaunch while offline', async ({
  firmAdmin,
  openMemberDevice,
}) => {
  await pushCase(firmAdmin);
  const device = await openMemberDevice('admin');
  await device.setAirplaneMode(true);
  await openReportsSection(device);
  await getButton(device, 'Add report').click();
  await getReportInput(device).pressSequentially('The door was locked.');
  await expect(device.getByText('Draft saved')).toBeVisible();

  await device.reload();

  await openDraft(device);
  await expect(getReportInput(device)).toHaveValue('The door was locked.');
});

test('saves what was typed just before leaving the editor', async ({
  firmAdmin,
  openMemberDevice,
}) => {
  await pushDraft(firmAdmin, 'First text.');
  const device = await openMemberDevice('admin');
  await openDraft(device);

  await getReportInput(device).fill('The door was locked.');
  await getButton(device, 'Back').click();

  await expect(device.getByRole('button', { name: /The door was locked/ })).toBeVisible();
});

test('asks before leaving with text that could not be saved', async ({
  firmAdmin,
  openMemberDevice,
}) => {
  await pushDraft(firmAdmin, 'First text.');
  const device = await openMemberDevice('admin');
  await openDraft(device);
  await device.setStorageFull(true);
  await getReportInput(device).fill('The door was locked.');

  await getButton(device, 'Back').click();

  await expect(device.getByRole('dialog', { name: 'Leave without saving?' })).toBeVisible();
});

test('types over the next gap', async ({ firmAdmin, openMemberDevice }) => {
  await pushDraft(firmAdmin, 'I arrived at [time] and knocked.');
  const device = await openMemberDevice('admin');
  await openDraft(device);

  await getButton(device, 'Next gap').click();
  await device.keyboard.type('09:02');

  await expect(getReportInput(device)).toHaveValue('I arrived at 09:02 and knocked.');
});

test('combines the texts of two devices that changed one draft', async ({
  firmAdmin,
  openMemberDevice,
}) => {
  await pushDraft(firmAdmin, 'The crack is wide.');
  const officerDevice = await openMemberDevice('admin');
  const clerkDevice = await openMemberDevice('clerk');
  await officerDevice.setAirplaneMode(true);
  await openDraft(officerDevice);
  await getReportInput(officerDevice).fill('The crack is 12 mm wide.');
  await openDraft(clerkDevice);
  await getReportInput(clerkDevice).fill('The crack is long.');
  await expect(clerkDevice.getByText('Draft saved')).toBeVisible();
  await clerkDevice.runBackgroundTask();

  await officerDevice.setAirplaneMode(false);
  await getButton(officerDevice, 'Compare').click();
  await expect(officerDevice.getByText('Clara Benoit’s version')).toBeVisible();
  await getButton(officerDevice, 'Combine in the editor').click();

  await expect(getReportInput(officerDevice)).toHaveValue(
    'The crack is 12 mm wide.\n\nThe crack is long.',
  );
  await officerDevice.runBackgroundTask();
  expect((await pullAll(firmAdmin)).changes.cases).toMatchObject([{ hasConflict: false }]);
});

test('locks a report finalised offline, and offers to send the case for review', async ({
  firmAdmin,
  openMemberDevice,
}) => {
  const caseId = await pushCaseInStatus(firmAdmin, 'drafting');
  await pushAcceptedMutations(firmAdmin, [buildReportSave({ caseId })]);
  const device = await openMemberDevice('admin');
  await device.setAirplaneMode(true);
  await openDraft(device);
  await openFinaliseSheet(device);

  await getButton(device, 'Finalise').click();
  await device.getByRole('dialog').getByRole('button', { name: 'Send for review' }).click();
  await expect(device.getByText('Locked, waiting for sync')).toBeVisible();
  await device.setAirplaneMode(false);

  await expect(getButton(device, 'Share PDF')).toBeVisible();
  expect((await pullAll(firmAdmin)).changes.cases).toMatchObject([{ status: 'review' }]);
});

test('waits to finalise until the citation of a deleted photo is corrected', async ({
  firmAdmin,
  openMemberDevice,
}) => {
  const caseId = await pushDraft(firmAdmin, 'The wall is damp (Photo 1).');
  const photo = buildPhotoCreate({ caseId });
  await pushAcceptedMutations(firmAdmin, [
    photo,
    buildMutation('photo.delete', { id: photo.payload.id, caseId }),
  ]);
  const device = await openMemberDevice('admin');
  await openDraft(device);
  await openFinaliseSheet(device);
  await expect(getButton(device, 'Finalise')).toBeDisabled();

  await getButton(device, 'Correct').click();

  await expect(getButton(device, 'Finalise')).toBeEnabled();
});

test('shares a final PDF without the photo that was left out', async ({
  firmAdmin,
  openMemberDevice,
}) => {
  const caseId = await pushDraft(firmAdmin, 'The wall is cracked (Photo 1).');
  await uploadDemoPhotos(firmAdmin, caseId, ['wall-crack.jpg', 'front-door.jpg']);
  const device = await openMemberDevice('admin');
  await openDraft(device);
  await openFinaliseSheet(device);
  await device.getByRole('button', { name: /Included with the report/ }).click();
  await device.getByRole('checkbox', { name: /Photo 2/ }).click();
  await getButton(device, 'Done').click();
  await getButton(device, 'Finalise').click();

  const { fileName, path } = await device.receiveSharedFile(getButton(device, 'Share PDF'));

  const pdf = await readFile(path);
  expect(fileName).toMatch(/^\d{4}-0001 Report v1\.pdf$/);
  expect(readPdfText(pdf)).toContain('The wall is cracked');
  expect(countPdfImages(pdf)).toBe(1);
});

test('opens the PDF of a draft with the text that was just typed', async ({
  firmAdmin,
  openMemberDevice,
}) => {
  await pushDraft(firmAdmin, 'First text.');
  const device = await openMemberDevice('admin');
  await openDraft(device);
  await getReportInput(device).fill('The door was locked.');
  await getButton(device, 'Preview').click();

  const { path } = await device.receiveSharedFile(getButton(device, 'Open PDF'));

  expect(readPdfText(await readFile(path))).toContain('The door was locked.');
});
