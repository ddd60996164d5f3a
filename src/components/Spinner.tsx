import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors } from '@/theme/colors';

interface SpinnerProps {
  /** Omit when adjacent text already names the activity; the spinner is then hidden from screen readers. */
  label?: string;
  color?: string;
}

export function Spinner({ label, color = colors.accent }: SpinnerProps): ReactElement {
  const hasLabel = label !== undefined;
  return (
    <ActivityIndicator
      accessible={hasLabel}
      aria-hidden={!hasLabel}
      role="progressbar"
      aria-label={label}
      color={color}
    />
  );
}
