import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING = 16;
/** iOS's inset includes a gap above the home indicator. Android's ends at the edge of the navigation bar. */
const SYSTEM_BAR_GAP = Platform.OS === 'android' ? 8 : 0;

/** Returns the padding in points that keeps content clear of the home indicator and the screen edge. */
export function useBottomPadding(minPadding = MIN_BOTTOM_PADDING): number {
  return Math.max(useSafeAreaInsets().bottom + SYSTEM_BAR_GAP, minPadding);
}
