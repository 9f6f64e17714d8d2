import { addMonths, lightFormat, parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

/** Every month is `YYYY-MM`. */
interface MonthStepperProps {
  month: string;
  minMonth?: string;
  maxMonth?: string;
  onChange: (month: string) => void;
}

export function MonthStepper({ month, minMonth, maxMonth, onChange }: MonthStepperProps) {
  const { t } = useTranslation();
  const { formatMonthYear } = useFormatters();

  function stepMonth(monthCount: number) {
    onChange(lightFormat(addMonths(parseISO(month), monthCount), 'yyyy-MM'));
  }

  return (
    <View style={styles.row}>
      <IconButton
        variant="plain"
        tone="muted"
        icon="chevron-left"
        label={t('controls.previousMonth')}
        disabled={minMonth !== undefined && month <= minMonth}
        onPress={() => stepMonth(-1)}
      />
      <AppText
        role="heading"
        aria-live="polite"
        variant="heading"
        align="center"
        style={styles.title}
      >
        {formatMonthYear(month)}
      </AppText>
      <IconButton
        variant="plain"
        tone="muted"
        icon="chevron-right"
        label={t('controls.nextMonth')}
        disabled={maxMonth !== undefined && month >= maxMonth}
        onPress={() => stepMonth(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
