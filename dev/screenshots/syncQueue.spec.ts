import { getErrorDetail } from '@jurat/domain/errors';
import type { Mutation } from '@jurat/domain/mutations/schemas';
import type { Route } from '@playwright/test';
import { getDemoPhotoPath } from '../../test/e2e/support/demoPhotos';
import type { Device } from '../../test/e2e/support/device';
import { test } from '../../test/e2e/support/fixtures';
import { pushAcceptedMutations, pushCase } from '../../test/helpers/apiClient';
import { buildMutation } from '../../test/helpers/mutationBuilders';
import { captureScreen } from './support/captureScreen';

const CASE_TITLE = 'Water damage, second-floor flat';
const NOTE_TEXT =
  'Bedroom ceiling has a brown stain in the north corner, about 120 cm across and damp to the touch. The tenant says that it appeared on Sunday night.';

let device: Device;
let caseId: string;

function pressLastButton(name: string): Promise<void> {
  return device.getByRole('button', { name }).last().click();
}

function rejectMutations(route: Route): Promise<void> {
  const mutations: Mutation[] = route.request().postDataJSON().mutations;
  const error = getErrorDetail('case_archived');
  const results = mutations.map(({ id }) => ({ id, outcome: 'rejected', error }));
  return route.fulfill({ json: { results } });
}

function refuseUpload(route: Route): Promise<void> {
  const error = getErrorDetail('server_storage_full');
  return route.fulfill({ status: error.status, json: { error } });
}

test.beforeEach(async ({ firmAdmin, openMemberDevice, t }) => {
  const officerDevice = await openMemberDevice('officer');
  device = officerDevice;
  caseId = await pushCase(firmAdmin, {
    title: CASE_TITLE,
    assigneeId: officerDevice.account.member.id,
  });
  await device.reload();
  await pressLastButton(CASE_TITLE);
  await device.setAirplaneMode(true);
  await pressLastButton(t('media:addNote'));
  await device.getByRole('textbox', { name: t('notes:editor.label') }).fill(NOTE_TEXT);
});

test('pending and failed uploads', async ({ t }) => {
  await pressLastButton(t('notes:editor.save'));
  await device.getByRole('tab', { name: t('caseDetail:sections.photos') }).click();
  await pressLastButton(t('media:addPhoto'));
  await device.pickFiles(device.getByRole('button', { name: t('camera:pickFromGallery') }), [
    getDemoPhotoPath('front-door.jpg'),
    getDemoPhotoPath('damp-ceiling.jpg'),
    getDemoPhotoPath('electricity-meter.jpg'),
  ]);
  await device.getByText(t('camera:import.addedCount', { count: 3 })).waitFor();
  await device.reload();
  await device.getByText(t('sync:banner.offline')).waitFor();
  await captureScreen(device, 'sync-badge-offline');
  await pressLastButton(t('sync:state.offline'));
  await captureScreen(device, 'sync-queue-offline');
  await pressLastButton(t('sync:numberedPhoto', { number: 1 }));
  await captureScreen(device, 'sync-queue-pending-photo');
  await pressLastButton(t('common:actions.close'));

  await device.route('**/media', refuseUpload);
  await device.setAirplaneMode(false);
  await device.getByText(`${t('sync:queue.failed')} · 3`).waitFor({ timeout: 30_000 });
  await device.route('**/sync/**', route => route.abort());
  await pressLastButton(t('sync:numberedPhoto', { number: 3 }));
  await captureScreen(device, 'sync-queue-failed-photo');
  await pressLastButton(t('common:actions.retry'));
  await device.getByText(t('sync:banner.unreachable')).last().waitFor();
  await captureScreen(device, 'sync-queue-failed');

  await device.unrouteAll();
  await pressLastButton(t('sync:queue.retryAll'));
  await device.getByText(t('sync:queue.emptyTitle')).waitFor();
  await captureScreen(device, 'sync-queue-empty');
});

test('rejected note', async ({ t }) => {
  await device.route('**/sync/push*', rejectMutations);
  await pressLastButton(t('notes:editor.save'));
  await device.getByRole('tab', { name: t('caseDetail:sections.notes') }).click();
  await pressLastButton(t('notes:actions'));
  await pressLastButton(t('notes:retract.action'));
  await pressLastButton(t('notes:retract.confirm'));
  await pressLastButton(t('sync:state.offline'));
  await device.setAirplaneMode(false);
  await device
    .getByRole('button', { name: t('errors:case_archived') })
    .first()
    .click();
  await captureScreen(device, 'sync-queue-rejected-note');
  await pressLastButton(t('common:actions.discard'));
  await captureScreen(device, 'sync-queue-discard');
});

test('unsaved note of a removed case', async ({ firmAdmin, t }) => {
  await pushAcceptedMutations(firmAdmin, [
    buildMutation('case.update', { id: caseId, assigneeId: null }),
  ]);
  await device.setAirplaneMode(false);
  await device.getByText(t('notes:editor.accessRemoved')).waitFor();
  await device.reload();
  await pressLastButton(t('sync:failedCount', { count: 1 }));
  await captureScreen(device, 'sync-queue-removed-case');
  await pressLastButton(t('sync:draftTitle.note'));
  await captureScreen(device, 'sync-queue-unsaved-note');
});
