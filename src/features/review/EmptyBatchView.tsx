import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { playImpactHaptic } from '@/components/haptics';
import { MessageView } from '@/components/MessageView';
import { getMaxBatchSize } from '@/domain/batches';
import { PRESET_BATCH_SIZES } from '@/domain/limits';
import type { Project } from '@/domain/model';
import { describePoolRemedy } from '@/features/common/describePoolRemedy';
import { formatCount } from '@/features/common/formatting';
import { ProjectArtwork } from '@/features/common/ProjectArtwork';
import { navigateBack } from '@/features/navigation/navigateBack';
import { useRuntime } from '@/features/runtime/useRuntime';
import { generateBatch } from '@/workflows/batches';

export function EmptyBatchView({ project }: { project: Project }): ReactElement {
  const runtime = useRuntime();
  const batchSize = Math.min(...PRESET_BATCH_SIZES, getMaxBatchSize(project));
  const canGenerate = batchSize > 0;

  function generateNewBatch(): void {
    playImpactHaptic();
    generateBatch(runtime, project.id, batchSize);
  }

  return (
    <MessageView
      artwork={<ProjectArtwork project={project} icon={LayoutGrid} />}
      title="No videos in this batch"
      body={
        canGenerate
          ? 'Removed videos aren’t used up. They can appear in a new batch.'
          : `No new combinations left. ${describePoolRemedy(project)}`
      }
    >
      {canGenerate && (
        <Button label={`Generate ${formatCount(batchSize, 'new video')}`} onPress={generateNewBatch} />
      )}
      <Button
        label="Back to project"
        variant={canGenerate ? 'secondary' : 'primary'}
        onPress={navigateBack}
      />
    </MessageView>
  );
}
