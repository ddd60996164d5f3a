import { useId, useLayoutEffect, type ReactNode } from 'react';

import { useOverlayDispatch } from './overlayContexts';

interface OverlayProps {
  /** Called for the backdrop, Android's back button and the screen reader's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A portal: while mounted, it renders `children` above a backdrop in the nearest `OverlayHost`. */
export function Overlay({ onDismiss, children }: OverlayProps): null {
  const id = useId();
  const dispatch = useOverlayDispatch();

  useLayoutEffect(() => {
    dispatch({ type: 'render', entry: { id, content: children, onDismiss, isOpen: true } });
  }, [dispatch, id, children, onDismiss]);

  useLayoutEffect(() => {
    return () => dispatch({ type: 'close', id });
  }, [dispatch, id]);

  return null;
}
