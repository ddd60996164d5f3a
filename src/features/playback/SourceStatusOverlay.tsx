import EyeOff from 'lucide-react-native/icons/eye-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { Spinner } from '@/components/Spinner';
import { colors } from '@/theme/colors';

import type { SourceStatus } from './SourceLoader';

/** A local file usually loads within this time, and then needs no spinner. */
const SPINNER_DELAY_MS = 400;

const HEADINGS_BY_STATUS = {
  unplayable: { title: 'Preview unavailable', icon: EyeOff, color: colors.accent },
  missing: { title: 'Video file missing', icon: VideoOff, color: colors.warning },
};

interface SourceStatusOverlayProps {
  status: SourceStatus;
  explanations: Partial<Record<keyof typeof HEADINGS_BY_STATUS, string>>;
}

/** Covers the thumbnail in a `VideoFrame` while its video cannot be shown. */
export function SourceStatusOverlay({ status, explanations }: SourceStatusOverlayProps): ReactElement | null {
  if (status === 'ready') return null;
  if (status === 'loading') return <DelayedSpinner />;

  const { title, icon, color } = HEADINGS_BY_STATUS[status];
  return (
    <View className="absolute inset-0 items-center justify-center px-2" style={{ pointerEvents: 'none' }}>
      <View accessible role="alert" className="max-w-56 items-center gap-1 rounded-card bg-surface p-4">
        <IconTile icon={icon} color={color} size={44} />
        <AppText variant="bodyStrong" isCompact className="mt-1.5 text-center">
          {title}
        </AppText>
        <AppText variant="caption" isCompact className="text-center">
          {explanations[status]}
        </AppText>
      </View>
    </View>
  );
}

function DelayedSpinner(): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isVisible) return null;
  return (
    <View className="absolute inset-0 items-center justify-center" style={{ pointerEvents: 'none' }}>
      <View className="h-14 w-14 items-center justify-center rounded-full bg-background/60">
        <Spinner label="Loading video" color={colors.foreground} />
      </View>
    </View>
  );
}
