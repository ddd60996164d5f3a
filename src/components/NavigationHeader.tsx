import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useIsNarrowWindow } from './useIsNarrowWindow';

interface NavigationHeaderProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
  /** `IconButton` elements for the trailing edge. */
  actions?: ReactNode;
}

export function NavigationHeader({ title, subtitle, onBack, actions }: NavigationHeaderProps): ReactElement {
  const titleVariant = useIsNarrowWindow() ? 'headline' : 'title';
  return (
    <View className="min-h-row flex-row items-center px-2">
      <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      <View className="flex-1 px-0.5 py-1">
        <AppText variant={titleVariant} role="heading" numberOfLines={1} isCompact>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" numberOfLines={1} isCompact>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}
