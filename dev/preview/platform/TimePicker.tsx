import type { CSSProperties } from 'react';
import type { TimePickerProps } from '../../../src/platform/system';

export function TimePicker({
  value,
  onChange,
  accessibilityLabel,
  colorScheme,
  textColor,
}: TimePickerProps) {
  return (
    <input
      type="time"
      aria-label={accessibilityLabel}
      value={value}
      // A browser's field can be cleared; a phone's picker cannot.
      onChange={event => onChange(event.target.value || value)}
      style={{ ...inputStyle, color: textColor, colorScheme }}
    />
  );
}

const inputStyle: CSSProperties = {
  minHeight: 44,
  padding: '0 12px',
  border: 0,
  borderRadius: 8,
  background: 'rgba(120, 120, 128, 0.14)',
  font: '16px Inter-Medium',
};
