import { EventEmitter } from 'node:events';

import { invariant } from 'es-toolkit';
import type { VideoPlayerStatus } from 'expo-video';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

const SOURCE_DURATION_MS = 4500;
const TICK_INTERVAL_MS = 20;

const mountedPlayers = new Set<MockVideoPlayer>();

/** Loads a source in a microtask, and plays it on the fake timers. Like a native player, it throws once released. */
export class MockVideoPlayer {
  sourceUri: string | null = null;
  status: VideoPlayerStatus = 'idle';
  playing = false;
  duration = 0;
  timeUpdateEventInterval = 0;
  scrubbingModeOptions = { scrubbingModeEnabled: false };
  /** The target of every seek, in seconds. */
  readonly seekTimes: number[] = [];
  private positionMs = 0;
  private isReleased = false;
  private tickIntervalId: ReturnType<typeof setInterval> | undefined;
  private readonly emitter = new EventEmitter();

  get currentTime() {
    return this.positionMs / 1000;
  }

  set currentTime(seconds: number) {
    this.assertNotReleased();
    this.seekTimes.push(seconds);
    this.positionMs = Math.round(seconds * 1000);
  }

  addListener(eventName: string, listener: (payload: unknown) => void) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  emit(eventName: string, payload?: unknown) {
    this.emitter.emit(eventName, payload);
  }

  play() {
    this.setIsPlaying(true);
  }

  pause() {
    this.setIsPlaying(false);
  }

  async replaceAsync(sourceUri: string) {
    this.assertNotReleased();
    this.sourceUri = sourceUri;
    this.positionMs = 0;
    this.setStatus('loading');
    await Promise.resolve();
    this.duration = SOURCE_DURATION_MS / 1000;
    this.setStatus('readyToPlay');
  }

  release() {
    this.pause();
    this.isReleased = true;
  }

  setStatus(status: VideoPlayerStatus) {
    this.status = status;
    this.emit('statusChange', { status });
  }

  private setIsPlaying(isPlaying: boolean) {
    this.assertNotReleased();
    if (isPlaying === this.playing) return;
    this.playing = isPlaying;
    clearInterval(this.tickIntervalId);
    if (isPlaying) this.tickIntervalId = setInterval(() => this.advancePosition(), TICK_INTERVAL_MS);
    this.emit('playingChange', { isPlaying });
  }

  private advancePosition() {
    this.positionMs = Math.min(this.positionMs + TICK_INTERVAL_MS, SOURCE_DURATION_MS);
    const isUpdateDue = this.positionMs % (this.timeUpdateEventInterval * 1000) < TICK_INTERVAL_MS;
    if (this.positionMs === SOURCE_DURATION_MS) {
      this.pause();
      this.emit('playToEnd');
    } else if (isUpdateDue) {
      this.emit('timeUpdate', { currentTime: this.currentTime });
    }
  }

  private assertNotReleased() {
    invariant(!this.isReleased, `The player of source ${this.sourceUri} is already released`);
  }
}

/** Returns the players of the mounted components, oldest first. */
export function getVideoPlayers() {
  return [...mountedPlayers];
}

export function useVideoPlayer(_source: null, setUpPlayer: (player: MockVideoPlayer) => void) {
  const [player] = useState(() => {
    const newPlayer = new MockVideoPlayer();
    setUpPlayer(newPlayer);
    return newPlayer;
  });

  useEffect(() => {
    mountedPlayers.add(player);
    return () => {
      mountedPlayers.delete(player);
      player.release();
    };
  }, [player]);

  return player;
}

export function VideoView(props: { player: MockVideoPlayer }) {
  return <View {...props} testID="video-view" />;
}
