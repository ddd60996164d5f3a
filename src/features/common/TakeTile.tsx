import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Part, Take } from '@/domain/model';
import { getTakeCode } from '@/domain/takes';
import { getTrimmedDurationMs } from '@/domain/trims';
import { getPartColor } from '@/theme/colors';

import { formatDuration } from './formatting';
import { TakeThumbnail } from './TakeThumbnail';

interface TakeTileProps extends ViewProps {
  take: Take;
  part: Part;
}

/** A thumbnail with the take's code and trimmed duration. `children` are drawn over the image. */
export function TakeTile({ take, part, children, ...viewProps }: TakeTileProps): ReactElement {
  return (
    <TakeThumbnail take={take} {...viewProps}>
      {children}
      <View className="absolute inset-x-0 bottom-0 flex-row flex-wrap justify-between gap-x-1 bg-surface/90 px-1.5 py-1">
        <AppText variant="micro" className="font-mono" style={{ color: getPartColor(part.colorIndex) }}>
          {getTakeCode(part, take)}
        </AppText>
        <AppText variant="micro">{formatDuration(getTrimmedDurationMs(take))}</AppText>
      </View>
    </TakeThumbnail>
  );
}
