import { useTranslation } from 'react-i18next';
import type { MediaFile } from '../../services/media/mediaFile';
import { Chip } from '../common';
import { UPLOAD_STATE_APPEARANCE, type UploadState } from './uploadState';
import { useRetryUpload } from './useMediaActions';

/** A button that retries when `state` is `failed`, and otherwise a label. */
export function UploadChip({ media, state }: { media: MediaFile; state: UploadState }) {
  const { t } = useTranslation('media');
  const retryUpload = useRetryUpload(media);
  if (state === 'failed') {
    return (
      <Chip {...UPLOAD_STATE_APPEARANCE.failed} label={t('failedRetry')} onPress={retryUpload} />
    );
  }
  return <Chip {...UPLOAD_STATE_APPEARANCE[state]} label={t(`uploadState.${state}`)} />;
}
