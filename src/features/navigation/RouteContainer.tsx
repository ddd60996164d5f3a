import type { NativeStackNavigationOptions } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { OverlayHost } from '@/components/overlay/OverlayHost';

import { SaveErrorLayout } from './SaveErrorLayout';
import { SheetRoute } from './SheetRoute';

interface RouteContainerProps {
  options: NativeStackNavigationOptions;
  children: ReactElement;
}

/** Wraps every route of the root stack. */
export function RouteContainer({ options, children }: RouteContainerProps): ReactElement {
  const isSheet = options.presentation === 'transparentModal';
  // Read once, because `OverlayHost` overwrites this option.
  const [hasBackSwipe] = useState(!isSheet && options.gestureEnabled !== false);
  return (
    <OverlayHost hasBackSwipe={hasBackSwipe}>
      {isSheet ? <SheetRoute>{children}</SheetRoute> : <SaveErrorLayout>{children}</SaveErrorLayout>}
    </OverlayHost>
  );
}
