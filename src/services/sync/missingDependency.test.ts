import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { pushCase } from '../../../test/helpers/apiClient';
import { buildReportFinalise } from '../../../test/helpers/mutationBuilders';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import {
  addDraft,
  addNote,
  readCaseRows,
  readQueueCounts,
  syncDevice,
} from '../../../test/helpers/testDevice';
import { retryFailedItems } from '../syncQueue/failedItems';

const firm = setUpFakeServer();
const caseId = randomUUID();
let device;

beforeEach(async () => {
  device = await firm.createAdminDevice();
});
afterEach(() => jest.restoreAllMocks());

async function syncNowAndAfterDays(dayCount) {
  await syncDevice(device);
  jest.spyOn(Date, 'now').mockReturnValue(addDays(new Date(), dayCount).getTime());
  await syncDevice(device);
}

describe('a note whose case the server lacks', () => {
  beforeEach(() => addNote(device, caseId, 'Door was locked'));

  it('is still pending after 6 days', async () => {
    await syncNowAndAfterDays(6);

    expect(await readQueueCounts(device)).toEqual({ pendingCount: 1, failedCount: 0 });
  });

  it('has failed after 8 days', async () => {
    await syncNowAndAfterDays(8);

    expect(await readQueueCounts(device)).toEqual({ pendingCount: 0, failedCount: 1 });
  });

  it('fails again at once if it is retried too early', async () => {
    await syncNowAndAfterDays(8);

    await retryFailedItems(device.session);
    await syncDevice(device);

    expect(await readQueueCounts(device)).toEqual({ pendingCount: 0, failedCount: 1 });
  });

  it('is delivered by a retry once the case has arrived', async () => {
    await syncNowAndAfterDays(8);
    await pushCase(firm.admin, { id: caseId });

    await retryFailedItems(device.session);
    await syncDevice(device);

    expect((await readCaseRows(await firm.createAdminDevice(), caseId)).notes).toHaveLength(1);
  });
});

it('finalises a report whose save and finalisation both failed and are retried', async () => {
  const draft = await addDraft(device, caseId, 'I attended');
  await device.session.writer.commitMutation('report.finalise', buildReportFinalise(draft).payload);
  await syncNowAndAfterDays(8);
  await pushCase(firm.admin, { id: caseId });

  await retryFailedItems(device.session);
  await syncDevice(device);

  expect((await readCaseRows(device, caseId)).reports).toMatchObject([{ status: 'final' }]);
});
