import { getErrorDetail } from '@jurat/domain/errors';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listUploadFiles, syncAndUpload, takePhoto } from '../../test/helpers/deviceMedia';
import { pressButton } from '../../test/helpers/pressControl';
import { renderApp } from '../../test/helpers/renderApp';
import { setUpFakeServer } from '../../test/helpers/setUpFakeServer';
import { addNote, addSyncedCase, syncDevice } from '../../test/helpers/testDevice';
import { dropRequest } from '../../test/platform/testNetwork';
import { listQueuedEntries } from '../database/outbox';

const firm = setUpFakeServer();
let device;
let caseId;

beforeEach(async () => {
  device = await firm.createAdminDevice();
  caseId = await addSyncedCase(device);
});

/** The header's badge precedes any case card with the same label. */
async function openQueue(badgeLabel) {
  await renderApp(device);
  const [badge] = await screen.findAllByLabelText(badgeLabel);
  fireEvent.press(badge);
}

async function addFailedPhoto() {
  await takePhoto(device, caseId);
  const error = getErrorDetail('file_too_large');
  device.platform.network.stubNextResponse('/media', error.status, { error });
  await syncAndUpload(device);
}

async function addRejectedNote(text) {
  await addNote(device, caseId, text);
  const [{ mutation }] = await listQueuedEntries(device.session.store.database);
  const result = { id: mutation.id, outcome: 'rejected', error: getErrorDetail('case_archived') };
  device.platform.network.stubNextResponse('/sync/push', 200, { results: [result] });
  await syncDevice(device);
}

it('does not say "Synced" while the server is unreachable', async () => {
  device.platform.network.setInterceptor(dropRequest);

  await renderApp(device);

  expect(await screen.findByRole('button', { name: 'Not synced' })).toBeOnTheScreen();
  expect(screen.getByText(/The server cannot be reached/)).toBeOnTheScreen();
});

it('sends a failed photo after "Retry all"', async () => {
  await addFailedPhoto();
  await openQueue('1 failed');

  await pressButton('Retry all');

  expect(await screen.findByText('Nothing waiting')).toBeOnTheScreen();
});

it('deletes a failed photo only after a confirmation', async () => {
  await addFailedPhoto();
  await openQueue('1 failed');
  await pressButton(/This file is larger than 25 MB/);

  await pressButton('Discard');
  await screen.findByText('Discard “Photo 1”?');
  expect(await listUploadFiles(device)).toHaveLength(1);
  await pressButton('Discard');

  await waitFor(async () => expect(await listUploadFiles(device)).toEqual([]));
});

it('shares the text of a rejected note', async () => {
  await addRejectedNote('Meter reads 4821');
  await openQueue('1 failed');
  await pressButton(/This case is archived/);

  await pressButton('Share');

  await waitFor(() => expect(device.platform.sharing.sharedTexts).toEqual(['Meter reads 4821']));
});
