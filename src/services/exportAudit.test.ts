import { randomUUID } from 'node:crypto';
import { fetchAuditEvents } from '../../test/helpers/apiClient';
import { setUpFakeServer } from '../../test/helpers/setUpFakeServer';
import { addCase, restartDevice, signInDevice } from '../../test/helpers/testDevice';

const firm = setUpFakeServer();

async function fetchExportEvents() {
  return (await fetchAuditEvents(firm.admin)).filter(event => event.action === 'export');
}

it('sends an export made offline after a restart', async () => {
  const offlineDevice = await firm.createAdminDevice();
  offlineDevice.platform.connectivity.setConnected(false);
  await offlineDevice.session.exportAudit.recordExport({ kind: 'backup', caseCount: 3 });
  const device = await restartDevice(offlineDevice);

  await device.session.runBackgroundTasks();

  expect(await fetchExportEvents()).toMatchObject([{ detail: '{"kind":"backup","caseCount":3}' }]);
});

it('records one event when the first response is lost', async () => {
  const { session, platform } = await firm.createAdminDevice();
  await session.exportAudit.recordExport({ kind: 'backup' });
  platform.network.dropNextResponse('/audit');
  await session.runBackgroundTasks();

  await session.runBackgroundTasks();

  expect(platform.network.listRequests('/audit')).toHaveLength(2);
  expect(await fetchExportEvents()).toHaveLength(1);
});

it('does not send a confirmed export again', async () => {
  const { session, platform } = await firm.createAdminDevice();
  await session.exportAudit.recordExport({ kind: 'backup' });
  await session.runBackgroundTasks();

  await session.runBackgroundTasks();

  expect(platform.network.listRequests('/audit')).toHaveLength(1);
});

it('holds back the export of a case until the server has that case', async () => {
  const device = await firm.createAdminDevice();
  const caseId = await addCase(device);
  await device.session.exportAudit.recordExport({ kind: 'media', caseId });

  await device.session.exportAudit.sendPendingExports();
  await device.session.runBackgroundTasks();

  expect(await fetchExportEvents()).toMatchObject([{ caseId }]);
});

it('records the export of a discarded case without the case', async () => {
  const { session } = await firm.createAdminDevice();
  await session.exportAudit.recordExport({ kind: 'media', caseId: randomUUID() });

  await session.runBackgroundTasks();

  expect(await fetchExportEvents()).toMatchObject([{ caseId: null }]);
});

it('keeps a queued export through a sign-out', async () => {
  const device = await firm.createAdminDevice();
  await device.session.exportAudit.recordExport({ kind: 'backup' });
  await device.runtime.sessionManager.signOut();
  await signInDevice(device, firm.admin);

  await device.session.runBackgroundTasks();

  expect(await fetchExportEvents()).toHaveLength(1);
});
