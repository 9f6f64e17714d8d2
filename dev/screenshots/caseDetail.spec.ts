import { subDays } from 'date-fns/subDays';
import { openCase, pressButton } from '../../test/e2e/support/commonSteps';
import type { Device } from '../../test/e2e/support/device';
import { expect, test } from '../../test/e2e/support/fixtures';
import { joinAsMember, pushAcceptedMutations } from '../../test/helpers/apiClient';
import {
  buildMutation,
  buildNoteCreate,
  SAMPLE_CASE_FIELDS,
} from '../../test/helpers/mutationBuilders';
import { pushCaseInStatus } from '../../test/helpers/pushCaseInStatus';
import { captureCaseSection, captureScreen } from './support/captureScreen';

const NOTE_TEXT =
  'The stain on the bedroom ceiling is about 120 cm across and damp to the touch. ' +
  'The tenant says that it appeared on Sunday night, after the flat above ran a bath. ' +
  'Paint has lifted along the north wall, and the carpet under it is wet over about one square ' +
  'metre. The light fitting in the hall drips when it is touched, and has been switched off.';

async function triggerSync(device: Device) {
  await device.setLifecycleState('background');
  await device.setLifecycleState('active');
}

test('case detail and notes', async ({ openDemoDevice, t }) => {
  const device = await openDemoDevice();
  await openCase(device, 'Water damage, second-floor flat');
  await captureScreen(device, 'case-detail');
  await pressButton(device, t('common:actions.moreActions'));
  await captureScreen(device, 'case-detail-menu');
  await device.getByRole('button', { name: t('caseDetail:menu.withdraw') }).click();
  await pressButton(device, t('caseDetail:withdraw.action'));
  await captureScreen(device, 'case-detail-withdraw');
  await device.reload();

  await openCase(device, 'Water damage, second-floor flat');
  await device.setAirplaneMode(true);
  await device.getByRole('tab', { name: t('caseDetail:sections.history') }).click();
  await captureCaseSection(device, 'history-not-downloaded');
  await pressButton(device, t('notes:add'));
  await captureScreen(device, 'note-editor-empty');
  const noteInput = device.getByRole('textbox', { name: t('notes:editor.label') });
  await noteInput.fill(NOTE_TEXT.repeat(31));
  await pressButton(device, t('notes:editor.save'));
  await captureScreen(device, 'note-editor-too-long');
  await noteInput.fill(NOTE_TEXT);
  await device.getByRole('switch').click();
  await captureScreen(device, 'note-editor');
  await pressButton(device, t('notes:editor.save'));
  await device.getByText(t('caseDetail:queueState.pending'), { exact: true }).hover();
  await pressButton(device, t('notes:actions'));
  await device.getByRole('button', { name: t('notes:retract.action') }).click();
  await captureScreen(device, 'note-retract');
  await pressButton(device, t('notes:retract.confirm'));
  await device.getByText(t('notes:retracted'), { exact: true }).hover();
  await device.mouse.wheel(0, 200);
  await captureScreen(device, 'notes');
  await device.getByRole('tab', { name: t('caseDetail:sections.photos') }).click();
  await expect(device.getByRole('heading', { name: 'Common parts' })).toBeInViewport();
  await captureScreen(device, 'case-detail-sticky-tabs');
});

test('review and history', async ({ openDemoDevice, t }) => {
  const device = await openDemoDevice();
  await openCase(device, 'Mould in student house');
  await captureScreen(device, 'case-detail-sent-back');
  await device.getByRole('tab', { name: t('caseDetail:sections.history') }).click();
  await expect(
    device.getByRole('progressbar', { name: t('common:controls.loading') }),
  ).toBeHidden();
  await device.mouse.wheel(0, 620);
  await captureScreen(device, 'history');
  await pressButton(device, t('common:actions.back'));

  await openCase(device, 'Boundary wall before works');
  await captureScreen(device, 'case-detail-conflict');
  await pressButton(device, t('caseDetail:banners.conflictAction'));
  await expect(device.getByRole('heading', { name: 'Boundary wall' })).not.toBeInViewport();
  await captureScreen(device, 'case-detail-conflict-reports');
  await pressButton(device, t('common:actions.back'));
  await openCase(device, 'Scaffolding over garden');
  await captureScreen(device, 'case-detail-withdrawn');
  await pressButton(device, t('common:actions.back'));
  await openCase(device, 'Serve notice to quit');
  await device.getByRole('tab', { name: t('caseDetail:sections.notes') }).click();
  await captureScreen(device, 'case-detail-new');
  await pressButton(device, t('common:actions.back'));
  await openCase(device, 'End-of-lease condition, shop');
  await captureScreen(device, 'case-detail-review');
  await pressButton(device, t('caseDetail:sendBack.action'));
  await captureScreen(device, 'case-detail-send-back');
});

