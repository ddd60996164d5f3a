import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/theme/colors';

import { mergeClassNames } from './mergeClassNames';
import { Touchable } from './Touchable';

const STYLES_BY_VARIANT = {
  plain: { className: '', iconSize: 22, color: colors.foreground },
  subtle: { className: '', iconSize: 20, color: colors.secondary },
  filled: {
    className: 'h-button w-button rounded-control bg-raised',
    iconSize: 20,
    color: colors.foreground,
  },
  overlay: {
    className: 'h-touch w-touch rounded-full bg-raised/75',
    iconSize: 22,
    color: colors.foreground,
  },
  overlaySmall: {
    className: 'h-7 w-7 rounded-full bg-raised/75',
    iconSize: 16,
    color: colors.foreground,
  },
};

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** The `overlay` variants are for use over video. Every variant has a touch target of at least 44 points. */
  variant?: keyof typeof STYLES_BY_VARIANT;
  /** Set only for a toggle. */
  isSelected?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'plain',
  isSelected,
  isDisabled = false,
  className,
}: IconButtonProps): ReactElement {
  const variantStyle = STYLES_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClassNames(
        'min-h-touch min-w-touch items-center justify-center',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <View
        className={mergeClassNames(
          'items-center justify-center',
          variantStyle.className,
          isSelected && variant === 'filled' && 'border border-accent bg-accent/15',
        )}
      >
        <Icon size={variantStyle.iconSize} color={isSelected ? colors.accent : variantStyle.color} />
      </View>
    </Touchable>
  );
}
