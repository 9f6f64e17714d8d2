import { readFile } from 'node:fs/promises';
import { getButton, openCase, pressRow } from '../../test/e2e/support/commonSteps';
import { getDemoPhotoPath } from '../../test/e2e/support/demoPhotos';
import { expect, test, type MemberDevice } from '../../test/e2e/support/fixtures';
import {
  describeFile,
  pushAcceptedMutations,
  requireSuccess,
  uploadMedia,
  type TestMember,
} from '../../test/helpers/apiClient';
import {
  buildMutation,
  buildPhotoCreate,
  buildReportFinalise,
} from '../../test/helpers/mutationBuilders';
import { pushCaseInStatus } from '../../test/helpers/pushCaseInStatus';
import { captureScreen } from './support/captureScreen';

// The states that a colleague's change causes while the camera or the viewer is open.

let device: MemberDevice;
let admin: TestMember;
let caseId: string;
let photo: ReturnType<typeof buildPhotoCreate>['payload'];

async function receiveMutations(mutations: unknown[]) {
  await pushAcceptedMutations(admin, mutations);
  await device.runBackgroundTask();
}

function archiveCase() {
  return receiveMutations([
    buildMutation('case.transition', { id: caseId, fromStatus: 'review', toStatus: 'closed' }),
    buildMutation('case.transition', { id: caseId, fromStatus: 'closed', toStatus: 'archived' }),
  ]);
}

function assignCase(assigneeId: string) {
  return receiveMutations([buildMutation('case.update', { id: caseId, assigneeId })]);
}

test.beforeEach(async ({ firmAdmin, openMemberDevice }) => {
  admin = firmAdmin;
  device = await openMemberDevice('officer');
  caseId = await pushCaseInStatus(admin, 'review', { assigneeId: device.account.member.id });
  const content = await readFile(getDemoPhotoPath('front-door.jpg'));
  const creation = buildPhotoCreate({ caseId, caption: 'Street door', ...describeFile(content) });
  photo = creation.payload;
  await pushAcceptedMutations(admin, [creation]);
  await requireSuccess(uploadMedia(admin, { id: photo.id, caseId, kind: 'photo', content }));
  await device.runBackgroundTask();
  await openCase(device);
  await device.getByRole('tab', { name: 'Photos' }).click();
});

test('camera of a reassigned case, then of an archived one', async ({ t }) => {
  await getButton(device, t('media:addPhoto')).click();
  await assignCase(admin.member.id);
  await captureScreen(device, 'camera-access-removed');
  await assignCase(device.account.member.id);
  await archiveCase();
  await captureScreen(device, 'camera-archived');
});

test('protected photo and archived case', async ({ t }) => {
  await pressRow(device, 'Street door');
  await receiveMutations([buildReportFinalise({ caseId, photos: [photo] })]);
  await expect(getButton(device, t('common:actions.share'))).toBeEnabled();
  await expect(device.getByText(t('media:viewer.inFinalReport'))).toBeVisible();
  await captureScreen(device, 'photo-protected');
  await archiveCase();
  await captureScreen(device, 'photo-viewer-archived');
});

test('deleted photo and reassigned case', async () => {
  await pressRow(device, 'Street door');
  await receiveMutations([buildMutation('photo.delete', { id: photo.id, caseId })]);
  await captureScreen(device, 'photo-viewer-deleted');
  await assignCase(admin.member.id);
  await captureScreen(device, 'photo-viewer-access-removed');
});
