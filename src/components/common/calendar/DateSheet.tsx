import { StyleSheet, View } from 'react-native';
import { Sheet, type SheetProps } from '../Sheet';
import { MonthCalendar } from './MonthCalendar';

/** Every date is `YYYY-MM-DD`. */
interface DateSheetProps extends SheetProps {
  value: string | null;
  minDate?: string;
  maxDate?: string;
  /** Called after `onClose`, so it can open another overlay. */
  onSelect: (date: string) => void;
}

/** Picks one date. `children` are rendered above the calendar. */
export function DateSheet({
  value,
  minDate,
  maxDate,
  onSelect,
  children,
  ...sheetProps
}: DateSheetProps) {
  function selectDate(date: string) {
    sheetProps.onClose();
    onSelect(date);
  }

  return (
    <Sheet {...sheetProps}>
      {children}
      <View style={styles.calendar}>
        <MonthCalendar
          selectedDate={value}
          minDate={minDate}
          maxDate={maxDate}
          onSelectDate={selectDate}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The height of a six-week month, so that the month buttons do not move between presses.
  calendar: { minHeight: 346 },
});
