import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Banner } from '../common';

/** Says that the list is incomplete while the store's first sync runs. */
export function FirstSyncBanner() {
  const { t } = useTranslation('cases');
  const { error, isSyncing, lastSyncedAt, receivedCaseCount: count } = useSyncStatus();
  const isDownloading = isSyncing && (count > 0 || !error);
  if (lastSyncedAt !== null || !isDownloading) {
    return null;
  }
  return (
    <Banner
      colorVariant="indigo"
      icon="cloud-download-outline"
      message={count > 0 ? t('firstSync.progress', { count }) : t('firstSync.title')}
    />
  );
}
