import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 8;
const CLOSE_DISTANCE = 80;
/** In points per second. */
const CLOSE_VELOCITY = 800;

/** Returns a downward pan gesture that calls `onClose`, and the style that follows the finger. */
export function useSwipeToClose(onClose: () => void) {
  const dragOffset = useSharedValue(0);

  const panGesture = usePanGesture({
    activeOffsetY: ACTIVATION_DISTANCE,
    onUpdate: event => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) {
        scheduleOnRN(onClose);
      }
      // Also after `onClose`, which may keep the sheet open to ask about unsaved text.
      dragOffset.set(withTiming(0));
    },
  });

  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  return { panGesture, dragStyle };
}
