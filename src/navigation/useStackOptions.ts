import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

/** Returns the options of pushed screens, and of task screens, which have a close button. */
export function useStackOptions(): Record<'pushOptions' | 'taskOptions', StackNavigationOptions> {
  const isMotionReduced = useReducedMotion();
  return {
    pushOptions: {
      headerShown: false,
      cardStyle: { flex: 1 },
      animation: isMotionReduced ? 'none' : undefined,
    },
    taskOptions: {
      gestureEnabled: false,
      animation: isMotionReduced ? 'none' : 'slide_from_bottom',
    },
  };
}
