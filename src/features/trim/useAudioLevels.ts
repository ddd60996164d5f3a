import { useEffect, useState } from 'react';

import { useRuntime } from '@/features/runtime/useRuntime';
import { readAudioLevels } from '@/workflows/takeFiles';

const NO_LEVELS: readonly number[] = [];

/** Returns the take's RMS levels in dBFS, or none while they load. */
export function useAudioLevels(takeId: string): readonly number[] {
  const runtime = useRuntime();
  const [result, setResult] = useState({ takeId, levelsDb: NO_LEVELS });

  useEffect(() => {
    let isCurrent = true;
    void readAudioLevels(runtime, takeId).then((levelsDb) => {
      if (isCurrent) setResult({ takeId, levelsDb });
    });
    return () => {
      isCurrent = false;
    };
  }, [runtime, takeId]);

  return result.takeId === takeId ? result.levelsDb : NO_LEVELS;
}
