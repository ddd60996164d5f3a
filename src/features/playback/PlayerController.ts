import { debounce } from 'es-toolkit';
import type { VideoPlayer } from 'expo-video';
import { cancelAnimation, Easing, ReduceMotion, withTiming, type SharedValue } from 'react-native-reanimated';
import { createStore } from 'zustand/vanilla';

const TIME_UPDATE_INTERVAL_MS = 100;
/** How far the position is extrapolated from one time update. */
const LOOKAHEAD_MS = 2 * TIME_UPDATE_INTERVAL_MS;
const EXTRAPOLATION = { duration: LOOKAHEAD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
const SEEK_TOLERANCE_MS = 100;
/** A player also reports a pause during a seek and at the end of its file, for less than this time. */
const INTERRUPTION_TIMEOUT_MS = 500;

interface PlaybackRequest {
  endMs: number;
  onEnd: () => void;
  /** The system paused the player, for example for a phone call. */
  onInterruption: () => void;
}

/** Seeks, scrubs and plays one expo-video player, which has neither clipping nor a seek-completed event. */
export class PlayerController {
  /** `restingTimeMs` is the position after the latest seek or pause. */
  readonly store = createStore(() => ({ restingTimeMs: 0 }));
  private readonly player: VideoPlayer;
  private readonly timeMs: SharedValue<number>;
  private isPlaying = false;
  private unconfirmedSeek: { targetMs: number; requestedAtMs: number } | null = null;
  private scrubTargetMs: number | null = null;
  private scrubFrameId: number | null = null;
  private endTimeoutId: ReturnType<typeof setTimeout> | undefined;

  /** The controller keeps `timeMs` at the player's position. */
  constructor(player: VideoPlayer, timeMs: SharedValue<number>) {
    this.player = player;
    this.timeMs = timeMs;
  }

  /** Also ends scrubbing. */
  seekTo(targetMs: number): void {
    this.stopScrubbing();
    clearTimeout(this.endTimeoutId);
    this.unconfirmedSeek = { targetMs, requestedAtMs: performance.now() };
    this.player.currentTime = targetMs / 1000;
    // iOS pauses by itself at the end of the file.
    if (this.isPlaying) this.player.play();
    this.timeMs.set(targetMs);
    this.store.setState({ restingTimeMs: targetMs });
  }

  /** Pauses a new source at the position that was requested while it loaded. */
  restorePosition(): void {
    this.player.pause();
    this.seekTo(this.store.getState().restingTimeMs);
  }

  /** Seeks at most once per frame. The gesture that calls this method updates `timeMs` itself. */
  scrubTo(targetMs: number): void {
    if (this.scrubTargetMs === null) this.player.scrubbingModeOptions = { scrubbingModeEnabled: true };
    this.scrubTargetMs = targetMs;
    this.scrubFrameId ??= requestAnimationFrame(() => {
      this.scrubFrameId = null;
      if (this.scrubTargetMs !== null) this.player.currentTime = this.scrubTargetMs / 1000;
    });
  }

  stopScrubbing(): void {
    if (this.scrubFrameId !== null) cancelAnimationFrame(this.scrubFrameId);
    if (this.scrubTargetMs !== null) this.player.scrubbingModeOptions = { scrubbingModeEnabled: false };
    this.scrubFrameId = null;
    this.scrubTargetMs = null;
  }

  /** Plays from the current position until the returned function is called. */
  startPlayback({ endMs, onEnd, onInterruption }: PlaybackRequest): () => void {
    const { player } = this;
    const reportInterruption = debounce(() => {
      if (!player.playing && player.status === 'readyToPlay') onInterruption();
    }, INTERRUPTION_TIMEOUT_MS);
    const subscriptions = [
      player.addListener('timeUpdate', (event) =>
        this.handleTimeUpdate(event.currentTime * 1000, endMs, onEnd),
      ),
      player.addListener('playToEnd', onEnd),
      player.addListener('playingChange', reportInterruption),
    ];
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_MS / 1000;
    player.play();
    this.isPlaying = true;

    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      reportInterruption.cancel();
      clearTimeout(this.endTimeoutId);
      // Android emits time updates during a pause too.
      player.timeUpdateEventInterval = 0;
      player.pause();
      this.isPlaying = false;
      cancelAnimation(this.timeMs);
      if (!this.unconfirmedSeek) this.store.setState({ restingTimeMs: this.timeMs.get() });
    };
  }

  private handleTimeUpdate(positionMs: number, endMs: number, onEnd: () => void): void {
    if (this.scrubTargetMs !== null || this.isStalePosition(positionMs)) return;
    this.unconfirmedSeek = null;
    this.timeMs.set(withTiming(positionMs + LOOKAHEAD_MS, EXTRAPOLATION));

    clearTimeout(this.endTimeoutId);
    const remainingMs = Math.max(0, endMs - positionMs);
    if (remainingMs <= LOOKAHEAD_MS) this.endTimeoutId = setTimeout(onEnd, remainingMs);
  }

  /** A position that playback cannot have reached from the latest seek was sampled before that seek. */
  private isStalePosition(positionMs: number): boolean {
    if (!this.unconfirmedSeek) return false;
    const playedMs = positionMs - this.unconfirmedSeek.targetMs;
    const elapsedMs = performance.now() - this.unconfirmedSeek.requestedAtMs;
    return playedMs < -SEEK_TOLERANCE_MS || playedMs > elapsedMs + SEEK_TOLERANCE_MS;
  }
}
