import { fireEvent, screen } from '@testing-library/react-native';
import { signUpUser } from '../../test/helpers/apiClient';
import { renderApp } from '../../test/helpers/renderApp';
import { setUpFakeServer } from '../../test/helpers/setUpFakeServer';
import { signInDevice, startDevice } from '../../test/helpers/testDevice';

const firm = setUpFakeServer();

function submitSignIn(email, password) {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('signs in with an e-mail address typed in capitals and with a stray space', async () => {
  await renderApp(await startDevice(firm.server.baseUrl));

  submitSignIn(`${firm.admin.email.toUpperCase()} `, firm.admin.password);

  expect(await screen.findByRole('tab', { name: 'Cases' })).toBeOnTheScreen();
});

it('says that the password is incorrect', async () => {
  await renderApp(await startDevice(firm.server.baseUrl));

  submitSignIn(firm.admin.email, 'wrong password');

  expect(await screen.findByText(/password is incorrect/)).toBeOnTheScreen();
});

it('says that the server cannot be reached when offline', async () => {
  const device = await startDevice(firm.server.baseUrl);
  device.platform.connectivity.setConnected(false);
  await renderApp(device);

  submitSignIn(firm.admin.email, firm.admin.password);

  expect(await screen.findByText(/server cannot be reached/)).toBeOnTheScreen();
});

it('explains an expired session', async () => {
  const device = await firm.createAdminDevice();
  firm.server.expireSessions();

  await renderApp(device);

  expect(await screen.findByText(/Your session has expired/)).toBeOnTheScreen();
});

it('asks for the server first when the build has no default', async () => {
  await renderApp(await startDevice(null));

  expect(screen.getByLabelText('Server address')).toBeOnTheScreen();
});

it('says that an invite code is unknown', async () => {
  const device = await startDevice(firm.server.baseUrl);
  await signInDevice(device, await signUpUser(firm.server.baseUrl));
  await renderApp(device);

  fireEvent.changeText(screen.getByLabelText('Invite code'), 'zzzz zzzz');
  fireEvent.press(screen.getByRole('button', { name: 'Join firm' }));

  expect(await screen.findByText('No firm has this invite code.')).toBeOnTheScreen();
});
