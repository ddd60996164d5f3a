import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Part } from '@/domain/model';
import { getPartColor, getTintColor } from '@/theme/colors';

export function PartBadge({ part }: { part: Pick<Part, 'code' | 'colorIndex'> }): ReactElement {
  const color = getPartColor(part.colorIndex);
  return (
    <View
      className="min-h-6 min-w-6 items-center justify-center rounded-[7px] px-1"
      style={{ backgroundColor: getTintColor(color) }}
    >
      <AppText variant="code" isCompact style={{ color }}>
        {part.code}
      </AppText>
    </View>
  );
}
