import { useSyncExternalStore } from 'react';
import { usePlatform } from '../context/RuntimeContext';

export function useIsOnline(): boolean {
  const { connectivity } = usePlatform();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isConnected);
}
