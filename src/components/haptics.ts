import { noop } from 'es-toolkit';
import * as Haptics from 'expo-haptics';

// Haptics are supplementary, so a rejection on a device without a vibrator is ignored.

/** For a snap to a bound. */
export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(noop);
}

/** For the start and end of a drag, and for Generate. */
export function playImpactHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(noop);
}

/** For a finished export or purchase. */
export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(noop);
}
