import type { Unsubscribe } from '../../../src/platform/subscription';
import type { DeviceState, SystemRequest } from './deviceControls';
import { STORAGE_NAMESPACE } from './deviceName';

const STORAGE_KEY = `${STORAGE_NAMESPACE}/state`;

const NEW_DEVICE_STATE: DeviceState = {
  isAirplaneMode: false,
  isAssistantTimingOut: false,
  isStorageFull: false,
  lifecycleState: 'active',
  notifications: [],
  passcodeMode: 'none',
  permissions: { camera: 'requestable', location: 'requestable', notifications: 'requestable' },
  systemRequests: [],
};

const listeners = new Set<() => void>();

// A reload is a relaunch: the phone's settings persist, and the app starts in the foreground.
let state: DeviceState = {
  ...NEW_DEVICE_STATE,
  ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
  lifecycleState: 'active',
  systemRequests: [],
};

export function getDeviceState(): DeviceState {
  return state;
}

export function updateDeviceState(changes: Partial<DeviceState>): void {
  state = { ...state, ...changes };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  listeners.forEach(listener => listener());
}

export function subscribeToDeviceState(listener: () => void): Unsubscribe {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

/** Calls `listener` only when the value of `key` changes. */
export function subscribeToDeviceValue<Key extends keyof DeviceState>(
  key: Key,
  listener: (value: DeviceState[Key]) => void,
): Unsubscribe {
  let value = state[key];
  return subscribeToDeviceState(() => {
    if (state[key] !== value) {
      value = state[key];
      listener(value);
    }
  });
}

export function recordSystemRequest(request: SystemRequest): void {
  updateDeviceState({ systemRequests: [...state.systemRequests, request] });
}
