import { setUpFakeServer } from '../../../test/helpers/setUpFakeServer';
import { addSyncedCase } from '../../../test/helpers/testDevice';
import { listReports } from '../../database/reports';
import { getSaveState } from './editorState';
import { openReportEditor } from './reportEditor';

const firm = setUpFakeServer();
let device;
let caseId;
let editor;
let stopEditor;

beforeEach(async () => {
  device = await firm.createAdminDevice();
  caseId = await addSyncedCase(device);
  editor = await openReportEditor(device.session, caseId);
  stopEditor = editor.start();
  // Waits for the save that `start` begins, which would otherwise take the first typed text.
  await editor.saveNow();
  jest.useFakeTimers();
});
afterEach(async () => {
  jest.useRealTimers();
  stopEditor();
  await editor.saveNow();
});

const readReports = () => listReports(device.session.store.database, [caseId]);

function failNextSave() {
  jest.spyOn(device.session.store, 'runWrite').mockRejectedValueOnce(new Error('disk is full'));
}

it('saves after a pause in typing', async () => {
  editor.typeText('Door locked');

  await jest.advanceTimersByTimeAsync(500);

  expect(await readReports()).toMatchObject([{ body: 'Door locked' }]);
});

it('saves during typing that never pauses', async () => {
  setInterval(() => editor.typeText(`${editor.state.getState().body}a`), 100);

  await jest.advanceTimersByTimeAsync(2200);

  expect(await readReports()).toHaveLength(1);
});

it('saves at once when the app leaves the foreground', async () => {
  editor.typeText('Door locked');

  device.platform.lifecycle.setState('inactive');
  await jest.advanceTimersByTimeAsync(0);

  expect(await readReports()).toMatchObject([{ body: 'Door locked' }]);
});

it('saves text typed while a save is in progress', async () => {
  const unsubscribe = device.session.store.subscribe(() => editor.typeText('Door locked'));
  editor.typeText('Door');
  await editor.saveNow();
  unsubscribe();

  await jest.advanceTimersByTimeAsync(500);

  expect(await readReports()).toMatchObject([{ body: 'Door locked' }]);
});

it('reports a failed save', async () => {
  failNextSave();

  editor.typeText('Door locked');
  await editor.saveNow();

  expect(getSaveState(editor.state.getState())).toBe('failed');
});

it('retries a failed save', async () => {
  failNextSave();
  editor.typeText('Door locked');
  await editor.saveNow();

  await jest.advanceTimersByTimeAsync(5000);

  expect(await readReports()).toMatchObject([{ body: 'Door locked' }]);
});

it('drops NUL and lone surrogates', async () => {
  editor.typeText('Do\0or\uD83D 🔒');
  await editor.saveNow();

  expect(await readReports()).toMatchObject([{ body: 'Door 🔒' }]);
});
