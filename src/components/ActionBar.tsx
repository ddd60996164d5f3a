import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClassNames } from './mergeClassNames';
import { useBottomPadding } from './useBottomPadding';

/** The last child of a `Screen`, holding its main action above the home indicator. */
export function ActionBar({ className, style, ...viewProps }: ViewProps): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <View
      className={mergeClassNames('gap-2 border-t border-border bg-background px-gutter pt-3', className)}
      style={[{ paddingBottom }, style]}
      {...viewProps}
    />
  );
}
