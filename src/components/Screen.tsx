import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClassNames } from './mergeClassNames';

/**
 * The root view of a screen, inset at the top and sides. The bottom inset belongs to `ActionBar`, the tab bar
 * or the scroll content (`useBottomPadding`), so that lists scroll under the home indicator.
 */
export function Screen({ className, style, ...viewProps }: ViewProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className={mergeClassNames('flex-1 bg-background', className)}
      style={[{ paddingTop: top, paddingLeft: left, paddingRight: right }, style]}
      {...viewProps}
    />
  );
}
