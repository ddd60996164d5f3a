import { useWindowDimensions } from 'react-native';

/** In points, at the default text size. */
const MIN_REGULAR_WIDTH = 375;

/** Returns whether a small phone or large text leaves no room for the optional parts of a row. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
