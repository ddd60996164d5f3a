import { EventEmitter } from 'node:events';

import type { VideoPlayerStatus, VideoSource } from 'expo-video';
import { useEffect, useMemo } from 'react';
import { View, type ViewProps } from 'react-native';

const SOURCE_DURATION_SECONDS = 4.5;

const mountedPlayers = new Set<MockVideoPlayer>();

/** A source loads in a microtask. Time passes only through `emitTimeUpdate`. */
class MockVideoPlayer {
  sourceUri: string | null = null;
  status: VideoPlayerStatus = 'idle';
  playing = false;
  currentTime = 0;
  duration = 0;
  private readonly emitter = new EventEmitter();

  addListener(eventName: string, listener: (payload: unknown) => void) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  play() {
    this.setIsPlaying(true);
  }

  pause() {
    this.setIsPlaying(false);
  }

  async replaceAsync(source: VideoSource) {
    this.sourceUri = getSourceUri(source);
    this.currentTime = 0;
    this.emitter.emit('sourceChange', { source });
    this.setStatus(source === null ? 'idle' : 'loading');
    if (source === null) return;
    await Promise.resolve();
    this.duration = SOURCE_DURATION_SECONDS;
    this.emitter.emit('sourceLoad', { videoSource: source, duration: this.duration });
    this.setStatus('readyToPlay');
  }

  emitTimeUpdate(currentTime: number) {
    this.currentTime = currentTime;
    this.emitter.emit('timeUpdate', { currentTime });
  }

  emitPlayToEnd() {
    this.emitter.emit('playToEnd');
  }

  emitError() {
    this.setStatus('error', { message: `Cannot decode source ${this.sourceUri}` });
  }

  private setStatus(status: VideoPlayerStatus, error?: { message: string }) {
    const oldStatus = this.status;
    this.status = status;
    this.emitter.emit('statusChange', { status, oldStatus, error });
  }

  private setIsPlaying(isPlaying: boolean) {
    if (isPlaying === this.playing) return;
    this.playing = isPlaying;
    this.emitter.emit('playingChange', { isPlaying, oldIsPlaying: !isPlaying });
  }
}

function getSourceUri(source: VideoSource) {
  return typeof source === 'object' ? (source?.uri ?? null) : String(source);
}

/** Returns the players of the mounted components, oldest first. */
export function getVideoPlayers() {
  return [...mountedPlayers];
}

export function useVideoPlayer(source: VideoSource, setUpPlayer?: (player: MockVideoPlayer) => void) {
  const sourceUri = getSourceUri(source);
  const player = useMemo(() => {
    const newPlayer = new MockVideoPlayer();
    void newPlayer.replaceAsync(sourceUri);
    setUpPlayer?.(newPlayer);
    return newPlayer;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- expo-video also creates a player only for a new source.
  }, [sourceUri]);

  useEffect(() => {
    mountedPlayers.add(player);
    return () => void mountedPlayers.delete(player);
  }, [player]);

  return player;
}

export function VideoView({ style, testID, accessibilityLabel }: ViewProps) {
  return <View style={style} testID={testID} accessibilityLabel={accessibilityLabel} />;
}
