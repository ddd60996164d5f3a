import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';

import { timings } from '@/theme/motion';

/** Defers the removal of a `transparentModal` route until its sheet has finished the exit animation. */
export function SheetRoute({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const [deferredAction, setDeferredAction] = useState<NavigationAction | null>(null);

  usePreventRemove(true, ({ data }) => setDeferredAction((action) => action ?? data.action));

  useEffect(() => {
    if (!deferredAction) return;
    const timeoutId = setTimeout(() => {
      navigation.dispatch(deferredAction);
      setDeferredAction(null);
    }, timings.exit.duration);
    return () => clearTimeout(timeoutId);
  }, [navigation, deferredAction]);

  return deferredAction ? null : children;
}
