import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { colors } from '@/theme/colors';

import { AppText } from './AppText';
import { mergeClassNames } from './mergeClassNames';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const STYLES_BY_VARIANT = {
  primary: { className: 'bg-accent', color: colors.onAccent },
  secondary: { className: 'bg-raised', color: colors.foreground },
  danger: { className: 'bg-danger', color: colors.background },
  text: { className: 'min-h-touch px-2', color: colors.accent },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof STYLES_BY_VARIANT;
  /** `small` is 44 points high, for a button inside a row. */
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const color = isDisabled ? colors.muted : STYLES_BY_VARIANT[variant].color;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={mergeClassNames(
        'min-w-touch flex-row items-center justify-center gap-1.5 rounded-control py-1.5',
        size === 'small' ? 'min-h-touch px-3.5' : 'min-h-button px-4',
        STYLES_BY_VARIANT[variant].className,
        isDisabled && variant !== 'text' && 'bg-raised/60',
        className,
      )}
    >
      {isLoading ? <Spinner color={color} /> : Icon && <Icon size={18} color={color} />}
      <AppText variant="bodyStrong" className="shrink text-center" style={{ color }}>
        {label}
      </AppText>
    </Touchable>
  );
}
