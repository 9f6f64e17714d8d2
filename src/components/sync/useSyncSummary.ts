import { useTranslation } from 'react-i18next';
import { SYNC_STATE_APPEARANCE, type Appearance } from '../../constants/appearance';
import type { QueueCounts } from '../../database/queuedItems';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useQueueCounts, useSyncStatus } from '../../hooks/useSyncStatus';
import type { SyncStatus } from '../../services/sync/syncEngine';
import { useUnsavedPhotos } from '../camera/useUnsavedPhotos';
import { joinDetails } from '../common';

type SummaryState = 'failed' | 'offline' | 'pending' | 'error' | 'syncing' | 'synced';

const APPEARANCES: Record<SummaryState, Appearance> = {
  ...SYNC_STATE_APPEARANCE,
  offline: { icon: 'cloud-off-outline', colorVariant: 'grey' },
  error: { icon: 'cloud-off-outline', colorVariant: 'amber' },
  syncing: { icon: 'cloud-sync-outline', colorVariant: 'indigo' },
};

function getWorstState(counts: QueueCounts, status: SyncStatus, isOnline: boolean): SummaryState {
  if (counts.failedCount > 0) {
    return 'failed';
  }
  if (!isOnline) {
    return 'offline';
  }
  if (counts.pendingCount > 0) {
    return 'pending';
  }
  if (status.error) {
    return 'error';
  }
  return status.lastSyncedAt === null ? 'syncing' : 'synced';
}

/** Describes the worst sync state of the store, or of one case. `null` until it has been read. */
export function useSyncSummary(caseId?: string) {
  const { t } = useTranslation('sync');
  const queueCounts = useQueueCounts(caseId);
  const unsavedPhotos = useUnsavedPhotos(caseId);
  const status = useSyncStatus();
  const isOnline = useIsOnline();
  if (!queueCounts) {
    return null;
  }

  const counts = { ...queueCounts, failedCount: queueCounts.failedCount + unsavedPhotos.length };
  const state = getWorstState(counts, status, isOnline);
  const labelParts = [
    state !== 'failed' && state !== 'pending' && t(`state.${state}`),
    counts.failedCount > 0 && t('failedCount', { count: counts.failedCount }),
    counts.pendingCount > 0 && t('pendingCount', { count: counts.pendingCount }),
  ];
  return { label: joinDetails(labelParts), ...APPEARANCES[state] };
}
