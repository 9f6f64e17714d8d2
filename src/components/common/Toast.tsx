import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { Appearance } from '../../constants/appearance';
import { ANIMATION_DURATION_MS, SPACING } from '../../constants/theme';
import { ThemeProvider, useTheme } from '../../context/ThemeContext';
import type { ToastOptions, ToastType } from '../../context/toast';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { useReservedHeight } from './useToastClearance';

const TOAST_APPEARANCE: Record<ToastType, Appearance> = {
  success: { icon: 'check', colorVariant: 'green' },
  error: { icon: 'alert-circle-outline', colorVariant: 'red' },
  info: { icon: 'information-outline', colorVariant: 'indigo' },
};

function ToastCard({ props, isVisible, hide }: ToastConfigParams<ToastOptions>) {
  const { message, type = 'success', action } = props;

  return (
    <Card aria-hidden={!isVisible} padded={false} style={styles.card}>
      <IconTile size="small" {...TOAST_APPEARANCE[type]} />
      <AppText role="status" variant="pill" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          variant="text"
          size="small"
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </Card>
  );
}

const TOAST_CONFIG: ToastConfig = {
  card: params => <ToastCard {...params} />,
  // The library renders its default type, off screen, until the first toast is shown.
  success: () => null,
};

/** Render once, after `OverlayProvider`, so that toasts appear above sheets and dialogs. */
export function ToastHost() {
  const { colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const keyboardHeight = useKeyboardState(keyboard => (keyboard.isVisible ? keyboard.height : 0));
  // Bars rise with the keyboard, which covers the bottom inset.
  const bottom = useReservedHeight() + Math.max(0, keyboardHeight - insets.bottom);

  return (
    // The library reads `bottomOffset` once per toast, but a toast can outlast its screen.
    <View style={[styles.host, { bottom }]}>
      {/* The opposite theme sets a toast apart from the cards under it. */}
      <ThemeProvider colorScheme={colorScheme === 'dark' ? 'light' : 'dark'}>
        <Toast
          config={TOAST_CONFIG}
          position="bottom"
          bottomOffset={SPACING.md}
          avoidKeyboard={false}
          animationConfig={{
            type: 'timing',
            duration: isMotionReduced ? 0 : ANIMATION_DURATION_MS,
          }}
        />
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '92%',
    maxWidth: 480,
    minHeight: 56,
    paddingHorizontal: SPACING.md,
  },
  message: { flex: 1, paddingVertical: 10 },
});
