import { Platform } from 'react-native';
import { getLocales, getTimeZone } from 'react-native-localize';
import type { DeviceInfo } from '../system';

export function createDeviceInfo(): DeviceInfo {
  return {
    deviceName: Platform.OS === 'android' ? Platform.constants.Model : 'iPhone',
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    getTimeZone,
  };
}
