import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { renderWithProviders } from '../../../test/helpers/renderWithProviders';
import { showToast } from '../../context/toast';

it('runs its action and hides', () => {
  const onPress = jest.fn();
  renderWithProviders(<View />);
  act(() => showToast({ message: 'Case withdrawn', action: { label: 'Undo', onPress } }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Case withdrawn')).toBeNull();
});
