import { MAX_SHORT_TEXT_LENGTH } from '@jurat/domain/validation/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { INPUT_PADDING, useInputFrameStyle } from './useInputFrameStyle';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the field's accessibility label. */
  placeholder: string;
}

export function SearchField({ value, onChangeText, placeholder }: SearchFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useInputFrameStyle({ isFocused });

  return (
    <View style={[frameStyle, styles.frame]}>
      <Icon name="magnify" tone="muted" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          tone="muted"
          icon="close-circle"
          label={t('controls.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: INPUT_PADDING },
  input: { flex: 1, alignSelf: 'stretch', minWidth: 0, padding: SPACING.sm },
});
