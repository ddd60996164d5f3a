import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { mergeClassNames } from '@/components/mergeClassNames';
import type { PagePosition } from '@/features/playback/paging';

const MAX_DOT_COUNT = 10;

/** Screen readers get the position from the pager. */
export function PageDots({ index, count }: PagePosition): ReactElement | null {
  if (count === 1) return null;
  if (count > MAX_DOT_COUNT) {
    return (
      <AppText aria-hidden variant="micro" isTabular>
        {index + 1} of {count}
      </AppText>
    );
  }
  return (
    <View className="mt-1 flex-row gap-1">
      {range(count).map((dotIndex) => (
        <View
          key={dotIndex}
          className={mergeClassNames(
            'h-1.5 rounded-full',
            dotIndex === index ? 'w-4 bg-foreground' : 'w-1.5 bg-foreground/50',
          )}
        />
      ))}
    </View>
  );
}
