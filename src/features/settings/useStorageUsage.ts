import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useRuntime } from '@/features/runtime/useRuntime';
import { measureStorageUsage, type StorageUsage } from '@/workflows/renderCache';

type Measurement =
  { status: 'measuring' | 'failed'; usage?: undefined } | { status: 'measured'; usage: StorageUsage };

/** Measures whenever the screen gains focus. The previous result stays until the new one arrives. */
export function useStorageUsage(): Measurement & { refreshUsage: () => void } {
  const runtime = useRuntime();
  const [measurement, setMeasurement] = useState<Measurement>({ status: 'measuring' });

  const refreshUsage = useCallback(() => {
    measureStorageUsage(runtime).then(
      (usage) => setMeasurement({ status: 'measured', usage }),
      (error: unknown) => {
        runtime.services.logError('Measuring the storage usage failed', error);
        setMeasurement({ status: 'failed' });
      },
    );
  }, [runtime]);
  useFocusEffect(refreshUsage);

  return { ...measurement, refreshUsage };
}
