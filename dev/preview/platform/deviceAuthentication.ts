import type { DeviceAuthentication } from '../../../src/platform/system';
import { getDeviceState } from '../device/deviceState';

export const deviceAuthentication: DeviceAuthentication = {
  isAvailable: async () => getDeviceState().passcodeMode !== 'none',
  authenticateUser: async () => getDeviceState().passcodeMode === 'accepts',
};
