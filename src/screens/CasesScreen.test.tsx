import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { joinAsMember, pushAcceptedMutations, pushCase } from '../../test/helpers/apiClient';
import { buildMutation } from '../../test/helpers/mutationBuilders';
import { pressButton, pressControl } from '../../test/helpers/pressControl';
import { pushCaseInStatus } from '../../test/helpers/pushCaseInStatus';
import { renderApp } from '../../test/helpers/renderApp';
import { setUpFakeServer } from '../../test/helpers/setUpFakeServer';
import { addSyncedCase, readCaseRows, syncDevice } from '../../test/helpers/testDevice';

const firm = setUpFakeServer();

function listAssigneeIds({ session }) {
  return session.store.database.execute('SELECT assignee_id AS assigneeId FROM cases');
}

it('creates one case, assigned to the officer, when Save case is pressed twice', async () => {
  const device = await firm.createMemberDevice('officer');
  await renderApp(device);
  await pressButton('New case');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Party wall');
  const saveButton = screen.getByRole('button', { name: 'Save case' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  expect(await screen.findByRole('heading', { name: 'Party wall' })).toBeOnTheScreen();
  expect(await listAssigneeIds(device)).toEqual([{ assigneeId: device.session.store.memberId }]);
});

it('keeps a field that a colleague changed while the edit form was open', async () => {
  const device = await firm.createMemberDevice('clerk');
  const caseId = await addSyncedCase(device, { title: 'Party wall' });
  await renderApp(device);
  await pressButton(/Party wall/);
  await pressButton('More actions');
  await pressButton(/Edit case/);
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Garden wall');
  const colleagueEdit = buildMutation('case.update', { id: caseId, clientName: 'Elm Court' });
  await act(async () => {
    await pushAcceptedMutations(firm.admin, [colleagueEdit]);
    await syncDevice(device);
  });

  await pressButton('Save case');
  await screen.findByText('Case saved');

  const { cases } = await readCaseRows(device, caseId);
  expect(cases).toMatchObject([{ title: 'Garden wall', clientName: 'Elm Court' }]);
});

it('completes a client name from an earlier case, ignoring accents', async () => {
  const device = await firm.createMemberDevice('clerk');
  await addSyncedCase(device, { clientName: 'Société Martin' });
  await renderApp(device);
  await pressButton('New case');
  fireEvent.changeText(await screen.findByLabelText('Client name'), 'societe');

  await pressButton('Société Martin');

  expect(screen.getByLabelText('Client name')).toHaveDisplayValue('Société Martin');
});

it('marks an open case whose assignee was deactivated', async () => {
  const { member } = await joinAsMember(firm.admin);
  await pushCase(firm.admin, { assigneeId: member.id });
  await firm.admin.patch(`/members/${member.id}`, { active: false });

  await renderApp(await firm.createMemberDevice('clerk'));

  expect(await screen.findByText('To reassign')).toBeOnTheScreen();
});

it('shows each member’s workload in the assignee sheet', async () => {
  const { member } = await joinAsMember(firm.admin);
  await pushCase(firm.admin, { assigneeId: member.id });
  await renderApp(await firm.createMemberDevice('clerk'));
  await pressButton('New case');

  await pressButton(/^Assignee/);

  expect(await screen.findByText('Officer · 1 open case')).toBeOnTheScreen();
});

it('opens a case in review on its reports', async () => {
  await pushCaseInStatus(firm.admin, 'review', { title: 'Party wall' });
  await renderApp(await firm.createMemberDevice('clerk'));

  await pressButton(/Party wall/);

  expect(await screen.findByRole('tab', { name: 'Reports' })).toBeSelected();
});

it.each([
  ['status', /^Open/, /^Drafting/],
  ['assignee', 'Assignee', /Olivia Marlow/],
])('filters the list by %s', async (_filterName, pillName, optionName) => {
  await pushCase(firm.admin, { title: 'Party wall' });
  await pushCaseInStatus(firm.admin, 'drafting', { title: 'Garden wall' });
  await renderApp(await firm.createMemberDevice('clerk'));
  await pressButton(pillName);

  fireEvent.press(await screen.findByRole('radio', { name: optionName }));

  await waitFor(() => expect(screen.getByText(/wall$/)).toHaveTextContent('Garden wall'));
});

it('replaces one quick filter with another in one press', async () => {
  await pushCase(firm.admin, { title: 'Party wall' });
  await renderApp(await firm.createMemberDevice('clerk'));
  await pressControl('checkbox', 'In review 0');
  await screen.findByText('No matching cases');

  fireEvent.press(screen.getByRole('checkbox', { name: 'Unassigned 1' }));

  expect(await screen.findByText('Party wall')).toBeOnTheScreen();
});

it('selects every listed case', async () => {
  const device = await firm.createMemberDevice('clerk');
  await addSyncedCase(device);
  await addSyncedCase(device);
  await renderApp(device);

  await pressButton('Select cases');
  await pressButton('Select all');

  expect(await screen.findByText('2 selected')).toBeOnTheScreen();
});

it('offers an officer no selection', async () => {
  const device = await firm.createMemberDevice('officer');
  await addSyncedCase(device, { title: 'Party wall' });

  await renderApp(device);
  await screen.findByText('Party wall');

  expect(screen.queryByRole('button', { name: 'Select cases' })).toBeNull();
});
