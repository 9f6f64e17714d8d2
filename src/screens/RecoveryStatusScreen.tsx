import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner, EmptyState, ScrollScreen } from '../components/common';
import { RecoveryProgress } from '../components/recovery/RecoveryProgress';
import { useRuntime } from '../context/RuntimeContext';
import { useErrorMessage } from '../hooks/useErrorMessage';

export function RecoveryStatusScreen() {
  const { t } = useTranslation(['recovery', 'common']);
  const getErrorMessage = useErrorMessage();
  const { state, runRecovery, dismissOutcome } = useRuntime().recovery;
  const { status, repair, receivedCaseCount, queuedItemCount, error } = useStore(state);

  if (status === 'checking' || status === 'downloading') {
    return (
      <ScrollScreen>
        <RecoveryProgress stage={status} receivedCaseCount={receivedCaseCount} />
      </ScrollScreen>
    );
  }

  const summarySentences = [
    t('outcome.downloadedCount', { count: receivedCaseCount }),
    queuedItemCount > 0 && t('outcome.keptCount', { count: queuedItemCount }),
  ];
  return (
    <ScrollScreen>
      {repair === 'complete' && <Banner colorVariant="green" message={t('outcome.rebuilt')} />}
      {repair === 'partial' && <Banner colorVariant="amber" message={t('outcome.partlyRebuilt')} />}
      {status === 'failed' ? (
        <EmptyState
          icon="cloud-alert-outline"
          colorVariant="red"
          title={t('outcome.failed')}
          message={getErrorMessage(error)}
          action={{ label: t('tryAgain'), onPress: runRecovery }}
          secondaryAction={{ label: t('common:actions.close'), onPress: dismissOutcome }}
        />
      ) : (
        <EmptyState
          icon="check-circle-outline"
          colorVariant="green"
          title={t('outcome.succeeded')}
          message={summarySentences.filter(Boolean).join(' ')}
          action={{ label: t('outcome.openCases'), onPress: dismissOutcome }}
        />
      )}
    </ScrollScreen>
  );
}
