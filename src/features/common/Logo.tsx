import type { ReactElement } from 'react';
import { Rect, Svg } from 'react-native-svg';

import { getPartColor } from '@/theme/colors';

const BAR_SHAPE = { width: 19, height: 7, rx: 3 };

/** `size` is the side length in points. assets/images/logo.svg has the same geometry. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 28 28" aria-hidden>
      <Rect {...BAR_SHAPE} transform="translate(0 1.5)" fill={getPartColor(0)} />
      <Rect {...BAR_SHAPE} transform="translate(9 10.5)" fill={getPartColor(1)} />
      <Rect {...BAR_SHAPE} transform="translate(3.5 19.5)" fill={getPartColor(2)} />
    </Svg>
  );
}
