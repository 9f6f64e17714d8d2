import { createContext, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { getCalendarDate, getMonthOfDate } from '../../../services/calendar';
import { CalendarDay, type DayMarker } from './CalendarDay';
import { MonthStepper } from './MonthStepper';
import { WeekdayLabels } from './WeekdayLabels';

const MONDAY_INDEX = 1;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

/** Every date is `YYYY-MM-DD`. */
interface DaySettings {
  selectedDate: string | null;
  onSelectDate: (date: string) => void;
  minDate?: string;
  maxDate?: string;
  markersByDate?: Record<string, DayMarker>;
}

interface MonthCalendarProps extends DaySettings {
  /** The displayed month, `YYYY-MM`. Without it, the calendar keeps that state itself. */
  month?: string;
  onMonthChange?: (month: string) => void;
}

// `Calendar` forwards only its own props to `dayComponent`, so the others travel by context.
const DaySettingsContext = createContext<DaySettings | null>(null);

function GridDay({ date }: { date?: DateData }) {
  const settings = useContext(DaySettingsContext);
  if (!settings || !date) {
    return null;
  }
  const { dateString } = date;
  const { minDate = dateString, maxDate = dateString } = settings;

  return (
    <CalendarDay
      date={dateString}
      selected={dateString === settings.selectedDate}
      disabled={dateString < minDate || dateString > maxDate}
      marker={settings.markersByDate?.[dateString]}
      onPress={settings.onSelectDate}
    />
  );
}

export function MonthCalendar({ month, onMonthChange, ...daySettings }: MonthCalendarProps) {
  const { selectedDate, minDate, maxDate } = daySettings;
  const [uncontrolledMonth, setUncontrolledMonth] = useState(
    getMonthOfDate(selectedDate || getCalendarDate(new Date())),
  );
  const displayedMonth = month ?? uncontrolledMonth;

  function changeMonth(nextMonth: string) {
    setUncontrolledMonth(nextMonth);
    onMonthChange?.(nextMonth);
  }

  return (
    <View>
      <MonthStepper
        month={displayedMonth}
        minMonth={minDate && getMonthOfDate(minDate)}
        maxMonth={maxDate && getMonthOfDate(maxDate)}
        onChange={changeMonth}
      />
      <DaySettingsContext value={daySettings}>
        <Calendar
          // Remounted for each month: on an update, `Calendar` announces the month in English.
          key={displayedMonth}
          current={`${displayedMonth}-01`}
          firstDay={MONDAY_INDEX}
          hideExtraDays
          customHeader={WeekdayLabels}
          dayComponent={GridDay}
          theme={CALENDAR_THEME}
          style={styles.grid}
        />
      </DaySettingsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingLeft: 0, paddingRight: 0 },
});
