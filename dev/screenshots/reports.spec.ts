import { randomUUID } from 'node:crypto';
import { getButton } from '../../test/e2e/support/commonSteps';
import { expect, test } from '../../test/e2e/support/fixtures';
import {
  getReportInput,
  openReportsSection,
  selectReportText,
} from '../../test/e2e/support/reportSteps';
import { pushAcceptedMutations, pushCase } from '../../test/helpers/apiClient';
import {
  buildPhotoCreate,
  buildReportFinalise,
  buildReportSave,
} from '../../test/helpers/mutationBuilders';
import { captureCaseSection, captureScreen } from './support/captureScreen';

const WATER_DAMAGE = 'Water damage, second-floor flat';
const ROUGH_SENTENCE =
  'Bedroom ceiling has big brown stain north corner, about 120 cm across, damp to touch (Photo 2).';
const BODY = `# Instruction
At the request of Harbour Lettings, I attended 14 Quay Street, Flat 2 (Photo 1). The tenant let me in.

# Findings
${ROUGH_SENTENCE}

In the hall, a crack runs from the ceiling to the skirting board (Photo 3).`;

test('report editor', async ({ openDemoDevice, t }) => {
  const device = await openDemoDevice();
  await openReportsSection(device, WATER_DAMAGE);
  await captureCaseSection(device, 'reports-empty');
  await getButton(device, t('reports:section.add')).click();
  await captureScreen(device, 'report-editor-new');
  await getButton(device, t('reports:editor.citePhoto')).click();
  await device.getByRole('checkbox', { name: /Photo 2/ }).click();
  await captureScreen(device, 'report-cite');
  await device.setAirplaneMode(true);
  await getButton(device, t('reports:cite.confirm', { citation: 'Photo 2' })).click();
  await getButton(device, t('common:actions.undo')).click();
  await getButton(device, t('reports:editor.insert')).click();
  await captureScreen(device, 'report-insert');
  await device.getByRole('button', { name: t('reports:insert.template') }).click();
  await captureScreen(device, 'report-editor-template');

  await getReportInput(device).fill(`${BODY}\n\nI left at [time] (Photo 12).`);
  await expect(getButton(device, t('reports:editor.correctCitations'))).toBeVisible();
  await captureScreen(device, 'report-editor-citation');
  await getButton(device, t('reports:finalise.action')).click();
  await captureScreen(device, 'report-finalise-attention');
  await device.getByRole('button', { name: t('reports:finalise.media') }).click();
  await captureScreen(device, 'report-finalise-media');
  await getButton(device, t('common:actions.done')).click();
  await getButton(device, t('common:actions.keepEditing')).click();

  await device.setStorageFull(true);
  await getReportInput(device).fill(BODY);
  await expect(getButton(device, t('common:actions.retry'))).toBeVisible();
  await captureScreen(device, 'report-editor-save-failed');
});

test('assistant', async ({ openDemoDevice, t }) => {
  const device = await openDemoDevice();
  await openReportsSection(device, WATER_DAMAGE);
  // The assistant needs a connection, so the shared demo firm is protected by dropping pushes.
  await device.route('**/sync/push*', route => route.abort());
  const suggestion =
    'On the bedroom ceiling I observed a brown stain in the north corner, about 120 cm across and 87 cm deep, damp to the touch.';
  await device.route('**/ai/rephrase', route => route.fulfill({ json: { suggestion } }));
  await getButton(device, t('reports:section.add')).click();
  await getButton(device, t('assistant:action.draft')).click();
  await expect(getButton(device, t('assistant:suggestion.accept'))).toBeVisible();
  await captureScreen(device, 'report-suggestion-draft');
  await getButton(device, t('common:actions.discard')).click();

  await getReportInput(device).fill(BODY);
  await expect(device.getByText(t('reports:editor.saveState.saved'))).toBeVisible();
  await captureScreen(device, 'report-editor');
  await selectReportText(device, ROUGH_SENTENCE);
  await getButton(device, t('assistant:action.rephrase')).click();
  await expect(getButton(device, t('assistant:suggestion.accept'))).toBeVisible();
  await captureScreen(device, 'report-suggestion');
  await getButton(device, t('assistant:suggestion.seeRequest')).click();
  await captureScreen(device, 'report-suggestion-request');
  await getButton(device, t('common:actions.close')).click();
  await getButton(device, t('common:actions.discard')).click();

  await device.setAssistantTimeout(true);
  await getButton(device, t('assistant:action.restructure')).click();
  await captureScreen(device, 'report-assistant-progress');
  await expect(device.getByText(t('assistant:unavailable'))).toBeVisible({ timeout: 35_000 });
  await captureScreen(device, 'report-assistant-failed');
});

