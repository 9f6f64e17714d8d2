import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { getWeekPeriod, listDates, shiftDate } from '../../services/calendar';
import type { Period } from '../../types/period';
import { CalendarDay, PeriodStepper, WeekdayLabels, type DayMarker } from '../common';

interface WeekStripProps {
  selectedDate: string;
  markersByDate: Record<string, DayMarker>;
  onSelectDate: (date: string) => void;
  onWeekChange: (week: Period) => void;
}

export function WeekStrip({
  selectedDate,
  markersByDate,
  onSelectDate,
  onWeekChange,
}: WeekStripProps) {
  const { t } = useTranslation('agenda');
  const { formatMonthYear } = useFormatters();
  const week = getWeekPeriod(selectedDate);
  const previousWeek = getWeekPeriod(shiftDate(week.firstDate, -1));
  const nextWeek = getWeekPeriod(shiftDate(week.lastDate, 1));

  return (
    <View>
      <PeriodStepper
        title={formatMonthYear(selectedDate)}
        previous={{ label: t('previousWeek'), onPress: () => onWeekChange(previousWeek) }}
        next={{ label: t('nextWeek'), onPress: () => onWeekChange(nextWeek) }}
      />
      <WeekdayLabels />
      <View style={styles.days}>
        {listDates(week).map(date => (
          <View key={date} style={styles.day}>
            <CalendarDay
              date={date}
              selected={date === selectedDate}
              marker={markersByDate[date]}
              onPress={onSelectDate}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center' },
});
