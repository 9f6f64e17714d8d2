import { isSameArea } from '../../services/capture/photoAreas';
import { FilterPill } from '../common';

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
