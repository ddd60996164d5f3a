import { invariant } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Take } from '@/domain/model';
import { getTakeClip } from '@/domain/takes';
import { hasSourceFailed } from '@/features/playback/SourceLoader';
import { useClipPlayer, type ClipPlayer, type ClipPlayerOptions } from '@/features/playback/useClipPlayer';
import { usePlayingState } from '@/features/playback/usePlayingState';

/** The time for which a take that cannot be played shows its thumbnail and explanation. */
const FAILED_TAKE_DURATION_MS = 4000;

interface SequencePlayback {
  players: readonly ClipPlayer[];
  activePlayer: ClipPlayer;
  activeTake: Take;
  isPlaying: boolean;
  setIsPlaying: (isPlaying: boolean) => void;
}

function getTakeOfStep(takes: readonly Take[], step: number): Take {
  const take = takes[step % takes.length];
  invariant(take, 'takes must not be empty');
  return take;
}

/**
 * Plays the trimmed `takes` in a loop, and restarts when `sequenceId` changes. A step plays one take. One player
 * has the even steps and the other the odd steps, so the idle one always waits on the next take's first frame.
 */
export function useSequencePlayback(sequenceId: string, takes: readonly Take[]): SequencePlayback {
  const [isPlaying, setIsPlaying] = usePlayingState(true);
  const [cursor, setCursor] = useState({ sequenceId, step: 0 });
  if (cursor.sequenceId !== sequenceId) {
    setCursor({ sequenceId, step: 0 });
    setIsPlaying(true);
  }
  const { step } = cursor;
  const isEvenStep = step % 2 === 0;

  function advanceStep(): void {
    setCursor({ sequenceId, step: step + 1 });
  }

  function getPlayerOptions(playerStep: number): ClipPlayerOptions {
    return {
      clip: getTakeClip(getTakeOfStep(takes, playerStep)),
      rewindKey: `${sequenceId}:${playerStep}`,
      isPlaying: isPlaying && playerStep === step,
      onEnd: advanceStep,
      onInterruption: () => setIsPlaying(false),
    };
  }

  const evenPlayer = useClipPlayer(getPlayerOptions(isEvenStep ? step : step + 1));
  const oddPlayer = useClipPlayer(getPlayerOptions(isEvenStep ? step + 1 : step));
  const activePlayer = isEvenStep ? evenPlayer : oddPlayer;

  const shouldSkipTake = isPlaying && hasSourceFailed(activePlayer.status);
  const skipTake = useEffectEvent(advanceStep);
  useEffect(() => {
    if (!shouldSkipTake) return;
    const timeoutId = setTimeout(() => skipTake(), FAILED_TAKE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [shouldSkipTake, cursor]);

  return {
    players: [evenPlayer, oddPlayer],
    activePlayer,
    activeTake: getTakeOfStep(takes, step),
    isPlaying,
    setIsPlaying,
  };
}
