import EyeOff from 'lucide-react-native/icons/eye-off';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Hint } from '@/components/Hint';
import type { TakeSelection } from '@/domain/model';

const HINTS_BY_SELECTION = {
  pinned: { icon: Pin, tone: 'info', message: 'Only this take' },
  skipped: { icon: EyeOff, tone: 'neutral', message: 'Skipped' },
} as const;

/** Marks a pinned or skipped take, centred below the header. */
export function SelectionBadge({ selection }: { selection: TakeSelection }): ReactElement | null {
  if (selection === 'included') return null;
  return (
    <View className="absolute inset-x-0 top-[62px] items-center" style={{ pointerEvents: 'none' }}>
      <Hint {...HINTS_BY_SELECTION[selection]} className="rounded-full bg-background/90 px-2.5 py-1" />
    </View>
  );
}
