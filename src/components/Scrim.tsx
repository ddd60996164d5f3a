import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';

import { applyOpacity, colors } from '@/theme/colors';

interface ScrimProps {
  edge: 'top' | 'bottom';
  /** In points. */
  height: number;
  /** The opacity at `edge`, from 0 to 1. */
  opacity?: number;
}

/** A gradient along one edge of its parent, which keeps text and controls legible over footage. */
export function Scrim({ edge, height, opacity = 0.7 }: ScrimProps): ReactElement {
  const edgeColor = applyOpacity(colors.background, opacity);
  const clearColor = applyOpacity(colors.background, 0);
  return (
    <LinearGradient
      colors={edge === 'top' ? [edgeColor, clearColor] : [clearColor, edgeColor]}
      style={{ position: 'absolute', left: 0, right: 0, [edge]: 0, height, pointerEvents: 'none' }}
    />
  );
}
