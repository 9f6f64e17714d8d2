import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pullAll, pushAcceptedMutations } from '../../test/helpers/apiClient';
import { buildMutation, SAMPLE_CASE_FIELDS } from '../../test/helpers/mutationBuilders';
import { pressButton, pressControl } from '../../test/helpers/pressControl';
import { pushCaseInStatus } from '../../test/helpers/pushCaseInStatus';
import { renderApp } from '../../test/helpers/renderApp';
import { setUpFakeServer } from '../../test/helpers/setUpFakeServer';
import { addNote, readCaseRows, syncDevice } from '../../test/helpers/testDevice';
import { findNoteDraft } from '../services/noteDrafts';

const firm = setUpFakeServer();

async function openCase(role, status) {
  const device = await firm.createMemberDevice(role);
  const assigneeId = device.session.account.memberId;
  const caseId = await pushCaseInStatus(firm.admin, status, { assigneeId });
  await syncDevice(device);
  await renderApp(device);
  fireEvent.press(await screen.findByText(SAMPLE_CASE_FIELDS.title));
  await pressControl('tab', 'Notes');
  return { device, caseId };
}

async function typeNote(text) {
  await pressButton('Add note');
  fireEvent.changeText(await screen.findByLabelText('Note'), text);
}

describe('case detail', () => {
  it('asks before closing a case that has no final report', async () => {
    await openCase('clerk', 'review');

    await pressButton('Close');

    expect(await screen.findByText('Close without a final report?')).toBeOnTheScreen();
  });

  it('offers no change once the case is archived', async () => {
    await openCase('clerk', 'review');
    await pressButton('Close');
    await pressButton('Close case');

    await pressButton('Archive');
    await pressButton('Archive case');

    expect(await screen.findByText(/This case is read-only/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Add note|More actions/ })).toBeNull();
  });

  it('shows the reason for a withdrawal until it is undone', async () => {
    await openCase('clerk', 'assigned');
    await pressButton('More actions');
    await pressButton(/Withdraw/);
    fireEvent.changeText(await screen.findByLabelText('Reason'), 'Entered twice');
    await pressButton('Withdraw case');
    await screen.findByText(/Entered twice/);

    await pressButton('More actions');
    await pressButton(/Undo withdrawal/);

    expect(await screen.findByRole('button', { name: 'Mark as on site' })).toBeOnTheScreen();
    expect(screen.queryByText(/Entered twice/)).toBeNull();
  });

  it('lists a note that is added from History as an event', async () => {
    await openCase('officer', 'on_site');
    fireEvent.press(screen.getByRole('tab', { name: 'History' }));
    await typeNote('Door was locked');

    await pressButton('Save note');
    await screen.findByText('Note saved');
    fireEvent.press(await screen.findByRole('tab', { name: 'History' }));

    expect(await screen.findByText('Samir Finch added a note')).toBeOnTheScreen();
  });

  it('strikes through a note that is marked as entered in error', async () => {
    const { device, caseId } = await openCase('officer', 'on_site');
    await act(() => addNote(device, caseId, 'Wrong flat'));

    await pressButton('Note actions');
    await pressButton(/Mark as entered in error/);
    await pressButton('Strike through');

    await screen.findByText('Entered in error');
    expect(screen.getByText('Wrong flat')).toHaveStyle({ textDecorationLine: 'line-through' });
  });
});

describe('note editor', () => {
  it('refuses a note over the limit without truncating it', async () => {
    await openCase('officer', 'on_site');
    await typeNote('a'.repeat(10_001));

    await pressButton('Save note');

    expect(await screen.findByText('Use at most 10,000 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(10_001));
  });

  it('drops NUL and lone surrogates from pasted text', async () => {
    await openCase('officer', 'on_site');

    await typeNote('Door\0 locked\uD83D 🔒');

    expect(await screen.findByDisplayValue('Door locked 🔒')).toBeOnTheScreen();
  });

  it('saves a note as a site observation', async () => {
    const { device, caseId } = await openCase('officer', 'on_site');
    await typeNote('Door was locked');
    fireEvent.press(screen.getByRole('switch', { name: /Site observation/ }));

    await pressButton('Save note');

    await screen.findByText('Note saved');
    expect((await readCaseRows(device, caseId)).notes).toMatchObject([{ siteObservation: true }]);
  });

  it('saves one note on a double tap', async () => {
    const { device, caseId } = await openCase('officer', 'on_site');
    await typeNote('Door locked');
    const saveButton = screen.getByRole('button', { name: 'Save note' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByText('Note saved');
    expect((await readCaseRows(device, caseId)).notes).toHaveLength(1);
  });

  it('deletes the draft when the note is discarded', async () => {
    const { device, caseId } = await openCase('officer', 'on_site');
    const readDraft = () => findNoteDraft(device.session.store.database, caseId);
    await typeNote('Door locked');
    await waitFor(async () => expect(await readDraft()).not.toBeNull());

    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(async () => expect(await readDraft()).toBeNull());
  });

  it('sends a note that is saved after a sync removed the case', async () => {
    const { device, caseId } = await openCase('officer', 'on_site');
    await typeNote('Door locked');
    await act(async () => {
      const removal = buildMutation('case.update', { id: caseId, assigneeId: null });
      await pushAcceptedMutations(firm.admin, [removal]);
      await syncDevice(device);
    });

    await pressButton('Save note');
    await screen.findByRole('button', { name: 'Back to cases' });
    await act(() => syncDevice(device));

    expect((await pullAll(firm.admin)).changes.notes).toMatchObject([{ text: 'Door locked' }]);
  });
});
