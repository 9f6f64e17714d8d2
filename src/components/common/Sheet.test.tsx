import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform, View } from 'react-native';
import { renderWithProviders } from '../../../test/helpers/renderWithProviders';
import { THEMES } from '../../constants/theme';
import { ThemeProvider } from '../../context/ThemeContext';
import { AppText, Sheet } from '.';

const Stack = createStackNavigator();

function ScreenWithSheet() {
  return <Sheet visible title="Filters" onClose={jest.fn()} />;
}

afterEach(() => jest.restoreAllMocks());

it('hides the screen behind it from screen readers', () => {
  renderWithProviders(
    <>
      <AppText>Cases</AppText>
      <ScreenWithSheet />
    </>,
  );

  expect(screen.getByRole('heading', { name: 'Filters' })).toBeOnTheScreen();
  expect(screen.queryByText('Cases')).toBeNull();
});

it('exposes the screen again when it closes', () => {
  renderWithProviders(<ScreenWithSheet />);

  screen.rerender(<AppText>Cases</AppText>);

  expect(screen.getByText('Cases')).toBeOnTheScreen();
  expect(screen.queryByText('Filters')).toBeNull();
});

it('calls onClose when the scrim is pressed', () => {
  const onClose = jest.fn();
  renderWithProviders(<Sheet visible title="Filters" onClose={onClose} />);

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("closes only the topmost sheet on Android's back button", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onOuterClose = jest.fn();
  const onInnerClose = jest.fn();
  renderWithProviders(
    <Sheet visible title="Visit" onClose={onOuterClose}>
      <Sheet visible title="Date" onClose={onInnerClose} />
    </Sheet>,
  );

  addEventListener.mock.lastCall?.[1]();

  expect(onInnerClose).toHaveBeenCalledTimes(1);
  expect(onOuterClose).not.toHaveBeenCalled();
});

it("keeps the caller's theme", () => {
  renderWithProviders(
    <ThemeProvider colorScheme="dark">
      <ScreenWithSheet />
    </ThemeProvider>,
  );

  expect(screen.getByText('Filters')).toHaveStyle({ color: THEMES.dark.colors.text });
});

it('is hidden while another screen has the focus', () => {
  const navigationRef = createNavigationContainerRef<{ Camera: undefined }>();
  renderWithProviders(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="Cases" component={ScreenWithSheet} />
        <Stack.Screen name="Camera" component={View} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  expect(screen.getByText('Filters')).toBeOnTheScreen();

  act(() => navigationRef.navigate('Camera'));

  expect(screen.queryByText('Filters')).toBeNull();
});
