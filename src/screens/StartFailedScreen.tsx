import { useTranslation } from 'react-i18next';
import { EmptyState, ScrollScreen } from '../components/common';
import { useRuntime } from '../context/RuntimeContext';
import { useAction } from '../hooks/useAction';

export function StartFailedScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const start = useAction(useRuntime().sessionManager.start);
  return (
    <ScrollScreen>
      <EmptyState
        icon="cellphone-lock"
        colorVariant="amber"
        title={t('startFailed.title')}
        message={t('startFailed.message')}
        action={{
          label: t('common:actions.retry'),
          loading: start.isPending,
          onPress: () => start.mutate(),
        }}
      />
    </ScrollScreen>
  );
}
