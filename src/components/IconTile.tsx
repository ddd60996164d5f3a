import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors, getTintColor } from '@/theme/colors';

interface IconTileProps {
  icon: LucideIcon;
  color?: string;
  /** The side length in points. */
  size?: number;
}

/** A decorative icon on a tinted rounded square. */
export function IconTile({ icon: Icon, color = colors.accent, size = 68 }: IconTileProps): ReactElement {
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.31, backgroundColor: getTintColor(color) }}
    >
      <Icon size={Math.round(size * 0.46)} color={color} />
    </View>
  );
}
