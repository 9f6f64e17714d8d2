import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/RuntimeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { selectLanguage } from '../../i18n/selectLanguage';
import { AppText, OptionSheet, SearchField, SelectField } from '../common';
import { searchTimeZoneOptions } from './searchTimeZoneOptions';

/** A sheet renders all of its rows at once. */
const MAX_RESULT_COUNT = 20;

interface TimeZoneFieldProps {
  value: string;
  error?: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField({ value, error, onChange }: TimeZoneFieldProps) {
  const { t, i18n } = useTranslation('team', { keyPrefix: 'timeZone' });
  const { formatTimeZone } = useFormatters();
  const deviceTimeZone = usePlatform().deviceInfo.getTimeZone();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [query, setQuery] = useState('');

  const suggestions = [...new Set([value, deviceTimeZone])].map(timeZone => ({
    value: timeZone,
    title: formatTimeZone(timeZone),
    description: timeZone === deviceTimeZone ? t('ofPhone') : undefined,
  }));
  const options = query.trim()
    ? searchTimeZoneOptions(query, selectLanguage([i18n.language]))
    : suggestions;

  function openSheet() {
    setQuery('');
    setIsSheetVisible(true);
  }

  return (
    <>
      <SelectField
        label={t('label')}
        hint={t('hint')}
        error={error}
        value={formatTimeZone(value)}
        onPress={openSheet}
      />
      <OptionSheet
        visible={isSheetVisible}
        title={t('label')}
        options={options.slice(0, MAX_RESULT_COUNT)}
        value={value}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      >
        <SearchField value={query} onChangeText={setQuery} placeholder={t('search')} />
        {options.length === 0 && <AppText tone="muted">{t('noResults')}</AppText>}
        {options.length > MAX_RESULT_COUNT && (
          <AppText variant="secondary" tone="muted">
            {t('tooManyResults')}
          </AppText>
        )}
      </OptionSheet>
    </>
  );
}
