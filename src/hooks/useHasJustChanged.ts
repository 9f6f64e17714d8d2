import { useDebouncedValue } from './useDebouncedValue';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Whether `value` changed within a double tap, for a button that replaces the one just pressed. */
export function useHasJustChanged(value: unknown): boolean {
  return useDebouncedValue(value, DOUBLE_TAP_INTERVAL_MS) !== value;
}
