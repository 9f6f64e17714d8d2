import { Text, type TextProps } from 'react-native';
import { getToneColor, TYPOGRAPHY, type TextVariant, type Tone } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

/** Above this size a single word can be wider than a 320 pt screen. */
const MAX_SCALED_FONT_SIZE = 44;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  tone = 'default',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const theme = useTheme();
  const typography = TYPOGRAPHY[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / typography.fontSize}
      style={[typography, { color: getToneColor(theme, tone), textAlign: align }, style]}
      {...textProps}
    />
  );
}
