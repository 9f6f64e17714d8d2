import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { shiftMonth } from '../../../services/calendar';
import { PeriodStepper } from './PeriodStepper';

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

  return (
    <PeriodStepper
      title={formatMonthYear(month)}
      previous={{
        label: t('controls.previousMonth'),
        disabled: minMonth !== undefined && month <= minMonth,
        onPress: () => onChange(shiftMonth(month, -1)),
      }}
      next={{
        label: t('controls.nextMonth'),
        disabled: maxMonth !== undefined && month >= maxMonth,
        onPress: () => onChange(shiftMonth(month, 1)),
      }}
    />
  );
}
