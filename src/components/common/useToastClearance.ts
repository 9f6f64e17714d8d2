import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useIsScreenFocused } from './overlay/useIsScreenFocused';

interface ReservedArea {
  /** Measured from the bottom edge of the window. */
  height: number;
}

const useReservedAreas = create<{ areas: ReservedArea[] }>(() => ({ areas: [] }));

/**
 * While the caller's screen is focused, keeps toasts above controls of `controlsHeight` that sit
 * on the tab bar or the bottom safe-area inset.
 */
export function useToastClearance(controlsHeight: number): void {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const isFocused = useIsScreenFocused();
  const height = controlsHeight + (tabBarHeight ?? insets.bottom);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const area = { height };
    useReservedAreas.setState(({ areas }) => ({ areas: [...areas, area] }));
    return () =>
      useReservedAreas.setState(({ areas }) => ({ areas: areas.filter(other => other !== area) }));
  }, [height, isFocused]);
}

/** Returns the height, from the bottom edge of the window, that a toast must not cover. */
export function useReservedHeight(): number {
  const insets = useSafeAreaInsets();
  return useReservedAreas(({ areas }) =>
    Math.max(insets.bottom, ...areas.map(area => area.height)),
  );
}
