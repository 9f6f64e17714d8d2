import { Platform } from 'react-native';
import { getServerPolicy } from './serverPolicy';

afterEach(() => jest.restoreAllMocks());

it('offers the development API in a debug build', () => {
  expect(getServerPolicy()).toEqual({
    defaultServerUrl: Platform.select({
      ios: 'http://localhost:3000',
      android: 'http://10.0.2.2:3000',
    }),
    requiresHttps: false,
  });
});

it('requires the user to enter an https server in a release build', () => {
  jest.replaceProperty(global, '__DEV__', false);

  expect(getServerPolicy()).toEqual({ defaultServerUrl: null, requiresHttps: true });
});
