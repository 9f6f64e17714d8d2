import { getDate } from 'date-fns/getDate';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getToneColor, RADIUS, type ColorVariant } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

/** Seven columns leave no room for larger text on a 320 pt screen. */
export const MAX_CALENDAR_FONT_SCALE = 1.3;
export const MAX_DOT_COUNT = 3;

export interface DayMarker {
  dots: readonly ColorVariant[];
  /** What the dots mean, for screen readers. */
  label: string;
}

interface CalendarDayProps {
  /** `YYYY-MM-DD`. */
  date: string;
  selected: boolean;
  disabled?: boolean;
  marker?: DayMarker;
  onPress: (date: string) => void;
}

export function CalendarDay({ date, selected, disabled, marker, onPress }: CalendarDayProps) {
  const { t } = useTranslation('formats');
  const theme = useTheme();
  const { formatLongDate } = useFormatters();
  const day = parseISO(date);
  const labelParts = [isToday(day) && t('today'), formatLongDate(day), marker?.label];
  const unselectedTone = isToday(day) ? 'indigo' : 'default';

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => onPress(date)}
      style={[
        styles.day,
        isToday(day) && { backgroundColor: theme.variants.indigo.background },
        selected && { backgroundColor: theme.colors.accent },
      ]}
    >
      <AppText
        variant="subheading"
        tone={selected ? 'onAccent' : unselectedTone}
        maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
      >
        {getDate(day)}
      </AppText>
      <View style={styles.dots}>
        {marker?.dots.slice(0, MAX_DOT_COUNT).map((colorVariant, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              { backgroundColor: getToneColor(theme, selected ? 'onAccent' : colorVariant) },
            ]}
          />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
  dots: { position: 'absolute', bottom: 4, flexDirection: 'row', gap: 3 },
  dot: { width: 5, height: 5, borderRadius: RADIUS.pill },
});
