import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { usePlatform } from '../context/RuntimeContext';

/** Whether the calling screen is focused and the app is not in the background. */
export function useIsScreenActive(): boolean {
  const { lifecycle } = usePlatform();
  const lifecycleState = useSyncExternalStore(lifecycle.subscribe, lifecycle.getState);
  return useIsFocused() && lifecycleState !== 'background';
}
