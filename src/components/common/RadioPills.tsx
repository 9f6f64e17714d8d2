import { FilterPill } from './FilterPill';

interface RadioPillsProps<Value> {
  options: readonly Value[];
  value: Value;
  getLabel: (option: Value) => string;
  onChange: (value: Value) => void;
}

/** A single choice. The parent, usually a `PillRow`, lays the pills out. */
export function RadioPills<Value extends string | number>({
  options,
  value,
  getLabel,
  onChange,
}: RadioPillsProps<Value>) {
  return options.map(option => (
    <FilterPill
      key={option}
      role="radio"
      label={getLabel(option)}
      selected={option === value}
      onPress={() => onChange(option)}
    />
  ));
}
