import { fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { pushAcceptedMutations, pushCase } from '../../test/helpers/apiClient';
import { buildReportSave, SAMPLE_CASE_FIELDS } from '../../test/helpers/mutationBuilders';
import { pressControl } from '../../test/helpers/pressControl';
import { renderApp } from '../../test/helpers/renderApp';
import { setUpFakeServer } from '../../test/helpers/setUpFakeServer';

const firm = setUpFakeServer();

async function openEditor(role, { isKeyboardVisible = false } = {}) {
  jest
    .mocked(useKeyboardState)
    .mockImplementation(select => select({ isVisible: isKeyboardVisible }));
  await pushAcceptedMutations(firm.admin, [
    buildReportSave({ caseId: await pushCase(firm.admin) }),
  ]);
  await renderApp(await firm.createMemberDevice(role));
  fireEvent.press(await screen.findByText(SAMPLE_CASE_FIELDS.title));
  await pressControl('tab', 'Reports');
  fireEvent.press(await screen.findByText('Continue draft'));
  await screen.findByLabelText('Report text');
}

it('offers a clerk no Finalise button', async () => {
  await openEditor('clerk');

  expect(screen.queryByText('Finalise')).not.toBeOnTheScreen();
});

it('shrinks the tools to icons beside the assistant actions while the keyboard is open', async () => {
  await openEditor('admin', { isKeyboardVisible: true });

  expect(screen.queryByText('Cite photo')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Cite photo')).toBeOnTheScreen();
  expect(screen.getByText('Rephrase selection')).toBeOnTheScreen();
});

it('shows no failure after a request is cancelled', async () => {
  firm.server.assistant.mode = 'timeout';
  await openEditor('admin');
  fireEvent.press(screen.getByText('Restructure'));

  fireEvent.press(await screen.findByText('Cancel'));

  expect(await screen.findByText('Restructure')).toBeOnTheScreen();
  expect(screen.queryByText('Assistant unavailable, try again')).not.toBeOnTheScreen();
});
