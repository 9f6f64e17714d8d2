import { AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { lifecycle } from './lifecycle';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('reads the app state %s as %s', (appState, expected) => {
  AppState.currentState = appState;

  expect(lifecycle.getState()).toBe(expected);
});

it('notifies a listener of a state change', () => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);

  AppState.addEventListener.mock.lastCall[1]('background');

  expect(listener).toHaveBeenCalledWith('background');
});

it('removes the native subscription on unsubscribe', () => {
  const subscription = { remove: jest.fn() };
  AppState.addEventListener.mockReturnValueOnce(subscription);
  const unsubscribe = lifecycle.subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});

it('fades the splash screen out', async () => {
  await lifecycle.hideSplashScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
