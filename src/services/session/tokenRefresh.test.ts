import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import {
  restartDevice,
  syncDevice,
  waitForSessionTransitions,
} from '../../../test/helpers/testDevice';
import { fetchAccount } from '../../api/accountApi';

const firm = setUpFakeServer();

async function createDeviceWithExpiredToken() {
  const device = await firm.createAdminDevice();
  firm.server.expireAccessTokens();
  return device;
}

async function getStatusAfterSync(device) {
  await device.session.syncEngine.runSync();
  await waitForSessionTransitions(device);
  return device.sessionState.status;
}

it('refreshes and retries after a 401', async () => {
  const { session } = await createDeviceWithExpiredToken();

  const { member } = await fetchAccount(session.api);

  expect(member.id).toBe(firm.admin.member.id);
});

it('shares one refresh between concurrent requests', async () => {
  const { session, platform } = await createDeviceWithExpiredToken();

  await Promise.all([fetchAccount(session.api), fetchAccount(session.api)]);

  expect(platform.network.listRequests('/auth/refresh')).toHaveLength(1);
});

it('uses the refreshed tokens after a restart', async () => {
  const device = await createDeviceWithExpiredToken();
  await syncDevice(device);
  const restartedDevice = await restartDevice(device);

  await syncDevice(restartedDevice);

  expect(restartedDevice.platform.network.listRequests('/auth/refresh')).toEqual([]);
});

it('signs out when the refresh gets a 401', async () => {
  const device = await firm.createAdminDevice();
  firm.server.expireSessions();

  expect(await getStatusAfterSync(device)).toBe('signed_out');
});

it('signs out when the retry gets a second 401', async () => {
  const device = await firm.createAdminDevice();
  device.platform.network.stubNextResponse('/sync/pull', 401);
  device.platform.network.stubNextResponse('/sync/pull', 401);

  expect(await getStatusAfterSync(device)).toBe('signed_out');
});

it('stays signed in when the refresh cannot reach the server', async () => {
  const device = await createDeviceWithExpiredToken();
  device.platform.network.dropNextRequest('/auth/refresh');

  expect(await getStatusAfterSync(device)).toBe('ready');
});

it('stays signed in when the refresh gets a 503', async () => {
  const device = await createDeviceWithExpiredToken();
  device.platform.network.stubNextResponse('/auth/refresh', 503);

  expect(await getStatusAfterSync(device)).toBe('ready');
});

it('refreshes again after the response to a refresh was lost', async () => {
  const device = await createDeviceWithExpiredToken();
  device.platform.network.dropNextResponse('/auth/refresh');
  await device.session.syncEngine.runSync();

  await expect(syncDevice(device)).resolves.toBeUndefined();
});
