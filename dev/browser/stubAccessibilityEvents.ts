import { noop } from 'es-toolkit';
import { AccessibilityInfo } from 'react-native';

/** react-native-web lacks the method with which an overlay moves the screen reader's focus. */
export function stubAccessibilityEvents(): void {
  AccessibilityInfo.sendAccessibilityEvent = noop;
}
