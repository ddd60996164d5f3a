import { Gesture, type TapGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

/** In points. Without a limit, a quick swipe also counts as a tap. */
const MAX_TAP_DISTANCE = 10;
/** Longer than the default, because these views have no long-press action that a slow tap could mean. */
const MAX_TAP_DURATION_MS = 2000;

/** Calls `onTap` on the JavaScript thread, with the tap's offset from the view's left edge. */
export function createTapGesture(onTap: (x: number) => void): TapGesture {
  return Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onEnd((event, isCompleted) => {
      if (isCompleted) scheduleOnRN(onTap, event.x);
    });
}
