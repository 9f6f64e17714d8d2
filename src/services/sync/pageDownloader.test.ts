import { pushAcceptedMutations, pushCase } from '../../../test/helpers/apiClient';
import { buildNoteCreate } from '../../../test/helpers/mutationBuilders';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import { readCaseRows, signInDevice, startDevice } from '../../../test/helpers/testDevice';
import { timeOutRequest } from '../../../test/platform/testNetwork';
import { MAX_PAGE_BYTES } from './pageDownloader';

const firm = setUpFakeServer();

afterEach(() => jest.restoreAllMocks());

/** Advances `Date.now` by each response's transfer time, and times out those that take too long. */
function limitBandwidth({ platform }, bytesPerSecond) {
  let currentTimeMs = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => currentTimeMs);
  platform.network.setInterceptor(async (request, sendRequest) => {
    const response = await sendRequest();
    const durationMs = (response.data.length / bytesPerSecond) * 1000;
    currentTimeMs += durationMs;
    return durationMs > request.config.timeout ? timeOutRequest(request) : response;
  });
}

it('completes a first sync of 500 KB at 16 KB per second', async () => {
  const caseId = await pushCase(firm.admin);
  const buildLongNote = () => buildNoteCreate({ caseId, text: 'x'.repeat(10_000) });
  await pushAcceptedMutations(firm.admin, Array.from({ length: 50 }, buildLongNote));
  const device = await startDevice(firm.server.baseUrl);
  await signInDevice(device, firm.admin);
  limitBandwidth(device, 16_000);

  await device.session.syncEngine.runSync();
  await device.session.syncEngine.runSync();
  await device.session.syncEngine.runSync();

  expect((await readCaseRows(device, caseId)).notes).toHaveLength(50);
});

it('returns to the full page size once a page arrives quickly', async () => {
  const device = await firm.createAdminDevice();
  device.platform.network.timeOutNextRequest('/sync/pull');
  await device.session.syncEngine.runSync();
  firm.server.setPullPageSize(1);
  limitBandwidth(device, 1_000_000);

  await device.session.syncEngine.runFullSync();

  const { query } = device.platform.network.listRequests('/sync/pull').at(-1);
  expect(Number(query.maxBytes)).toBe(MAX_PAGE_BYTES);
});
