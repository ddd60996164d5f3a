import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Take } from '@/domain/model';
import { applyOpacity, getPartColor } from '@/theme/colors';

import { CardFan, type CardFanProps } from './CardFan';
import { TakeThumbnail } from './TakeThumbnail';

interface TakeFanProps extends Pick<CardFanProps, 'cardWidth' | 'spread'> {
  takes: readonly Take[];
}

/** A `CardFan` of the first three of `takes`. A card without a take shows a part colour. */
export function TakeFan({ takes, cardWidth, spread }: TakeFanProps): ReactElement {
  function renderCard(index: number): ReactElement {
    if (index < takes.length) return <TakeThumbnail take={takes[index]} className="w-full rounded-none" />;
    if (index > 0) {
      return <View className="flex-1" style={{ backgroundColor: applyOpacity(getPartColor(index), 0.6) }} />;
    }
    return (
      <View className="flex-1 items-center justify-center bg-border">
        <Clapperboard size={cardWidth * 0.42} color={getPartColor(0)} />
      </View>
    );
  }

  return (
    <CardFan
      cardWidth={cardWidth}
      spread={spread}
      front={renderCard(0)}
      left={renderCard(1)}
      right={renderCard(2)}
    />
  );
}
