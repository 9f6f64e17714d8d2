import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants/appearance';
import { SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { Field, type FieldTexts } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { INPUT_PADDING, useInputFrameStyle } from './useInputFrameStyle';

interface SelectFieldProps extends FieldTexts {
  /** The display text of the current choice. */
  value: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet that `onPress` opens. */
export function SelectField({
  label,
  error,
  hint,
  value,
  placeholder,
  icon = 'chevron-down',
  onPress,
}: SelectFieldProps) {
  const frameStyle = useInputFrameStyle({ hasError: Boolean(error) });
  const text = value || placeholder;

  return (
    <Field label={label} error={error} hint={hint}>
      <Touchable
        aria-label={text ? `${label}, ${text}` : label}
        accessibilityHint={error ?? hint}

        onPress={onPress}
        style={[frameStyle, styles.frame]}
      >
        <AppText
          variant="input"
          tone={value ? 'default' : 'muted'}
          numberOfLines={1}
          style={styles.value}
        >
          {text}
        </AppText>
        <Icon name={icon} tone="muted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: SPACING.xs,
    paddingLeft: INPUT_PADDING,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  value: { flex: 1 },
});
