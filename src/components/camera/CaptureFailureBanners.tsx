import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { listFailedCaptures, type CaptureQueue } from '../../services/capture/captureQueue';
import { Banner } from '../common';
import { useFailureSummary } from './useFailureSummary';

export function CaptureFailureBanners({ queue }: { queue: CaptureQueue }) {
  const { t } = useTranslation(['camera', 'common']);
  const getErrorMessage = useErrorMessage();
  const state = useStore(queue.state);
  const failedCaptures = listFailedCaptures(state);
  const summary = useFailureSummary(failedCaptures);
  const lastFailure = failedCaptures.at(-1);

  return (
    <>
      {state.cameraError !== null && (
        <Banner
          colorVariant="red"
          title={t('failure.notTaken')}
          message={getErrorMessage(state.cameraError)}
        />
      )}
      {lastFailure && (
        <Banner
          colorVariant="red"
          title={summary}
          message={getErrorMessage(lastFailure.saveError)}
          action={{ label: t('common:actions.retry'), onPress: queue.retryFailedSaves }}
        />
      )}
    </>
  );
}
