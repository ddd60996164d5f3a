import { range } from 'es-toolkit';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { View, type FlatList } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import type { Part, Project, Take } from '@/domain/model';
import { getSelectedTakes } from '@/domain/takeSelection';
import { sizes } from '@/theme/dimensions';

import { ImportTile } from '../importing/ImportTile';
import { AddTile } from './AddTile';
import { TakeButton } from './TakeButton';
import { TakeOptionsSheet } from './TakeOptionsSheet';
import { TILE_GAP, VISIBLE_TILE_COUNT } from './tileWidth';

const TAKE_COUNT_BEFORE_PLACEHOLDERS = 2;
const CONTENT_STYLE = { paddingLeft: sizes.gutter, paddingRight: sizes.gutter - TILE_GAP };

interface TakeListProps {
  project: Project;
  part: Part;
  takes: readonly Take[];
  /** In points. */
  tileWidth: number;
  /** The number of import tiles after the takes. */
  placeholderCount: number;
  onAddTakes: () => void;
}

/** The virtualized horizontal row of a part's takes. */
export function TakeList({
  project,
  part,
  takes,
  tileWidth,
  placeholderCount,
  onAddTakes,
}: TakeListProps): ReactElement {
  const listRef = useRef<FlatList<Take | null>>(null);
  const cellWidth = tileWidth + TILE_GAP;
  const [optionsTakeId, setOptionsTakeId] = useState<string | null>(null);
  const optionsTake = takes.find(({ id }) => id === optionsTakeId);
  const items = [...takes, ...range(placeholderCount).map(() => null)];
  const selectedTakes = getSelectedTakes(project, part.id);

  function openTrimEditor(takeId: string): void {
    router.navigate({ pathname: '/project/[projectId]/trim', params: { projectId: part.projectId, takeId } });
  }

  function scrollToPlaceholders(): void {
    const firstVisibleIndex = Math.max(0, takes.length - TAKE_COUNT_BEFORE_PLACEHOLDERS);
    if (placeholderCount > 0) listRef.current?.scrollToOffset({ offset: firstVisibleIndex * cellWidth });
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
