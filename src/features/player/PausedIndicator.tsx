import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/theme/colors';

/** Centred over a paused video. A tap passes through it to the video, which resumes. */
export function PausedIndicator(): ReactElement {
  return (
    <View className="absolute inset-0 items-center justify-center" style={{ pointerEvents: 'none' }}>
      <View accessible role="img" aria-label="Paused" className="rounded-full bg-background/60 p-5">
        <Play size={30} color={colors.foreground} fill={colors.foreground} />
      </View>
    </View>
  );
}
