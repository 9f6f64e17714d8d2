import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/RuntimeContext';
import { searchTimeZones } from '../../services/searchTimeZones';
import { AppText, OptionSheet, SearchField, SelectField, type SheetOption } from '../common';

/** A sheet renders all of its rows at once. */
const MAX_RESULT_COUNT = 20;

function buildOption(timeZone: string, description?: string): SheetOption<string> {
  return { value: timeZone, title: formatTimeZone(timeZone), description };
}

/** "America / Los Angeles". */
function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ').replaceAll('/', ' / ');
}

interface TimeZoneFieldProps {
  value: string;
  error?: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField({ value, error, onChange }: TimeZoneFieldProps) {
  const { t } = useTranslation('team', { keyPrefix: 'timeZone' });
  const deviceTimeZone = usePlatform().deviceInfo.getTimeZone();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [query, setQuery] = useState('');

  const suggestions = [...new Set([value, deviceTimeZone])].map(timeZone =>
    buildOption(timeZone, timeZone === deviceTimeZone ? t('ofPhone') : undefined),
  );
  const options = query.trim()
    ? searchTimeZones(query).map(zone => buildOption(zone.name, zone.mainCities.join(', ')))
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
