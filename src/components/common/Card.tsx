import type { ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { RADIUS, SPACING, type ColorVariant } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Touchable } from './Touchable';

export const CARD_PADDING = 14;

interface CardProps extends AccessibilityProps {
  children: ReactNode;
  /** Colours the border, such as `red` for an overdue case. */
  borderVariant?: ColorVariant;
  /** `false` removes the padding and the gap between children. */
  padded?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  borderVariant,
  padded = true,
  onPress,
  onLongPress,
  style,
  ...viewProps
}: CardProps) {
  const { colors, variants, shadows } = useTheme();
  const cardStyle = [
    styles.card,
    padded && styles.padded,
    {
      backgroundColor: colors.surface,
      borderColor: borderVariant ? variants[borderVariant].foreground : colors.border,
      boxShadow: shadows.card,
    },
    style,
  ];

  if (onPress || onLongPress) {
    return (
      <Touchable onPress={onPress} onLongPress={onLongPress} style={cardStyle} {...viewProps} />
    );
  }
  return <View style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card },
  padded: { padding: CARD_PADDING, gap: SPACING.md },
});
