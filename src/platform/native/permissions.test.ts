import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('reads the native status %s as %s', async (nativeStatus, expected) => {
  checkMultiple.mockResolvedValue({ camera: nativeStatus });

  expect(await permissions.getPermissionStatus('camera')).toBe(expected);
});

it.each([
  ['camera', { ios: ['ios.permission.CAMERA'], android: ['android.permission.CAMERA'] }],
  [
    'location',
    { ios: ['ios.permission.LOCATION_WHEN_IN_USE'], android: [FINE_LOCATION, COARSE_LOCATION] },
  ],
])("requests the platform's %s permissions", async (name, expectedByPlatform) => {
  requestMultiple.mockResolvedValue({});

  await permissions.requestPermission(name);

  expect(requestMultiple).toHaveBeenLastCalledWith(Platform.select(expectedByPlatform));
});

it('counts approximate location as granted', async () => {
  requestMultiple.mockResolvedValue({ [FINE_LOCATION]: 'blocked', [COARSE_LOCATION]: 'granted' });

  expect(await permissions.requestPermission('location')).toBe('granted');
});

it('requests alerts and sounds for notifications', async () => {
  requestNotifications.mockResolvedValue({ status: 'granted' });

  await permissions.requestPermission('notifications');

  expect(requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});

it.each([
  [32, 'blocked'],
  [33, 'requestable'],
])('reads denied notifications on Android API level %d as %s', async (apiLevel, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  checkNotifications.mockResolvedValue({ status: 'denied' });

  expect(await permissions.getPermissionStatus('notifications')).toBe(expected);
});
