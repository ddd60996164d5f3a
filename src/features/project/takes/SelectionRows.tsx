import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import type { Project, Take, TakeSelection } from '@/domain/model';
import { canSkipTake } from '@/domain/takeSelection';

interface SelectionRowProps {
  take: Take;
  onChange: (selection: TakeSelection) => void;
}

export function PinRow({ take, onChange }: SelectionRowProps): ReactElement {
  if (take.selection === 'pinned') {
    return <ListRow label="Use the other takes too" icon={PinOff} onPress={() => onChange('included')} />;
  }
  return (
    <ListRow
      label="Use only this take"
      description="It goes into every new video"
      icon={Pin}
      onPress={() => onChange('pinned')}
    />
  );
}

export function SkipRow({ project, take, onChange }: SelectionRowProps & { project: Project }): ReactElement {
  if (take.selection === 'skipped') {
    return <ListRow label="Use in new batches" icon={Eye} onPress={() => onChange('included')} />;
  }
  const canSkip = canSkipTake(project, take);
  return (
    <ListRow
      label="Skip in new batches"
      description={canSkip ? undefined : 'Each part needs at least one take'}
      icon={EyeOff}
      isDisabled={!canSkip}
      onPress={() => onChange('skipped')}
    />
  );
}
