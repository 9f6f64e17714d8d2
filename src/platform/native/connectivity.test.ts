import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

function emitState(isConnected) {
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });
}

it('disables the reachability request to a third party', () => {
  createConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reads a native isConnected of %s as %s', (nativeValue, expected) => {
  const connectivity = createConnectivity();

  emitState(nativeValue);

  expect(connectivity.isConnected()).toBe(expected);
});

it('notifies a listener only of changes', () => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  emitState(false);
  emitState(false);
  emitState(true);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('does not notify an unsubscribed listener', () => {
  const listener = jest.fn();
  const unsubscribe = createConnectivity().subscribe(listener);

  unsubscribe();
  emitState(false);

  expect(listener).not.toHaveBeenCalled();
});
