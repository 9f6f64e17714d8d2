import type { DeviceInfo } from '../../../src/platform/system';
import { DEVICE_NAME } from '../device/deviceName';

export const deviceInfo: DeviceInfo = {
  deviceName: DEVICE_NAME,
  getLanguageTags: () => [...navigator.languages],
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
