import { minutesInHour } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, OptionSheet } from '../common';

const LEAD_MINUTE_OPTIONS = [15, 30, 60, 120];

interface VisitLeadRowProps {
  leadMinutes: number;
  onChange: (leadMinutes: number) => void;
}

export function VisitLeadRow({ leadMinutes, onChange }: VisitLeadRowProps) {
  const { t } = useTranslation('reminders');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function formatLeadTime(minuteCount: number): string {
    return minuteCount < minutesInHour
      ? t('minutes', { count: minuteCount })
      : t('hours', { count: minuteCount / minutesInHour });
  }

  return (
    <>
      <ListRow
        icon="timer-outline"
        colorVariant="teal"
        title={t('leadTime')}
        subtitle={formatLeadTime(leadMinutes)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        title={t('leadTime')}
        options={LEAD_MINUTE_OPTIONS.map(value => ({ value, title: formatLeadTime(value) }))}
        value={leadMinutes}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
