import { readFileSync } from 'node:fs';
import { fetchAuditEvents, pushCase, requireSuccess, type TestMember } from '../helpers/apiClient';
import { unpackBackup } from '../helpers/backupArchive';
import { pushUploadedDocument, pushUploadedPhoto } from '../helpers/mediaRows';
import { createPdf } from '../helpers/sampleFiles';
import { openSettingsRow } from './support/accountSteps';
import { getDemoPhotoPath } from './support/demoPhotos';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';

const PHOTO = readFileSync(getDemoPhotoPath('damp-ceiling.jpg'));

async function pushCaseWithMedia(member: TestMember): Promise<void> {
  const caseId = await pushCase(member, { title: 'Dégât des eaux' });
  await pushUploadedPhoto(member, caseId, PHOTO);
  await pushUploadedDocument(member, caseId, createPdf());
}

async function exportAndUnpack(device: Device) {
  await device.getByRole('button', { name: 'Export backup', exact: true }).click();
  const { path } = await device.receiveSharedFile(
    device.getByRole('button', { name: 'Share backup' }),
  );
  return unpackBackup(path, test.info().outputPath('backup'));
}

async function listExportActorIds(admin: TestMember) {
  const events = await fetchAuditEvents(admin);
  return events.filter(event => event.action === 'export').map(event => event.actorId);
}

test('acceptance check 12: exports a ZIP with cases.json and media, and audits it', async ({
  firmAdmin,
  openMemberDevice,
}) => {
  await pushCaseWithMedia(firmAdmin);
  const device = await openMemberDevice('clerk');
  await openSettingsRow(device, 'Export backup');

  const { casesJson, readFile, verifyChecksums } = await exportAndUnpack(device);

  const [{ title, photos, documents }] = casesJson.cases;
  expect(title).toBe('Dégât des eaux');
  expect(readFile(photos[0].file).equals(PHOTO)).toBe(true);
  expect(verifyChecksums()).toEqual(['cases.json', documents[0].file, photos[0].file]);
  await expect.poll(() => listExportActorIds(firmAdmin)).toEqual([device.account.member.id]);
});

test('says what an offline backup lacks, and audits it on reconnection', async ({
  firmAdmin,
  openMemberDevice,
}) => {
  await pushCaseWithMedia(firmAdmin);
  const device = await openMemberDevice('clerk');
  await device.setAirplaneMode(true);
  await openSettingsRow(device, 'Export backup');
  await expect(
    device.getByText('2 files that are not on this phone will be missing'),
  ).toBeVisible();

  const { verifyChecksums } = await exportAndUnpack(device);
  await device.setAirplaneMode(false);

  expect(verifyChecksums()).toEqual(['MISSING.txt', 'cases.json']);
  await expect.poll(() => listExportActorIds(firmAdmin)).toEqual([device.account.member.id]);
});

test('lets an admin find an export in the audit trail', async ({ firmAdmin, openMemberDevice }) => {
  await pushCase(firmAdmin, { title: 'Boundary wall' });
  await requireSuccess(firmAdmin.post('/audit', { action: 'export', caseCount: 1 }));
  const device = await openMemberDevice('admin');
  await openSettingsRow(device, 'Audit trail');
  const caseLink = device.getByRole('button', { name: /\d · Boundary wall/ });
  await expect(caseLink).toBeVisible();

  await device.getByRole('button', { name: 'Type', exact: true }).click();
  await device.getByRole('radio', { name: 'Exports' }).click();

  await expect(caseLink).toBeHidden();
  await expect(device.getByText(/exported a backup/)).toBeVisible();
});
