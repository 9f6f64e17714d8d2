import { useNavigation } from '@react-navigation/native';
import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { requireSync } from '../../services/sync/requireSync';
import { Button, Card, ListRow } from '../common';
import { useSyncSummary } from './useSyncSummary';

function useLastSyncedLabel(): string {
  const { t } = useTranslation('sync');
  const { formatShortDate, formatTime } = useFormatters();
  const { lastSyncedAt } = useSyncStatus();
  if (lastSyncedAt === null) {
    return t('neverSynced');
  }
  const time = formatTime(lastSyncedAt);
  return isToday(lastSyncedAt)
    ? t('lastSyncedToday', { time })
    : t('lastSyncedOn', { date: formatShortDate(lastSyncedAt), time });
}

interface SyncStatusCardProps {
  /** Limits the counts to one case. */
  caseId?: string;
  opensQueue?: boolean;
}

export function SyncStatusCard({ caseId, opensQueue = true }: SyncStatusCardProps) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { syncEngine } = useSession();
  const summary = useSyncSummary(caseId);
  const lastSyncedLabel = useLastSyncedLabel();
  const syncAction = useAction(() => requireSync(syncEngine));

  return (
    <Card padded={false}>
      <ListRow
        icon={summary?.icon ?? 'cloud-sync-outline'}
        colorVariant={summary?.colorVariant}
        title={summary?.label ?? t('state.syncing')}
        subtitle={lastSyncedLabel}
        onPress={opensQueue ? () => navigation.navigate('SyncQueue', {}) : undefined}
        control={
          <Button
            size="small"
            label={t('syncNow')}
            loading={syncAction.isPending}
            onPress={() => syncAction.mutate()}
          />
        }
      />
    </Card>
  );
}
