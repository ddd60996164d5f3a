import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors } from '@/theme/colors';

interface SpinnerProps {
  /** Omit when adjacent text already names the activity; the spinner is then hidden from screen readers. */
  label?: string;
  color?: string;
  size?: 'small' | 'large';
}

export function Spinner({ label, color = colors.accent, size }: SpinnerProps): ReactElement {
  const hasLabel = label !== undefined;
  return (
    <ActivityIndicator
      accessible={hasLabel}
      aria-hidden={!hasLabel}
      role="progressbar"
      aria-label={label}
      color={color}
      size={size}
    />
  );
}
