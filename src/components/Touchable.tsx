import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { mergeClassNames } from './mergeClassNames';

/** A `Pressable` with press feedback. Never nest two: a screen reader cannot reach the inner one. */
export function Touchable({ className, ...pressableProps }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={mergeClassNames('active:opacity-60', className)}
      {...pressableProps}
    />
  );
}
