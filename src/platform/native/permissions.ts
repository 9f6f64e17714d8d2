import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type { Permissions, PermissionStatus } from '../system';

const { ANDROID, IOS } = PERMISSIONS;

const NATIVE_PERMISSIONS: Record<'camera' | 'location', Permission[]> =
  Platform.OS === 'ios'
    ? { camera: [IOS.CAMERA], location: [IOS.LOCATION_WHEN_IN_USE] }
    : {
        camera: [ANDROID.CAMERA],
        // Android 12 and later require both in one request, and the user may grant only the second.
        location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
      };

const FIRST_API_LEVEL_WITH_NOTIFICATION_PROMPT = 33;

function combineStatuses(statuses: NativeStatus[]): PermissionStatus {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'requestable' : 'blocked';
}

function convertNotificationStatus({ status }: { status: NativeStatus }): PermissionStatus {
  const canPrompt =
    Platform.OS !== 'android' || Platform.Version >= FIRST_API_LEVEL_WITH_NOTIFICATION_PROMPT;
  return status === 'denied' && !canPrompt ? 'blocked' : combineStatuses([status]);
}

export const permissions: Permissions = {
  openSettings: () => openSettings('application'),

  async getPermissionStatus(name) {
    if (name === 'notifications') {
      return convertNotificationStatus(await checkNotifications());
    }
    return combineStatuses(Object.values(await checkMultiple(NATIVE_PERMISSIONS[name])));
  },

  async requestPermission(name) {
    if (name === 'notifications') {
      return convertNotificationStatus(await requestNotifications(['alert', 'sound']));
    }
    return combineStatuses(Object.values(await requestMultiple(NATIVE_PERMISSIONS[name])));
  },
};
