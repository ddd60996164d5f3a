import { useState } from 'react';

import { hasSourceFailed } from './SourceLoader';
import { useClipPlayer, type ClipPlayer, type PlayableClip } from './useClipPlayer';
import { usePlayingState } from './usePlayingState';

export interface LoopPlayback {
  player: ClipPlayer;
  isPlaying: boolean;
  togglePlayback: () => void;
  pausePlayback: () => void;
  /** Shows the frame under a finger. Playback is suspended until the next `seekTo`. */
  scrubTo: (timeMs: number) => void;
  seekTo: (timeMs: number) => void;
}

/** Plays the range of `clip` in a loop. Seeks may leave that range. */
export function useLoopPlayback(
  clip: PlayableClip,
  { isInitiallyPlaying }: { isInitiallyPlaying: boolean },
): LoopPlayback {
  const [isPlaying, setIsPlaying] = usePlayingState(isInitiallyPlaying);
  const [isScrubbing, setIsScrubbing] = useState(false);
  const player = useClipPlayer({
    clip,
    isPlaying: isPlaying && !isScrubbing,
    onEnd: (controller) => controller.seekTo(clip.startMs),
    onInterruption: () => setIsPlaying(false),
  });
  const hasFailed = hasSourceFailed(player.status);

  function seekTo(timeMs: number): void {
    player.controller.seekTo(timeMs);
    setIsScrubbing(false);
  }

  function scrubTo(timeMs: number): void {
    setIsScrubbing(true);
    // In scrubbing mode iOS waits for each seek to complete, which requires a loaded source.
    if (player.status === 'ready') player.controller.scrubTo(timeMs);
  }

  function togglePlayback(): void {
    if (hasFailed) return;
    const timeMs = player.timeMs.get();
    if (!isPlaying && (timeMs < clip.startMs || timeMs >= clip.endMs)) seekTo(clip.startMs);
    setIsScrubbing(false);
    setIsPlaying(!isPlaying);
  }

  return {
    player,
    isPlaying: isPlaying && !hasFailed,
    togglePlayback,
    pausePlayback: () => setIsPlaying(false),
    scrubTo,
    seekTo,
  };
}
