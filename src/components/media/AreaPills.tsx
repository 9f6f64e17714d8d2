import type { Photo } from '@jurat/domain/model/media';
import { useTranslation } from 'react-i18next';
import { useFirmContext } from '../../context/SessionContext';
import { deduplicateAreas, isSameArea, listRecentAreas } from '../../services/capture/photoAreas';
import { FilterPill } from '../common';

/** Returns the areas of `photos`, then common rooms in the language of the firm's reports. */
export function useAreaSuggestions(photos: Photo[]): string[] {
  const { t } = useTranslation('media');
  const { firm } = useFirmContext();
  const rooms = t('rooms', { returnObjects: true, lng: firm.language });
  return deduplicateAreas([...listRecentAreas(photos), ...Object.values(rooms)]);
}

interface AreaPillsProps {
  areas: string[];
  /** Empty for no area. Pressing the selected pill clears it. */
  value: string;
  onChange: (areaLabel: string) => void;
}

/** The children of a `PillRow`. */
export function AreaPills({ areas, value, onChange }: AreaPillsProps) {
  return areas.map(area => {
    const isSelected = isSameArea(area, value);
    return (
      <FilterPill
        key={area}
        role="checkbox"
        label={area}
        icon={isSelected ? 'check' : undefined}
        selected={isSelected}
        onPress={() => onChange(isSelected ? '' : area)}
      />
    );
  });
}
