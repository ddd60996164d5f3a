import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useLayoutEffect, useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { Clip } from '@/domain/model';
import { useServices } from '@/services/ServicesContext';

import { PlayerController } from './PlayerController';
import { selectSourceStatus, SourceLoader, type SourceStatus } from './SourceLoader';

/** Android's default is 125 MB per player. */
const MAX_BUFFER_BYTES = 24_000_000;

export type PlayableClip = Omit<Clip, 'takeId'>;

export interface ClipPlayerOptions {
  clip: PlayableClip;
  /** The player returns to `clip.startMs` whenever this value or `clip.fileUri` changes. */
  rewindKey?: string;
  isPlaying: boolean;
  onEnd: (controller: PlayerController) => void;
  onInterruption: () => void;
}

export interface ClipPlayer {
  videoPlayer: VideoPlayer;
  controller: PlayerController;
  status: SourceStatus;
  /** The position in the file, for the UI thread. */
  timeMs: SharedValue<number>;
  /** The duration of the file, or 0 until it is ready. */
  durationMs: number;
  markReady: () => void;
}

/** expo-video always selects the `playback` audio session on iOS, which ignores the silent switch. */
function configurePlayer(player: VideoPlayer): void {
  player.audioMixingMode = 'doNotMix';
  player.bufferOptions = { maxBufferBytes: MAX_BUFFER_BYTES };
}

/** Holds one native player for the lifetime of the component, and reuses it for each new clip. */
export function useClipPlayer(options: ClipPlayerOptions): ClipPlayer {
  const { clip, rewindKey, isPlaying, onEnd, onInterruption } = options;
  const { fileUri, startMs, endMs } = clip;
  const services = useServices();
  const videoPlayer = useVideoPlayer(null, configurePlayer);
  const timeMs = useSharedValue(startMs);
  const controller = useMemo(() => new PlayerController(videoPlayer, timeMs), [videoPlayer, timeMs]);
  const loader = useMemo(() => new SourceLoader(videoPlayer, services), [videoPlayer, services]);
  const status = useStore(loader.store, (state) => selectSourceStatus(state, fileUri));
  const durationMs = useStore(loader.store, (state) => state.durationMs);

  const rewindClip = useEffectEvent(() => controller.seekTo(startMs));
  const handleEnd = useEffectEvent(() => onEnd(controller));
  const handleInterruption = useEffectEvent(onInterruption);

  useEffect(() => rewindClip(), [controller, fileUri, rewindKey]);
  useEffect(
    () => loader.loadSource(fileUri, () => controller.restorePosition()),
    [loader, controller, fileUri],
  );

  // Layout effects are cleaned up before `useVideoPlayer` releases the player, after which every call throws.
  useLayoutEffect(() => () => controller.stopScrubbing(), [controller]);
  useLayoutEffect(() => {
    if (!isPlaying || status !== 'ready') return;
    return controller.startPlayback({
      endMs,
      onEnd: () => handleEnd(),
      onInterruption: () => handleInterruption(),
    });
  }, [controller, isPlaying, status, endMs]);

  return { videoPlayer, controller, status, timeMs, durationMs, markReady: loader.markReady };
}
