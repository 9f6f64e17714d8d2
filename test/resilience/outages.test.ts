import { setTimeout as sleep } from 'node:timers/promises';
import {
  createFirmWithAdmin,
  describeFile,
  pullAll,
  pushAcceptedMutations,
  requireSuccess,
  uploadMedia,
} from '../helpers/apiClient';
import { terminateConnections } from '../helpers/databaseServer';
import { buildCaseCreate, buildNoteCreate, buildPhotoCreate } from '../helpers/mutationBuilders';
import { setUpProductionBuild } from '../helpers/productionServer';
import { setUpReverseProxy } from '../helpers/reverseProxy';
import { createJpeg } from '../helpers/sampleFiles';

const OUTAGE_COUNT = 3;
const CASES_PER_OUTAGE = 20;
const MAX_ATTEMPT_COUNT = 300;
const RETRY_DELAY_MS = 200;
const SET_UP_TIMEOUT_MS = 240_000;

const build = setUpProductionBuild();
const proxy = setUpReverseProxy();
let server, admin, acknowledgedIds, failedRequestCount, changes;

async function startServer() {
  server = await build.startServer({ TRUSTED_PROXIES: '127.0.0.1', MAX_FIRM_COUNT: '2' });
  proxy.upstreamPort = server.port;
}

async function killAndRestartServer() {
  proxy.upstreamPort = null;
  server.child.kill('SIGKILL');
  await server.exit;
  await startServer();
}

function terminateDatabaseConnections() {
  return terminateConnections(new URL(build.getDatabaseUrl()).pathname.slice(1));
}

/** As on a phone, an acknowledged request is never sent again. */
async function retryUntilAcknowledged(sendRequest, attemptNumber = 1) {
  try {
    await sendRequest();
  } catch (error) {
    if (attemptNumber === MAX_ATTEMPT_COUNT) {
      throw error;
    }
    failedRequestCount += 1;
    await sleep(RETRY_DELAY_MS);
    await retryUntilAcknowledged(sendRequest, attemptNumber + 1);
  }
}

async function sendCaseWithEvidence(content) {
  const caseCreate = buildCaseCreate();
  const caseId = caseCreate.payload.id;
  const photoCreate = buildPhotoCreate({ caseId, ...describeFile(content) });
  const mutations = [caseCreate, buildNoteCreate({ caseId }), photoCreate];
  const upload = { id: photoCreate.payload.id, caseId, kind: 'photo', content };

  await retryUntilAcknowledged(() => pushAcceptedMutations(admin, mutations));
  acknowledgedIds.push(...mutations.map(mutation => mutation.payload.id));
  await retryUntilAcknowledged(() => requireSuccess(uploadMedia(admin, upload)));
}

/** Each outage starts when one case is complete and the others are being pushed or uploaded. */
async function sendCasesDuringOutages(causeOutage) {
  for (let outageIndex = 0; outageIndex < OUTAGE_COUNT; outageIndex++) {
    const photos = await Promise.all(Array.from({ length: CASES_PER_OUTAGE }, () => createJpeg()));
    const transfers = photos.map(sendCaseWithEvidence);
    await Promise.race(transfers);
    await causeOutage();
    await Promise.all(transfers);
  }
}

describe.each([
  ['the server is killed', killAndRestartServer],
  ['its database connections are terminated', terminateDatabaseConnections],
])('when %s under load', (_description, causeOutage) => {
  beforeAll(async () => {
    acknowledgedIds = [];
    failedRequestCount = 0;
    await startServer();
    admin = await createFirmWithAdmin(proxy.url);
    await sendCasesDuringOutages(causeOutage);
    ({ changes } = await pullAll(admin));
  }, SET_UP_TIMEOUT_MS);

  it('fails the requests that it interrupts', () => {
    expect(failedRequestCount).toBeGreaterThan(0);
  });

  it('keeps each acknowledged row, once', () => {
    const storedRows = [...changes.cases, ...changes.notes, ...changes.photos];

    expect(storedRows.map(row => row.id).sort()).toEqual(acknowledgedIds.sort());
  });

  it('keeps each acknowledged upload', () => {
    expect(changes.photos.filter(photo => photo.mediaUrl)).toHaveLength(
      OUTAGE_COUNT * CASES_PER_OUTAGE,
    );
  });

  it('numbers the references without a gap', () => {
    const references = changes.cases.map(caseRow => caseRow.reference).sort();

    expect(references.map(reference => Number(reference.split('-')[1]))).toEqual(
      references.map((_reference, index) => index + 1),
    );
  });

  it('passes the check of the audit chain and the stored files', async () => {
    const { outputLines } = await build.runAdminCommand('verify-integrity');

    expect(outputLines.at(-1)).toBe('OK: no alteration found');
  });
});
