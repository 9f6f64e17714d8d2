import { writeFileSync, readdirSync } from 'node:fs';
import { signUpUser, TEST_PASSWORD } from '../../../test/helpers/apiClient';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import {
  addCase,
  addSyncedCase,
  readCaseRows,
  restartDevice,
  signInDevice,
  startDevice,
  stopDevice,
  syncDevice,
} from '../../../test/helpers/testDevice';
import { createTestStorage } from '../../../test/platform/testStorage';

const firm = setUpFakeServer();

async function createDeviceWithoutFirm() {
  const device = await startDevice(firm.server.baseUrl);
  await signInDevice(device, await signUpUser(firm.server.baseUrl));
  return device;
}

async function restartWithDamagedStore(device) {
  const { databaseDirectory } = device.platform.sqlite;
  const { memberId } = device.session.account;
  await stopDevice(device);
  const fileName = readdirSync(databaseDirectory).find(name => name.startsWith(memberId));
  writeFileSync(`${databaseDirectory}/${fileName}`, 'This is not a database');
  return startDevice(device.serverUrl, device.platform.storage);
}

it('asks for a firm after sign-up', async () => {
  const device = await startDevice(firm.server.baseUrl);

  await device.runtime.sessionManager.signUp({
    email: 'ines@example.org',
    password: TEST_PASSWORD,
    displayName: 'Inès Moreau',
  });

  expect(device.sessionState).toEqual({ status: 'firm_required', email: 'ines@example.org' });
});

it('accepts a case before the first sync of a new firm', async () => {
  const device = await createDeviceWithoutFirm();
  await device.runtime.sessionManager.createFirm({ name: 'Moreau & Associés' });

  const caseId = await addCase(device);

  expect((await readCaseRows(device, caseId)).cases).toHaveLength(1);
});

it('enters the firm on a second attempt when the response to joining was lost', async () => {
  const device = await createDeviceWithoutFirm();
  const request = { inviteCode: firm.admin.firm.inviteCode };
  device.platform.network.dropNextResponse('/firms/join');
  await Promise.allSettled([device.runtime.sessionManager.joinFirm(request)]);

  await device.runtime.sessionManager.joinFirm(request);

  expect(device.session.initialFirmContext.actor.role).toBe('officer');
});

it('rejects a sign-in without a connection', async () => {
  const device = await startDevice(firm.server.baseUrl);
  device.platform.connectivity.setConnected(false);

  await expect(signInDevice(device, firm.admin)).rejects.toMatchObject({
    code: 'network_unreachable',
  });
});

it('restores the session at launch without a request', async () => {
  const device = await restartDevice(await firm.createAdminDevice());

  expect(device.sessionState.status).toBe('ready');
  expect(device.platform.network.requests).toEqual([]);
});

it('ignores the tokens that an earlier installation left in the keychain', async () => {
  const { secrets } = (await firm.createAdminDevice()).platform.storage;

  const device = await startDevice(firm.server.baseUrl, { ...createTestStorage(), secrets });

  expect(device.sessionState.status).toBe('signed_out');
});

it('reports a store that cannot be opened', async () => {
  const device = await restartWithDamagedStore(await firm.createAdminDevice());

  expect(device.sessionState.status).toBe('store_damaged');
});

it('downloads the cases again into a replaced store', async () => {
  const originalDevice = await firm.createAdminDevice();
  const caseId = await addSyncedCase(originalDevice);
  const device = await restartWithDamagedStore(originalDevice);

  await device.runtime.sessionManager.replaceDamagedStore();
  await syncDevice(device);

  expect((await readCaseRows(device, caseId)).cases).toHaveLength(1);
});

it('keeps the damaged file when it replaces the store', async () => {
  const device = await restartWithDamagedStore(await firm.createAdminDevice());

  await device.runtime.sessionManager.replaceDamagedStore();

  expect(readdirSync(device.platform.sqlite.databaseDirectory)).toContainEqual(
    expect.stringMatching(/^damaged-/),
  );
});
