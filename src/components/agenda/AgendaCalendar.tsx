import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { CaseFilter } from '../../database/caseList';
import { getMonthOfDate, getMonthPeriod, getWeekPeriod } from '../../services/calendar';
import type { Period } from '../../types/period';
import { Button, Card, IconButton, MonthCalendar } from '../common';
import { layoutStyles } from '../common/layoutStyles';
import { useDayMarkers } from './useDayMarkers';
import { WeekStrip } from './WeekStrip';

interface AgendaCalendarProps extends Pick<CaseFilter, 'assigneeId'> {
  today: string;
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

export function AgendaCalendar({
  today,
  selectedDate,
  assigneeId,
  onSelectDate,
}: AgendaCalendarProps) {
  const { t } = useTranslation(['agenda', 'formats']);
  const [isExpanded, setIsExpanded] = useState(false);
  const month = getMonthOfDate(selectedDate);
  const visiblePeriod = isExpanded ? getMonthPeriod(month) : getWeekPeriod(selectedDate);
  const markersByDate = useDayMarkers(visiblePeriod, assigneeId, today);
  const dayProps = { selectedDate, markersByDate, onSelectDate };

  function selectPeriod({ firstDate, lastDate }: Period) {
    onSelectDate(firstDate <= today && today <= lastDate ? today : firstDate);
  }

  return (
    <Card padded={false} style={styles.card}>
      {isExpanded ? (
        <MonthCalendar
          {...dayProps}
          month={month}
          onMonthChange={nextMonth => selectPeriod(getMonthPeriod(nextMonth))}
        />
      ) : (
        <WeekStrip {...dayProps} onWeekChange={selectPeriod} />
      )}
      <View style={styles.footer}>
        <View style={layoutStyles.fill} />
        <IconButton
          variant="plain"
          tone="muted"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'showWeek' : 'showMonth')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        <View style={layoutStyles.fill}>
          {selectedDate !== today && (
            <Button
              size="small"
              variant="text"
              label={t('formats:today')}
              aria-label={t('backToToday')}
              onPress={() => onSelectDate(today)}
              style={styles.todayButton}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.xs },
  footer: { flexDirection: 'row', alignItems: 'center' },
  todayButton: { alignSelf: 'flex-end', marginRight: SPACING.md },
});