test('report conflict and versions', async ({ openDemoDevice, t }) => {
  const device = await openDemoDevice();
  await openReportsSection(device, 'Boundary wall before works');
  await captureCaseSection(device, 'reports-conflict');
  await device.setAirplaneMode(true);
  await getButton(device, t('reports:alerts.compare')).click();
  await captureScreen(device, 'report-conflict');
  await getButton(device, t('reports:conflict.keepOwn')).click();
  const supersededCard = device
    .getByRole('button', { name: t('reports:status.superseded') })
    .last();
  await supersededCard.scrollIntoViewIfNeeded();
  await captureCaseSection(device, 'reports-section');
  await supersededCard.click();
  await captureScreen(device, 'report-view-superseded');
  await getButton(device, t('common:actions.back')).click();

  await getButton(device, t('reports:section.continueDraft')).click();
  await getButton(device, t('reports:finalise.action')).click();
  await captureScreen(device, 'report-finalise');
  await getButton(device, t('reports:finalise.action')).click();
  await expect(getButton(device, t('reports:finalise.notNow'))).toBeVisible();
  await captureScreen(device, 'report-review-offer');
  await getButton(device, t('reports:finalise.notNow')).click();
  await captureScreen(device, 'report-view-locked');

  await getButton(device, t('common:actions.edit')).click();
  const input = getReportInput(device);
  await input.fill((await input.inputValue()).replace('12 mm', 'at least 14 mm'));
  await getButton(device, t('reports:editor.preview')).click();
  await getButton(device, t('reports:view.changes', { version: 1 })).click();
  await captureScreen(device, 'report-changes');
});

test('final report', async ({ openDemoDevice, t }) => {
  const device = await openDemoDevice();
  await openReportsSection(device, 'Check-out inspection, town house');
  await device.getByRole('button', { name: t('reports:versionTitle', { version: 1 }) }).click();
  await captureScreen(device, 'report-view');
  await device.mouse.move(160, 300);
  await expect(async () => {
    await device.mouse.wheel(0, 400);
    await expect(device.getByText(t('reports:finalise.media'))).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await captureScreen(device, 'report-view-sign-off');
});

test('failed finalisation and awaited upload', async ({ firmAdmin, openMemberDevice, t }) => {
  const caseId = await pushCase(firmAdmin);
  const photo = buildPhotoCreate({ caseId });
  await pushAcceptedMutations(firmAdmin, [
    photo,
    buildReportFinalise({ caseId, photos: [photo.payload] }),
    buildReportFinalise({
      caseId,
      body: 'I attended the property at 09:02.',
      baseRevision: randomUUID(),
    }),
  ]);
  const device = await openMemberDevice('admin');
  await openReportsSection(device);
  await device.getByRole('button', { name: t('reports:versionTitle', { version: 1 }) }).click();
  await captureScreen(device, 'report-view-waiting');
  await getButton(device, t('reports:alerts.compare')).click();
  await captureScreen(device, 'report-conflict-final');
});

test('discarding a draft', async ({ firmAdmin, openMemberDevice, t }) => {
  const caseId = await pushCase(firmAdmin);
  const finalisation = buildReportFinalise({ caseId });
  await pushAcceptedMutations(firmAdmin, [
    finalisation,
    buildReportSave({ caseId, body: BODY, baseRevision: finalisation.id }),
  ]);
  const device = await openMemberDevice('admin');
  await openReportsSection(device);
  await captureCaseSection(device, 'reports-second-draft');
  await getButton(device, t('reports:discard.action', { version: 2 })).click();
  await captureScreen(device, 'report-discard');
});

test('a conflict draft with no other report', async ({ firmAdmin, openMemberDevice, t }) => {
  const caseId = await pushCase(firmAdmin);
  await pushAcceptedMutations(firmAdmin, [
    buildReportSave({ caseId, body: BODY, baseRevision: randomUUID() }),
  ]);
  const device = await openMemberDevice('admin');
  await openReportsSection(device);
  await getButton(device, t('reports:alerts.compare')).click();
  await captureScreen(device, 'report-conflict-alone');
});
