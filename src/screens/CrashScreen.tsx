import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EmptyState, ScrollScreen } from '../components/common';
import { useRuntime } from '../context/RuntimeContext';
import { hasLocalStore } from '../services/session/sessionState';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation('recovery');
  const { recovery, sessionManager } = useRuntime();
  const canRecover = useStore(sessionManager.state, hasLocalStore);
  return (
    <ScrollScreen>
      <EmptyState
        icon="alert-octagon-outline"
        colorVariant="amber"
        title={t('crash.title')}
        message={canRecover ? t('crash.signedInMessage') : t('crash.message')}
        action={{ label: t('tryAgain'), icon: 'refresh', onPress: () => resetErrorBoundary() }}
        secondaryAction={
          canRecover ? { label: t('title'), onPress: recovery.runRecovery } : undefined
        }
      />
    </ScrollScreen>
  );
}
