import type { Connectivity } from '../../../src/platform/network';
import { getDeviceState, subscribeToDeviceValue } from '../device/deviceState';

export const connectivity: Connectivity = {
  isConnected: () => !getDeviceState().isAirplaneMode,
  subscribe: listener =>
    subscribeToDeviceValue('isAirplaneMode', isAirplaneMode => listener(!isAirplaneMode)),
};
