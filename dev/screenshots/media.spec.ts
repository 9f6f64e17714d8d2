import { getButton } from '../../test/e2e/support/commonSteps';
import { expect, test } from '../../test/e2e/support/fixtures';
import { getDemoPhotoPath } from '../../test/e2e/support/demoPhotos';
import { pushCase } from '../../test/helpers/apiClient';
import { pushDocumentRow, pushPhotoRow } from '../../test/helpers/mediaRows';
import { createJpeg, createPdf } from '../../test/helpers/sampleFiles';
import { captureCaseSection, captureScreen } from './support/captureScreen';

test('photos and viewer', async ({ openDemoDevice, t }) => {
  const device = await openDemoDevice();
  await getButton(device, /Water damage/).click();
  await captureCaseSection(device, 'photos');
  await getButton(device, /^Photo 4,/).click();
  await expect(getButton(device, t('common:actions.share'))).toBeEnabled();
  await captureScreen(device, 'photo-viewer');
  await getButton(device, t('media:viewer.details')).click();
  await captureScreen(device, 'photo-details');
  await getButton(device, t('common:actions.done')).click();
  await getButton(device, /^Bedroom ceiling/).click();
  await captureScreen(device, 'photo-edit');
  await getButton(device, t('common:actions.cancel')).click();
  await getButton(device, t('common:actions.delete')).click();
  await captureScreen(device, 'photo-delete');
  await getButton(device, t('common:actions.cancel')).click();
  await device.setAirplaneMode(true);
  await getButton(device, t('media:viewer.next')).click();
  await getButton(device, /^Hall wall/).waitFor();
  await getButton(device, t('media:viewer.next')).click();
  await captureScreen(device, 'photo-viewer-offline');
});

test('documents', async ({ openDemoDevice, t }) => {
  const device = await openDemoDevice();
  await device.setAirplaneMode(true);
  await getButton(device, /Water damage/).click();
  await device.getByRole('tab', { name: 'Documents' }).click();
  const file = { name: 'État des lieux d’entrée (signé).PDF', mimeType: 'application/pdf' };
  await device.pickFiles(getButton(device, t('media:documents.add')), [
    { ...file, buffer: Buffer.alloc(0) },
  ]);
  await captureScreen(device, 'document-rejected');
  await device.pickFiles(getButton(device, t('media:documents.pickAnother')), [
    { ...file, buffer: createPdf() },
  ]);
  await captureScreen(device, 'document-label');
  await getButton(device, t('common:actions.save')).click();
  await device.getByText(t('media:uploadState.pending')).waitFor();
  await captureCaseSection(device, 'documents');
  await getButton(device, t('media:documents.actions', { label: 'Check-in inventory' })).click();
  await captureScreen(device, 'document-actions');
});

test('empty sections and upload states', async ({ firmAdmin, openMemberDevice, t }) => {
  const caseId = await pushCase(firmAdmin, { title: 'Serve notice to quit', type: 'service' });
  const device = await openMemberDevice('admin');
  await getButton(device, /Serve notice/).click();
  await captureCaseSection(device, 'photos-empty');

  await pushPhotoRow(firmAdmin, caseId, await createJpeg());
  await pushDocumentRow(firmAdmin, caseId, createPdf());
  await device.runBackgroundTask();
  await device.route('**/media', route => route.fulfill({ status: 413 }));
  await getButton(device, t('media:addPhoto')).click();
  await getButton(device, t('camera:takePhoto')).click();
  await getButton(device, t('camera:viewLastPhoto')).click();
  await getButton(device, t('media:failedRetry')).waitFor({ timeout: 20_000 });
  await captureScreen(device, 'photo-viewer-failed');
  await getButton(device, t('common:actions.close')).click();

  await device.setAirplaneMode(true);
  await device.pickFiles(getButton(device, t('camera:pickFromGallery')), [
    getDemoPhotoPath('letterboxes.jpg'),
  ]);
  const toast = device.getByText(t('camera:import.addedCount', { count: 1 }));
  await toast.waitFor();
  await getButton(device, t('common:actions.done')).click();
  await captureCaseSection(device, 'photos-states');
  await device.getByRole('tab', { name: 'Documents' }).click();
  await captureCaseSection(device, 'documents-states');
});
