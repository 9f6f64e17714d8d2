import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Banner, ConfirmDialog, EmptyState, ScrollScreen } from '../components/common';
import { useAndroidBackButton } from '../components/common/overlay/useAndroidBackButton';
import { useRuntime } from '../context/RuntimeContext';
import { useAction } from '../hooks/useAction';
import { useLifecycleState } from '../hooks/useLifecycleState';

export function LockScreen() {
  const { t } = useTranslation(['lock', 'settings', 'common']);
  const { appLock, sessionManager } = useRuntime();
  const isInForeground = useLifecycleState() === 'active';
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  // Toasts are underneath this screen, so a failure is shown in a banner.
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const onError = (message: string) => setErrorMessage(message);
  const prompt = { title: t('unlockPrompt'), cancelLabel: t('common:actions.cancel') };
  const signOut = useAction(sessionManager.signOut, { onError });
  const {
    mutate: requestUnlock,
    isIdle: hasNeverPrompted,
    isPending: isPrompting,
  } = useAction(() => appLock.requestUnlock(prompt), { onError });

  // Consumes the press, which would otherwise close the screen underneath.
  useAndroidBackButton(!isConfirmingSignOut, Keyboard.dismiss);
  useEffect(() => Keyboard.dismiss(), []);

  // Only once: dismissing the prompt also returns the app to the foreground.
  useEffect(() => {
    if (isInForeground && hasNeverPrompted) {
      requestUnlock();
    }
  }, [isInForeground, hasNeverPrompted, requestUnlock]);

  return (
    <ScrollScreen>
      {errorMessage !== null && <Banner colorVariant="red" message={errorMessage} />}
      <EmptyState
        icon="lock-outline"
        title={t('title')}
        message={t('message')}
        action={{
          label: t('unlock'),
          icon: 'lock-open-outline',
          loading: isPrompting,
          onPress: () => requestUnlock(),
        }}
        secondaryAction={{
          label: t('settings:signOut.action'),
          onPress: () => setIsConfirmingSignOut(true),
        }}
      />
      <ConfirmDialog
        visible={isConfirmingSignOut}
        icon="logout"
        title={t('settings:signOut.title')}
        message={t('signOutMessage')}
        confirmLabel={t('settings:signOut.action')}
        loading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onCancel={() => setIsConfirmingSignOut(false)}
      />
    </ScrollScreen>
  );
}
