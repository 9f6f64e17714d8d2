import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { DateSheet, SelectField, useValidationMessage } from '../common';
import type { CaseFormValues } from './caseFormValues';

interface DueDateFieldProps {
  control: Control<CaseFormValues>;
  minDate: string;
}

export function DueDateField({ control, minDate }: DueDateFieldProps) {
  const { t } = useTranslation('cases');
  const { formatShortDate } = useFormatters();
  const { field, fieldState } = useController({ control, name: 'dueDate' });
  const error = useValidationMessage(fieldState.error?.message);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SelectField
        label={t('form.dueDate')}
        value={formatShortDate(field.value)}
        icon="calendar-outline"
        error={error}
        onPress={() => setIsSheetVisible(true)}
      />
      <DateSheet
        visible={isSheetVisible}
        title={t('form.dueDate')}
        value={field.value}
        minDate={minDate}
        onSelect={field.onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
