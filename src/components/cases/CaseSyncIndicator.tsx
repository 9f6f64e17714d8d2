import { useTranslation } from 'react-i18next';
import type { CaseSummary } from '../../database/caseSummaries';
import { Chip, Icon } from '../common';

const ICON_SIZE = 18;

/** A chip for each sync state that needs the user, and otherwise an icon. */
export function CaseSyncIndicator({ summary }: { summary: CaseSummary }) {
  const { t } = useTranslation(['cases', 'sync']);
  const { failedCount, hasConflict, pendingCount, reference } = summary;

  if (failedCount > 0 || hasConflict) {
    return (
      <>
        {failedCount > 0 && (
          <Chip
            colorVariant="red"
            icon="cloud-alert-outline"
            label={t('sync:failedCount', { count: failedCount })}
          />
        )}
        {hasConflict && <Chip colorVariant="red" icon="call-split" label={t('card.conflict')} />}
      </>
    );
  }
  if (reference === null || pendingCount > 0) {
    const label = reference === null ? t('card.local') : t('card.pending', { count: pendingCount });
    return <Icon name="cloud-upload-outline" size={ICON_SIZE} tone="amber" label={label} />;
  }
  return (
    <Icon name="cloud-check-outline" size={ICON_SIZE} tone="muted" label={t('sync:state.synced')} />
  );
}
