import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { canSendItem, sendItem, shareItem } from '../../services/syncQueue/queueActions';
import type { QueueItem } from '../../services/syncQueue/queueItems';
import { AppText, Banner, Button, ButtonRow, Card, Sheet } from '../common';
import { DiscardItemDialog } from './DiscardItemDialog';
import { QueueItemIcon } from './QueueItemIcon';
import { useQueueItemText } from './useQueueItemText';

const SEND_LABEL_KEYS = {
  mutation: 'common:actions.retry',
  upload: 'common:actions.retry',
  recoveredFile: 'queue.addToCase',
  draft: 'queue.send',
} as const;

interface QueueItemSheetProps {
  item: QueueItem;
  dependentItems: QueueItem[];
  onClose: () => void;
}

/** Shows why an item is queued and what it holds, with the actions that its state allows. */
export function QueueItemSheet({ item, dependentItems, onClose }: QueueItemSheetProps) {
  const { t } = useTranslation(['sync', 'common']);
  const session = useSession();
  const { getTitle, getCaseLabel, getTimeAndSize, getReason } = useQueueItemText();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const title = getTitle(item);
  const hasFailed = item.state === 'failed';
  const sendAction = useAction(() => sendItem(session, item, title), { onSuccess: onClose });
  const shareAction = useAction(() => shareItem(session, item, title));

  const footer = (
    <>
      <ButtonRow>
        {item.upload || item.text ? (
          <Button
            variant="neutral"
            icon="share-variant-outline"
            label={t('common:actions.share')}
            loading={shareAction.isPending}
            onPress={() => shareAction.mutate()}
          />
        ) : null}
        {hasFailed ? (
          <Button
            variant="dangerText"
            label={t('common:actions.discard')}
            onPress={() => setIsConfirmingDiscard(true)}
          />
        ) : (
          <Button variant="tonal" label={t('common:actions.close')} onPress={onClose} />
        )}
      </ButtonRow>
      {hasFailed && canSendItem(item) && (
        <Button
          label={t(SEND_LABEL_KEYS[item.kind])}
          loading={sendAction.isPending}
          onPress={() => sendAction.mutate()}
        />
      )}
    </>
  );

  return (
    <>
      <Sheet
        visible
        title={title}
        subtitle={[getCaseLabel(item), getTimeAndSize(item)].filter(Boolean).join('\n')}
        headerRight={<QueueItemIcon item={item} />}
        footer={footer}
        onClose={onClose}
      >
        <Banner
          colorVariant={hasFailed ? 'red' : 'grey'}
          message={getReason(item) ?? t('reason.waiting')}
        />
        {item.text ? (
          <Card>
            <AppText selectable>{item.text}</AppText>
          </Card>
        ) : null}
      </Sheet>
      {hasFailed && isConfirmingDiscard && (
        <DiscardItemDialog
          item={item}
          dependentItems={dependentItems}
          onCancel={() => setIsConfirmingDiscard(false)}
          onDiscarded={onClose}
        />
      )}
    </>
  );
}
