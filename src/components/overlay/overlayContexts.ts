import { invariant } from 'es-toolkit';
import { createContext, use, type Dispatch, type Ref } from 'react';
import type { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { OverlayAction } from './overlayReducer';

export const OverlayDispatchContext = createContext<Dispatch<OverlayAction> | null>(null);
export const OverlayProgressContext = createContext<SharedValue<number> | null>(null);
/** The ref for the accessible view that receives the screen reader's focus. `null` outside an overlay. */
export const OverlayHeadingRefContext = createContext<Ref<View>>(null);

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
