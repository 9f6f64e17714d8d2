import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { listFailedCaptions, type CaptureQueue } from '../../services/capture/captureQueue';
import { Banner } from '../common';
import { UnsavedPhotosBanner } from './UnsavedPhotosBanner';

export function CaptureFailureBanners({ queue }: { queue: CaptureQueue }) {
  const { t } = useTranslation(['camera', 'common']);
  const getErrorMessage = useErrorMessage();
  const state = useStore(queue.state);
  // The caption of an unsaved photo has no retry of its own.
  const failedCaptions = listFailedCaptions(state).filter(capture => capture.photo !== null);
  const lastFailure = failedCaptions.at(-1);

  return (
    <>
      {state.cameraError !== null && (
        <Banner
          colorVariant="red"
          title={t('failure.notTaken')}
          message={getErrorMessage(state.cameraError)}
        />
      )}
      <UnsavedPhotosBanner />
      {lastFailure && (
        <Banner
          colorVariant="red"
          title={t('failure.captions', { count: failedCaptions.length })}
          message={getErrorMessage(lastFailure.saveError)}
          action={{ label: t('common:actions.retry'), onPress: queue.saveCaptions }}
        />
      )}
    </>
  );
}
