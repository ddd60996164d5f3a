import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onEnd` once each time the project's last pending job ends, as soon as the screen has focus. */
export function useQueueEnd(hasPendingJobs: boolean, onEnd: () => void): void {
  const isFocused = useIsFocused();
  // A batch that Batch Review has just queued can end before this screen mounts.
  const { origin } = useLocalSearchParams<{ origin?: 'review' }>();
  const isEndExpected = useRef(origin === 'review');
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    if (hasPendingJobs) {
      isEndExpected.current = true;
    } else if (isFocused && isEndExpected.current) {
      isEndExpected.current = false;
      router.setParams({ origin: undefined });
      handleEnd();
    }
  }, [hasPendingJobs, isFocused]);
}
