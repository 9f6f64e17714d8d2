import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { renderWithProviders } from '../../../test/helpers/renderWithProviders';
import { SectionTabs } from './SectionTabs';

const TABS = [
  { value: 'photos', label: 'Photos' },
  { value: 'history', label: 'History' },
];

it('scrolls to the selected tab when the row is resized', () => {
  renderWithProviders(<SectionTabs tabs={TABS} value="history" onChange={jest.fn()} />);
  const selectedTab = screen.getByRole('tab', { name: 'History' });
  const row = screen.UNSAFE_getByType(ScrollView);
  fireEvent(selectedTab, 'layout', { nativeEvent: { layout: { x: 300 } } });
  row.instance.scrollTo.mockClear();

  fireEvent(row, 'layout', { nativeEvent: { layout: { width: 320 } } });

  expect(row.instance.scrollTo).toHaveBeenCalledWith({ x: 228, animated: false });
});
