import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { TimePicker } from './TimePicker';

jest.mock('react-native-localize', () => ({ uses24HourClock: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onChange = jest.fn();

function renderTimePicker() {
  render(
    <TimePicker
      value="14:05"
      onChange={onChange}
      accessibilityLabel="Arrival"
      colorScheme="light"
      textColor="black"
    />,
  );
}

/** Returns the options that the native picker received. */
const openNativePicker = Platform.select({
  ios: () => DateTimePicker.mock.lastCall[0],
  android: () => {
    fireEvent.press(screen.getByRole('button', { name: 'Arrival' }));
    return DateTimePickerAndroid.open.mock.lastCall[0];
  },
});

afterEach(() => jest.restoreAllMocks());

it('opens at the given local time', () => {
  renderTimePicker();

  const { value } = openNativePicker();

  expect([value.getHours(), value.getMinutes()]).toEqual([14, 5]);
});

it('reports the chosen time as HH:mm', () => {
  renderTimePicker();

  openNativePicker().onValueChange({}, new Date(2001, 0, 15, 7, 30));

  expect(onChange).toHaveBeenCalledWith('07:30');
});

it.each([
  ['14:05', true],
  ['2:05 PM', false],
])('shows %s on Android when uses24HourClock is %s', (expected, is24Hour) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  uses24HourClock.mockReturnValue(is24Hour);

  renderTimePicker();

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
