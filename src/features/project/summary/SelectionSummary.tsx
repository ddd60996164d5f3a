import { compact, upperFirst } from 'es-toolkit';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import type { Project, TakeSelection } from '@/domain/model';
import { getPartTakes, getTakeCode } from '@/domain/takes';
import { formatCount } from '@/features/common/formatting';
import { useRuntime } from '@/features/runtime/useRuntime';
import { clearTakeSelection } from '@/workflows/takes';

import { formatList } from '../formatList';

function getTakeCodes(project: Project, selection: TakeSelection): string[] {
  return project.parts.flatMap((part) =>
    getPartTakes(project, part.id)
      .filter((take) => take.selection === selection)
      .map((take) => getTakeCode(part, take)),
  );
}

/** The pinned and skipped takes, with the number of combinations that a new batch can draw from. */
export function SelectionSummary({
  project,
  availableCount,
}: {
  project: Project;
  availableCount: bigint;
}): ReactElement {
  const runtime = useRuntime();
  const pinnedCodes = getTakeCodes(project, 'pinned');
  const skippedCodes = getTakeCodes(project, 'skipped');
  const title = compact([
    pinnedCodes.length > 0 && `only ${formatList(pinnedCodes)}`,
    skippedCodes.length > 0 && `skipping ${formatList(skippedCodes)}`,
  ]).join(', ');

  return (
    <View className="min-h-row flex-row items-center gap-3 py-1.5">
      <IconTile icon={pinnedCodes.length > 0 ? Pin : EyeOff} size={36} />
      <View accessible className="flex-1">
        <AppText variant="captionStrong">{upperFirst(title)}</AppText>
        <AppText variant="caption">{formatCount(availableCount, 'new combination')}</AppText>
      </View>
      <Button
        label="Clear"
        accessibilityLabel="Clear selection"
        variant="text"
        onPress={() => clearTakeSelection(runtime, project.id)}
        className="-mx-2"
      />
    </View>
  );
}
