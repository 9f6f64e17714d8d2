/** @jest-environment ./test/jest/timeZoneEnvironment.js */
import { pushCase } from '../../../test/helpers/apiClient';
import { pushCaseInStatus } from '../../../test/helpers/pushCaseInStatus';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import { addNote } from '../../../test/helpers/testDevice';

const firm = setUpFakeServer();
let device;
let caseId;

const getSchedule = () => device.platform.notifications.scheduledNotifications;
const updateSchedule = () => device.session.reminderScheduler.updateSchedule();

beforeEach(async () => {
  setTimeZone('UTC');
  caseId = await pushCaseInStatus(firm.admin, 'review', { dueDate: '2099-06-30' });
  device = await firm.createAdminDevice();
  await updateSchedule();
});

it("schedules two reminders for the member's own case", () => {
  expect(getSchedule()).toMatchObject([{ caseId }, { caseId }]);
});

it('follows a changed due date', async () => {
  await device.session.writer.commitMutation('case.update', { id: caseId, dueDate: '2099-07-15' });

  await updateSchedule();

  expect(getSchedule()[1].timestamp).toBe(Date.parse('2099-07-15T08:00:00Z'));
});

it.each([
  ['case.update', { assigneeId: null }],
  ['case.transition', { fromStatus: 'review', toStatus: 'closed' }],
  ['case.withdraw', { reason: 'Duplicate' }],
])('cancels the reminders after %s with %j', async (type, payload) => {
  await device.session.writer.commitMutation(type, { id: caseId, ...payload });

  await updateSchedule();

  expect(getSchedule()).toEqual([]);
});

it('follows the language', async () => {
  await device.runtime.preferences.updateValues({ language: 'fr' });

  await updateSchedule();

  expect(getSchedule()[0].title).toBe('Un dossier arrive à échéance demain');
});

it('follows the time zone when the app returns to the foreground', async () => {
  const stopUpdates = device.session.reminderScheduler.start();
  const nextSchedule = new Promise(resolve => {
    device.platform.notifications.replaceScheduledNotifications = resolve;
  });
  setTimeZone('Pacific/Noumea');

  device.platform.lifecycle.setState('active');
  stopUpdates();

  expect((await nextSchedule)[1].timestamp).toBe(Date.parse('2099-06-29T21:00:00Z'));
});

it('schedules a case that a background sync receives', async () => {
  const assigneeId = firm.admin.member.id;
  const newCaseId = await pushCase(firm.admin, { assigneeId, dueDate: '2099-01-15' });

  await device.runtime.runBackgroundTask();

  expect(getSchedule()[0].caseId).toBe(newCaseId);
});

it('does not reschedule after a write that changes no reminder', async () => {
  const replaceSchedule = jest.spyOn(
    device.platform.notifications,
    'replaceScheduledNotifications',
  );
  await addNote(device, caseId, 'Door was locked');

  await updateSchedule();

  expect(replaceSchedule).not.toHaveBeenCalled();
});

it('retries a replacement that failed', async () => {
  jest
    .spyOn(device.platform.notifications, 'replaceScheduledNotifications')
    .mockRejectedValueOnce(new Error('Alarm limit reached'));
  await device.runtime.preferences.updateValues({ reminderTime: '06:45' });
  await updateSchedule();

  await updateSchedule();

  expect(getSchedule()[1].timestamp).toBe(Date.parse('2099-06-30T06:45:00Z'));
});

it('never prompts for the permission', async () => {
  device.platform.permissions.setPermissionStatus('notifications', 'requestable');

  await updateSchedule();

  expect(device.platform.permissions.prompts).toEqual([]);
});

it('leaves nothing scheduled after sign-out', async () => {
  const { reminderScheduler } = device.session;
  await device.runtime.preferences.updateValues({ reminderTime: '06:45' });

  await device.runtime.sessionManager.signOut();
  await reminderScheduler.updateSchedule();

  expect(getSchedule()).toEqual([]);
});
