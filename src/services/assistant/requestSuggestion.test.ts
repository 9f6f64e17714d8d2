import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import { addCase, readCaseRows } from '../../../test/helpers/testDevice';
import { requestSuggestion } from './requestSuggestion';

const firm = setUpFakeServer();
let device;
let input;

function sendRequest() {
  return requestSuggestion(device.session, input, new AbortController().signal);
}

beforeEach(async () => {
  device = await firm.createAdminDevice();
  const rows = await readCaseRows(device, await addCase(device));
  const { initialFirmContext } = device.session;
  input = { ...initialFirmContext, action: 'draft', caseRow: rows.cases[0], rows, body: '' };
});
afterEach(() => jest.useRealTimers());

it('syncs a new case before the request', async () => {
  await sendRequest();

  const paths = device.platform.network.requests.map(({ path }) => path);
  expect(paths.slice(-3)).toEqual(['/sync/push', '/sync/pull', '/ai/draft']);
});

it('restores the name of the client in the suggestion', async () => {
  firm.server.assistant.suggestion = 'At the request of [CLIENT].';

  expect(await sendRequest()).toMatchObject({ suggestion: 'At the request of Harbour Lettings.' });
});

it('times out after 30 seconds, even if the sync is still running', async () => {
  jest.useFakeTimers();
  jest.spyOn(device.session.syncEngine, 'runSync').mockReturnValue(new Promise(() => {}));

  const request = sendRequest();
  jest.advanceTimersByTime(30_000);

  await expect(request).rejects.toMatchObject({ code: 'request_timeout' });
});
