import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useAppState } from '@/features/runtime/useAppState';

/** Returns `value`, or while `isFrozen` the last value from before. */
export function useFrozenValue<Value>(value: Value, isFrozen: boolean): Value {
  const [lastValue, setLastValue] = useState(value);
  if (!isFrozen && lastValue !== value) setLastValue(value);
  return lastValue;
}

/**
 * Freezes `value` while another route covers the screen during an export, which changes its project several times
 * per video. The navigator's `freezeOnBlur` is no substitute: it exempts the route directly below the focused one.
 */
export function useFrozenValueDuringExport<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const isExportQueueRunning = useAppState((state) => state.isExportQueueRunning);
  return useFrozenValue(value, isExportQueueRunning && !isFocused);
}
