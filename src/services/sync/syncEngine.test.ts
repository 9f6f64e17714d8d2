import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import { addCase, readQueueCounts, restartDevice } from '../../../test/helpers/testDevice';

const firm = setUpFakeServer();

it('shares one run between simultaneous requests', async () => {
  const { session, platform } = await firm.createAdminDevice();
  const previousRequestCount = platform.network.requests.length;

  await Promise.all([session.syncEngine.runSync(), session.syncEngine.runSync()]);

  expect(platform.network.requests).toHaveLength(previousRequestCount + 1);
});

it('runs again for a write made during a run', async () => {
  const device = await firm.createAdminDevice();
  let secondRun;
  device.platform.network.interceptNextRequest('/sync/pull', async (_request, sendRequest) => {
    await addCase(device);
    secondRun = device.session.syncEngine.runSync();
    return sendRequest();
  });

  await device.session.syncEngine.runSync();
  await secondRun;

  expect(await readQueueCounts(device)).toMatchObject({ pendingCount: 0 });
});

it('reports why a run failed', async () => {
  const { session, platform } = await firm.createAdminDevice();
  platform.network.timeOutNextRequest('/sync/pull');

  await session.syncEngine.runSync();

  expect(session.syncEngine.status.getState()).toMatchObject({
    isSyncing: false,
    error: { code: 'request_timeout' },
  });
});

it('remembers the last sync through a restart', async () => {
  const device = await firm.createAdminDevice();
  const { lastSyncedAt } = device.session.syncEngine.status.getState();

  const { session } = await restartDevice(device);

  expect(session.syncEngine.status.getState().lastSyncedAt).toBe(lastSyncedAt);
});
