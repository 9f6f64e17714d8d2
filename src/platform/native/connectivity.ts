import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../network';

export function createConnectivity(): Connectivity {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;

  // By default, the library polls a Google server from iOS to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => {
    const wasConnected = isConnected;
    isConnected = state.isConnected !== false;
    if (isConnected !== wasConnected) {
      listeners.forEach(listener => listener(isConnected));
    }
  });

  return {
    isConnected: () => isConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
