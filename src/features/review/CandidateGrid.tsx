import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { LayoutAnimationConfig } from 'react-native-reanimated';

import { getExportableCandidates } from '@/domain/allowance';
import { getCandidates } from '@/domain/combinations';
import type { Combination, Project } from '@/domain/model';
import { useCandidateActions } from '@/features/player/useCandidateActions';
import { useAppState } from '@/features/runtime/useAppState';
import { selectIsPro } from '@/store/selectors';
import { sizes } from '@/theme/dimensions';

import { AnimatedCell } from './AnimatedCell';
import { CandidateTile } from './CandidateTile';
import { MissingTakeNotice, ShortfallNotice } from './ReviewNotices';

/** The horizontal padding of a `CandidateTile`, in points. */
const TILE_PADDING = 6;
const CONTENT_STYLE = { paddingHorizontal: sizes.gutter - TILE_PADDING };

interface CandidateGridProps {
  project: Project;
  requestedCount: number;
}

export function CandidateGrid({ project, requestedCount }: CandidateGridProps): ReactElement {
  const listRef = useRef<FlashListRef<Combination>>(null);
  const isPro = useAppState(selectIsPro);
  const missingTakeIds = useAppState((state) => state.missingTakeIds);
  const { removeCandidate, regenerateCandidate } = useCandidateActions(project);

  const candidates = getCandidates(project);
  const exportableCandidates = getExportableCandidates(project, isPro);
  const incompleteCandidates = candidates.filter(({ takeIds }) =>
    takeIds.some((takeId) => missingTakeIds.includes(takeId)),
  );

  function removeTile(candidateId: string): void {
    listRef.current?.prepareForLayoutAnimationRender();
    removeCandidate(candidateId);
  }

  return (
    <LayoutAnimationConfig skipExiting>
      <FlashList
        ref={listRef}
        data={candidates}
        numColumns={2}
        // A regenerated candidate keeps its position, and therefore its cell and the screen reader's focus.
        keyExtractor={({ position }) => String(position)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={CONTENT_STYLE}
        CellRendererComponent={AnimatedCell}
        ListHeaderComponent={
          <>
            <ShortfallNotice project={project} requestedCount={requestedCount} />
            {incompleteCandidates.length > 0 && (
              <MissingTakeNotice
                videoCount={incompleteCandidates.length}
                onRemove={() => incompleteCandidates.forEach(({ id }) => removeTile(id))}
              />
            )}
          </>
        }
        renderItem={({ item }) => (
          <CandidateTile
            project={project}
            candidate={item}
            needsPro={!exportableCandidates.includes(item)}
            hasMissingTake={incompleteCandidates.includes(item)}
            onRemove={removeTile}
            onRegenerate={regenerateCandidate}
          />
        )}
      />
    </LayoutAnimationConfig>
  );
}
