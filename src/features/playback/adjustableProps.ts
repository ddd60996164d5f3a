import type { ViewProps } from 'react-native';

export type StepDirection = -1 | 1;

interface AdjustableOptions {
  label: string;
  valueText: string;
  onStep: (direction: StepDirection) => void;
  /** Handles a screen reader's double tap. */
  activation?: { label: string; onActivate: () => void };
}

/** Returns the props that let a screen reader adjust a view with its up and down swipes. */
export function getAdjustableProps({ label, valueText, onStep, activation }: AdjustableOptions): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: [
      { name: 'increment' },
      { name: 'decrement' },
      ...(activation ? [{ name: 'activate', label: activation.label }] : []),
    ],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
      if (actionName === 'increment') onStep(1);
      if (actionName === 'decrement') onStep(-1);
      if (actionName === 'activate') activation?.onActivate();
    },
  };
}
