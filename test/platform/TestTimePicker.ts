import { createElement } from 'react';
import type { TimePickerProps } from '../../src/platform/system';

/** A host text input: choose a time with `fireEvent.changeText(element, '14:30')`. */
export function TestTimePicker({ value, onChange, accessibilityLabel }: TimePickerProps) {
  return createElement('TextInput', { accessibilityLabel, value, onChangeText: onChange });
}
