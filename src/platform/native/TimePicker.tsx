import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { RADIUS, SIZES, SPACING, THEMES, TYPOGRAPHY } from '../../constants/theme';
import type { TimePickerProps } from '../system';

/** A day without a daylight saving transition, so that every time of day exists. */
const REFERENCE_DATE = '2001-01-15';

export function TimePicker(props: TimePickerProps) {
  const { value, onChange, accessibilityLabel, colorScheme, textColor } = props;
  const { colors } = THEMES[colorScheme];
  const pickerProps = {
    mode: 'time',
    value: parseISO(`${REFERENCE_DATE}T${value}`),
    onValueChange: (_event: unknown, date: Date) => onChange(lightFormat(date, 'HH:mm')),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        themeVariant={colorScheme}
        accentColor={colors.accent}
        accessibilityLabel={accessibilityLabel}
      />
    );
  }

  // Android has only a dialog, and no inline control that opens it.
  const is24Hour = uses24HourClock();
  const timeLabel = is24Hour ? value : lightFormat(pickerProps.value, 'h:mm a');
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: timeLabel }}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour })}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: pressed ? colors.border : colors.surfaceVariant },
      ]}
    >
      <Text style={[TYPOGRAPHY.input, { color: textColor }]}>{timeLabel}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
