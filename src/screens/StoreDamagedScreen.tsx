import { useTranslation } from 'react-i18next';
import { EmptyState, ScrollScreen } from '../components/common';
import { useRuntime } from '../context/RuntimeContext';
import { useAction } from '../hooks/useAction';

export function StoreDamagedScreen() {
  const { t } = useTranslation('auth');
  const { recovery, sessionManager } = useRuntime();
  const signOut = useAction(sessionManager.signOut);
  return (
    <ScrollScreen>
      <EmptyState
        icon="database-alert-outline"
        colorVariant="amber"
        title={t('storeDamaged.title')}
        message={t('storeDamaged.message')}
        action={{
          label: t('storeDamaged.recover'),
          icon: 'backup-restore',
          onPress: recovery.runRecovery,
        }}
        secondaryAction={{ label: t('signOut'), onPress: () => signOut.mutate() }}
      />
    </ScrollScreen>
  );
}
