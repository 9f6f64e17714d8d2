import { useIsFocused } from '@react-navigation/native';
import { useLifecycleState } from './useLifecycleState';

/** Whether the calling screen is focused and the app is not in the background. */
export function useIsScreenActive(): boolean {
  const lifecycleState = useLifecycleState();
  return useIsFocused() && lifecycleState !== 'background';
}
