import type { Photo } from '@jurat/domain/model/media';
import { useTranslation } from 'react-i18next';

export function usePhotoTexts() {
  const { t } = useTranslation('media');

  function formatAccuracy(accuracyM: number): string {
    return t('accuracy', { metres: Math.ceil(accuracyM) });
  }

  /** "±6 m", "No location" or "Imported". */
  function formatProvenance({ captureSource, accuracyM }: Photo): string {
    if (captureSource === 'gallery') {
      return t('imported');
    }
    return accuracyM === null ? t('noLocation') : formatAccuracy(accuracyM);
  }

  function formatPhotoName({ photoNumber }: Photo): string {
    return t('photoName', { photoNumber });
  }

  return { formatAccuracy, formatPhotoName, formatProvenance };
}
