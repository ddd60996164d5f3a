import { useWindowDimensions } from 'react-native';

/** In points. The smallest phones, and larger ones with Display Zoom, are 320 points wide. */
const MIN_REGULAR_WIDTH = 360;

export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
