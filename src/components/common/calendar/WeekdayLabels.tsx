import { addDays } from 'date-fns/addDays';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { daysInWeek } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { AppText } from '../AppText';
import { MAX_CALENDAR_FONT_SCALE } from './CalendarDay';

/** Monday to Sunday. Hidden from screen readers, since each day's label names its weekday. */
export function WeekdayLabels() {
  const { formatWeekday } = useFormatters();
  const monday = startOfISOWeek(new Date());
  const labels = Array.from({ length: daysInWeek }, (_, index) =>
    formatWeekday(addDays(monday, index)),
  );

  return (
    <View aria-hidden style={styles.row}>
      {labels.map(label => (
        <AppText
          key={label}
          variant="secondary"
          tone="muted"
          align="center"
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: SPACING.xs },
  label: { flex: 1 },
});
