import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from './Banner';

/** Explains, while offline, why a screen's controls are disabled. */
export function ConnectionBanner() {
  const { t } = useTranslation('account');
  return useIsOnline() ? null : <Banner icon="cloud-off-outline" message={t('needsConnection')} />;
}
