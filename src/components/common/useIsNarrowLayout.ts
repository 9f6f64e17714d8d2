import { useWindowDimensions } from 'react-native';

/** In points at the default text size. */
const MIN_REGULAR_WIDTH = 340;

export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
