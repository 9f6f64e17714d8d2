import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchDeletionRequest, requestDeletion } from '../api/accountApi';
import { DeletionDialog } from '../components/account/DeletionDialog';
import { DeletionScope } from '../components/account/DeletionScope';
import {
  AppText,
  Banner,
  Card,
  ListRow,
  OnlineSubmitBar,
  ScrollScreen,
  StackHeader,
} from '../components/common';
import { useFirmContext, useSession } from '../context/SessionContext';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useFormatters } from '../hooks/useFormatters';
import { useServerQuery } from '../hooks/useServerQuery';
import { useQueueCounts } from '../hooks/useSyncStatus';
import type { FirmContext } from '../services/session/session';
import type { MainScreenProps } from '../types/navigation';

const QUERY_KEY = 'deletionRequest';

function isSuccessorRequired({ actor, members }: FirmContext): boolean {
  const colleagues = members.filter(member => member.active && member.id !== actor.id);
  return colleagues.length > 0 && colleagues.every(colleague => colleague.role !== 'admin');
}

export function DeletionRequestScreen({ navigation }: MainScreenProps<'DeletionRequest'>) {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const { formatFullDate } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { api, syncScheduler } = useSession();
  const queryClient = useQueryClient();
  const needsSuccessor = isSuccessorRequired(useFirmContext());
  const queueCounts = useQueueCounts();
  const { data, error, isLoading } = useServerQuery(QUERY_KEY, fetchDeletionRequest);
  const [isConfirming, setIsConfirming] = useState(false);
  const openRequest = data?.deletionRequest;

  async function sendRequest(password: string) {
    queryClient.setQueryData([QUERY_KEY], await requestDeletion(api, password));
    syncScheduler.requestSync();
  }

  const footer = !openRequest && !needsSuccessor && (
    <OnlineSubmitBar
      variant="danger"
      label={t('title')}
      errorMessage={error ? getErrorMessage(error) : undefined}
      loading={isLoading}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <ScrollScreen
      header={<StackHeader title={t('header')} onBack={navigation.goBack} />}
      footer={footer}
    >
      {openRequest ? (
        <Card padded={false} borderVariant="amber">
          <ListRow
            icon="clock-outline"
            colorVariant="amber"
            title={t('openTitle')}
            subtitle={t('openMessage', {
              requestDate: formatFullDate(openRequest.requestedAt),
              deadline: formatFullDate(openRequest.deadlineAt),
            })}
          />
        </Card>
      ) : (
        <AppText tone="muted">{t('introduction')}</AppText>
      )}
      {needsSuccessor && (
        <Banner
          colorVariant="amber"
          message={t('lastAdmin')}
          action={{ label: t('openTeam'), onPress: () => navigation.navigate('Team') }}
        />
      )}
      {queueCounts && queueCounts.pendingCount + queueCounts.failedCount > 0 && (
        <Banner
          colorVariant="amber"
          message={t('unsentWork')}
          action={{ label: t('openQueue'), onPress: () => navigation.navigate('SyncQueue', {}) }}
        />
      )}
      <DeletionScope />
      {isConfirming && (
        <DeletionDialog onSubmit={sendRequest} onClose={() => setIsConfirming(false)} />
      )}
    </ScrollScreen>
  );
}
