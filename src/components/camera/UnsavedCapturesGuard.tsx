import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import {
  hasUnsavedCaptures,
  listFailedCaptures,
  type CaptureQueue,
} from '../../services/capture/captureQueue';
import { ConfirmDialog } from '../common';
import { useFailureSummary } from './useFailureSummary';

/** Keeps the screen open until every photo and caption is saved, and asks if a save has failed. */
export function UnsavedCapturesGuard({ queue }: { queue: CaptureQueue }) {
  const { t } = useTranslation(['camera', 'common']);
  const navigation = useNavigation();
  const isScreenActive = useIsScreenActive();
  const state = useStore(queue.state);
  const [closeAction, setCloseAction] = useState<NavigationAction | null>(null);
  const hasUnsavedWork = hasUnsavedCaptures(state);
  const failedCaptures = listFailedCaptures(state);
  const summary = useFailureSummary(failedCaptures);

  usePreventRemove(hasUnsavedWork, ({ data }) => {
    void queue.saveCaptions();
    setCloseAction(data.action);
  });

  useEffect(() => {
    if (closeAction && !hasUnsavedWork) {
      setCloseAction(null);
      navigation.dispatch(closeAction);
    }
  }, [closeAction, hasUnsavedWork, navigation]);

  // The OS can end an app in the background without notice.
  useEffect(() => {
    if (!isScreenActive) {
      void queue.saveCaptions();
    }
  }, [isScreenActive, queue]);

  return (
    <ConfirmDialog
      visible={closeAction !== null && state.runningSaveCount === 0 && failedCaptures.length > 0}
      destructive
      icon="alert-circle-outline"
      title={t('failure.discardTitle')}
      message={t('failure.discardMessage', { summary })}
      confirmLabel={t('common:actions.discard')}
      cancelLabel={t('failure.stay')}
      onConfirm={queue.discardFailedSaves}
      onCancel={() => setCloseAction(null)}
    />
  );
}
