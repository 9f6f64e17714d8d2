import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/helpers/renderWithProviders';
import { DiffText } from './DiffText';

it('displays an unchanged heading without its marker', () => {
  renderWithProviders(<DiffText segments={[{ kind: 'unchanged', text: '# Findings\nDamp.' }]} />);

  expect(screen.getByText('Findings')).toBeOnTheScreen();
});

it('displays a heading marker that is itself the change', () => {
  const segments = [
    { kind: 'added', text: '#' },
    { kind: 'unchanged', text: ' Findings' },
  ];
  renderWithProviders(<DiffText segments={segments} />);

  expect(screen.getByText('# Findings')).toBeOnTheScreen();
});
