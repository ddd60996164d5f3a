import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useAnnouncement } from '@/components/useAnnouncement';
import { getCombinationTakes } from '@/domain/combinations';
import type { Combination, Project, Take } from '@/domain/model';
import { getRecord } from '@/domain/records';
import { getTakeCode } from '@/domain/takes';
import { getTotalDurationMs, getTrimRange } from '@/domain/trims';
import { ClipView } from '@/features/playback/ClipView';
import { PagerButtons } from '@/features/playback/PagerButtons';
import { SourceStatusOverlay } from '@/features/playback/SourceStatusOverlay';
import type { PageSelection } from '@/features/playback/usePageSelection';
import { VideoFrame } from '@/features/playback/VideoFrame';
import { VideoPager } from '@/features/playback/VideoPager';

import { ActiveTakeCaption } from './ActiveTakeCaption';
import { PausedIndicator } from './PausedIndicator';
import { PlayerHeader } from './PlayerHeader';
import { ProgressSegments } from './ProgressSegments';
import { useCandidateActions } from './useCandidateActions';
import { useSequencePlayback } from './useSequencePlayback';

interface CandidatePlayerProps {
  project: Project;
  candidates: readonly Combination[];
  candidate: Combination;
  selection: PageSelection;
}

export function CandidatePlayer({
  project,
  candidates,
  candidate,
  selection,
}: CandidatePlayerProps): ReactElement {
  const takes = getCombinationTakes(project, candidate);
  const { players, activePlayer, activeTake, isPlaying, setIsPlaying } = useSequencePlayback(
    candidate.id,
    takes,
  );
  const { removeCandidate, regenerateCandidate } = useCandidateActions(project);
  const activePart = getRecord(project.parts, activeTake.partId);
  const takeCode = getTakeCode(activePart, activeTake);
  useAnnouncement(candidate.code);

  function getPosterTake(index: number): Take | undefined {
    if (index === selection.index) return activeTake;
    return project.takes.find(({ id }) => id === candidates[index]?.takeIds[0]);
  }

  return (
    <Screen>
      <View className="flex-1">
        <VideoPager
          label="Video"
          selection={selection}
          getPosterTake={getPosterTake}
          onTogglePlayback={() => setIsPlaying(!isPlaying)}
        >
          {players.map((player, playerIndex) => (
            <ClipView key={playerIndex} player={player} isActive={player === activePlayer} />
          ))}
        </VideoPager>
        <VideoFrame>
          <SourceStatusOverlay
            status={activePlayer.status}
            explanations={{
              unplayable: `This phone can’t play ${takeCode}. Export still works.`,
              missing: `${takeCode} is no longer on this phone. Regenerate this video, or add the take again.`,
            }}
          />
          <PlayerHeader
            code={candidate.code}
            parts={project.parts}
            caption={`${selection.index + 1} of ${selection.count}`}
          >
            <ProgressSegments
              takes={takes}
              activeIndex={takes.indexOf(activeTake)}
              timeMs={activePlayer.timeMs}
            />
          </PlayerHeader>
          {!isPlaying && activePlayer.status === 'ready' && (
            <>
              <PausedIndicator />
              <PagerButtons selection={selection} noun="video" />
            </>
          )}
          <ActiveTakeCaption
            part={activePart}
            take={activeTake}
            totalDurationMs={getTotalDurationMs(takes.map(getTrimRange))}
          />
        </VideoFrame>
      </View>
      <ActionBar className="flex-row border-t-0">
        <Button
          label="Remove"
          icon={Trash}
          variant="secondary"
          onPress={() => removeCandidate(candidate.id)}
          className="flex-1 px-2"
        />
        <Button
          label="Regenerate"
          icon={RefreshCw}
          variant="secondary"
          onPress={() => regenerateCandidate(candidate.id)}
          className="flex-1 px-2"
        />
      </ActionBar>
    </Screen>
  );
}
