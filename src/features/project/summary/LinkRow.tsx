import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/theme/colors';

interface LinkRowProps {
  /** Names the destination for screen readers, which then read `title`. */
  label: string;
  title: string;
  leading: ReactElement;
  /** A separate control that replaces the chevron. */
  action?: ReactElement;
  onPress: () => void;
  /** The line below the title. */
  children: ReactNode;
}

/** A row of the summary card that leads to unfinished work. */
export function LinkRow({ label, title, leading, action, onPress, children }: LinkRowProps): ReactElement {
  return (
    <View className="flex-row items-center">
      <Touchable
        aria-label={label}
        aria-valuetext={title}
        onPress={() => onPress()}
        className="min-h-row flex-1 flex-row items-center gap-3 py-2.5"
      >
        <View className="w-9 items-center">{leading}</View>
        <View className="flex-1">
          <AppText variant="captionStrong">{title}</AppText>
          {children}
        </View>
        {!action && (
          <View className="-mr-1">
            <ChevronRight size={18} color={colors.secondary} />
          </View>
        )}
      </Touchable>
      {action}
    </View>
  );
}
