import { LANGUAGES, type FirmDetails } from '@jurat/domain/model/firm';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceGrid, useValidationMessage } from '../common';
import { CurrencyField } from './CurrencyField';
import { TimeZoneField } from './TimeZoneField';

export function ReportSettingsFields({ control }: { control: Control<FirmDetails> }) {
  const { t } = useTranslation(['team', 'settings']);
  const language = useController({ control, name: 'language' }).field;
  const currency = useController({ control, name: 'currency' }).field;
  const { field: timeZone, fieldState } = useController({ control, name: 'timeZone' });
  const timeZoneError = useValidationMessage(fieldState.error?.message);

  return (
    <>
      <ChoiceGrid
        label={t('firm.language')}
        options={LANGUAGES.map(value => ({ value, title: t(`settings:language.${value}`) }))}
        value={language.value}
        onChange={language.onChange}
      />
      <TimeZoneField value={timeZone.value} error={timeZoneError} onChange={timeZone.onChange} />
      <CurrencyField value={currency.value} onChange={currency.onChange} />
    </>
  );
}
