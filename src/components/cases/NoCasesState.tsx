import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { EmptyState, SkeletonRows } from '../common';

/** Fills the list of an empty store, which means "no cases" only once a sync has completed. */
export function NoCasesState({ onCreateCase }: { onCreateCase: () => void }) {
  const { t } = useTranslation(['cases', 'common']);
  const { syncEngine } = useSession();
  const { error, isSyncing, lastSyncedAt } = useSyncStatus();
  const isOnline = useIsOnline();
  const createAction = { label: t('newCase'), icon: 'plus', onPress: onCreateCase } as const;

  if (lastSyncedAt !== null) {
    return (
      <EmptyState
        icon="briefcase-plus-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={createAction}
      />
    );
  }
  if (isOnline && !error) {
    return <SkeletonRows rowCount={7} />;
  }
  return (
    <EmptyState
      icon="cloud-download-outline"
      colorVariant="grey"
      title={t('firstSync.failedTitle')}
      message={t('firstSync.failedMessage')}
      action={createAction}
      secondaryAction={{
        label: t('common:actions.retry'),
        loading: isSyncing,
        onPress: () => syncEngine.runSync(),
      }}
    />
  );
}
