import { useState, type ReactElement } from 'react';

import type { Project, Take } from '@/domain/model';
import { getRecord } from '@/domain/records';
import { getTakeClip } from '@/domain/takes';
import { formatTakeName } from '@/features/common/formatting';
import { ClipView } from '@/features/playback/ClipView';
import { PagerButtons } from '@/features/playback/PagerButtons';
import { SourceStatusOverlay } from '@/features/playback/SourceStatusOverlay';
import { useLoopPlayback } from '@/features/playback/useLoopPlayback';
import type { PageSelection } from '@/features/playback/usePageSelection';
import { VideoPager } from '@/features/playback/VideoPager';
import { DeleteTakeDialog } from '@/features/project/takes/DeleteTakeDialog';
import { TakeOptionsSheet } from '@/features/project/takes/TakeOptionsSheet';

import { MissingTakeControls } from './MissingTakeControls';
import { TrimControls } from './TrimControls';
import { TrimHeader } from './TrimHeader';
import { TrimLayout } from './TrimLayout';

const FAILURE_EXPLANATIONS = {
  unplayable: 'This phone can’t play this format. Trimming and export still work.',
  missing: 'This take is no longer on this phone. Delete it, then add the video again.',
};

type OverlayName = 'options' | 'deletion';

interface TrimEditorProps {
  project: Project;
  partTakes: readonly Take[];
  take: Take;
  selection: PageSelection;
}

export function TrimEditor({ project, partTakes, take, selection }: TrimEditorProps): ReactElement {
  const playback = useLoopPlayback(getTakeClip(take), { isInitiallyPlaying: false });
  const [overlayName, setOverlayName] = useState<OverlayName | null>(null);
  const part = getRecord(project.parts, take.partId);
  const { status } = playback.player;
  const overlayProps = { project, take, onClose: () => setOverlayName(null) };

  function openOverlay(name: OverlayName): void {
    playback.pausePlayback();
    setOverlayName(name);
  }

  return (
    <>
      <TrimLayout
        preview={
          <VideoPager
            label="Take"
            selection={selection}
            getPosterTake={(index) => partTakes[index]}
            onTogglePlayback={playback.togglePlayback}
          >
            <ClipView player={playback.player} />
          </VideoPager>
        }
        header={
          <TrimHeader
            title={formatTakeName(part, take)}
            position={selection}
            takeSelection={take.selection}
            onShowOptions={() => openOverlay('options')}
            onDelete={() => openOverlay('deletion')}
          />
        }
        overlay={
          <>
            <SourceStatusOverlay status={status} explanations={FAILURE_EXPLANATIONS} />
            <PagerButtons selection={selection} noun="take" />
          </>
        }
        controls={
          status === 'missing' ? (
            <MissingTakeControls onDelete={() => openOverlay('deletion')} />
          ) : (
            <TrimControls part={part} take={take} playback={playback} />
          )
        }
      />
      {overlayName === 'options' && <TakeOptionsSheet {...overlayProps} />}
      {overlayName === 'deletion' && <DeleteTakeDialog {...overlayProps} />}
    </>
  );
}
