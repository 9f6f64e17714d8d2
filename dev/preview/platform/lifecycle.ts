import type { Lifecycle } from '../../../src/platform/system';
import { getDeviceState, subscribeToDeviceValue } from '../device/deviceState';

/** Follows the panel, not the tab's visibility, so that a phone in another tab keeps syncing. */
export const lifecycle: Lifecycle = {
  getState: () => getDeviceState().lifecycleState,
  subscribe: listener => subscribeToDeviceValue('lifecycleState', listener),
  hideSplashScreen: async () => {},
};
