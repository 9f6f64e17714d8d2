import { countCharacters } from '@jurat/domain/validation/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field, type FieldTexts } from './Field';
import { IconButton } from './IconButton';
import { INPUT_PADDING, useInputFrameStyle } from './useInputFrameStyle';

/** Keeps a revealed password out of the keyboard's corrections and learned words. */
const PASSWORD_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} as const;

export interface TextFieldProps extends FieldTexts, AppTextInputProps {
  /** Displays a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
}

function CharacterCounter({ length, limit }: { length: number; limit: number }) {
  const { formatCount } = useFormatters();
  return (
    <AppText variant="secondary" tone={length > limit ? 'red' : 'muted'}>
      {`${formatCount(length)} / ${formatCount(limit)}`}
    </AppText>
  );
}

export function TextField({
  label,
  error,
  hint,
  characterLimit,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const frameStyle = useInputFrameStyle({ isFocused, hasError: Boolean(error) });
  const counter = characterLimit !== undefined && (
    <CharacterCounter length={countCharacters(inputProps.value ?? '')} limit={characterLimit} />
  );

  return (
    <Field label={label} error={error} hint={hint} labelAccessory={counter}>
      <View style={frameStyle}>
        <AppTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...(secureTextEntry && PASSWORD_INPUT_PROPS)}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            variant="plain"
            tone="muted"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'controls.hidePassword' : 'controls.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: INPUT_PADDING,
    paddingVertical: SPACING.md,
  },
  multiline: { minHeight: 96, maxHeight: 220 },
});
