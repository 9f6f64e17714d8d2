import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listUploadFiles } from '../../test/helpers/deviceMedia';
import { pressButton } from '../../test/helpers/pressControl';
import { renderApp } from '../../test/helpers/renderApp';
import { setUpFakeServer } from '../../test/helpers/setUpFakeServer';
import { addSyncedCase, readCaseRows } from '../../test/helpers/testDevice';

const COORDINATES = { lat: 51.45, lng: -2.59, accuracyM: 6 };

const firm = setUpFakeServer();
let device;
let caseId;

beforeEach(async () => {
  device = await firm.createAdminDevice();
  caseId = await addSyncedCase(device, { title: 'Water damage' });
});

async function openCamera() {
  await renderApp(device);
  await pressButton(/Water damage/);
  await pressButton('Add photo');
}

async function takeFirstPhoto() {
  await pressButton('Take photo');
  await screen.findByText('1 photo saved');
}

async function readPhotos() {
  return (await readCaseRows(device, caseId)).photos;
}

it('saves a photo while the location search has not timed out', async () => {
  await openCamera();

  await takeFirstPhoto();

  expect(screen.getByText('Finding location…')).toBeOnTheScreen();
});

it('does not attach ten-minute-old coordinates', async () => {
  device.platform.location.setLocationFix({ ...COORDINATES, timestamp: Date.now() - 600_000 });
  await openCamera();

  await takeFirstPhoto();

  expect(await readPhotos()).toMatchObject([{ lat: null, lng: null, accuracyM: null }]);
});

it('saves the typed caption when the app goes to the background', async () => {
  await openCamera();
  await takeFirstPhoto();
  fireEvent.changeText(screen.getByLabelText('Caption of the last photo'), 'Hall wall');

  act(() => device.platform.lifecycle.setState('background'));

  await waitFor(async () => expect(await readPhotos()).toMatchObject([{ caption: 'Hall wall' }]));
});

it('stops the camera and the location updates in the background', async () => {
  await openCamera();
  const cameraView = await screen.findByTestId('camera-view');

  act(() => device.platform.lifecycle.setState('background'));

  expect(cameraView).toHaveProp('isActive', false);
  expect(device.platform.location.countWatchers()).toBe(0);
});

describe('a photo that could not be saved', () => {
  let commitSpy;

  beforeEach(async () => {
    commitSpy = jest.spyOn(device.session.writer, 'commitMutations');
    commitSpy.mockRejectedValue(new Error('database or disk is full'));
    await openCamera();
    await pressButton('Take photo');
    await screen.findByText(/Free some space on this phone/);
  });

  it('is shown in its case after the camera closes', async () => {
    await pressButton('Done');

    await screen.findByRole('button', { name: 'Add note' });
    expect(screen.getByRole('alert')).toHaveTextContent(/1 photo is waiting to be saved/);
  });

  it('counts as failed, and is shown in Sync status', async () => {
    await pressButton('Done');

    await pressButton(/1 failed/);

    await screen.findByRole('button', { name: 'Sync now' });
    expect(screen.getByRole('alert')).toHaveTextContent(/1 photo is waiting to be saved/);
  });

  it('is saved by Retry', async () => {
    await pressButton('View');
    commitSpy.mockRestore();

    await pressButton('Retry');

    expect(await screen.findByText('1 photo saved')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    await pressButton('View');
    await pressButton(/Delete photo,/);

    await pressButton('Delete');

    await screen.findByRole('button', { name: 'Take photo' });
    expect(await listUploadFiles(device)).toEqual([]);
  });

  it('asks before closing would lose its caption', async () => {
    fireEvent.changeText(screen.getByLabelText('Caption of the last photo'), 'Hall wall');

    await pressButton('Done');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});

it('offers the gallery on a phone without a camera', async () => {
  device.platform.camera.capabilities = null;

  await openCamera();

  await screen.findByText('Camera unavailable');
  expect(screen.getByRole('button', { name: 'Pick from gallery' })).toBeOnTheScreen();
});

it('identifies a rejected gallery file that has no name by its position', async () => {
  device.platform.pickers.queuePhotos([{ content: '' }]);
  await openCamera();

  await pressButton('Pick from gallery');

  expect(await screen.findByText('Picture 1 of your selection')).toBeOnTheScreen();
});
