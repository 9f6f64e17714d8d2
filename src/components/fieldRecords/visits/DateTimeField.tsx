import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { usePlatform } from '../../../context/RuntimeContext';
import { useTheme } from '../../../context/ThemeContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { AppText, DateSheet, Field, Icon, Touchable, useValidationMessage } from '../../common';
import { useInputFrameStyle } from '../../common/useInputFrameStyle';

interface DateTimeFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** A field whose value is a local date-time, `YYYY-MM-DDTHH:mm`. */
  name: FieldPath<Values>;
  label: string;
  minDate?: string;
  maxDate?: string;
  onChange?: (localDateTime: string) => void;
}

export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  onChange,
  ...dateLimits
}: DateTimeFieldProps<Values, Output>) {
  const { t } = useTranslation('fieldRecords');
  const { TimePicker } = usePlatform();
  const { colors, colorScheme } = useTheme();
  const { formatShortDate } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const error = useValidationMessage(fieldState.error?.message);
  const frameStyle = useInputFrameStyle({ hasError: Boolean(error) });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [date, time] = field.value.split('T');

  function changeValue(localDateTime: string) {
    field.onChange(localDateTime);
    onChange?.(localDateTime);
  }

  return (
    <Field label={label} error={error}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${label}, ${formatShortDate(date)}`}
          style={[frameStyle, styles.date]}
          onPress={() => setIsSheetVisible(true)}
        >
          <Icon name="calendar-outline" tone="muted" />
          <AppText variant="input" style={styles.dateText}>
            {formatShortDate(date)}
          </AppText>
        </Touchable>
        <TimePicker
          value={time}
          onChange={newTime => changeValue(`${date}T${newTime}`)}
          accessibilityLabel={t('visit.timeOf', { label })}
          colorScheme={colorScheme}
          textColor={colors.text}
        />
      </View>
      <DateSheet
        visible={isSheetVisible}
        title={label}
        value={date}
        onSelect={newDate => changeValue(`${newDate}T${time}`)}
        onClose={() => setIsSheetVisible(false)}
        {...dateLimits}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  date: { flexGrow: 1, maxWidth: '100%', gap: SPACING.xs, paddingHorizontal: SPACING.md },
  dateText: { flexShrink: 1 },
});
