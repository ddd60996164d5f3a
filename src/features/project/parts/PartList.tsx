import { useRef, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';

import { playImpactHaptic } from '@/components/haptics';
import type { Part, Project } from '@/domain/model';
import { getRecord } from '@/domain/records';

import { getTileWidth } from '../takes/tileWidth';
import { PartSection } from './PartSection';
import { usePartActions } from './usePartActions';

/** In points. A quick drag travels this far in the one frame before the handle activates. */
const MAX_ACTIVATION_TRAVEL = 30;

interface PartListProps {
  project: Project;
  /** The enclosing scroll view, which follows a dragged or added part. */
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
}

export function PartList({ project, scrollViewRef }: PartListProps): ReactElement {
  const { movePart } = usePartActions(project);
  const tileWidth = getTileWidth(project, useWindowDimensions());
  const laidOutPartCount = useRef(project.parts.length);

  // The grid grows only after it has measured a new part, so scrolling waits for that layout.
  function scrollToNewPart(): void {
    if (project.parts.length > laidOutPartCount.current) scrollViewRef.current?.scrollToEnd();
    laidOutPartCount.current = project.parts.length;
  }

  function dropPart({ key, fromIndex, toIndex }: SortableGridDragEndParams<Part>): void {
    playImpactHaptic();
    if (toIndex !== fromIndex) movePart(getRecord(project.parts, key), toIndex);
  }

  return (
    <View onLayout={scrollToNewPart}>
      <Sortable.Grid
        data={[...project.parts]}
        renderItem={({ item: part }) => <PartSection project={project} part={part} tileWidth={tileWidth} />}
        customHandle
        dragActivationDelay={0}
        dragActivationFailOffset={MAX_ACTIVATION_TRAVEL}
        enableActiveItemSnap={false}
        overDrag="vertical"
        activeItemScale={0.96}
        activeItemShadowOpacity={0}
        scrollableRef={scrollViewRef}
        onDragStart={playImpactHaptic}
        onDragEnd={dropPart}
      />
    </View>
  );
}
