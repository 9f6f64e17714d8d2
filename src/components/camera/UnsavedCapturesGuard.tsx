import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import {
  hasUnsavedWork,
  listFailedCaptions,
  type CaptureQueue,
} from '../../services/capture/captureQueue';
import { ConfirmDialog } from '../common';

/** Keeps the screen open until every save has ended, and asks before a failed caption is lost. */
export function UnsavedCapturesGuard({ queue }: { queue: CaptureQueue }) {
  const { t } = useTranslation(['camera', 'common']);
  const navigation = useNavigation();
  const isScreenActive = useIsScreenActive();
  const state = useStore(queue.state);
  const [closeAction, setCloseAction] = useState<NavigationAction | null>(null);
  const isCloseBlocked = hasUnsavedWork(state);
  const failedCaptionCount = listFailedCaptions(state).length;
  const summary = t('failure.captions', { count: failedCaptionCount });

  usePreventRemove(isCloseBlocked, ({ data }) => {
    void queue.saveCaptions();
    setCloseAction(data.action);
  });

  useEffect(() => {
    if (closeAction && !isCloseBlocked) {
      setCloseAction(null);
      navigation.dispatch(closeAction);
    }
  }, [closeAction, isCloseBlocked, navigation]);

  // The OS can end an app in the background without notice.
  useEffect(() => {
    if (!isScreenActive) {
      void queue.saveCaptions();
    }
  }, [isScreenActive, queue]);

  return (
    <ConfirmDialog
      visible={closeAction !== null && state.runningSaveCount === 0 && failedCaptionCount > 0}
      destructive
      icon="alert-circle-outline"
      title={t('failure.discardTitle')}
      message={t('failure.discardMessage', { summary })}
      confirmLabel={t('common:actions.discard')}
      cancelLabel={t('failure.stay')}
      onConfirm={queue.discardFailedCaptions}
      onCancel={() => setCloseAction(null)}
    />
  );
}
