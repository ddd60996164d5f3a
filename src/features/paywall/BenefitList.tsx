import InfinityIcon from 'lucide-react-native/icons/infinity';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { MAX_BATCH_SIZE } from '@/domain/limits';

const BENEFITS = [
  { icon: InfinityIcon, title: 'Unlimited exports', description: 'In every project' },
  { icon: SlidersHorizontal, title: 'Any batch size', description: `Up to ${MAX_BATCH_SIZE} videos at once` },
  { icon: Sparkles, title: 'Future features', description: 'Included as they arrive' },
];

export function BenefitList({ iconColor }: { iconColor?: string }): ReactElement {
  return (
    <View className="gap-3">
      {BENEFITS.map(({ icon, title, description }) => (
        <View key={title} accessible className="flex-row items-center gap-3.5">
          <IconTile icon={icon} color={iconColor} size={42} />
          <View className="flex-1">
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption">{description}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
