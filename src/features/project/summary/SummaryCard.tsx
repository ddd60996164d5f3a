import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RowGroup } from '@/components/RowGroup';
import { getCandidates } from '@/domain/combinations';
import { countUnfinishedJobs } from '@/domain/exportJobs';
import type { Project } from '@/domain/model';
import { hasTakeSelection } from '@/domain/takeSelection';
import { formatInteger } from '@/features/common/formatting';

import type { CombinationCounts } from '../combinationCounts';
import { BatchLink } from './BatchLink';
import { ExportAllowance } from './ExportAllowance';
import { ExportLink } from './ExportLink';
import { Formula } from './Formula';
import { SelectionSummary } from './SelectionSummary';

function describeUnexported({ total, unexported }: CombinationCounts): string {
  if (total === 0n) return 'Nothing to mix yet';
  return unexported === 0n ? 'All exported' : `${formatInteger(unexported)} not exported yet`;
}

export function SummaryCard({
  project,
  counts,
}: {
  project: Project;
  counts: CombinationCounts;
}): ReactElement {
  const candidates = getCandidates(project);
  return (
    <Card className="mx-gutter mb-0.5 py-0">
      <RowGroup>
        <View className="gap-0.5 pb-3 pt-2.5">
          <Formula project={project} total={counts.total} />
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
            <AppText variant="caption" className="max-w-full">
              {describeUnexported(counts)}
            </AppText>
            <ExportAllowance project={project} />
          </View>
        </View>
        {hasTakeSelection(project) && (
          <SelectionSummary project={project} availableCount={counts.available} />
        )}
        {countUnfinishedJobs(project) > 0 && <ExportLink project={project} />}
        {candidates.length > 0 && <BatchLink project={project} candidates={candidates} />}
      </RowGroup>
    </Card>
  );
}
