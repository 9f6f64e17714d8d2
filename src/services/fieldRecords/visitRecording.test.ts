import { pullAll } from '../../../test/helpers/apiClient';
import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import { addSyncedCase, readCaseRows, syncDevice } from '../../../test/helpers/testDevice';
import { locateVisitEvent, recordArrival, recordDeparture } from './visitRecording';

const COORDINATES = { lat: 51.45, lng: -2.59, accuracyM: 6 };
const firm = setUpFakeServer();
let device;
let caseId;

beforeEach(async () => {
  device = await firm.createAdminDevice();
  caseId = await addSyncedCase(device);
});

async function readVisits() {
  return (await readCaseRows(device, caseId)).visits;
}

it('saves an arrival before the phone has a location fix', async () => {
  const { timestamp } = await recordArrival(device.session, { id: caseId, address: '' });

  expect(await readVisits()).toMatchObject([{ arrivedAt: timestamp, arrivalCoordinates: null }]);
});

it('starts one visit for a double tap', async () => {
  await Promise.all([
    recordArrival(device.session, { id: caseId, address: '' }),
    recordArrival(device.session, { id: caseId, address: '' }),
  ]);

  expect(await readVisits()).toHaveLength(1);
});

it('sends the coordinates that follow an arrival, with the time of the tap', async () => {
  const arrival = await recordArrival(device.session, { id: caseId, address: '' });
  device.platform.location.setLocationFix(COORDINATES);

  await locateVisitEvent(device.session, arrival);
  await syncDevice(device);

  expect((await pullAll(firm.admin)).changes.visits).toMatchObject([
    { arrivedAt: arrival.timestamp, arrivalCoordinates: COORDINATES },
  ]);
});

it('ignores a fix measured more than a minute after the tap', async () => {
  const arrival = await recordArrival(device.session, { id: caseId, address: '' });
  device.platform.location.setLocationFix({
    ...COORDINATES,
    timestamp: Date.parse(arrival.timestamp) + 61_000,
  });

  await locateVisitEvent(device.session, arrival);

  expect(await readVisits()).toMatchObject([{ arrivalCoordinates: null }]);
});

it('gives a departure its own coordinates', async () => {
  const departure = await recordDeparture(
    device.session,
    await recordArrival(device.session, { id: caseId, address: '' }),
  );
  device.platform.location.setLocationFix(COORDINATES);

  await locateVisitEvent(device.session, departure);

  expect(await readVisits()).toMatchObject([
    { arrivalCoordinates: null, leftAt: departure.timestamp, departureCoordinates: COORDINATES },
  ]);
});
