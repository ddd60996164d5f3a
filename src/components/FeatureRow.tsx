import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface FeatureRowProps {
  icon: LucideIcon;
  iconColor?: string;
  title: string;
  description: string;
}

/** One item of an explanatory list. */
export function FeatureRow({ icon, iconColor, title, description }: FeatureRowProps): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3.5">
      <IconTile icon={icon} color={iconColor} size={42} />
      <View className="flex-1">
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption">{description}</AppText>
      </View>
    </View>
  );
}
