import { useTranslation } from 'react-i18next';
import type { CaseHistory } from '../../hooks/useCaseHistory';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Banner, EmptyState } from '../common';

/** Explains why the history may be incomplete. */
export function HistoryNotice({
  events,
  isAwaitingDownload,
  isOffline,
  error,
  retry,
}: CaseHistory) {
  const { t } = useTranslation(['history', 'common']);
  const getErrorMessage = useErrorMessage();

  if (!isOffline) {
    return (
      <Banner
        colorVariant="amber"
        title={t('notices.failed')}
        message={getErrorMessage(error)}
        action={{ label: t('common:actions.retry'), onPress: retry }}
      />
    );
  }
  const message = t(isAwaitingDownload ? 'notices.notDownloaded' : 'notices.outdated');
  if (events.length > 0) {
    return <Banner icon="cloud-off-outline" message={message} />;
  }
  return (
    <EmptyState
      compact
      icon="cloud-off-outline"
      colorVariant="grey"
      title={t('notices.notDownloadedTitle')}
      message={message}
    />
  );
}
