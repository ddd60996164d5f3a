import type { NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement } from 'react';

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
  return (
    <OverlayHost>
      {isSheet ? <SheetRoute>{children}</SheetRoute> : <SaveErrorLayout>{children}</SaveErrorLayout>}
    </OverlayHost>
  );
}
