import { Platform } from 'react-native';
import { getLocales, getTimeZone } from 'react-native-localize';
import type { DeviceInfo } from '../system';

function getDeviceName(): string {
  if (Platform.OS === 'android') {
    return Platform.constants.Model;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function createDeviceInfo(): DeviceInfo {
  return {
    deviceName: getDeviceName(),
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    getTimeZone,
  };
}
