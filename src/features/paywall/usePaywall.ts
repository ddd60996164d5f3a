import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useAppState } from '@/features/runtime/useAppState';
import { selectIsPro } from '@/store/selectors';

export type PaywallReason = 'export-limit' | 'custom-batch' | 'upgrade';

/**
 * Returns a function that opens the Paywall. `onUnlocked` runs once when the user comes back from it as a Pro
 * subscriber, so the calling component must stay mounted while the Paywall is open.
 */
export function usePaywall(onUnlocked?: () => void): (reason: PaywallReason, projectId?: string) => void {
  const isFocused = useIsFocused();
  const isPro = useAppState(selectIsPro);
  const isAwaitingReturn = useRef(false);

  const handleFocus = useEffectEvent(() => {
    const isUnlocked = isAwaitingReturn.current && isPro;
    isAwaitingReturn.current = false;
    if (isUnlocked) onUnlocked?.();
  });

  useEffect(() => {
    if (isFocused) handleFocus();
  }, [isFocused]);

  return (reason, projectId) => {
    isAwaitingReturn.current = true;
    router.navigate({ pathname: '/paywall', params: { reason, projectId } });
  };
}
