import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { Touchable } from '@/components/Touchable';
import { colors } from '@/theme/colors';

/** Centred over a paused video. */
export function PlayButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Touchable
      aria-label="Play"
      onPress={() => onPress()}
      className="absolute left-1/2 top-1/2 -ml-9 -mt-9 h-[72px] w-[72px] items-center justify-center rounded-full bg-background/60"
    >
      <Play size={30} color={colors.foreground} fill={colors.foreground} />
    </Touchable>
  );
}
