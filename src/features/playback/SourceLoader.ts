import type { VideoPlayer } from 'expo-video';
import { createStore } from 'zustand/vanilla';

import type { SandboxPath } from '@/domain/sandboxPaths';
import type { Services } from '@/services/services';

/** `unplayable`: the file exists and the platform's player refuses it. FFmpeg may still read it. */
export type SourceStatus = 'loading' | 'ready' | 'unplayable' | 'missing';

interface SourceState {
  /** `null` while a replacement is in progress. */
  fileUri: SandboxPath | null;
  hasFile: boolean;
  playerStatus: Exclude<SourceStatus, 'missing'>;
  /** 0 until the source is ready. */
  durationMs: number;
}

const LOADING_STATE: SourceState = { fileUri: null, hasFile: true, playerStatus: 'loading', durationMs: 0 };

export function selectSourceStatus(state: SourceState, fileUri: SandboxPath): SourceStatus {
  if (state.fileUri !== fileUri) return 'loading';
  return state.hasFile ? state.playerStatus : 'missing';
}

export function hasSourceFailed(status: SourceStatus): boolean {
  return status === 'unplayable' || status === 'missing';
}

/** Replaces the source of one player and tracks the status of the latest source. */
export class SourceLoader {
  readonly store = createStore<SourceState>(() => LOADING_STATE);
  private readonly player: VideoPlayer;
  private readonly services: Services;

  constructor(player: VideoPlayer, services: Services) {
    this.player = player;
    this.services = services;
  }

  readonly markReady = (): void => {
    this.store.setState({ playerStatus: 'ready', durationMs: this.player.duration * 1000 });
  };

  /** Calls `onReplace` as soon as the player accepts a seek. Returns a function that abandons the source. */
  loadSource(fileUri: SandboxPath, onReplace: () => void): () => void {
    const abortController = new AbortController();
    const { signal } = abortController;
    this.store.setState(LOADING_STATE);
    this.replaceSource(fileUri, onReplace, signal).catch((error: unknown) => {
      if (signal.aborted) return;
      this.services.logError(`Loading ${fileUri} into the player failed`, error);
      this.store.setState({ fileUri, playerStatus: 'unplayable' });
    });
    return () => abortController.abort();
  }

  private async replaceSource(
    fileUri: SandboxPath,
    onReplace: () => void,
    signal: AbortSignal,
  ): Promise<void> {
    const { fileStorage } = this.services;
    const hasFile = await fileStorage.hasFile(fileUri);
    if (hasFile && !signal.aborted) {
      this.observePlayer(signal);
      await this.player.replaceAsync(fileStorage.getUri(fileUri));
    }
    if (signal.aborted) return;
    onReplace();
    // There is no statusChange event between two consecutive errors.
    if (this.player.status === 'error') this.store.setState({ playerStatus: 'unplayable' });
    this.store.setState({ fileUri, hasFile });
  }

  private observePlayer(signal: AbortSignal): void {
    const subscriptions = [
      this.player.addListener('statusChange', ({ status }) => {
        const isLoading = this.store.getState().playerStatus === 'loading';
        if (status === 'readyToPlay' && isLoading) this.markReady();
        if (status === 'error') this.store.setState({ playerStatus: 'unplayable' });
      }),
      // Without a decoder for the video track, Android plays the audio alone and reports no error.
      this.player.addListener('sourceLoad', ({ availableVideoTracks: [videoTrack] }) => {
        if (videoTrack?.isSupported === false) this.store.setState({ playerStatus: 'unplayable' });
      }),
    ];
    signal.addEventListener('abort', () => subscriptions.forEach((subscription) => subscription.remove()));
  }
}
