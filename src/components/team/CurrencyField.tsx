import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet, SelectField } from '../common';

const CURRENCIES = [
  'EUR',
  'GBP',
  'CHF',
  'USD',
  'CAD',
  'AUD',
  'NZD',
  'ZAR',
  'XPF',
  'XOF',
  'XAF',
  'MAD',
  'DZD',
  'TND',
] as const;

export function CurrencyField({
  value,
  onChange,
}: {
  value: string;
  onChange: (currency: string) => void;
}) {
  const { t } = useTranslation('team', { keyPrefix: 'currency' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = CURRENCIES.map(currency => ({
    value: currency,
    title: `${t(`names.${currency}`)} (${currency})`,
  }));

  return (
    <>
      <SelectField
        label={t('label')}
        hint={t('hint')}
        value={options.find(option => option.value === value)?.title ?? value}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        title={t('label')}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
