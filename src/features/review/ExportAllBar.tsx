import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { ActionBar } from '@/components/ActionBar';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { getQueueAllowance } from '@/domain/allowance';
import { getCandidates } from '@/domain/combinations';
import type { Project } from '@/domain/model';
import { formatCount, formatVideoSettings } from '@/features/common/formatting';
import { useAppState } from '@/features/runtime/useAppState';
import { selectIsPro } from '@/store/selectors';

function describeAllowance(allowance: number, candidateCount: number): string {
  if (allowance === 0) return 'No free exports left in this project';
  if (allowance < candidateCount) {
    return `${allowance} of these ${candidateCount} ${allowance === 1 ? 'is' : 'are'} free to export`;
  }
  return `Uses ${candidateCount} of your ${formatCount(allowance, 'free export')}`;
}

interface ExportAllBarProps {
  project: Project;
  isStarting: boolean;
  onExport: () => void;
}

export function ExportAllBar({ project, isStarting, onExport }: ExportAllBarProps): ReactElement {
  const isPro = useAppState(selectIsPro);
  const allowance = getQueueAllowance(project, isPro);
  const caption = isPro
    ? formatVideoSettings(project)
    : describeAllowance(allowance, getCandidates(project).length);
  return (
    <ActionBar>
      <Button
        label="Export all"
        icon={allowance === 0 ? Lock : Download}
        isLoading={isStarting}
        onPress={onExport}
      />
      <AppText variant="caption" isCompact className="text-center">
        {isStarting ? 'Checking storage and settings…' : caption}
      </AppText>
    </ActionBar>
  );
}
