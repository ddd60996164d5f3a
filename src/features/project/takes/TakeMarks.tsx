import type { LucideIcon } from 'lucide-react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pin from 'lucide-react-native/icons/pin';
import Scissors from 'lucide-react-native/icons/scissors';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Take } from '@/domain/model';
import { isHeavilyTrimmed } from '@/domain/trims';
import { colors } from '@/theme/colors';

interface TakeMarksProps {
  take: Take;
  /** Whether new batches may use the take. False also when another take of its part is pinned. */
  isSelected: boolean;
  isMissing: boolean;
}

/** The state of a take, drawn over its thumbnail. */
export function TakeMarks({ take, isSelected, isMissing }: TakeMarksProps): ReactElement {
  if (isMissing) return <StatusOverlay icon={VideoOff} label="Missing" color={colors.danger} />;
  if (take.selection === 'skipped') {
    return <StatusOverlay icon={EyeOff} label="Skipped" color={colors.foreground} />;
  }
  return (
    <>
      {take.selection === 'pinned' && (
        <View className="absolute left-0 top-0 rounded-br-lg bg-accent p-1 pl-[5px] pt-[5px]">
          <Pin size={12} color={colors.onAccent} fill={colors.onAccent} />
        </View>
      )}
      {isHeavilyTrimmed(take) && (
        <View className="absolute bottom-6 right-0.5 rounded-md bg-surface/90 p-[3px]">
          <Scissors size={11} strokeWidth={2.5} color={colors.warning} />
        </View>
      )}
      {!isSelected && <View className="absolute inset-0 bg-background/65" />}
    </>
  );
}

function StatusOverlay({
  icon: Icon,
  label,
  color,
}: {
  icon: LucideIcon;
  label: string;
  color: string;
}): ReactElement {
  return (
    <View className="absolute inset-0 items-center justify-center gap-1 bg-surface/85 pb-4">
      <Icon size={18} color={color} />
      <AppText variant="micro" style={{ color }}>
        {label}
      </AppText>
    </View>
  );
}
