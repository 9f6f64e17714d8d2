import type { PermissionName, Permissions, PermissionStatus } from '../../../src/platform/system';
import { getDeviceState, recordSystemRequest, updateDeviceState } from '../device/deviceState';

export function setPermission(name: PermissionName, status: PermissionStatus): void {
  updateDeviceState({ permissions: { ...getDeviceState().permissions, [name]: status } });
}

export const permissions: Permissions = {
  getPermissionStatus: async name => getDeviceState().permissions[name],

  /** The simulated user accepts every prompt. A refusal is the `blocked` status. */
  async requestPermission(name) {
    if (getDeviceState().permissions[name] === 'requestable') {
      setPermission(name, 'granted');
    }
    return getDeviceState().permissions[name];
  },

  openSettings: async () => recordSystemRequest({ kind: 'openSettings', content: '' }),
};
