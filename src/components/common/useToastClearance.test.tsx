import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { PHONE_METRICS, renderWithProviders } from '../../../test/helpers/renderWithProviders';
import { useReservedHeight, useToastClearance } from './useToastClearance';

const BOTTOM_INSET = PHONE_METRICS.insets.bottom;

function Controls({ height }) {
  useToastClearance(height);
  return null;
}

function ReservedHeight({ children }) {
  return (
    <>
      {children}
      <Text testID="reservedHeight">{useReservedHeight()}</Text>
    </>
  );
}

function getReservedHeight() {
  return screen.getByTestId('reservedHeight').props.children;
}

it('reserves the tallest controls and the bottom inset', () => {
  renderWithProviders(
    <ReservedHeight>
      <Controls height={120} />
      <Controls height={70} />
    </ReservedHeight>,
  );

  expect(getReservedHeight()).toBe(120 + BOTTOM_INSET);
});

it('reserves the tab bar instead of the bottom inset in a tab screen', () => {
  renderWithProviders(
    <ReservedHeight>
      <BottomTabBarHeightContext value={95}>
        <Controls height={70} />
      </BottomTabBarHeightContext>
    </ReservedHeight>,
  );

  expect(getReservedHeight()).toBe(70 + 95);
});

it('releases the height of controls that unmount', () => {
  renderWithProviders(
    <ReservedHeight>
      <Controls height={70} />
    </ReservedHeight>,
  );

  screen.rerender(<ReservedHeight />);

  expect(getReservedHeight()).toBe(BOTTOM_INSET);
});
