import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subMonths } from 'date-fns/subMonths';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { getCalendarDate } from '../../../services/calendar';
import { UNBOUNDED_DATE_RANGE, type DateRange } from '../../../types/dateRange';
import { AppText } from '../AppText';
import { FilterPill } from '../FilterPill';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { DateSheet } from './DateSheet';

const BOUNDS = ['fromDate', 'toDate'] as const;

interface DateRangePickerProps {
  value: DateRange;
  onChange: (value: DateRange) => void;
}

function createRange(start: Date, end: Date): DateRange {
  return { fromDate: getCalendarDate(start), toDate: getCalendarDate(end) };
}

function listPresets(today: Date) {
  const lastMonth = subMonths(today, 1);
  return [
    { name: 'anyTime', range: UNBOUNDED_DATE_RANGE },
    { name: 'thisMonth', range: createRange(startOfMonth(today), endOfMonth(today)) },
    { name: 'lastMonth', range: createRange(startOfMonth(lastMonth), endOfMonth(lastMonth)) },
    { name: 'thisYear', range: createRange(startOfYear(today), endOfYear(today)) },
  ] as const;
}

/** Moves the other bound too if the range would otherwise end before it starts. */
function replaceBound(range: DateRange, bound: keyof DateRange, date: string): DateRange {
  const { fromDate, toDate }: DateRange = { ...range, [bound]: date };
  const isReversed = fromDate !== null && toDate !== null && fromDate > toDate;
  return isReversed ? { fromDate: date, toDate: date } : { fromDate, toDate };
}

export function DateRangePicker({ value, onChange }: DateRangePickerProps) {
  const { t } = useTranslation('dateRange');
  const { formatPattern } = useFormatters();
  const today = useToday();
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);
  return (
    <>
      <View style={styles.presets}>
        {listPresets(parseISO(today)).map(({ name, range }) => (
          <FilterPill
            key={name}
            role="radio"
            label={t(`preset.${name}`)}
            selected={range.fromDate === value.fromDate && range.toDate === value.toDate}
            onPress={() => onChange(range)}
          />
        ))}
      </View>
      <ListGroup>
        {BOUNDS.map(bound => (
          <ListRow
            key={bound}
            title={t(bound)}
            showChevron
            trailing={
              <AppText tone={value[bound] ? 'accent' : 'muted'}>
                {value[bound] ? formatPattern(value[bound], 'PP') : t('anyDate')}
              </AppText>
            }
            onPress={() => setEditedBound(bound)}
          />
        ))}
      </ListGroup>
      {editedBound && (
        <DateSheet
          visible
          title={t(editedBound)}
          value={value[editedBound]}
          onSelect={date => onChange(replaceBound(value, editedBound, date))}
          onClose={() => setEditedBound(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
