import { invariant } from 'es-toolkit';
import { createContext, use, type Dispatch } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { OverlayAction } from './overlayReducer';

export const OverlayDispatchContext = createContext<Dispatch<OverlayAction> | null>(null);
export const OverlayProgressContext = createContext<SharedValue<number> | null>(null);

export function useOverlayDispatch(): Dispatch<OverlayAction> {
  const dispatch = use(OverlayDispatchContext);
  invariant(dispatch, 'useOverlayDispatch requires an OverlayHost ancestor');
  return dispatch;
}

/** Returns the transition of the enclosing overlay, from 0 (closed) to 1 (open). */
export function useOverlayProgress(): SharedValue<number> {
  const progress = use(OverlayProgressContext);
  invariant(progress, 'useOverlayProgress requires an Overlay ancestor');
  return progress;
}
