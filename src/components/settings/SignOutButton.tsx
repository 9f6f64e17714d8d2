import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { countUnsyncedWork } from '../../database/storeContents';
import { useAction } from '../../hooks/useAction';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useUnsavedPhotos } from '../camera/useUnsavedPhotos';
import { Button, ConfirmDialog } from '../common';
import { UnsyncedWorkSheet } from './UnsyncedWorkSheet';

export function SignOutButton() {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut' });
  const signOut = useAction(useRuntime().sessionManager.signOut);
  const storeCounts = useLocalQuery(['unsyncedWorkCounts'], countUnsyncedWork);
  const unsavedPhotos = useUnsavedPhotos();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!storeCounts) {
    return <Button variant="neutral" label={t('action')} disabled />;
  }

  const counts = { ...storeCounts, failedCount: storeCounts.failedCount + unsavedPhotos.length };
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
