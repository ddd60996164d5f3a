import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

/** A boolean state that reads false while the screen has no focus, and turns false in the background. */
export function usePlayingState(isInitiallyPlaying: boolean): [boolean, (isPlaying: boolean) => void] {
  const { appLifecycle } = useServices();
  const isFocused = useIsFocused();
  const [isPlaying, setIsPlaying] = useState(isInitiallyPlaying);

  useEffect(
    () =>
      appLifecycle.subscribe((state) => {
        if (state === 'background') setIsPlaying(false);
      }),
    [appLifecycle],
  );

  return [isPlaying && isFocused, setIsPlaying];
}
