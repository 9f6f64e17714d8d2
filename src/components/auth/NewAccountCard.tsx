import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../context/RuntimeContext';
import { useAction } from '../../hooks/useAction';
import { DeletionDialog } from '../account/DeletionDialog';
import { ActionSheet, Card, ListRow } from '../common';

/** Names the account of a user who has no firm yet, and lets them sign out or delete it. */
export function NewAccountCard() {
  const { t } = useTranslation('auth');
  const { sessionManager } = useRuntime();
  const email = useStore(sessionManager.state, state =>
    state.status === 'firm_required' ? state.email : undefined,
  );
  const signOut = useAction(sessionManager.signOut);
  const [overlay, setOverlay] = useState<'actions' | 'deletion' | null>(null);

  return (
    <Card padded={false}>
      <ListRow
        icon="account-check-outline"
        colorVariant="green"
        title={t('accountReady')}
        subtitle={email}
        onPress={() => setOverlay('actions')}
      />
      <ActionSheet
        visible={overlay === 'actions'}
        title={t('signUp.title')}
        subtitle={email}
        actions={[
          { title: t('signOut'), icon: 'logout', onPress: () => signOut.mutate() },
          {
            title: t('deleteAccount'),
            icon: 'account-remove-outline',
            destructive: true,
            onPress: () => setOverlay('deletion'),
          },
        ]}
        onClose={() => setOverlay(null)}
      />
      {overlay === 'deletion' && (
        <DeletionDialog onSubmit={sessionManager.deleteAccount} onClose={() => setOverlay(null)} />
      )}
    </Card>
  );
}
