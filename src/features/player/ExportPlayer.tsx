import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import type { HistoryEntry } from '@/domain/exportHistory';
import type { Part } from '@/domain/model';
import { TakeThumbnail } from '@/features/common/TakeThumbnail';
import { useShareExports } from '@/features/common/useShareExports';
import { ClipView } from '@/features/playback/ClipView';
import { PlaybackToggle } from '@/features/playback/PlaybackToggle';
import { SourceStatusOverlay } from '@/features/playback/SourceStatusOverlay';
import { createTapGesture } from '@/features/playback/tapGesture';
import { UnavailableVideoScreen } from '@/features/playback/UnavailableVideoScreen';
import { useLoopPlayback } from '@/features/playback/useLoopPlayback';
import { VideoFrame } from '@/features/playback/VideoFrame';

import { PlaybackSlider } from './PlaybackSlider';
import { PlayerHeader } from './PlayerHeader';

interface ExportPlayerProps {
  entry: HistoryEntry;
  parts: readonly Part[];
}

export function ExportPlayer({
  entry: { record, combination, takes },
  parts,
}: ExportPlayerProps): ReactElement {
  const wholeFile = { fileUri: record.outputUri, startMs: 0, endMs: Infinity };
  const playback = useLoopPlayback(wholeFile, { isInitiallyPlaying: true });
  const shareExports = useShareExports();
  const { status, durationMs } = playback.player;

  function shareVideo(): void {
    playback.pausePlayback();
    shareExports([record]);
  }

  if (status === 'missing') {
    const body =
      record.saveStatus === 'saved'
        ? 'Takemix cleared its own copy to free up space. You’ll find the video in Photos.'
        : 'Look for it in Photos, or wherever you shared it.';
    return <UnavailableVideoScreen title="This video is no longer in Takemix" body={body} />;
  }

  return (
    <Screen>
      <View className="flex-1">
        <VideoFrame>
          <GestureDetector gesture={createTapGesture(playback.togglePlayback)}>
            <View collapsable={false} className="absolute inset-0">
              <TakeThumbnail take={takes[0]} className="w-full" />
              <ClipView player={playback.player} />
            </View>
          </GestureDetector>
          <SourceStatusOverlay
            status={status}
            explanations={{ unplayable: 'This phone can’t play this video here. You can still share it.' }}
          />
          <PlayerHeader code={combination.code} parts={parts} caption={record.resolution} />
          {durationMs > 0 && <PlaybackSlider playback={playback} durationMs={durationMs} />}
        </VideoFrame>
      </View>
      <ActionBar className="flex-row border-t-0">
        <PlaybackToggle playback={playback} />
        <Button label="Share" icon={Share} onPress={shareVideo} className="flex-1" />
      </ActionBar>
    </Screen>
  );
}
