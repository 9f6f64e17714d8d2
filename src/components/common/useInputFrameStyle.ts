import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SIZES } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

export const INPUT_PADDING = 14;

interface InputState {
  isFocused?: boolean;
  hasError?: boolean;
}

/** Returns the style of the bordered row shared by text, search and select fields. */
export function useInputFrameStyle({ isFocused, hasError }: InputState): StyleProp<ViewStyle> {
  const { colors, variants } = useTheme();
  return [
    styles.frame,
    { backgroundColor: colors.surface, borderColor: colors.border },
    isFocused && { borderColor: colors.accent },
    hasError && { borderColor: variants.red.foreground },
  ];
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.control,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
