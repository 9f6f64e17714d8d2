import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ANIMATION_DURATION_MS, SIZES, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { layoutStyles } from '../layoutStyles';
import { useAnnouncement } from '../useAnnouncement';
import { useOverlayRegistry, type OverlayEntry } from './overlayRegistry';
import { useAndroidBackButton } from './useAndroidBackButton';

interface OverlayLayerProps {
  entry: OverlayEntry;
  isTopmost: boolean;
}

/** One overlay's scrim, position and animation. Only the topmost layer receives input. */
export function OverlayLayer({ entry, isTopmost }: OverlayLayerProps) {
  const { id, label, placement, status, content, onClose } = entry;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { removeEntry } = useOverlayRegistry();
  const progress = useSharedValue(0);
  const isSheet = placement === 'bottom';

  useAndroidBackButton(isTopmost, onClose);
  useAnnouncement(isTopmost ? label : undefined);

  useEffect(() => {
    // `withTiming` jumps to its target when the reduce-motion setting is on.
    progress.set(withTiming(status === 'open' ? 1 : 0, { duration: ANIMATION_DURATION_MS }));
  }, [progress, status]);

  useEffect(() => {
    if (status !== 'closing') {
      return;
    }
    const timer = setTimeout(() => removeEntry(id), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, removeEntry, status]);

  const scrimAnimation = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelAnimation = useAnimatedStyle(() =>
    isSheet
      ? { transform: [{ translateY: `${100 * (1 - progress.get())}%` as const }] }
      : { opacity: progress.get() },
  );

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.layer, !isTopmost && styles.inert]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          isSheet ? styles.sheetArea : styles.dialogArea,
          { paddingTop: insets.top + SPACING.xl },
        ]}
      >
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimAnimation]}
        >
          <Pressable
            role="button"
            aria-label={t('controls.dismiss')}
            onPress={() => onClose()}
            style={layoutStyles.fill}
          />
        </Animated.View>
        <Animated.View style={[isSheet ? styles.sheet : styles.dialog, panelAnimation]}>
          {content}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  sheetArea: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  dialogArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  sheet: { flexShrink: 1, width: '100%', maxWidth: SIZES.maxContentWidth },
  dialog: { flexShrink: 1, width: '88%', maxWidth: 400 },
});
