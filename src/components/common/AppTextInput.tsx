import { useEffect, useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed `TextInput` without a frame or a label. */
export function AppTextInput({ value, onChangeText, style, ...inputProps }: AppTextInputProps) {
  const { colors, colorScheme } = useTheme();

  // Inside an overlay, `value` arrives one commit after the keystroke. Without `pendingText` for
  // that commit, TextInput would write the old text back and move the cursor.
  const [pendingText, setPendingText] = useState<string | null>(null);
  useEffect(() => setPendingText(null), [pendingText]);

  function handleChangeText(text: string) {
    if (value !== undefined) {
      setPendingText(text);
    }
    onChangeText?.(text);
  }

  return (
    <TextInput
      value={pendingText ?? value}
      onChangeText={handleChangeText}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      keyboardAppearance={colorScheme}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        { color: colors.text },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // A `lineHeight` on a single-line input shifts its text off centre on iOS.
  input: {
    padding: 0,
    fontFamily: TYPOGRAPHY.input.fontFamily,
    fontSize: TYPOGRAPHY.input.fontSize,
  },
  multiline: { lineHeight: TYPOGRAPHY.input.lineHeight, textAlignVertical: 'top' },
});
