import InfinityIcon from 'lucide-react-native/icons/infinity';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FeatureRow } from '@/components/FeatureRow';
import { MAX_BATCH_SIZE } from '@/domain/limits';

const BENEFITS = [
  { icon: InfinityIcon, title: 'Unlimited exports', description: 'In every project' },
  { icon: SlidersHorizontal, title: 'Any batch size', description: `Up to ${MAX_BATCH_SIZE} videos at once` },
  { icon: Sparkles, title: 'Future features', description: 'Included as they arrive' },
];

export function BenefitList({ iconColor }: { iconColor?: string }): ReactElement {
  return (
    <View className="gap-3">
      {BENEFITS.map((benefit) => (
        <FeatureRow key={benefit.title} {...benefit} iconColor={iconColor} />
      ))}
    </View>
  );
}
