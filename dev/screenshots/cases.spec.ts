import { test } from '../../test/e2e/support/fixtures';
import { joinAsMember, pushAcceptedMutations, pushCase } from '../../test/helpers/apiClient';
import { buildMutation, buildReportSave } from '../../test/helpers/mutationBuilders';
import { captureScreen } from './support/captureScreen';

test('case list, filters and search', async ({ openDemoDevice, t }) => {
  const device = await openDemoDevice();
  await captureScreen(device, 'cases');

  await device.getByRole('searchbox').fill('door');
  await captureScreen(device, 'cases-search');
  await device.getByRole('searchbox').fill('zeppelin');
  await captureScreen(device, 'cases-no-results');
  await device.getByRole('searchbox').fill('');

  await device.getByRole('button', { name: new RegExp(`^${t('cases:filter.open')} `) }).click();
  await captureScreen(device, 'cases-status-filter');
  await device.getByRole('radio', { name: t('cases:filter.withdrawn') }).click();
  await captureScreen(device, 'cases-withdrawn');
  await device.getByRole('button', { name: t('cases:assignee.label') }).click();
  await captureScreen(device, 'cases-assignee-filter');
  await device.getByRole('radio', { name: t('cases:assignee.anyone') }).click();
  await device.getByRole('button', { name: t('cases:sort.newest.title') }).click();
  await captureScreen(device, 'cases-sort');
});

test('reassigning several cases', async ({ openDemoDevice, t }) => {
  const device = await openDemoDevice();
  await device.getByRole('button', { name: t('cases:selection.start') }).click();
  const cards = device.getByRole('checkbox', { name: /\d{4}-\d{4}/ });
  await cards.nth(0).click();
  await cards.nth(1).click();
  await captureScreen(device, 'cases-selection');
  await device.getByRole('button', { name: t('cases:selection.reassign') }).click();
  await captureScreen(device, 'cases-reassign');
});

test('empty list and case form', async ({ openMemberDevice, t }) => {
  const device = await openMemberDevice('officer');
  await device.setAirplaneMode(true);
  await captureScreen(device, 'cases-empty');

  await device.getByRole('button', { name: t('cases:newCase') }).click();
  await device.getByRole('textbox', { name: t('cases:form.title') }).fill('Wa');
  await device.getByRole('textbox', { name: t('cases:form.clientName') }).fill('Harbour Lettings');
  await device.getByRole('button', { name: t('cases:form.submit') }).click();
  await captureScreen(device, 'case-form');
  await device.getByRole('button', { name: t('common:actions.close') }).click();
  await captureScreen(device, 'case-form-discard');
  await device.getByRole('button', { name: t('common:actions.keepEditing') }).click();
  await device.getByRole('button', { name: t('cases:form.dueDate') }).click();
  await captureScreen(device, 'case-form-due-date');
});

test('client suggestions and a failed save', async ({ openDemoDevice, t }) => {
  const device = await openDemoDevice();
  await device.getByRole('button', { name: t('cases:newCase') }).click();
  await device.getByRole('textbox', { name: t('cases:form.title') }).fill('Noise at Canal Walk');
  await device.getByRole('textbox', { name: t('cases:form.clientName') }).fill('Har');
  await captureScreen(device, 'case-form-clients');
  await device.getByRole('button', { name: 'Harbour Lettings', exact: true }).click();
  await device.setStorageFull(true);
  await device.getByRole('button', { name: t('cases:form.submit') }).click();
  await device.getByRole('alert').waitFor();
  await captureScreen(device, 'case-form-storage-full');
});

test('long text and every mark of a card', async ({ firmAdmin, openMemberDevice }) => {
  const device = await openMemberDevice('officer');
  const caseId = await pushCase(firmAdmin, {
    title: 'Condition of the party wall, cellar and shared staircase before the works at no. 16',
    clientName: 'The Residents’ Association of Elm Court, Elm Mews and Upper Elm Gardens',
    assigneeId: device.account.member.id,
  });
  await pushAcceptedMutations(firmAdmin, [buildReportSave({ caseId, body: 'First draft' })]);
  await pushAcceptedMutations(device.account, [buildReportSave({ caseId, body: 'Second draft' })]);
  const { member } = await joinAsMember(firmAdmin);
  const secondCaseId = await pushCase(device.account);
  await pushAcceptedMutations(firmAdmin, [
    buildMutation('case.update', { id: secondCaseId, assigneeId: member.id }),
  ]);
  await firmAdmin.patch(`/members/${member.id}`, { active: false });
  await device.reload();
  await device.getByRole('button', { name: 'party wall' }).waitFor();
  await captureScreen(device, 'cases-long-text');
});

test('first sync', async ({ firmAdmin, openDevice, t }) => {
  const device = await openDevice('iPhone');
  await device.route('**/sync/pull*', () => {});
  await device.getByLabel(t('auth:email')).fill(firmAdmin.email);
  await device.getByLabel(t('auth:password'), { exact: true }).fill(firmAdmin.password);
  await device.keyboard.press('Enter');
  await device.getByText(t('cases:firstSync.title')).waitFor();
  await captureScreen(device, 'cases-first-sync');
  await device.setAirplaneMode(true);
  await captureScreen(device, 'cases-first-sync-offline');
});
