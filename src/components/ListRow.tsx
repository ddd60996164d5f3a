import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '@/theme/colors';

import { AppText } from './AppText';
import { mergeClassNames } from './mergeClassNames';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface ListRowProps {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: LucideIcon;
  /** Non-interactive content for the trailing edge. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  label,
  onPress,
  description,
  icon: Icon,
  trailing,
  hasChevron = false,
  isDestructive = false,
  isLoading = false,
  isDisabled = false,
}: ListRowProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={description}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={mergeClassNames('min-h-row flex-row items-center gap-3 py-2.5', isDisabled && 'opacity-40')}
    >
      {Icon && <Icon size={20} color={isDestructive ? colors.danger : colors.secondary} />}
      <View className="flex-1">
        <AppText className={mergeClassNames('font-inter-medium', isDestructive && 'text-danger')}>
          {label}
        </AppText>
        {description !== undefined && <AppText variant="caption">{description}</AppText>}
      </View>
      {trailing}
      {isLoading ? <Spinner /> : hasChevron && <ChevronRight size={18} color={colors.secondary} />}
    </Touchable>
  );
}
