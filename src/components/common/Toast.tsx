import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { Appearance } from '../../constants/appearance';
import { ANIMATION_DURATION_MS, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { ToastOptions, ToastType } from '../../context/toast';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';

const TOAST_APPEARANCE: Record<ToastType, Appearance> = {
  success: { icon: 'check', colorVariant: 'green' },
  error: { icon: 'alert-circle-outline', colorVariant: 'red' },
  info: { icon: 'information-outline', colorVariant: 'indigo' },
};

function ToastCard({ props, isVisible, hide }: ToastConfigParams<ToastOptions>) {
  const { message, type = 'success', action } = props;
  const { shadows } = useTheme();

  return (
    <Card
      aria-hidden={!isVisible}
      padded={false}
      style={[styles.card, { boxShadow: shadows.floating }]}
    >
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
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // Under the header, so that a toast never covers the back button.
  const topOffset = insets.top + SIZES.touchTarget + SPACING.md;

  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={topOffset}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : ANIMATION_DURATION_MS }}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '92%',
    maxWidth: 480,
    paddingHorizontal: SPACING.md,
  },
  message: { flex: 1, paddingVertical: 18 },
});
