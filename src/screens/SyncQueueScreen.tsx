import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar, Button, Screen, StackHeader } from '../components/common';
import { QueueItemSheet } from '../components/sync/QueueItemSheet';
import { QueueList } from '../components/sync/QueueList';
import { useSession } from '../context/SessionContext';
import { listCases } from '../database/cases';
import { useAction } from '../hooks/useAction';
import { useLocalQuery } from '../hooks/useLocalQuery';
import { retryFailedItems } from '../services/syncQueue/failedItems';
import { listDependentItems } from '../services/syncQueue/queueActions';
import { loadQueueItems, type QueueItem } from '../services/syncQueue/queueItems';
import type { MainScreenProps } from '../types/navigation';

/** A draft or a recovered file was never submitted, so the user sends each one individually. */
function isRetriable({ state, kind }: QueueItem): boolean {
  return state === 'failed' && (kind === 'mutation' || kind === 'upload');
}

export function SyncQueueScreen({ navigation, route }: MainScreenProps<'SyncQueue'>) {
  const { caseId } = route.params;
  const { t } = useTranslation('sync');
  const session = useSession();
  const items = useLocalQuery(['queueItems', caseId], database => loadQueueItems(database, caseId));
  const caseRow = useLocalQuery(['queueCase', caseId], database =>
    listCases(database, caseId ? [caseId] : []),
  )?.[0];
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const selectedItem = items?.find(item => item.key === selectedKey);
  const retryAllAction = useAction(() => retryFailedItems(session, { caseId }));

  return (
    <Screen
      header={
        <StackHeader
          title={t('queue.title')}
          subtitle={caseRow?.reference ?? caseRow?.title}
          onBack={navigation.goBack}
        />
      }
      footer={
        items?.some(isRetriable) && (
          <BottomBar>
            <Button
              icon="refresh"
              label={t('queue.retryAll')}
              loading={retryAllAction.isPending}
              onPress={() => retryAllAction.mutate()}
            />
          </BottomBar>
        )
      }
    >
      <QueueList caseId={caseId} items={items} onSelectItem={item => setSelectedKey(item.key)} />
      {items && selectedItem && (
        <QueueItemSheet
          item={selectedItem}
          dependentItems={listDependentItems(items, selectedItem)}
          onClose={() => setSelectedKey(null)}
        />
      )}
    </Screen>
  );
}
