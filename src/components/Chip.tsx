import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors, getTintColor } from '@/theme/colors';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Set for a filter. Without it the chip is an action and always tinted. */
  isSelected?: boolean;
  color?: string;
  icon?: LucideIcon;
}

export function Chip({
  label,
  onPress,
  isSelected,
  color = colors.accent,
  icon: Icon,
}: ChipProps): ReactElement {
  const isTinted = isSelected ?? true;
  const contentColor = isTinted ? color : colors.secondary;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="min-h-touch min-w-touch justify-center"
    >
      <View
        className="min-h-9 flex-row items-center justify-center gap-1.5 rounded-full px-3.5"
        style={{ backgroundColor: isTinted ? getTintColor(color) : colors.surface }}
      >
        {Icon && <Icon size={14} color={contentColor} />}
        <AppText variant="captionStrong" isCompact numberOfLines={1} style={{ color: contentColor }}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
