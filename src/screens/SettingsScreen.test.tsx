import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../test/helpers/pressControl';
import { renderApp } from '../../test/helpers/renderApp';
import { setUpFakeServer } from '../../test/helpers/setUpFakeServer';
import {
  overwriteHeader,
  overwritePagesWith,
  restartWithDamage,
} from '../../test/helpers/storeDamage';
import { pushCase } from '../../test/helpers/apiClient';
import { addCase } from '../../test/helpers/testDevice';
import { dropRequest } from '../../test/platform/testNetwork';

const firm = setUpFakeServer();

async function openSettings(device) {
  await renderApp(device);
  await pressControl('tab', 'Settings');
}

async function returnAfterOneHour({ platform }) {
  await act(async () => platform.lifecycle.setState('background'));
  const returnTime = Date.now() + 3_600_000;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(returnTime);
  await act(async () => platform.lifecycle.setState('active'));
  clock.mockRestore();
}

it('changes the language', async () => {
  await openSettings(await firm.createAdminDevice());

  await pressButton(/Language/);
  fireEvent.press(screen.getByRole('radio', { name: 'Français' }));

  expect(await screen.findByRole('tab', { name: 'Réglages' })).toBeOnTheScreen();
});

it('sends pending work on "Sync now"', async () => {
  const device = await firm.createAdminDevice();
  await addCase(device);
  device.platform.network.setInterceptor(dropRequest);
  await openSettings(device);
  await screen.findByText('1 pending');
  device.platform.network.setInterceptor(null);

  await pressButton('Sync now');

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

it('offers to sync pending work before signing out', async () => {
  const device = await firm.createAdminDevice();
  await addCase(device);
  device.platform.network.setInterceptor(dropRequest);
  await openSettings(device);
  await pressButton('Sign out');
  await screen.findByText('1 item is waiting to be sent');
  device.platform.network.setInterceptor(null);

  await pressButton('Sync first');

  expect(await screen.findByText(/Everything has been sent/)).toBeOnTheScreen();
});

it('hides the audit trail from an officer', async () => {
  await openSettings(await firm.createMemberDevice('officer'));
  await screen.findByText('Export backup');

  expect(screen.queryByText('Audit trail')).not.toBeOnTheScreen();
});

describe('the app lock over an open sheet', () => {
  let authentication;

  beforeEach(async () => {
    const device = await firm.createAdminDevice();
    authentication = device.platform.deviceAuthentication;
    await openSettings(device);
    await pressButton(/Language/);
    Object.assign(authentication, { hasPasscode: true, promptResult: false });
    await returnAfterOneHour(device);
    await screen.findByRole('button', { name: 'Unlock', busy: false });
  });

  it('hides the sheet from screen readers', () => {
    expect(screen.queryByRole('radio', { name: 'Français' })).not.toBeOnTheScreen();
  });

  it('prompts once without being asked', () => {
    expect(authentication.promptCount).toBe(1);
  });

  it('returns to the sheet after unlocking', async () => {
    authentication.promptResult = true;

    await pressButton('Unlock');

    expect(await screen.findByRole('radio', { name: 'Français' })).toBeOnTheScreen();
  });
});

it.each([
  ['Your cases could not be opened', overwriteHeader],
  ['Jurat ran into a problem', overwritePagesWith('Leak at Quay Street')],
])('recovers the cases from the screen "%s"', async (heading, damageContent) => {
  await pushCase(firm.admin, { title: 'Leak at Quay Street' });
  await renderApp(await restartWithDamage(await firm.createAdminDevice(), damageContent));
  await screen.findByText(heading);

  await pressButton('Recover');
  await pressButton('Go to cases');

  expect(await screen.findByText('Leak at Quay Street')).toBeOnTheScreen();
});
