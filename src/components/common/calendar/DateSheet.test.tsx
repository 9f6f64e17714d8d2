import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../test/helpers/renderWithProviders';
import { DateSheet } from './DateSheet';

function DueDateSheet({ onSelect = jest.fn() }) {
  return (
    <DateSheet
      visible
      title="Due date"
      value="2021-01-15"
      minDate="2021-01-08"
      onSelect={onSelect}
      onClose={jest.fn()}
    />
  );
}

it('selects a day of the next month', () => {
  const onSelect = jest.fn();
  renderWithProviders(<DueDateSheet onSelect={onSelect} />);

  fireEvent.press(screen.getByRole('button', { name: 'Next month' }));
  fireEvent.press(screen.getByLabelText('Monday 1 February 2021'));

  expect(onSelect).toHaveBeenCalledWith('2021-02-01');
});

it('disables the days before minDate', () => {
  renderWithProviders(<DueDateSheet />);

  expect(screen.getByLabelText('Thursday 7 January 2021')).toBeDisabled();
  expect(screen.getByLabelText('Friday 8 January 2021')).toBeEnabled();
});

it('names the month and the selected day in French', () => {
  renderWithProviders(<DueDateSheet />, { language: 'fr' });

  expect(screen.getByText('Janvier 2021')).toBeOnTheScreen();
  expect(screen.getByLabelText('vendredi 15 janvier 2021')).toBeChecked();
});
