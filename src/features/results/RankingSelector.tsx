import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Touchable } from '@/components/Touchable';
import type { Part } from '@/domain/model';
import type { ResultMetric } from '@/domain/takeResults';
import { colors, getPartColor } from '@/theme/colors';

import { METRIC_LABELS } from './metricLabels';

interface RankingSelectorProps {
  parts: readonly Part[];
  selectedPart: Part;
  metric: ResultMetric;
  onSelectPart: (part: Part) => void;
  onSelectMetric: (metric: ResultMetric) => void;
}

export function RankingSelector({
  parts,
  selectedPart,
  metric,
  onSelectPart,
  onSelectMetric,
}: RankingSelectorProps): ReactElement {
  const otherMetric = metric === 'viewCount' ? 'saleCount' : 'viewCount';
  return (
    <View className="flex-row items-center pb-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 pl-gutter"
      >
        {parts.map((part) => (
          <Chip
            key={part.id}
            label={part.name}
            color={getPartColor(part.colorIndex)}
            isSelected={part.id === selectedPart.id}
            onPress={() => onSelectPart(part)}
          />
        ))}
      </ScrollView>
      <Touchable
        aria-label={`Ranked by ${METRIC_LABELS[metric]}`}
        accessibilityHint={`Switches to ${METRIC_LABELS[otherMetric]}`}
        onPress={() => onSelectMetric(otherMetric)}
        className="min-h-touch flex-row items-center gap-1 pl-3 pr-gutter"
      >
        <AppText variant="captionStrong" isCompact>
          {METRIC_LABELS[metric]}
        </AppText>
        <ChevronsUpDown size={14} color={colors.secondary} />
      </Touchable>
    </View>
  );
}
