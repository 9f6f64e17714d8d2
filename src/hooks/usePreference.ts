import { useStore } from 'zustand';
import { useRuntime } from '../context/RuntimeContext';
import type { PreferenceValues } from '../services/preferences';

export function usePreference<Key extends keyof PreferenceValues>(key: Key): PreferenceValues[Key] {
  return useStore(useRuntime().preferences.values, values => values[key]);
}
