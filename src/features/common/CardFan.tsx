import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { VIDEO_ASPECT_RATIO } from '@/theme/dimensions';

const SIDE_SCALE = 0.9;
const SIDE_ROTATION_DEGREES = 9;
/** How far the rotation moves a side card's outer corner past its unrotated box, in card widths. */
const ROTATION_OVERHANG = 0.07;

export interface CardFanProps {
  /** The width of the front card in points. */
  cardWidth: number;
  /** The horizontal offset of each side card, in card widths. */
  spread?: number;
  left: ReactNode;
  front: ReactNode;
  right: ReactNode;
}

/** Three decorative 9:16 cards, with the outer two rotated behind the front one. */
export function CardFan({ cardWidth, spread = 0.68, left, front, right }: CardFanProps): ReactElement {
  const height = cardWidth / VIDEO_ASPECT_RATIO;
  const cards = [
    { direction: -1, content: left },
    { direction: 1, content: right },
    { direction: 0, content: front },
  ];
  return (
    <View
      aria-hidden
      className="items-center"
      style={{ width: cardWidth * (1 + 2 * (spread + ROTATION_OVERHANG)), height }}
    >
      {cards.map(({ direction, content }) => (
        <View
          key={direction}
          className="absolute overflow-hidden bg-surface"
          style={{
            width: cardWidth,
            height,
            borderRadius: cardWidth * 0.15,
            boxShadow: `0 0 ${Math.round(cardWidth / 8)}px 1px rgba(0, 0, 0, 0.5)`,
            transform: [
              { translateX: direction * spread * cardWidth },
              { rotate: `${direction * SIDE_ROTATION_DEGREES}deg` },
              { scale: direction === 0 ? 1 : SIDE_SCALE },
            ],
          }}
        >
          {content}
        </View>
      ))}
    </View>
  );
}
