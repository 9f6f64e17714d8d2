import { useTranslation } from 'react-i18next';
import { NetworkError } from '../../api/errors';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Banner } from '../common';

/** Says why nothing is syncing. Renders nothing while sync works. */
export function SyncBanner() {
  const { t } = useTranslation('sync');
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { error } = useSyncStatus();

  if (!isOnline) {
    return <Banner icon="cloud-off-outline" message={t('banner.offline')} />;
  }
  if (error instanceof NetworkError) {
    return (
      <Banner colorVariant="amber" icon="cloud-off-outline" message={t('banner.unreachable')} />
    );
  }
  if (error) {
    return (
      <Banner
        colorVariant="amber"
        title={t('banner.failedTitle')}
        message={getErrorMessage(error)}
      />
    );
  }
  return null;
}
