import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';

import { hasSourceFailed } from './SourceLoader';
import type { LoopPlayback } from './useLoopPlayback';

export function PlaybackToggle({ playback }: { playback: LoopPlayback }): ReactElement {
  return (
    <IconButton
      icon={playback.isPlaying ? Pause : Play}
      label={playback.isPlaying ? 'Pause' : 'Play'}
      variant="filled"
      isDisabled={hasSourceFailed(playback.player.status)}
      onPress={playback.togglePlayback}
    />
  );
}
