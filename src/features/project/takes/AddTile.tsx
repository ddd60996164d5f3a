import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Touchable } from '@/components/Touchable';
import { colors } from '@/theme/colors';
import { VIDEO_ASPECT_RATIO } from '@/theme/dimensions';

/** Ends a short row of takes. Screen readers skip it, because it repeats the part's "Add takes" button. */
export function AddTile({ width, onPress }: { width: number; onPress: () => void }): ReactElement {
  return (
    <Touchable
      aria-hidden
      tabIndex={-1}
      onPress={() => onPress()}
      className="items-center justify-center rounded-thumbnail border border-dashed border-muted/70 bg-surface/40"
      style={{ width, aspectRatio: VIDEO_ASPECT_RATIO }}
    >
      <Plus size={20} color={colors.secondary} />
    </Touchable>
  );
}
