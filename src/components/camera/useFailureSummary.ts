import { useTranslation } from 'react-i18next';
import type { Capture } from '../../services/capture/captureQueue';

/** "2 photos not saved. 1 caption not saved." */
export function useFailureSummary(failedCaptures: Capture[]): string {
  const { t } = useTranslation('camera');
  const photoCount = failedCaptures.filter(capture => capture.photo === null).length;
  const captionCount = failedCaptures.length - photoCount;
  const sentences = [
    photoCount > 0 && t('failure.photos', { count: photoCount }),
    captionCount > 0 && t('failure.captions', { count: captionCount }),
  ];
  return sentences.filter(Boolean).join(' ');
}
