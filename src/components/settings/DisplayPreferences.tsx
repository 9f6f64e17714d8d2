import { useTranslation } from 'react-i18next';
import { ListGroup } from '../common';
import { PreferenceRow } from './PreferenceRow';

export function DisplayPreferences() {
  const { t } = useTranslation('settings');
  return (
    <ListGroup>
      <PreferenceRow
        name="language"
        icon="translate"
        colorVariant="blue"
        title={t('language.title')}
        hint={t('language.hint')}
        options={[
          { value: 'system', title: t('sameAsPhone') },
          { value: 'en', title: t('language.en') },
          { value: 'fr', title: t('language.fr') },
        ]}
      />
      <PreferenceRow
        name="colorScheme"
        icon="theme-light-dark"
        colorVariant="violet"
        title={t('appearance.title')}
        options={[
          { value: 'system', title: t('sameAsPhone'), icon: 'cellphone' },
          { value: 'light', title: t('appearance.light'), icon: 'white-balance-sunny' },
          { value: 'dark', title: t('appearance.dark'), icon: 'weather-night' },
        ]}
      />
    </ListGroup>
  );
}
