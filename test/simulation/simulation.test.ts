import { setUpTestServer } from '../helpers/setUpTestServer';
import { deleteTestStorage } from '../platform/testStorage';
import { runSimulation } from './runSimulation';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 8);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

// Small pages make most pulls span several requests, between which the faults strike.
const server = setUpTestServer({ maxPullRowCount: 6 });

afterEach(() => {
  deleteTestStorage();
  server.logLines.length = 0;
});

function overridePullFields(fields) {
  return async (request, sendRequest) => {
    const response = await sendRequest();
    return request.path === '/sync/pull'
      ? { ...response, data: JSON.stringify({ ...JSON.parse(response.data), ...fields }) }
      : response;
  };
}

it.each(SEEDS)('loses nothing with seed %i', async seed => {
  expect(await runSimulation(server, seed)).toEqual([]);
});

it('fails when the server sends neither removals nor resets', async () => {
  const interceptor = overridePullFields({ removedCaseIds: [], resetRequired: false });

  expect(await runSimulation(server, 1, interceptor)).toContain(
    'a phone holds exactly what its member may see',
  );
});
