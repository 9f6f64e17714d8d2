import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SYNC_STATE_APPEARANCE } from '../../constants/appearance';
import { useSession } from '../../context/SessionContext';
import type { UnsyncedWorkCounts } from '../../database/storeContents';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { assertSyncSucceeded } from '../../services/sync/requireSync';
import { Button, ListGroup, ListRow, Sheet } from '../common';

interface UnsyncedWorkSheetProps {
  visible: boolean;
  counts: UnsyncedWorkCounts;
  isSigningOut: boolean;
  onSignOut: () => void;
  onClose: () => void;
}

export function UnsyncedWorkSheet({
  visible,
  counts: { pendingCount, failedCount, draftCount, exportCount },
  isSigningOut,
  onSignOut,
  onClose,
}: UnsyncedWorkSheetProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut' });
  const navigation = useNavigation();
  const session = useSession();
  const isOnline = useIsOnline();
  const sync = useAction(async () => {
    await session.runBackgroundTasks();
    assertSyncSucceeded(session.syncEngine);
  });
  const openQueue = () => navigation.navigate('SyncQueue', {});

  const footer = (
    <>
      {pendingCount + exportCount > 0 && (
        <Button
          label={isOnline ? t('syncFirst') : t('needsConnection')}
          icon={isOnline ? 'cloud-upload-outline' : 'cloud-off-outline'}
          disabled={!isOnline}
          loading={sync.isPending}
          onPress={() => sync.mutate()}
        />
      )}
      <Button variant="dangerText" label={t('anyway')} loading={isSigningOut} onPress={onSignOut} />
    </>
  );

  return (
    <Sheet
      visible={visible}
      largeTitle
      title={t('unsyncedTitle')}
      subtitle={t('unsyncedMessage')}
      footer={footer}
      onClose={onClose}
    >
      <ListGroup>
        {failedCount > 0 && (
          <ListRow
            {...SYNC_STATE_APPEARANCE.failed}
            title={t('failedCount', { count: failedCount })}
            onPress={openQueue}
          />
        )}
        {pendingCount > 0 && (
          <ListRow
            {...SYNC_STATE_APPEARANCE.pending}
            title={t('pendingCount', { count: pendingCount })}
            onPress={openQueue}
          />
        )}
        {draftCount > 0 && (
          <ListRow
            icon="note-edit-outline"
            colorVariant="grey"
            title={t('draftCount', { count: draftCount })}
            subtitle={t('draftHint')}
          />
        )}
        {exportCount > 0 && (
          <ListRow
            icon="export-variant"
            colorVariant="blue"
            title={t('exportCount', { count: exportCount })}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
