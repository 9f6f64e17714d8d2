import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { countUnsyncedWork } from '../../database/storeContents';
import { useAction } from '../../hooks/useAction';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { Button, ConfirmDialog } from '../common';
import { UnsyncedWorkSheet } from './UnsyncedWorkSheet';

export function SignOutButton() {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut' });
  const signOut = useAction(useRuntime().sessionManager.signOut);
  const counts = useLocalQuery(['unsyncedWorkCounts'], countUnsyncedWork);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!counts) {
    return <Button variant="neutral" label={t('action')} disabled />;
  }

  const hasUnsyncedWork = Object.values(counts).some(count => count > 0);
  return (
    <>
      <Button variant="neutral" label={t('action')} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        visible={isConfirming && !hasUnsyncedWork}
        icon="logout"
        title={t('title')}
        message={t('syncedMessage')}
        confirmLabel={t('action')}
        loading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
      <UnsyncedWorkSheet
        visible={isConfirming && hasUnsyncedWork}
        counts={counts}
        isSigningOut={signOut.isPending}
        onSignOut={() => signOut.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
