import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/helpers/renderWithProviders';
import { ConfirmDialog } from '.';

function renderDialog({ loading }: { loading: boolean }) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  renderWithProviders(
    <ConfirmDialog
      visible
      title="Delete this photo?"
      message="This cannot be undone."
      confirmLabel="Delete"
      loading={loading}
      {...handlers}
    />,
  );
  return handlers;
}

it('confirms without cancelling', () => {
  const { onConfirm, onCancel } = renderDialog({ loading: false });

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(onConfirm).toHaveBeenCalledTimes(1);
  expect(onCancel).not.toHaveBeenCalled();
});

it.each(['Delete', 'Cancel', 'Dismiss'])('ignores %s while loading', name => {
  const { onConfirm, onCancel } = renderDialog({ loading: true });

  fireEvent.press(screen.getByRole('button', { name }));

  expect(onConfirm).not.toHaveBeenCalled();
  expect(onCancel).not.toHaveBeenCalled();
});
