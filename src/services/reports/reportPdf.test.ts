import { readFileSync } from 'node:fs';
import { fetchAuditEvents, pushAcceptedMutations, pushCase } from '../../../test/helpers/apiClient';
import { buildReportFinalise, buildReportSave } from '../../../test/helpers/mutationBuilders';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import { readCaseRows } from '../../../test/helpers/testDevice';
import { prepareReportPdf } from './reportPdf';

const firm = setUpFakeServer();

/** Returns a device that has downloaded the PDF of a report once. */
async function downloadPdf(buildReport) {
  const caseId = await pushCase(firm.admin);
  await pushAcceptedMutations(firm.admin, [buildReport({ caseId })]);
  const device = await firm.createAdminDevice();
  const [report] = (await readCaseRows(device, caseId)).reports;
  const request = { report, title: 'Report v1', signal: new AbortController().signal };
  device.platform.network.stubNextResponse(`/reports/${report.id}/pdf`, 200, Buffer.from('%PDF'));
  await prepareReportPdf(device.session, request);
  return { device, caseId, request };
}

it('provides a final PDF offline after its first download', async () => {
  const { device, request } = await downloadPdf(buildReportFinalise);
  device.platform.connectivity.setConnected(false);

  const { path } = await prepareReportPdf(device.session, request);

  expect(readFileSync(path, 'utf8')).toBe('%PDF');
});

it('audits the use of a cached PDF', async () => {
  const { device, caseId, request } = await downloadPdf(buildReportFinalise);

  await prepareReportPdf(device.session, request);
  await device.session.runBackgroundTasks();

  const auditEvents = await fetchAuditEvents(firm.admin, caseId);
  expect(auditEvents.filter(({ action }) => action === 'export')).toHaveLength(1);
});

it('never provides an earlier PDF of a draft', async () => {
  const { device, request } = await downloadPdf(buildReportSave);
  device.platform.connectivity.setConnected(false);

  await expect(prepareReportPdf(device.session, request)).rejects.toMatchObject({
    code: 'network_unreachable',
  });
});
