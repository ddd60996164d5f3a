import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Scrim } from '@/components/Scrim';
import type { Part } from '@/domain/model';
import { CombinationCode } from '@/features/common/CombinationCode';
import { navigateBack } from '@/features/navigation/navigateBack';

interface PlayerHeaderProps {
  code: string;
  parts: readonly Part[];
  caption: string;
  /** Drawn above the code. */
  children?: ReactNode;
}

/** The combination code and the close button, over the top edge of a `VideoFrame`. */
export function PlayerHeader({ code, parts, caption, children }: PlayerHeaderProps): ReactElement {
  return (
    <>
      <Scrim edge="top" height={84} opacity={0.55} />
      <View className="gap-2 px-3 pt-3">
        {children}
        <View className="flex-row items-start gap-2">
          <View className="flex-1 flex-row flex-wrap items-center gap-1.5 pt-1.5">
            <View className="max-w-full rounded-thumbnail bg-background/90 px-2.5 py-[7px]">
              <CombinationCode code={code} parts={parts} />
            </View>
            <View className="rounded-thumbnail bg-background/70 px-2.5 py-[7px]">
              <AppText variant="captionStrong" isTabular isCompact>
                {caption}
              </AppText>
            </View>
          </View>
          <IconButton icon={X} label="Close" variant="overlay" onPress={navigateBack} />
        </View>
      </View>
    </>
  );
}
