import { useWindowDimensions } from 'react-native';

/** In points. The editor's rows fit at their regular size from this width. */
const MIN_REGULAR_WIDTH = 350;

export function useIsCompactWidth(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
