import { useSyncExternalStore } from 'react';
import { usePlatform } from '../context/RuntimeContext';

export function useLifecycleState() {
  const { lifecycle } = usePlatform();
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.getState);
}
