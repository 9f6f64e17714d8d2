import { act, fireEvent, screen } from '@testing-library/react-native';
import { joinAsMember, pushCase } from '../../test/helpers/apiClient';
import { pressControl } from '../../test/helpers/pressControl';
import { renderApp } from '../../test/helpers/renderApp';
import { setUpFakeServer } from '../../test/helpers/setUpFakeServer';
import { syncDevice } from '../../test/helpers/testDevice';

const firm = setUpFakeServer();

async function openTeam(device) {
  await renderApp(device);
  await pressControl('tab', 'Settings');
  fireEvent.press(await screen.findByText('Team'));
  await screen.findByText('Invite code');
}

it('shows workloads offline, and disables changes', async () => {
  const officer = await joinAsMember(firm.admin);
  await pushCase(firm.admin, { assigneeId: officer.member.id });
  const device = await firm.createAdminDevice();
  device.platform.connectivity.setConnected(false);
  await openTeam(device);

  fireEvent.press(await screen.findByText('1 open case'));

  expect(await screen.findByLabelText('Deactivate member')).toBeDisabled();
});

it('reactivates a deactivated member', async () => {
  const officer = await joinAsMember(firm.admin);
  const { id, displayName } = officer.member;
  await firm.admin.patch(`/members/${id}`, { active: false });
  await openTeam(await firm.createAdminDevice());
  fireEvent.press(await screen.findByText(displayName));

  fireEvent.press(await screen.findByLabelText('Reactivate member'));

  await screen.findByText(`${displayName} can sign in again`);
  expect((await officer.get('/sync/pull')).status).toBe(200);
});

it('closes when its admin is demoted', async () => {
  const otherAdmin = await joinAsMember(firm.admin, 'admin');
  const device = await firm.createAdminDevice();
  await openTeam(device);

  await act(async () => {
    await otherAdmin.patch(`/members/${firm.admin.member.id}`, { role: 'clerk' });
    await syncDevice(device);
  });

  await screen.findByText('Clerk · Marlow & Finch');
  expect(screen.queryByText('Team')).not.toBeOnTheScreen();
});
