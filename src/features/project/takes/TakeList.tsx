import { clamp, range } from 'es-toolkit';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type FlatList, type ScaledSize } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import type { Part, Project, Take } from '@/domain/model';
import { getSelectedTakes } from '@/domain/takeSelection';
import { sizes } from '@/theme/dimensions';
import { maxFontScales } from '@/theme/typography';

import { ImportTile } from '../importing/ImportTile';
import { AddTile } from './AddTile';
import { TakeButton } from './TakeButton';
import { TakeOptionsSheet } from './TakeOptionsSheet';

const VISIBLE_TILE_COUNT = 5;
// In points. A narrower tile has no room for its code beside its duration.
const MIN_TILE_WIDTH = 60;
const MAX_TILE_WIDTH = 84;
const TILE_GAP = 8;

const CONTENT_STYLE = { paddingLeft: sizes.gutter, paddingRight: sizes.gutter - TILE_GAP };

interface TakeListProps {
  project: Project;
  part: Part;
  takes: readonly Take[];
  /** The number of import tiles after the takes. */
  placeholderCount: number;
  onAddTakes: () => void;
}

function getTileWidth({ width, fontScale }: ScaledSize): number {
  const minWidth = MIN_TILE_WIDTH * Math.min(fontScale, maxFontScales.compact);
  const rowWidth = width - 2 * sizes.gutter;
  return clamp((rowWidth + TILE_GAP) / VISIBLE_TILE_COUNT - TILE_GAP, minWidth, MAX_TILE_WIDTH);
}

/** The virtualized horizontal row of a part's takes. */
export function TakeList({
  project,
  part,
  takes,
  placeholderCount,
  onAddTakes,
}: TakeListProps): ReactElement {
  const listRef = useRef<FlatList<Take | null>>(null);
  const tileWidth = getTileWidth(useWindowDimensions());
  const cellWidth = tileWidth + TILE_GAP;
  const [optionsTakeId, setOptionsTakeId] = useState<string | null>(null);
  const optionsTake = takes.find(({ id }) => id === optionsTakeId);
  const items = [...takes, ...range(placeholderCount).map(() => null)];
  const selectedTakes = getSelectedTakes(project, part.id);

  function openTrimEditor(takeId: string): void {
    router.navigate({ pathname: '/project/[projectId]/trim', params: { projectId: part.projectId, takeId } });
  }

  function scrollToPlaceholders(): void {
    if (placeholderCount > 0) listRef.current?.scrollToIndex({ index: takes.length, viewPosition: 0.5 });
  }

  return (
    <>
      <Animated.FlatList
        ref={listRef}
        horizontal
        data={items}
        keyExtractor={(take, index) => take?.id ?? String(index)}
        renderItem={({ item: take, index }) => (
          <View style={{ width: cellWidth, paddingRight: TILE_GAP }}>
            {take ? (
              <TakeButton
                take={take}
                part={part}
                isSelected={selectedTakes.includes(take)}
                onTrim={openTrimEditor}
                onShowOptions={setOptionsTakeId}
              />
            ) : (
              <ImportTile isActive={index === takes.length} />
            )}
          </View>
        )}
        getItemLayout={(_data, index) => ({
          index,
          length: cellWidth,
          offset: sizes.gutter + index * cellWidth,
        })}
        ListFooterComponent={
          items.length < VISIBLE_TILE_COUNT ? <AddTile width={tileWidth} onPress={onAddTakes} /> : null
        }
        initialNumToRender={VISIBLE_TILE_COUNT + 1}
        windowSize={5}
        itemLayoutAnimation={LinearTransition}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={CONTENT_STYLE}
        onContentSizeChange={scrollToPlaceholders}
      />
      {optionsTake && (
        <TakeOptionsSheet
          project={project}
          take={optionsTake}
          onTrim={() => openTrimEditor(optionsTake.id)}
          onClose={() => setOptionsTakeId(null)}
        />
      )}
    </>
  );
}
