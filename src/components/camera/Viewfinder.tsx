import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { RADIUS, SPACING } from '../../constants/theme';
import { usePlatform } from '../../context/RuntimeContext';
import { useTheme } from '../../context/ThemeContext';
import { useTransientState } from '../../hooks/useTransientState';
import type { Camera } from './useCamera';
import { ZoomSteps } from './ZoomSteps';

const FOCUS_RING_SIZE = 72;
const FOCUS_RING_DURATION_MS = 900;

interface ViewfinderProps {
  camera: Camera;
  /** Displayed at the top of the picture. */
  children: ReactNode;
}

export function Viewfinder({ camera, children }: ViewfinderProps) {
  const { CameraView } = usePlatform();
  const { colors, variants } = useTheme();
  const [focusPoint, setFocusPoint] = useTransientState<{ x: number; y: number }>(
    FOCUS_RING_DURATION_MS,
  );

  // These callbacks set React state, so they must not be copied to the UI thread as worklets.
  const pinchGesture = usePinchGesture({
    disableReanimated: true,
    onUpdate: event => camera.multiplyZoom(event.scaleChange),
  });
  const tapGesture = useTapGesture({
    disableReanimated: true,
    onActivate: ({ x, y }) => {
      Keyboard.dismiss();
      void camera.focusAt({ x, y });
      setFocusPoint({ x, y });
    },
  });
  const gesture = useCompetingGestures(pinchGesture, tapGesture);

  return (
    <View style={[styles.viewfinder, { backgroundColor: colors.surface }]}>
      <CameraView {...camera.viewProps} style={StyleSheet.absoluteFill} />
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={[
            styles.gestureArea,
            camera.isShutterClosed && { backgroundColor: colors.imageOverlay },
          ]}
        >
          {focusPoint && (
            <View
              style={[
                styles.focusRing,
                { left: focusPoint.x, top: focusPoint.y, borderColor: variants.amber.foreground },
              ]}
            />
          )}
        </View>
      </GestureDetector>
      <View style={[StyleSheet.absoluteFill, styles.controls]}>
        {children}
        <ZoomSteps camera={camera} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, marginTop: SPACING.sm, overflow: 'hidden' },
  gestureArea: { flex: 1 },
  focusRing: {
    position: 'absolute',
    width: FOCUS_RING_SIZE,
    height: FOCUS_RING_SIZE,
    margin: -FOCUS_RING_SIZE / 2,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  controls: {
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
    pointerEvents: 'box-none',
  },
});
