import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { discardItem } from '../../services/syncQueue/queueActions';
import type { QueueItem } from '../../services/syncQueue/queueItems';
import { Banner, ConfirmDialog } from '../common';
import { useQueueItemText } from './useQueueItemText';

const MAX_LISTED_ITEM_COUNT = 5;

interface DiscardItemDialogProps {
  item: QueueItem;
  /** The items that are discarded together with `item`. */
  dependentItems: QueueItem[];
  onCancel: () => void;
  onDiscarded: () => void;
}

export function DiscardItemDialog({
  item,
  dependentItems,
  onCancel,
  onDiscarded,
}: DiscardItemDialogProps) {
  const { t } = useTranslation(['sync', 'common']);
  const session = useSession();
  const { getTitle } = useQueueItemText();
  const discardAction = useAction(() => discardItem(session, item), { onSuccess: onDiscarded });
  const listedTitles = dependentItems.slice(0, MAX_LISTED_ITEM_COUNT).map(getTitle);
  const ellipsis = dependentItems.length > listedTitles.length ? '…' : '';

  return (
    <ConfirmDialog
      visible
      destructive
      icon="trash-can-outline"
      title={t('discard.title', { title: getTitle(item) })}
      message={t(item.upload ? 'discard.fileMessage' : 'discard.changeMessage')}
      confirmLabel={t('common:actions.discard')}
      loading={discardAction.isPending}
      onConfirm={discardAction.mutate}
      onCancel={onCancel}
    >
      {dependentItems.length > 0 && (
        <Banner
          colorVariant="amber"
          title={t('discard.dependentCount', { count: dependentItems.length })}
          message={listedTitles.join(', ') + ellipsis}
        />
      )}
    </ConfirmDialog>
  );
}