test('closing and archiving', async ({ firmAdmin, openMemberDevice, t }) => {
  const id = await pushCaseInStatus(firmAdmin, 'review');
  await pushAcceptedMutations(firmAdmin, [
    buildMutation('case.update', { id, address: '41 Mill Lane, Bristol', dueDate: '2099-07-02' }),
  ]);
  const device = await openMemberDevice('clerk');
  await openCase(device, SAMPLE_CASE_FIELDS.title);
  await pressButton(device, t('caseDetail:advanceFrom.review'));
  await captureScreen(device, 'case-detail-close');
  await pressButton(device, t('caseDetail:confirmations.closed.confirm'));
  await pressButton(device, t('caseDetail:advanceFrom.closed'));
  await captureScreen(device, 'case-detail-archive');
  await pressButton(device, t('caseDetail:confirmations.archived.confirm'));
  await device.getByRole('tab', { name: t('caseDetail:sections.history') }).click();
  await expect(device.getByText(t('history:fields.dueDate'), { exact: true })).toBeVisible();
  await expect(device.getByText(t('caseDetail:queueState.pending'), { exact: true })).toBeHidden();
  await captureScreen(device, 'case-detail-archived');
  await device.mouse.wheel(0, 400);
  await captureScreen(device, 'history-edit');
});

test('unsaved note and access removed', async ({ firmAdmin, openMemberDevice, t }) => {
  const device = await openMemberDevice('officer');
  const id = await pushCaseInStatus(firmAdmin, 'on_site', { assigneeId: device.account.member.id });
  await triggerSync(device);
  await openCase(device, SAMPLE_CASE_FIELDS.title);
  await device.getByRole('tab', { name: t('caseDetail:sections.notes') }).click();
  await pressButton(device, t('notes:add'));
  await device.getByRole('textbox', { name: t('notes:editor.label') }).fill(NOTE_TEXT);
  await expect(device.getByText(t('notes:editor.draftHint'))).toBeVisible();
  await device.reload();
  await openCase(device, SAMPLE_CASE_FIELDS.title);
  await device.getByRole('tab', { name: t('caseDetail:sections.notes') }).click();
  await captureCaseSection(device, 'notes-unsaved');

  await pressButton(device, t('notes:add'));
  await pushAcceptedMutations(firmAdmin, [buildMutation('case.update', { id, assigneeId: null })]);
  await triggerSync(device);
  await expect(device.getByText(t('notes:editor.accessRemoved'))).toBeVisible();
  await captureScreen(device, 'note-editor-access-removed');
  await pressButton(device, t('notes:editor.save'));
  await expect(
    device.getByRole('heading', { name: t('caseDetail:unavailable.title') }),
  ).toBeVisible();
  await captureScreen(device, 'case-detail-unavailable');
});

test('late evidence in an offline history', async ({ firmAdmin, openMemberDevice, t }) => {
  const officer = await joinAsMember(firmAdmin);
  const caseId = await pushCaseInStatus(firmAdmin, 'on_site', { assigneeId: officer.member.id });
  await pushAcceptedMutations(firmAdmin, [
    buildMutation('case.update', { id: caseId, assigneeId: firmAdmin.member.id }),
  ]);
  const occurredAt = subDays(new Date(), 1).toISOString();
  await pushAcceptedMutations(officer, [{ ...buildNoteCreate({ caseId }), occurredAt }]);
  const device = await openMemberDevice('clerk');
  await openCase(device, SAMPLE_CASE_FIELDS.title);
  await device.getByRole('tab', { name: t('caseDetail:sections.history') }).click();
  await expect(device.getByRole('heading', { name: t('formats:today') })).toBeVisible();
  await device.setAirplaneMode(true);
  await pressButton(device, t('caseDetail:advanceFrom.on_site'));
  await device.getByText(t('reports:section.emptyTitle')).waitFor();
  await device.getByRole('tab', { name: t('caseDetail:sections.history') }).click();
  await expect(device.getByText(t('caseDetail:queueState.pending'), { exact: true })).toBeVisible();
  await captureCaseSection(device, 'history-offline');
  await device.mouse.wheel(0, 900);
  await device.getByText('Door was locked').scrollIntoViewIfNeeded();
  await captureScreen(device, 'history-late');
});
