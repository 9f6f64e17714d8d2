import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../test/helpers/pressControl';
import { pushAcceptedMutations } from '../../test/helpers/apiClient';
import { buildCaseCreate } from '../../test/helpers/mutationBuilders';
import { renderApp } from '../../test/helpers/renderApp';
import { setUpFakeServer } from '../../test/helpers/setUpFakeServer';
import { addSyncedCase } from '../../test/helpers/testDevice';
import { THEMES } from '../constants/theme';

const firm = setUpFakeServer();
let device;
let caseId;

beforeEach(async () => {
  device = await firm.createAdminDevice();
  caseId = await addSyncedCase(device, { title: 'Party wall', assigneeId: firm.admin.member.id });
});

it('shows an overdue case in red', async () => {
  const caseCreate = buildCaseCreate({ dueDate: '2020-01-31' });
  await pushAcceptedMutations(firm.admin, [{ ...caseCreate, occurredAt: '2020-01-06T09:00:00Z' }]);
  await renderApp(device);

  fireEvent.press(await screen.findByRole('tab', { name: 'Agenda' }));

  expect(await screen.findByText(/^Due .* days overdue$/)).toHaveStyle({
    color: THEMES.light.variants.red.foreground,
  });
});

it('schedules reminders once they are turned on from the Agenda', async () => {
  device.platform.permissions.setPermissionStatus('notifications', 'requestable');
  await renderApp(device);
  await pressControl('tab', 'Agenda');

  fireEvent.press(await screen.findByText('Turn on reminders'));

  await waitFor(() => expect(device.platform.notifications.scheduledNotifications).toHaveLength(2));
});

it("offers the phone's settings after the permission is refused", async () => {
  device.platform.permissions.setPermissionStatus('notifications', 'requestable');
  device.platform.permissions.setPromptResult('notifications', 'blocked');
  await renderApp(device);
  await pressControl('tab', 'Agenda');

  fireEvent.press(await screen.findByText('Turn on reminders'));

  expect(await screen.findByText('Open settings')).toBeOnTheScreen();
});

it('opens the case of the reminder that launched the app', async () => {
  jest
    .spyOn(device.platform.notifications, 'subscribeToPresses')
    .mockImplementationOnce(listener => {
      listener(caseId);
      return jest.fn();
    });

  await renderApp(device);

  expect(await screen.findByRole('heading', { name: 'Party wall' })).toBeOnTheScreen();
});

it("opens the member's own Agenda for a grouped reminder", async () => {
  await addSyncedCase(device, { title: 'Unassigned inventory' });
  await renderApp(device);

  await act(async () => device.platform.notifications.pressNotification(null));

  expect(await screen.findByText('Tuesday 30 June 2099 · 1')).toBeOnTheScreen();
});
