import type { Photo } from '@jurat/domain/model/media';
import { useTranslation } from 'react-i18next';
import { useFirmContext } from '../../context/SessionContext';
import { deduplicateAreas, listRecentAreas } from '../../services/capture/photoAreas';

/** Returns the areas of `photos`, then common rooms in the language of the firm's reports. */
export function useAreaSuggestions(photos: Photo[]): string[] {
  const { t } = useTranslation('media');
  const { firm } = useFirmContext();
  const rooms = t('rooms', { returnObjects: true, lng: firm.language });
  return deduplicateAreas([...listRecentAreas(photos), ...Object.values(rooms)]);
}
