import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { getMaxBatchSize } from '@/domain/batches';
import { getCandidates } from '@/domain/combinations';
import type { Project } from '@/domain/model';
import { describePoolRemedy } from '@/features/common/describePoolRemedy';
import { formatCount } from '@/features/common/formatting';

interface ShortfallNoticeProps {
  project: Project;
  requestedCount: number;
}

/** Appears while the batch is the whole pool and smaller than requested, so never after a removal. */
export function ShortfallNotice({ project, requestedCount }: ShortfallNoticeProps): ReactElement | null {
  const availableCount = getMaxBatchSize(project);
  const hasShortfall = availableCount < requestedCount && getCandidates(project).length === availableCount;
  if (!hasShortfall) return null;
  return (
    <Notice
      title={`Only ${availableCount} new combinations left`}
      message={describePoolRemedy(project)}
      isAnnounced
      className="mx-1.5 mb-3"
    />
  );
}

interface MissingTakeNoticeProps {
  videoCount: number;
  onRemove: () => void;
}

export function MissingTakeNotice({ videoCount, onRemove }: MissingTakeNoticeProps): ReactElement {
  return (
    <Notice
      tone="warning"
      title={`Can’t export ${formatCount(videoCount, 'video')}`}
      message="A take is no longer on this phone."
      action={{ label: videoCount === 1 ? 'Remove it' : 'Remove them', onPress: onRemove }}
      className="mx-1.5 mb-3"
    />
  );
}
