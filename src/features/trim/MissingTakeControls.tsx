import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { navigateBack } from '@/features/navigation/navigateBack';
import { sizes } from '@/theme/dimensions';

import { KNOB_AREA_HEIGHT, TRACK_HEIGHT } from './timelineScale';

/** As high as `TrimControls`, so that the preview keeps its size during a swipe. */
export function MissingTakeControls({ onDelete }: { onDelete: () => void }): ReactElement {
  return (
    <>
      <View
        className="items-center justify-center rounded-thumbnail border border-dashed border-border bg-background"
        style={{ marginTop: KNOB_AREA_HEIGHT, height: TRACK_HEIGHT, marginBottom: sizes.touch }}
      >
        <AppText variant="caption">Nothing to trim</AppText>
      </View>
      <View className="flex-row gap-2">
        <Button label="Delete this take" variant="secondary" onPress={onDelete} className="shrink grow" />
        <Button label="Done" onPress={navigateBack} className="grow" />
      </View>
    </>
  );
}
