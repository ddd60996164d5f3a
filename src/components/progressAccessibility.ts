import type { ViewProps } from 'react-native';

/** Returns the props that expose a view as a progress bar. `fraction` is from 0 to 1. */
export function getProgressAccessibilityProps(label: string, fraction: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    // The native prop is an integer.
    'aria-valuenow': Math.round(fraction * 100),
  };
}
