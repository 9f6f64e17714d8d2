import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/appearance';
import {
  FONTS,
  getToneColor,
  RADIUS,
  SIZES,
  SPACING,
  type Theme,
  type Tone,
} from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'neutral' | 'danger' | 'text' | 'dangerText';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  /** `small` is a pill, or an inline link with the two text variants. */
  size?: 'medium' | 'small';
  icon?: IconName;
  /** Replaces the icon with a spinner and ignores presses. */
  loading?: boolean;
}

function getButtonColors(
  { colors, variants }: Theme,
  variant: ButtonVariant,
): { tone: Tone; backgroundColor?: string } {
  switch (variant) {
    case 'primary':
      return { tone: 'onAccent', backgroundColor: colors.accent };
    case 'tonal':
      return { tone: 'indigo', backgroundColor: variants.indigo.background };
    case 'neutral':
      return { tone: 'default', backgroundColor: variants.grey.background };
    case 'danger':
      return { tone: 'onAccent', backgroundColor: variants.red.foreground };
    case 'text':
      return { tone: 'accent' };
    case 'dangerText':
      return { tone: 'red' };
  }
}

export function Button({
  label,
  variant = 'primary',
  size = 'medium',
  icon,
  loading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const theme = useTheme();
  const { tone, backgroundColor } = getButtonColors(theme, variant);
  const isSmall = size === 'small';
  const isInlineLink = isSmall && !backgroundColor;

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.target, loading && styles.loading, style]}
      {...touchableProps}
    >
      <View
        style={[styles.body, styles[size], isInlineLink && styles.inlineLink, { backgroundColor }]}
      >
        {loading && <ActivityIndicator aria-hidden color={getToneColor(theme, tone)} />}
        {icon && !loading && <Icon name={icon} size={isSmall ? 18 : 22} tone={tone} />}
        <AppText
          variant={isSmall ? 'pill' : 'subheading'}
          tone={tone}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  loading: { opacity: 1 },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
  },
  medium: {
    minHeight: SIZES.control,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  small: {
    minHeight: SIZES.pill,
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
  inlineLink: { paddingHorizontal: 0 },
  label: { flexShrink: 1, fontFamily: FONTS.semibold },
});
